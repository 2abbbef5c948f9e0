import type { StaffOrder } from '../../../../../core/contract/staff-orders';
import { groupBy } from '../../../../../core/rules/group-by';
import { formatCents, sumOf, toCents } from '../../../../../core/rules/money';
import { canPick } from '../../../../../core/rules/order-status';
import { type PaymentMethod, refundMethod } from '../../../../../core/rules/payment-state';
import { invalid, Refusal } from '../../../../refusal';
import { html } from '../../../../text/html';
import { askFirst, button, form } from '../../forms';
import type { DeskPage } from '../../page';
import { card } from '../../parts';
import type { Typed } from '../../typed';
import { backToOrder, itemsInBag, ORDER_PATH, orderParams, orderUrl, readOrder } from './order-parts';

interface Supplied {
  productId: string;
  name: string;
  qty: number;
  cents: number;
  refundedQty: number;
}

export const canRefund = (order: StaffOrder): boolean => toCents(order.refundable) > 0 && !canPick(order);

const goesBackBy = ({ paidWith, shopper }: StaffOrder): PaymentMethod =>
  refundMethod(paidWith!, { isDeleted: !shopper });

function suppliedProducts({ lines, refunds }: StaffOrder): Supplied[] {
  const refunded = groupBy(
    refunds.flatMap((refund) => refund.lines),
    ({ productId }) => productId,
  );
  return [...groupBy(itemsInBag(lines), ({ productId }) => productId)].map(([productId, group]) => ({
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
        ${askFirst(t('desk:afterwards.refund'), t(`desk:afterwards.goesBack.${goesBackBy(order)}`), button(t('desk:afterwards.refundConfirm'), { look: 'danger' }), { isNext: true })}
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
      const order = await visit
        .call('POST /staff/orders/:id/refunds', { params: orderParams(visit), body })
        .catch((error: unknown) => {
          throw amount && error instanceof Refusal && error.code === 'refund_too_large'
            ? invalid({ amount: 'invalid' })
            : error;
        });
      return {
        goTo: orderUrl(order.id),
        notice: goesBackBy(order) === 'till' ? 'desk:afterwards.handBack' : 'desk:afterwards.refunded',
      };
    },
  },
};
