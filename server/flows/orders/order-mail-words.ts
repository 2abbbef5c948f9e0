// What each mail about an order says. It is worded when the change is made, so a mail that leaves late still agrees
// with its subject.
import type { OrderLine } from '../../../core/contract/orders';
import type { Language } from '../../../core/rules/languages';
import { UNPAID_GRACE_HOURS } from '../../../core/rules/limits';
import { formatCents } from '../../../core/rules/money';
import { dueCents, netPaidCents, paymentThatPaid } from '../../../core/rules/payment-state';
import { suppliedItems } from '../../../core/rules/picking';
import { centsIn, portionsOfOrder, totalsByRate } from '../../../core/rules/vat';
import type { Deployment } from '../../context';
import type { StoreRecord } from '../../modules/catalogue/stores';
import type { AmountRow, Detail, Letter } from '../../modules/mail/letters';
import type { StoredOrder } from '../../modules/orders/read-orders';
import type { RefundRow } from '../../modules/payments/schema';
import { formatMoney, timeFormat, type Translate, translator } from '../../text/translate';

export interface OrderNews {
  kind: Extract<Letter['kind'], `order${string}`>;
  order: StoredOrder;
  /** The refunds that this change made. */
  newRefunds: RefundRow[];
}

/** One order in one language. */
interface Wording {
  order: StoredOrder;
  t: Translate;
  money: (cents: number) => string;
  number: (value: number) => string;
  weight: (grams: number) => string;
  clock: Intl.DateTimeFormat;
}

function wordingOf(deployment: Deployment, language: Language, store: StoreRecord, order: StoredOrder): Wording {
  return {
    order,
    t: translator(deployment, language),
    money: (cents) => formatMoney(deployment, language, formatCents(cents)),
    number: (value) => value.toLocaleString(language),
    weight: (grams) => grams.toLocaleString(language, { style: 'unit', unit: 'gram' }),
    clock: timeFormat(language, store.timeZone),
  };
}

function promisedTime({ order: { mode, slotStart, slotEnd, estimatedAt }, t, clock }: Wording): string {
  if (slotStart && slotEnd) return t(`mail:order.slot.${mode}`, { time: clock.formatRange(slotStart, slotEnd) });
  return t(`mail:order.estimate.${mode}`, { time: clock.format(estimatedAt) });
}

