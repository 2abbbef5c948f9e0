// One deletion for the app, the request page, staff and the job that finishes a request.
import type { Received, Reply } from '../../../core/contract';
import type { DeletionPreview } from '../../../core/contract/deletion';
import type { Context, Job } from '../../context';
import { erasePersonalData } from '../../db/personal-data';
import type { Db } from '../../db/types';
import {
  awaitingDeletion,
  deletedBefore,
  isLive,
  lockShopperEvenIfDeleted,
  markDeleted,
  purgeShopper,
  readShopper,
  type Shopper,
  updateShopper,
} from '../../modules/accounts';
import { listAddresses } from '../../modules/addresses';
import { readCart } from '../../modules/cart';
import { queueMail, sendMail } from '../../modules/mail';
import { endAllSignIns } from '../../modules/sign-ins';
import { requireDeviceSecret } from '../../modules/sign-ins/device-secrets';
import { countTickets } from '../../modules/support/tickets';
import { found, Refusal } from '../../refusal';
import { settleAccount, moneyFacts, purgeMoney } from './settle-account';
import { SEND_REFUNDS } from '../payments/refund-payment';
import { redeemCode } from '../accounts/one-time-codes';
import { withShopperLock } from '../shopper-lock';
import type { Caller } from '../accounts/proofs';
import { DATA_RULES, personOf } from './data-rules';
import { logDeletions } from './deletion-log';
import { setPayoutIban } from '../../modules/wallet/references';

const JOBS_AFTER_DELETION = [logDeletions.name, SEND_REFUNDS, 'forget-cards', sendMail.name];

export async function previewDeletion(ctx: Context, { id, deletionRequestedAt }: Shopper): Promise<DeletionPreview> {
  const { db } = ctx;
  const { cards, orders, walletEntries, cardCharges, ...money } = await moneyFacts(db, id, ctx.clock.now());
  const erased = {
    addresses: (await listAddresses(db, id)).length,
    cards,
    tickets: await countTickets(db, id),
    cartLines: (await readCart(db, id)).length,
  };
  const kept = { orders, walletEntries, cardCharges, years: ctx.deployment.retentionYears };
  return { ...money, erased, kept, requestedAt: deletionRequestedAt?.toISOString() ?? null };
}

async function obstacleTo(tx: Db, ctx: Context, userId: string): Promise<Refusal | null> {
  const { activeOrders: orders, paymentInFlight } = await moneyFacts(tx, userId, ctx.clock.now());
  if (orders.length > 0) return new Refusal('active_orders', 'Finish or cancel your active orders first', { orders });
  return paymentInFlight ? new Refusal('payment_in_flight', 'A payment is being processed. Try again shortly') : null;
}

/** Under the shopper's lock. What must happen outside the database is left as rows for jobs, so a crash loses none of it. */
export async function erase(tx: Db, ctx: Context, { id, email, language }: Shopper): Promise<void> {
  const owed = await settleAccount(tx, ctx, id);
  await endAllSignIns(tx, id);
  await erasePersonalData(tx, DATA_RULES, personOf(ctx, { id, email }));
  await markDeleted(tx, id, ctx.clock.now());
  await queueMail(tx, ctx, { kind: 'deleted', to: email, language, owed });
}

export interface DeletionChoices {
  /** Whatever blocks the deletion then only puts it off. */
  whenOrdersEnd?: boolean;
  /** Takes the part of the balance that has no card or account to go back to. */
  payoutIban?: string;
}

/** Undefined once the account is deleted. */
export type Postponement = Reply<'DELETE /account'>;

/** Under the shopper's lock. Call `startFollowUp` after the commit. */
export async function deleteOrPostpone(
  tx: Db,
  ctx: Context,
  shopper: Shopper,
  { whenOrdersEnd, payoutIban }: DeletionChoices,
): Promise<Postponement> {
  const { id, email, name, language } = shopper;
  if (payoutIban) await setPayoutIban(tx, id, payoutIban);
  const obstacle = await obstacleTo(tx, ctx, id);
  if (!obstacle) {
    await erase(tx, ctx, shopper);
    return undefined;
  }
  if (!whenOrdersEnd) throw obstacle;
  const deletionRequestedAt = shopper.deletionRequestedAt ?? ctx.clock.now();
  if (!shopper.deletionRequestedAt) {
    await updateShopper(tx, id, { deletionRequestedAt });
    await queueMail(tx, ctx, { kind: 'deletionScheduled', to: email, name, language });
  }
  return { deletionRequestedAt: deletionRequestedAt.toISOString() };
}

