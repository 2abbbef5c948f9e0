// What an uploaded price list would do, laid out for a manager to check.
import type { PriceListReport } from '../../../../core/contract/staff-price-lists';
import { type Html, type HtmlPart, html } from '../../../text/html';
import type { Visit } from '../page';
import { card, facts, table, tag } from '../parts';

type Reason = PriceListReport['notes'][number];

export const reasonText = ({ t }: Visit, { key, values }: Reason): string =>
  t(`desk:priceLists.reasons.${key}`, values);

const own = (text: string): Html => html`<bdi>${text}</bdi>`;

export function countsCard({ t }: Visit, report: PriceListReport): Html {
  const always = (['added', 'changed', 'unchanged'] as const).map((name) => [name, report[name]] as const);
  const ifAny = [
    ...(['withdrawn', 'backOnSale', 'withoutStock', 'repeats'] as const).map((name) => [name, report[name]] as const),
    ...(['skipped', 'refused'] as const).map((name) => [name, report[name].count] as const),
  ].filter(([, count]) => count > 0);
  return card(
    t('desk:priceLists.summary'),
    facts([...always, ...ifAny].map(([name, count]) => [t(`desk:priceLists.counts.${name}`), String(count)])),
  );
}

function columnsCard({ t }: Visit, { platform, columns, unusedColumns }: PriceListReport): Html {
  return card(t('desk:priceLists.columns'), [
    platform && html`<p>${t('desk:priceLists.platform', { platform })}</p>`,
    facts(Object.entries(columns).map(([field, heading]) => [t(`desk:products.fields.${field}`), own(heading)])),
    html`<p class="hint">
      ${unusedColumns.length > 0 ? t('desk:priceLists.unused', { columns: unusedColumns.join(' · ') }) : t('desk:priceLists.allUsed')}
    </p>`,
  ]);
}

export function reportView(visit: Visit, report: PriceListReport): HtmlPart {
  const { t, money } = visit;
  function section<Row>(
    heading: string,
    count: number,
    rows: Row[],
    columns: [string, (row: Row) => HtmlPart][],
  ): HtmlPart {
    const more =
      count > rows.length &&
      html`<p class="hint">${t('desk:priceLists.firstOf', { shown: rows.length, total: count })}</p>`;
    return rows.length > 0 && [html`<h2>${heading}</h2>`, more, table(rows, columns, '')];
  }
  const rowNotes = (name: 'refused' | 'warnings' | 'skipped'): HtmlPart =>
    section(t(`desk:priceLists.counts.${name}`), report[name].count, report[name].first, [
      [
        t('desk:priceLists.where'),
        ({ row, column }) => (column ? t('desk:priceLists.cell', { row, column }) : t('desk:priceLists.row', { row })),
      ],
      [t('desk:priceLists.why'), ({ reason }) => reasonText(visit, reason)],
    ]);
  const product: [string, (row: { name: string; active?: boolean }) => HtmlPart] = [
    t('desk:products.product'),
    ({ name, active }) => html`${own(name)} ${active === false && tag(t('desk:products.fields.withdrawn'), 'caution')}`,
  ];

  return [
    report.notes.map((note) => html`<p class="notice">${reasonText(visit, note)}</p>`),
    html`<div class="columns">${countsCard(visit, report)}${columnsCard(visit, report)}</div>`,
    rowNotes('refused'),
    section(t('desk:priceLists.largestChanges'), 0, report.largestPriceChanges, [
      product,
      [t('desk:priceLists.oldPrice'), ({ from }) => money(from)],
      [t('desk:priceLists.newPrice'), ({ to }) => money(to)],
    ]),
    section(t('desk:priceLists.counts.added'), report.added, report.firstAdded, [
      product,
      [t('desk:products.fields.unit'), ({ unit }) => unit && own(unit)],
      [t('desk:products.price'), ({ costPrice }) => money(costPrice)],
      [t('desk:products.fields.stock'), ({ stock }) => String(stock)],
    ]),
    section(t('desk:priceLists.counts.changed'), report.changed, report.firstChanged, [
      product,
      [
        t('desk:priceLists.whatChanges'),
        ({ fields }) => fields.map((field) => t(`desk:products.fields.${field}`)).join(' · '),
      ],
    ]),
    section(t('desk:priceLists.counts.withdrawn'), report.withdrawn, report.firstWithdrawn, [product]),
    rowNotes('warnings'),
    rowNotes('skipped'),
  ];
}
