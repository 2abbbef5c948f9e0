import type { Receipt } from '../../../../../core/contract/orders';
import { formatCents, toCents } from '../../../../../core/rules/money';
import { type Html, html } from '../../../../text/html';
import type { DeskPage, Visit } from '../../page';
import { facts, printButton } from '../../parts';
import { backToOrder, itemsInBag, ORDER_PATH, orderParams } from './order-parts';

export function rateText({ t, language }: Visit, rate: number | null): string {
  return rate === null
    ? t('desk:receipt.notStated')
    : (rate / 100).toLocaleString(language, { style: 'percent', maximumFractionDigits: 3 });
}

export function vatTable(visit: Visit, rows: Receipt['vat']): Html {
  const { t, money } = visit;
  const headings = [t('desk:receipt.rate'), t('desk:receipt.gross'), t('desk:receipt.vat')];
  return html`<table class="figures">
    <thead>
      <tr>
        ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        ({ rate, gross, vat }) =>
          html`<tr>
            <td>${rateText(visit, rate)}</td>
            <td>${money(gross)}</td>
            <td>${vat ? money(vat) : '–'}</td>
          </tr>`,
      )}
    </tbody>
  </table>`;
}

function goods({ t, money }: Visit, lines: Receipt['lines']): Html {
  return facts(
    itemsInBag(lines).map(({ qty, name, unit, grams, cents }) => [
      html`${qty} × <bdi>${name}</bdi> <bdi class="hint">${grams ? t('desk:orders.weighed', { grams }) : unit}</bdi>`,
      money(formatCents(cents)),
    ]),
  );
}

function refundSection(visit: Visit, { at, amount, lines, vat }: Receipt['refunds'][number]): Html {
  const { t, money, time } = visit;
  const label = [
    html`<strong>${t('desk:orders.refund', { date: time(at, 'date') })}</strong>`,
    lines.map(({ qty, name }) => html`<br />${qty} × <bdi>${name}</bdi>`),
  ];
  return html`<section>${facts([[label, money(amount)]])} ${vatTable(visit, vat)}</section>`;
}

export const receiptPage: DeskPage = {
  path: `${ORDER_PATH}/receipt`,
  needs: 'GET /staff/orders/:id/receipt',
  async show(visit) {
    const { t, money, time, deployment } = visit;
    const { store, paidWith, ...receipt } = await visit.call('GET /staff/orders/:id/receipt', {
      params: orderParams(visit),
    });
    const unlessZero = (amount: string): string | false => toCents(amount) > 0 && money(amount);
    const sums = facts([
      [t('desk:orders.deliveryFee'), unlessZero(receipt.deliveryFee)],
      [html`<strong>${t('desk:orders.total')}</strong>`, money(receipt.total)],
      [t('desk:receipt.deposit'), unlessZero(receipt.deposit)],
      [t('desk:orders.paidWith'), paidWith ? t(`desk:orders.method.${paidWith}`) : t('desk:orders.payment.unpaid')],
    ]);
    const body = html`<div class="card receipt">
        <section>
          <h2>${store.name}</h2>
          <p>
            <bdi>${deployment.operatorName}</bdi><br /><bdi
              >${store.line1 && `${store.line1}, `}${store.postcode} ${store.city}</bdi
            ><br />${time(receipt.at)}
          </p>
          ${!receipt.final && html`<p class="caution">${t('desk:receipt.notFinal')}</p>`}
        </section>
        <section>${goods(visit, receipt.lines)}</section>
        <section>${sums} ${vatTable(visit, receipt.vat)}</section>
        ${receipt.refunds.map((refund) => refundSection(visit, refund))}
      </div>
      <div class="actions">${printButton(t('desk:frame.print'))} ${backToOrder(visit)}</div>`;
    return { title: t('desk:receipt.for', { number: receipt.number }), body, assets: ['orders.css'] };
  },
};
