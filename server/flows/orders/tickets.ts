import type { Received } from '../../../core/contract';
import type { SupportTicket } from '../../../core/contract/support';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { findStore, listStores } from '../../modules/catalogue/stores';
import { spendLimits } from '../../modules/limits';
import { queueMail, sendMail } from '../../modules/mail';
import type { Letter } from '../../modules/mail/letters';
import { findOrder, findOrderHeader, type OrderRow } from '../../modules/orders/read-orders';
import { listMembers } from '../../modules/staff/members';
import { addTicket, changeTicket, readTicket } from '../../modules/support/tickets';
import { found } from '../../refusal';
import { withShopperLock } from '../shopper-lock';

const TICKETS_A_DAY = { name: 'tickets', max: 20, windowSeconds: 86_400 };

/** A ticket with no order goes to the only store. Among several stores it goes to the managers of them all. */
async function readersOfTicket(db: Db, ctx: Context, order?: OrderRow): Promise<Pick<Letter, 'to' | 'language'>[]> {
  const [store, another] = order
    ? [found(await findStore(db, order.storeId), 'store')]
    : (await listStores(db, { limit: 2 }, ctx.clock.now())).items;
  const language = store?.mailLanguage ?? 'en';
  if (store && !another) return store.email ? [{ to: store.email, language }] : [];
  const managers = (await listMembers(db)).filter(({ role, storeIds }) => role === 'manager' && !storeIds);
  return managers.map(({ email }) => ({ to: email, language }));
}

export async function openTicket(
  ctx: Context,
  userId: string,
  asked: Received<'POST /support/tickets', 'body'>,
): Promise<SupportTicket> {
  const opened = await withShopperLock(ctx, userId, async (tx) => {
    const order = asked.orderId ? await findOrder(tx, asked.orderId, userId) : undefined;
    await spendLimits(tx, ctx, [{ subject: userId, ...TICKETS_A_DAY }]);
    const ticket = await addTicket(tx, { ...asked, userId, storeId: order?.storeId, createdAt: ctx.clock.now() });
    for (const reader of await readersOfTicket(tx, ctx, order)) {
      await queueMail(tx, ctx, {
        kind: order ? 'storeTicketOnOrder' : 'storeTicket',
        userId,
        values: { number: order?.number },
        // The message and its sender stay at the desk, because deleting an account cannot reach a store's inbox.
        details: [ticket.subject],
        url: `${ctx.deployment.publicUrl}/desk/tickets/${ticket.id}`,
        ...reader,
      });
    }
    return ticket;
  });
  ctx.jobs.wake(sendMail.name);
  return opened;
}

/** A corrected answer is mailed again, and a repeated one is not. */
export async function answerTicket(ctx: Context, id: string, answer: string): Promise<SupportTicket> {
  const { userId } = await readTicket(ctx.db, id);
  const answered = await withShopperLock(ctx, userId, async (tx, { email: to, name, language }) => {
    const before = await readTicket(tx, id);
    if (before.answer !== answer) {
      const order = before.orderId ? await findOrderHeader(tx, before.orderId) : undefined;
      const kind = order ? 'answerOnOrder' : 'answer';
      const values = { number: order?.number, subject: before.subject };
      await queueMail(tx, ctx, { kind, userId, to, name, language, values, details: [answer] });
    }
    return changeTicket(tx, id, { answer, status: 'answered' });
  });
  ctx.jobs.wake(sendMail.name);
  return answered;
}