function oneLine(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

function storeAddress({ store }: StoredOrder): string {
  return oneLine(store.name, store.line1, store.postcode, store.city);
}

function place({ order, t }: Wording): string {
  if (!order.address) return t('mail:order.pickUpAt', { address: storeAddress(order) });
  const { line1, line2, postcode, city } = order.address;
  return t('mail:order.deliverTo', { address: oneLine(line1, line2, postcode, city) });
}

function goods({ qty, name, unit }: Pick<OrderLine, 'qty' | 'name'> & { unit?: string }): string {
  return `${qty} × ${oneLine(name, unit)}`;
}

/** What the shopper gets as the order now stands, with the total. */
function bill({ order, t, money, weight }: Wording): AmountRow[] {
  const rows = order.lines.flatMap((line) =>
    suppliedItems(line).map((item) => ({
      label: line.grams && !item.replaces ? oneLine(item.name, weight(line.grams)) : goods(item),
      amount: money(item.amountCents),
    })),
  );
  if (order.mode === 'delivery')
    rows.push({ label: t('mail:order.deliveryFee'), amount: money(order.deliveryFeeCents) });
  return [...rows, { label: t('mail:order.total'), amount: money(order.finalTotalCents), isTotal: true }];
}

function changesInPicking({ order, t, number }: Wording): string[] {
  return order.lines.flatMap(({ name: product, qty: ordered, pickedQty, grams, substitute }) => {
    const picked = pickedQty ?? ordered;
    return [
      ...(picked < ordered
        ? [t(picked === 0 ? 'mail:order.missing' : 'mail:order.short', { product, picked, ordered })]
        : []),
      ...(grams ? [t('mail:order.weighed', { product, grams: number(grams) })] : []),
      ...(substitute ? [t('mail:order.swapped', { product, substitute: goods(substitute) })] : []),
    ];
  });
}

function finalTotal({ order: { totalCents, finalTotalCents }, t, money }: Wording): string[] {
  if (finalTotalCents === totalCents) return [];
  return [t('mail:order.newTotal', { amount: money(finalTotalCents), accepted: money(totalCents) })];
}

function payment({ order, t, money }: Wording): string[] {
  const paid = paymentThatPaid(order.payments);
  if (paid) return [t(`mail:order.paid.${paid.method}`, { amount: money(paid.amountCents) })];
  if (order.paymentState === 'pending') return [t('mail:order.paymentPending')];
  return dueCents(order) > 0 ? [t(`mail:order.due.${order.mode}`, { amount: money(dueCents(order)) })] : [];
}

function refunded({ t, money }: Wording, refunds: RefundRow[]): string[] {
  return refunds.flatMap(({ method, amountCents, cause, reason, lines }) => {
    return [
      ...(cause === 'paid_too_late' ? [t('mail:order.paidTooLate')] : []),
      t(`mail:order.refund.${method}`, { amount: money(amountCents) }),
      ...(lines.length > 0 ? [t('mail:order.refundFor', { items: oneLine(...lines.map(goods)) })] : []),
      ...(reason ? [t('mail:order.refundReason', { reason })] : []),
    ];
  });
}

function ending(wording: Wording, newRefunds: RefundRow[]): string[] {
  const { order, t, money } = wording;
  const keptCents = netPaidCents(order);
  const unpaid = order.paymentState === 'pending' ? 'mail:order.refundIfCharged' : 'mail:order.nothingToPay';
  return [
    ...(order.closedReason ? [t(`mail:order.closedReason.${order.closedReason}`, { hours: UNPAID_GRACE_HOURS })] : []),
    ...refunded(wording, newRefunds),
    ...(keptCents > 0 ? [t('mail:order.notRefunded', { amount: money(keptCents) })] : []),
    ...(paymentThatPaid(order.payments) ? [] : [t(unpaid)]),
  ];
}

function receipt(wording: Wording): Detail[] {
  const { order, t, money, number, clock } = wording;
  const portions = portionsOfOrder(order);
  const depositCents = centsIn(portions, 'deposit');
  const included = totalsByRate(portions).flatMap(({ rate, grossCents, vatCents }) =>
    rate === null
      ? []
      : { label: t('mail:order.vat', { rate: number(rate), gross: money(grossCents) }), amount: money(vatCents) },
  );
  if (depositCents > 0) included.push({ label: t('mail:order.deposit'), amount: money(depositCents) });
  return [
    `${storeAddress(order)}\n${clock.format(order.updatedAt)}`,
    [...bill(wording), ...included],
    ...changesInPicking(wording),
    ...payment(wording),
    ...refunded(wording, order.refunds),
  ];
}

function detailsFor(wording: Wording, { kind, newRefunds }: OrderNews): Detail[] {
  const { order, t } = wording;
  switch (kind) {
    case 'orderReceived': {
      const note = order.note ? [t('mail:order.note', { note: order.note })] : [];
      return [promisedTime(wording), place(wording), ...note, bill(wording), ...payment(wording)];
    }
    case 'orderReady':
    case 'orderOnItsWay':
      return [
        ...(order.slotEnd && order.slotEnd > order.updatedAt ? [promisedTime(wording)] : []),
        place(wording),
        ...changesInPicking(wording),
        ...finalTotal(wording),
        ...payment(wording),
        ...refunded(wording, newRefunds),
      ];
    case 'orderReceipt':
      return receipt(wording);
    case 'orderCancelled':
    case 'orderClosed':
      return ending(wording, newRefunds);
    case 'orderRefunded':
      return refunded(wording, newRefunds);
  }
}

export function wordForShopper(
  deployment: Deployment,
  language: Language,
  store: StoreRecord,
  news: OrderNews,
): Omit<Letter, 'to'> {
  const { kind, order } = news;
  const wording = wordingOf(deployment, language, store, order);
  const phone = store.phone ? [wording.t('mail:order.storePhone', { phone: store.phone })] : [];
  return {
    kind,
    language,
    values: { number: order.number, store: order.store.name },
    details: [...detailsFor(wording, news), ...phone, wording.t('mail:order.open')],
    url: `${deployment.publicUrl}/order/${order.id}`,
  };
}

/** It leaves out the shopper's name, address and note, because deleting an account cannot reach a store's inbox. */
export function wordForStore(
  deployment: Deployment,
  store: StoreRecord,
  kind: 'storeNewOrder' | 'storeCancellation',
  order: StoredOrder,
): Omit<Letter, 'to'> {
  const wording = wordingOf(deployment, store.mailLanguage, store, order);
  const { t } = wording;
  const details: Detail[] = [promisedTime(wording)];
  if (kind === 'storeNewOrder')
    details.push(bill(wording), t(dueCents(order) > 0 ? 'mail:order.forStore.unpaid' : 'mail:order.forStore.paid'));
  if (order.closedReason)
    details.push(t(`mail:order.closedReason.${order.closedReason}`, { hours: UNPAID_GRACE_HOURS }));
  return {
    kind,
    language: store.mailLanguage,
    values: { number: order.number, store: store.name },
    details: [...details, t('mail:order.forStore.open')],
    url: `${deployment.publicUrl}/desk/orders/${order.id}`,
  };
}
