import Papa from 'papaparse';
import type { Report } from '../../../../core/contract/staff-orders';
import { TOP_UP_SOURCES } from '../../../../core/contract/wallet';
import type { Money } from '../../../../core/rules/money';
import { PAYMENT_METHODS } from '../../../../core/rules/payment-state';
import { Refusal } from '../../../refusal';
import { type Html, type HtmlPart, html } from '../../../text/html';
import { button, queryForm } from '../forms';
import type { DeskPage, Visit } from '../page';
import { card, facts, printButton } from '../parts';
import { addDays, dayText, today } from '../store-days';
import { rateText, vatTable } from './orders/receipt';

const REPORT_PATH = '/desk/stores/:storeId/report';
/** A cell that a spreadsheet would run. A negative amount is not one. */
const FORMULA = /^(?!-\d+\.\d\d$)[=+\-@\t\r]/;

/** Each figure, followed by those that are inside it. */
const FIGURES = [
  ['sales', 'fees', 'deposits', 'withoutOrder'],
  ['refunds', 'feesRefunded', 'depositsRefunded'],
  ['takings'],
] as const;

type Period = { from: string; to: string };
type Row = [label: string, amount: Money, isPart?: boolean];
type Section = [heading: string, rows: Row[]];

function periodAsked(visit: Visit): Period {
  const from = visit.query.from ?? today(visit);
  return { from, to: visit.query.to || from };
}

const readReport = (visit: Visit): Promise<Report> =>
  visit.call('GET /staff/stores/:id/report', { params: { id: visit.param('storeId') }, query: periodAsked(visit) });

/** The screen and the file show these same figures. */
function sections({ t }: Visit, report: Report): Section[] {
  const { byMethod, tillTopUps, topUps, wallets } = report;
  const walletRows: Row[] = [[t('desk:report.tillTopUps'), tillTopUps]];
  if (topUps && wallets) {
    for (const source of TOP_UP_SOURCES) walletRows.push([t(`desk:report.topUps.${source}`), topUps[source]]);
    walletRows.push([t('desk:report.inWallets'), wallets]);
  }
  return [
    [
      t('desk:report.summary'),
      FIGURES.flatMap((group) =>
        group.map((figure, index): Row => [t(`desk:report.figure.${figure}`), report[figure], index > 0]),
      ),
    ],
    [t('desk:report.byMethod'), PAYMENT_METHODS.map((method) => [t(`desk:orders.method.${method}`), byMethod[method]])],
    [t('desk:report.wallets'), walletRows],
  ];
}

function shortcuts(visit: Visit, shown: Period): Html {
  const day = today(visit);
  const monthUpTo = (to: string): Period => ({ from: `${to.slice(0, 8)}01`, to });
  const periods: Record<string, Period> = {
    today: { from: day, to: day },
    yesterday: { from: addDays(day, -1), to: addDays(day, -1) },
    thisMonth: monthUpTo(day),
    lastMonth: monthUpTo(addDays(monthUpTo(day).from, -1)),
  };
  const links = Object.entries(periods).map(([name, period]) => {
    const isShown = period.from === shown.from && period.to === shown.to;
    return html`<a href="?${String(new URLSearchParams(period))}" ${isShown && html`aria-current="true"`}
      >${visit.t(`desk:report.period.${name}`)}</a
    >`;
  });
  return html`<div class="chips">${links}</div>`;
}

function reportView(visit: Visit, period: Period, report: Report): HtmlPart {
  const { t, money, store } = visit;
  const days = [...new Set([period.from, period.to])].map((day) => dayText(visit, day)).join(' – ');
  const cards = sections(visit, report).map(([heading, rows]) =>
    card(
      heading,
      facts(
        rows.map(([label, amount, isPart]) => [
          isPart ? html`<span class="part hint">${label}</span>` : label,
          money(amount),
        ]),
      ),
    ),
  );
  return html`<h2><bdi>${store!.name}</bdi> · ${days}</h2>
    <div class="columns report">
      ${cards} ${report.vat.length > 0 && card(t('desk:report.byRate'), vatTable(visit, report.vat))}
    </div>
    <p class="hint">${t('desk:report.howCounted')}</p>
    <div class="actions">
      <a class="button" href="report.csv?${String(new URLSearchParams(period))}">${t('desk:report.download')}</a>
      ${printButton(t('desk:frame.print'), 'quiet')}
    </div>`;
}

export const reportPage: DeskPage = {
  path: REPORT_PATH,
  needs: 'GET /staff/stores/:id/report',
  tab: 'desk:report.title',
  async show(visit) {
    const { t } = visit;
    const period = periodAsked(visit);
    const report = await readReport(visit).catch((error: unknown) => {
      if (error instanceof Refusal && error.code === 'invalid') return error;
      throw error;
    });
    const isRefused = report instanceof Refusal;
    const choice = queryForm(visit, period, isRefused ? report : undefined, ({ input }) => [
      input('from', t('desk:report.from'), { kind: 'date', whenInvalid: t('desk:report.fromInvalid') }),
      input('to', t('desk:report.to'), { kind: 'date', whenInvalid: t('desk:report.toInvalid') }),
      button(t('desk:report.show'), { look: 'quiet' }),
    ]);
    const body = [shortcuts(visit, period), choice, !isRefused && reportView(visit, period, report)];
    return { title: t('desk:report.title'), body, assets: ['orders.css'] };
  },
};

export const reportDownloadPage: DeskPage = {
  path: `${REPORT_PATH}.csv`,
  needs: 'GET /staff/stores/:id/report',
  async show(visit) {
    const { t, store, deployment } = visit;
    const { from, to } = periodAsked(visit);
    const report = await readReport(visit);
    const figures = [
      ...sections(visit, report).flatMap(([heading, rows]) =>
        rows.map(([label, amount]) => [heading, label, amount, null]),
      ),
      ...report.vat.map(({ rate, gross, vat }) => [t('desk:report.byRate'), rateText(visit, rate), gross, vat]),
    ];
    const columns = ['store', 'from', 'to', 'section', 'item', 'amount', 'vat', 'currency'];
    const csv = Papa.unparse(
      {
        fields: columns.map((column) => t(`desk:report.${column}`)),
        data: figures.map((row) => [store!.name, from, to, ...row, deployment.currency]),
      },
      { escapeFormulae: FORMULA, quotes: (_value, column) => column === 0 },
    );
    return {
      fileName: `report-${from}-${to}.csv`,
      type: 'text/csv; charset=utf-8',
      content: `${Papa.BYTE_ORDER_MARK}${csv}\r\n`,
    };
  },
};
