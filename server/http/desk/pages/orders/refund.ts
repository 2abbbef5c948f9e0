import type { StaffOrder } from '../../../../../core/contract/staff-orders';
import { groupBy } from '../../../../../core/rules/group-by';
import { formatCents, sumOf, toCents } from '../../../../../core/rules/money';
import { canPick } from '../../../../../core/rules/order-status';
import { invalid, Refusal } from '../../../../refusal';
import { html } from '../../../../text/html';
import { askFirst, button, form } from '../../forms';
import type { DeskPage } from '../../page';
import { card } from '../../parts';
import type { Typed } from '../../typed';
import { backToOrder, ORDER_PATH, orderParams, orderUrl, readOrder } from './order-parts';

interface Supplied {
  productId: string;
  name: string;
  qty: number;
  cents: number;
  refundedQty: number;
}

export const canRefund = (order: StaffOrder): boolean => toCents(order.refundable) > 0 && !canPick(order);

/** What the shopper got, by product. A substitute counts under its own name. */
function suppliedProducts({ lines, refunds }: StaffOrder): Supplied[] {
  const items = lines.flatMap(({ productId, name, qty, pickedQty, finalAmount, substitute }) => {
    const substituteCents = toCents(substitute?.amount ?? '0');
    const own = { productId, name, qty: pickedQty ?? qty, cents: toCents(finalAmount) - substituteCents };
    return substitute ? [own, { ...substitute, cents: substituteCents }] : [own];
  });
  const refunded = groupBy(
    refunds.flatMap((refund) => refund.lines),
    ({ productId }) => productId,
  );
  return [
    ...groupBy(
      items.filter(({ qty }) => qty > 0),
      ({ productId }) => productId,
    ),
  ].map(([productId, group]) => ({
    productId,
    name: group[0]!.name,
    qty: sumOf(group, ({ qty }) => qty),
    cents: sumOf(group, ({ cents }) => cents),
    refundedQty: sumOf(refunded.get(productId) ?? [], ({ qty }) => qty),
  }));
}

/** Each product's field is named by its id. */
function readLines(order: StaffOrder, { optional, number }: Typed): { productId: string; qty: number }[] {
  const filled = suppliedProducts(order).filter(({ productId }) => optional(productId) && number(productId) !== 0);
  const wrong = filled.filter(({ productId, qty }) => !Number.isInteger(number(productId)) || number(productId) > qty);
  if (wrong.length > 0) throw invalid(Object.fromEntries(wrong.map(({ productId }) => [productId, 'invalid'])));
  return filled.map(({ productId }) => ({ productId, qty: number(productId) }));
}

export const refundPage: DeskPage = {
  path: `${ORDER_PATH}/refund`,
  needs: 'POST /staff/orders/:id/refunds',
  async show(visit) {
    const { t, money } = visit;
    const order = await readOrder(visit);
    const title = t('desk:afterwards.refundTitle', { number: order.number });
    if (!canRefund(order))
      return { title, body: [html`<p class="card">${t('desk:afterwards.nothingToRefund')}</p>`, backToOrder(visit)] };
    const most = money(order.refundable);
    const products = suppliedProducts(order).filter(({ qty, refundedQty }) => refundedQty < qty);
    const refund = form(visit, { name: 'refund' }, ({ input }) => [
      card(
        t('desk:afterwards.byLines'),
        html`<div class="quantities">
          ${products.map(({ productId, name, qty, cents, refundedQty }) =>
            input(productId, name, {
              kind: 'number',
              hint: [
                t('desk:afterwards.supplied', { qty, amount: money(formatCents(cents)) }),
                ' ',
                refundedQty > 0 && t('desk:afterwards.refundedBefore', { qty: refundedQty }),
              ],
              whenInvalid: t('desk:picking.qtyInvalid', { most: qty - refundedQty }),
            }),
          )}
        </div>`,
      ),
      html`<div class="card">
        ${input('amount', t('desk:afterwards.byAmount'), { kind: 'amount', whenInvalid: t('desk:afterwards.amountInvalid', { most }) })}
        ${input('reason', t('desk:afterwards.reason'), { hint: t('desk:afterwards.reasonHint') })}
        ${askFirst(t('desk:afterwards.refund'), t(`desk:afterwards.goesBack.${order.paidWith}`), button(t('desk:afterwards.refundConfirm'), { look: 'danger' }), { isNext: true })}
      </div>`,
    ]);
    return {
      title,
      body: [html`<p>${t('desk:afterwards.refundable', { most })}</p>`, refund, backToOrder(visit)],
      assets: ['orders.css'],
    };
  },
  forms: {
    async refund(visit, typed) {
      const lines = readLines(await readOrder(visit), typed);
      const amount = typed.optional('amount') ? typed.amount('amount') : undefined;
      if (!amount && lines.length === 0) throw invalid({ amount: 'invalid' });
      const body = { reason: typed.text('reason'), amount, lines: lines.length > 0 ? lines : undefined };
      const { id, paidWith } = await visit
        .call('POST /staff/orders/:id/refunds', { params: orderParams(visit), body })
        .catch((error: unknown) => {
          throw amount && error instanceof Refusal && error.code === 'refund_too_large'
            ? invalid({ amount: 'invalid' })
            : error;
        });
      return {
        goTo: orderUrl(id),
        notice: paidWith === 'till' ? 'desk:afterwards.handBack' : 'desk:afterwards.refunded',
      };
    },
  },
};
