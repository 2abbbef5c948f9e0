import type { TickedLine } from '../../../core/contract/staff-orders';
import { formatCents } from '../../../core/rules/money';
import { canPick, paymentAllowsMove } from '../../../core/rules/order-status';
import { outcomeOf } from '../../../core/rules/payment-state';
import { allergenObjection, finalTotalCents, type Goods } from '../../../core/rules/picking';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { changeStock, readForSubstitution, setShelfCount } from '../../modules/catalogue/stock';
import type { StoredLine, StoredOrder } from '../../modules/orders/read-orders';
import { updateLines } from '../../modules/orders/write-orders';
import { repriceQrCodes } from '../../modules/qr/qr-codes';
import { invalid, Refusal } from '../../refusal';
import { holdChanges } from './order-stock';
import { orderChanged, recordChange, withOrderLocked } from './record-order';

interface PickRequest {
  version: number;
  lines: TickedLine[];
}

const OBJECTIONS = {
  not_wanted: 'The shopper did not agree to substitutes',
  nothing_short: 'Only a line that is short can have a substitute',
  not_for_sale: 'A substitute must be another product that this store sells',
  adds_allergen: 'The substitute contains, or may contain, an allergen that the ordered product does not',
  allergens_unknown: "The substitute's allergens are not known",
};

/** Replaces the whole pick, so it needs the order exactly as the picker saw it. */
export function pickOrder(ctx: Context, orderId: string, { version, lines }: PickRequest): Promise<StoredOrder> {
  return withOrderLocked(ctx, orderId, (tx, order) => {
    requirePickable(order);
    if (order.version !== version) throw orderChanged(order);
    const leftOut = order.lines.filter(({ productId }) => !lines.some((line) => line.productId === productId));
    const inFull = leftOut.map(({ productId, qty }) => ({ productId, qty }));
    return applyTicks(tx, ctx, order, { version, lines: [...lines, ...inFull] });
  });
}

/** Changes only the lines that it names, so several pickers can share an order. */
export function tickLines(ctx: Context, orderId: string, request: PickRequest): Promise<StoredOrder> {
  return withOrderLocked(ctx, orderId, (tx, order) => {
    requirePickable(order);
    return applyTicks(tx, ctx, order, request);
  });
}

function requirePickable(order: StoredOrder): void {
  if (!canPick(order))
    throw new Refusal('illegal_move', 'Only an open order that is not yet ready or out can be picked');
  if (!paymentAllowsMove(order, 'Confirmed')) {
    throw new Refusal('illegal_move', `The order cannot be picked while its payment is "${order.paymentState}"`);
  }
}

async function applyTicks(
  tx: Db,
  ctx: Context,
  order: StoredOrder,
  { version, lines: ticks }: PickRequest,
): Promise<StoredOrder> {
  const changed = new Map<StoredLine, StoredLine>();
  for (const { line, tick } of pairWithLines(order, ticks)) {
    // A repeat, as after a double tap, overwrites nothing.
    if (isRecorded(line, tick)) continue;
    if (line.pickedInVersion > version) throw orderChanged(order);
    const substitute = await chooseSubstitute(tx, order, line, tick);
    changed.set(line, {
      ...line,
      pickedQty: tick.qty,
      grams: tick.grams ?? null,
      substitute,
      pickedInVersion: order.version + 1,
    });
  }
  const lines = order.lines.map((line) => changed.get(line) ?? line);
  const totalCents = finalTotalCents({ ...order, lines });
  requireCoveredByPayment(order, totalCents);

  // This locks all the ticked products in id order, so the counts that follow cannot deadlock.
  const isTicked = (line: StoredLine): boolean => ticks.some(({ productId }) => productId === line.productId);
  await changeStock(tx, [...holdChanges(order.lines.filter(isTicked), -1), ...holdChanges(lines.filter(isTicked), 1)]);
  // What was picked stays in the shelf count until the order is settled.
  for (const { productId, qty, shelfEmpty } of ticks) if (shelfEmpty) await setShelfCount(tx, productId, qty ?? 0);
  if (changed.size === 0) return order;

  await updateLines(tx, order.id, lines);
  if (order.paymentMethod === 'qr') await repriceQrCodes(tx, order, totalCents, ctx.clock.now());
  return recordChange(tx, ctx, order, { lines, steps: order.status === 'Processing' ? ['Confirmed'] : [] });
}

function pairWithLines(order: StoredOrder, ticks: TickedLine[]): { line: StoredLine; tick: TickedLine }[] {
  const unpaired = new Map(order.lines.map((line) => [line.productId, line]));
  return ticks.map((tick, index) => {
    const wrong = (field: string, why: string): Refusal => invalid({ [`lines.${index}.${field}`]: 'invalid' }, why);
    const line = unpaired.get(tick.productId);
    if (!line) throw wrong('productId', 'Name only products of this order, each once');
    unpaired.delete(tick.productId);
    if ((tick.qty ?? 0) > line.qty) throw wrong('qty', `Only ${line.qty} of ${line.name} were ordered`);
    if (tick.grams && !line.packMilligrams) throw wrong('grams', `${line.name} is not sold by weight`);
    if (tick.grams && !tick.qty) throw wrong('grams', 'A line with nothing picked has no weight');
    return { line, tick };
  });
}

function isRecorded({ pickedQty, grams, substitute }: StoredLine, tick: TickedLine): boolean {
  const isSameSubstitute =
    substitute?.productId === tick.substitute?.productId && substitute?.qty === tick.substitute?.qty;
  return pickedQty === tick.qty && grams === (tick.grams ?? null) && isSameSubstitute;
}

async function chooseSubstitute(tx: Db, order: StoredOrder, line: StoredLine, tick: TickedLine): Promise<Goods | null> {
  if (!tick.substitute) return null;
  const { productId, qty } = tick.substitute;
  const refused = (reason: keyof typeof OBJECTIONS): Refusal =>
    new Refusal('substitute_refused', OBJECTIONS[reason], { reason, productId: line.productId });
  if (!order.substitutes) throw refused('not_wanted');
  if ((tick.qty ?? line.qty) === line.qty) throw refused('nothing_short');

  const products = await readForSubstitution(tx, order.storeId, [line.productId, productId]);
  const offered = products.get(productId);
  if (!offered?.active || productId === line.productId) throw refused('not_for_sale');
  const objection = allergenObjection(products.get(line.productId)!, offered);
  if (objection) throw refused(objection);
  const { name, unit, unitPriceCents, depositCents, vatRate } = offered;
  return { productId, qty, name, unit, unitPriceCents, depositCents, vatRate };
}

/** An order is paid once. If that was for a smaller pick, a correction may not ask for more. */
function requireCoveredByPayment({ payments }: StoredOrder, totalCents: number): void {
  const payment = payments.find(({ status }) => outcomeOf(status) !== 'declined');
  if (payment && payment.amountCents < totalCents) {
    throw new Refusal(
      'illegal_move',
      `The shopper has paid ${formatCents(payment.amountCents)}, so the pick may not cost more`,
    );
  }
}