/** Withdraws any request to be deleted later. Under the shopper's lock. Wake `sendMail` after the commit. */
export async function keepAccount(tx: Db, ctx: Context, shopper: Shopper): Promise<void> {
  const { id, email, name, language, deletionRequestedAt } = shopper;
  if (!deletionRequestedAt) return;
  await updateShopper(tx, id, { deletionRequestedAt: null });
  await setPayoutIban(tx, id, null);
  await queueMail(tx, ctx, { kind: 'deletionWithdrawn', to: email, name, language });
}

export function startFollowUp({ jobs }: Context): void {
  for (const name of JOBS_AFTER_DELETION) jobs.wake(name);
}

export async function deleteFromApp(
  ctx: Context,
  { userId, signInId, ip }: Caller,
  request: Received<'DELETE /account', 'body'>,
): Promise<Postponement> {
  const postponement = await ('deviceSecret' in request
    ? withShopperLock(ctx, userId, async (tx, shopper) => {
        await requireDeviceSecret(tx, ctx, signInId, request.deviceSecret, ['biometric']);
        return deleteOrPostpone(tx, ctx, shopper, request);
      })
    : redeemCode(ctx, { purpose: 'deletion', ...request, userId, ip }, async (tx) =>
        deleteOrPostpone(tx, ctx, await readShopper(tx, userId), request),
      ));
  startFollowUp(ctx);
  return postponement;
}

export async function deleteByStaff(ctx: Context, userId: string, choices: DeletionChoices): Promise<Postponement> {
  const postponement = await ctx.db.transaction(async (tx) => {
    const shopper = await lockShopperEvenIfDeleted(tx, userId);
    return deleteOrPostpone(tx, ctx, found(isLive(shopper) ? shopper : null, 'shopper'), choices);
  });
  startFollowUp(ctx);
  return postponement;
}

export async function keepFromApp(ctx: Context, userId: string): Promise<void> {
  await withShopperLock(ctx, userId, (tx, shopper) => keepAccount(tx, ctx, shopper));
  ctx.jobs.wake(sendMail.name);
}

/** One shopper's trouble must not hold up the rest. */
async function forEachShopper(
  ctx: Context,
  userIds: AsyncIterable<string>,
  work: (tx: Db, userId: string) => Promise<void>,
): Promise<void> {
  for await (const userId of userIds) {
    await ctx.db
      .transaction((tx) => work(tx, userId))
      .catch((error: unknown) => ctx.log.error({ err: error }, 'deletion step failed'));
  }
}

export const finishRequestedDeletions: Job = {
  name: 'finish-requested-deletions',
  everySeconds: 15,
  async run(ctx) {
    let anyDeleted = false;
    await forEachShopper(ctx, awaitingDeletion(ctx.db), async (tx, userId) => {
      const shopper = await lockShopperEvenIfDeleted(tx, userId);
      if (!isLive(shopper) || !shopper.deletionRequestedAt || (await obstacleTo(tx, ctx, userId))) return;
      await erase(tx, ctx, shopper);
      anyDeleted = true;
    });
    if (anyDeleted) startFollowUp(ctx);
  },
};

export const purgeAfterRetention: Job = {
  name: 'purge-after-retention',
  everySeconds: 3600,
  async run(ctx) {
    const cutOff = new Date(ctx.clock.now());
    cutOff.setUTCFullYear(cutOff.getUTCFullYear() - ctx.deployment.retentionYears);
    await forEachShopper(ctx, deletedBefore(ctx.db, cutOff), async (tx, userId) => {
      await lockShopperEvenIfDeleted(tx, userId);
      if (await purgeMoney(tx, userId)) await purgeShopper(tx, userId);
    });
  },
};
