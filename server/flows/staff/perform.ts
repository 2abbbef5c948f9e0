// The one way in for everything that staff do: it checks the role and the store, and keeps the log.
import type { Reply } from '../../../core/contract';
import type { Context, Job } from '../../context';
import { beginLogEntry, dropLogEntry, finishLogEntry, purgeLog } from '../../modules/staff/log';
import { purgeStaffSignIns } from '../../modules/staff/members';
import { Refusal } from '../../refusal';
import type { Actor, StaffAction, StaffRequest, StaffRoute } from './action';
import { catalogueActions } from './actions/catalogue';
import { memberActions } from './actions/members';
import { orderActions } from './actions/orders';
import { paymentActions } from './actions/payments';
import { priceListActions } from './actions/price-lists';
import { shopperActions } from './actions/shoppers';
import { ticketActions } from './actions/tickets';
import { walletActions } from './actions/wallets';

const actions: { [R in StaffRoute]: StaffAction<R> } = {
  ...catalogueActions,
  ...memberActions,
  ...orderActions,
  ...paymentActions,
  ...priceListActions,
  ...shopperActions,
  ...ticketActions,
  ...walletActions,
};

export const STAFF_ROUTES = Object.keys(actions) as StaffRoute[];

export function worksAt({ storeIds }: Actor, storeId: string | null): boolean {
  return storeIds === null || (storeId !== null && storeIds.includes(storeId));
}

/** Whether the action is open to the actor at all, whatever record it is used on. */
export function mayPerform(actor: Actor, route: StaffRoute): boolean {
  const { role, scope } = actions[route];
  return (role === 'picker' || actor.role === 'manager') && (scope !== 'allStores' || actor.storeIds === null);
}

export function requireRight(actor: Actor, route: StaffRoute): void {
  if (mayPerform(actor, route)) return;
  throw new Refusal('forbidden', `This needs a manager${actions[route].scope === 'allStores' ? ' of all stores' : ''}`);
}

export async function perform<R extends StaffRoute>(
  ctx: Context,
  actor: Actor,
  route: R,
  request: StaffRequest<R>,
): Promise<Reply<R>> {
  const { db } = ctx;
  const action: StaffAction<R> = actions[route];
  requireRight(actor, route);
  const target = typeof action.scope === 'function' ? await action.scope(db, request) : undefined;
  if (target && !worksAt(actor, target.storeId)) throw new Refusal('not_found', `No such ${target.kind}`);
  if (actor.role !== 'manager' && action.needsManager?.(request))
    throw new Refusal('forbidden', 'This needs a manager');

  const run = (): Promise<Reply<R>> => action.run(ctx, { ...request, actor, storeIds: actor.storeIds ?? undefined });
  if (!action.logAs) return run();

  // Flows have transactions of their own. The entry is written first, so that a crash cannot leave a change unsigned.
  const position = await beginLogEntry(db, {
    at: ctx.clock.now(),
    memberId: actor.id,
    memberName: actor.name,
    action: action.logAs,
    storeId: target?.storeId ?? (await action.logStore?.(request, db, actor)),
    userId: target?.userId ?? (await action.logShopper?.(request, db)),
    detail: [target?.label, await action.logDetail?.(request, db)].filter(Boolean).join(' · '),
  });
  const reply = await run().catch(async (error: unknown) => {
    if (error instanceof Refusal) await dropLogEntry(db, position);
    throw error;
  });
  // The change is made, so its caller must hear of success even if this write fails.
  await finishLogEntry(db, position).catch((err: unknown) => ctx.log.error({ err }, 'log entry left unfinished'));
  return reply;
}

export const purgeStaffRecords: Job = {
  name: 'purge-staff-records',
  everySeconds: 3600,
  async run({ db, clock, deployment }) {
    await purgeStaffSignIns(db, clock.now());
    const oldestKept = clock.now();
    oldestKept.setUTCFullYear(oldestKept.getUTCFullYear() - deployment.retentionYears);
    await purgeLog(db, oldestKept);
  },
};
