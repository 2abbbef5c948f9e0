import type { Received, Reply } from '../../../core/contract';
import type { BoardOrder } from '../../../core/contract/staff-orders';
import { normaliseDigits } from '../../../core/rules/digits';
import { formatCents } from '../../../core/rules/money';
import { DAY_MS, toInstant } from '../../../core/rules/wall-clock';
import { wholeList } from '../../db/paging';
import type { Db } from '../../db/types';
import { readNames } from '../../modules/accounts/contacts';
import { foldedWords, shoppersNamed } from '../../modules/accounts/name-search';
import { inShelfOrder } from '../../modules/catalogue/shelf-places';
import { findStore } from '../../modules/catalogue/stores';
import { findOrders, type Headline, listOpenHeadlines, sumLinesToPick } from '../../modules/orders/board';
import { toSlot } from '../../modules/orders/present-order';
import { found } from '../../refusal';

async function toBoardOrders(db: Db, orders: Headline[]): Promise<BoardOrder[]> {
  const names = await readNames(
    db,
    orders.map(({ userId }) => userId),
  );
  return orders.map((order) => ({
    id: order.id,
    mode: order.mode,
    status: order.status,
    current: order.current,
    closedReason: order.closedReason,
    paymentMethod: order.paymentMethod,
    paymentState: order.paymentState,
    shopperName: names.get(order.userId) ?? '',
    finalTotal: formatCents(order.finalTotalCents),
    slot: toSlot(order),
    number: String(order.number),
    estimatedAt: order.estimatedAt.toISOString(),
  }));
}

export async function readBoard(db: Db, storeId: string, text?: string): Promise<Reply<'GET /staff/stores/:id/board'>> {
  if (!text) return wholeList(await toBoardOrders(db, await listOpenHeadlines(db, storeId)));
  const words = foldedWords(text);
  if (words.length === 0) return wholeList([]);

  const number = /^#?(\d{1,15})$/.exec(normaliseDigits(text))?.[1];
  const matches = await findOrders(db, storeId, number ? Number(number) : shoppersNamed(db, words));
  return wholeList(await toBoardOrders(db, matches));
}

export async function readPickTotals(
  db: Db,
  storeId: string,
  { day, slotStart }: Received<'GET /staff/stores/:id/pick-totals', 'query'>,
): Promise<Reply<'GET /staff/stores/:id/pick-totals'>> {
  const { timeZone } = found(await findStore(db, storeId), 'store');
  const midnight = (daysLater: number): Date => new Date(toInstant(Date.parse(day) + daysLater * DAY_MS, timeZone));
  const period = { start: midnight(0), end: midnight(1), slotStart };
  return wholeList(await inShelfOrder(db, await sumLinesToPick(db, storeId, period)));
}
