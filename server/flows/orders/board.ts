import type { Received, Reply } from '../../../core/contract';
import type { BoardOrder } from '../../../core/contract/staff-orders';
import { normaliseDigits } from '../../../core/rules/digits';
import { formatCents } from '../../../core/rules/money';
import { DAY_MS, toInstant } from '../../../core/rules/wall-clock';
import { wholeList } from '../../db/paging';
import type { Db } from '../../db/types';
import { inShelfOrder } from '../../modules/catalogue/shelf-places';
import { findStore } from '../../modules/catalogue/stores';
import { findPastOrders, type Headline, listOpenOrders, sumLinesToPick } from '../../modules/orders/board';
import { toSlot } from '../../modules/orders/present-order';
import { found } from '../../refusal';
import { foldText } from '../../text/fold-text';

function toBoardOrder({ number, finalTotalCents, estimatedAt, ...order }: Headline): BoardOrder {
  return {
    number: String(number),
    finalTotal: formatCents(finalTotalCents),
    estimatedAt: estimatedAt.toISOString(),
    slot: toSlot(order),
    ...order,
  };
}

async function findOrders(db: Db, storeId: string, text: string): Promise<Headline[]> {
  const open = await listOpenOrders(db, storeId);
  const number = Number(/^#?(\d{1,15})$/.exec(normaliseDigits(text))?.[1]);
  if (number)
    return [...open.filter((order) => order.number === number), ...(await findPastOrders(db, storeId, number))];

  const words = text.match(/[\p{L}\p{M}\p{N}]+/gu);
  if (!words) return [];
  const folded = words.map(foldText);
  const isNamed = ({ shopperName }: Headline): boolean => folded.every((word) => foldText(shopperName).includes(word));
  return [...open.filter(isNamed), ...(await findPastOrders(db, storeId, words))];
}

export async function readBoard(db: Db, storeId: string, text?: string): Promise<Reply<'GET /staff/stores/:id/board'>> {
  return wholeList((await (text ? findOrders(db, storeId, text) : listOpenOrders(db, storeId))).map(toBoardOrder));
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
