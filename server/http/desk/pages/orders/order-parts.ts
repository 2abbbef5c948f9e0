// What several pages say about an order.
import type { OrderLine } from '../../../../../core/contract/orders';
import type { BoardOrder, StaffOrder } from '../../../../../core/contract/staff-orders';
import { toCents } from '../../../../../core/rules/money';
import { type Html, type HtmlPart, html } from '../../../../text/html';
import type { Visit } from '../../page';
import { facts, tag } from '../../parts';

export const ORDER_PATH = '/desk/orders/:orderId';
export const orderUrl = (id: string, rest = ''): string => ORDER_PATH.replace(':orderId', id) + rest;
export const boardUrl = ({ store }: Visit, rest = ''): string => `/desk/stores/${store!.id}${rest}`;

export const orderParams = ({ param }: Visit): { id: string } => ({ id: param('orderId') });
export const readOrder = (visit: Visit): Promise<StaffOrder> =>
  visit.call('GET /staff/orders/:id', { params: orderParams(visit) });

export function backToOrder({ t, param }: Visit): Html {
  return html`<a class="button quiet" href="${orderUrl(param('orderId'))}">${t('desk:orders.back')}</a>`;
}

export function statusTag({ t }: Visit, { status, closedReason }: Pick<BoardOrder, 'status' | 'closedReason'>): Html {
  return closedReason
    ? tag(t(`desk:orders.closed.${closedReason}`), 'caution')
    : tag(t(`desk:orders.status.${status}`));
}

export function paymentTag({ t }: Visit, paymentState: BoardOrder['paymentState']): Html {
  return tag(t(`desk:orders.payment.${paymentState}`), paymentState === 'paid' ? 'good' : 'caution');
}

export function orderTags(visit: Visit, order: StaffOrder): HtmlPart {
  return [
    statusTag(visit, order),
    tag(visit.t(`desk:orders.mode.${order.mode}`)),
    paymentTag(visit, order.paymentState),
  ];
}

export function slotText({ t, time }: Visit, { start, end }: NonNullable<BoardOrder['slot']>, style?: 'time'): string {
  return t('desk:orders.slot', { start: time(start, style), end: time(end, 'time') });
}

/** How what was picked differs from what was ordered. */
export function lineChanges({ t }: Visit, { qty, pickedQty, grams, substitute }: OrderLine): Html[] {
  return [
    pickedQty !== null && pickedQty !== qty && t('desk:orders.picked', { qty: pickedQty }),
    grams && t('desk:orders.weighed', { grams }),
    substitute && t('desk:orders.substitute', { qty: substitute.qty, name: substitute.name }),
  ].flatMap((change) => (change ? html`<span class="change">${change}</span>` : []));
}

export function billedLines(visit: Visit, lines: OrderLine[]): [HtmlPart, HtmlPart][] {
  return lines.map((line) => [
    html`${line.qty} × <bdi>${line.name}</bdi> <bdi class="hint">${line.unit}</bdi>${lineChanges(visit, line)}`,
    visit.money(line.finalAmount),
  ]);
}

type BagItem = Pick<OrderLine, 'productId' | 'name' | 'unit' | 'qty' | 'grams'> & { cents: number };

/** What the shopper got. A substitute stands under its own name. */
export function itemsInBag(lines: OrderLine[]): BagItem[] {
  const items = lines.flatMap(({ pickedQty, finalAmount, substitute, ...line }) => {
    const substituteCents = toCents(substitute?.amount ?? '0');
    const own = { ...line, qty: pickedQty ?? line.qty, cents: toCents(finalAmount) - substituteCents };
    return substitute ? [own, { ...substitute, grams: null, cents: substituteCents }] : [own];
  });
  return items.filter(({ qty }) => qty > 0);
}

/** What the order costs, what went back, and what is paid and due. */
export function orderSums({ t, money, time }: Visit, order: StaffOrder): Html {
  const refunds = order.refunds.map(({ at, amount, cause, reason, state }): [HtmlPart, HtmlPart] => [
    html`${state === 'pending' ? t('desk:orders.payment.refund_pending') : t('desk:orders.refund', { date: time(at, 'date') })}
      <div class="hint"><bdi>${reason === cause ? t(`desk:orders.cause.${cause}`) : reason}</bdi></div>`,
    money(amount),
  ]);
  return facts([
    [t('desk:orders.deliveryFee'), order.mode === 'delivery' && money(order.deliveryFee)],
    [t('desk:orders.accepted'), order.total !== order.finalTotal && money(order.total)],
    [html`<strong>${t('desk:orders.total')}</strong>`, money(order.finalTotal)],
    ...refunds,
    [t('desk:orders.paidWith'), order.paidWith && t(`desk:orders.method.${order.paidWith}`)],
    [
      t(refunds.length > 0 ? 'desk:orders.netPaid' : 'desk:orders.payment.paid'),
      order.paidWith && money(order.refundable),
    ],
    [html`<strong>${t('desk:orders.toPay')}</strong>`, order.current && money(order.due)],
  ]);
}
