// The lists and fields that stand at the desk for the `import` command's flags.
import type { PriceListChoices, PriceListUpload } from '../../../../core/contract/staff-price-lists';
import { type Field, FIELDS } from '../../../formats/price-lists/headings';
import { REPEATABLE_FIELDS } from '../../../formats/price-lists/mapping';
import { type Html, type HtmlPart, html } from '../../../text/html';
import { button, type Fields, form } from '../forms';
import type { Visit } from '../page';
import type { FieldValue, Typed } from '../typed';
import { foldedCard } from './product-form';

const MAIN_FIELDS: Field[] = ['sku', 'name', 'unit', 'costPrice', 'stock', 'barcode', 'category', 'vatRate'];
const NO_COLUMN = 'none';
// prettier-ignore
const ENCODINGS = [
  ['utf-8', 'UTF-8'], ['windows-1252', 'Windows-1252 (é ñ ü)'], ['windows-1250', 'Windows-1250 (č ł ő)'],
  ['windows-1251', 'Windows-1251 (б д ж)'], ['windows-1253', 'Windows-1253 (α β γ)'], ['windows-1254', 'Windows-1254 (ğ ı ş)'],
  ['windows-1255', 'Windows-1255 (א)'], ['windows-1256', 'Windows-1256 (ع)'], ['gb18030', 'GB 18030'], ['big5', 'Big5'],
  ['shift_jis', 'Shift JIS'], ['macintosh', 'Mac Roman'], ['utf-16le', 'UTF-16'],
] as const;

function valuesOf({ mapping, ...others }: PriceListChoices): Record<string, FieldValue> {
  const columns = Object.entries(mapping).flatMap(([field, [first = NO_COLUMN, second]]) => [
    [`column.${field}`, first],
    [`second.${field}`, second],
  ]);
  return { ...others, ...Object.fromEntries(columns) };
}

function columnLists({ t }: Visit, { select }: Fields, { preview, choices }: PriceListUpload): HtmlPart {
  const { columns, report } = preview;
  const options = columns.map((label, index) => [`#${index + 1}`, `${index + 1}: ${label}`] as const);
  function list(field: Field): Html {
    const column = !choices.mapping[field] && report?.columns[field];
    const automatic = column ? t('desk:priceLists.foundColumn', { column }) : t('desk:priceLists.automatic');
    return select(`column.${field}`, t(`desk:products.fields.${field}`), [
      ['', automatic],
      [NO_COLUMN, t('desk:priceLists.noColumn')],
      ...options,
    ]);
  }
  const secondList = (field: Field): Html =>
    select(`second.${field}`, t(`desk:priceLists.second.${field}`), [['', t('desk:priceLists.noColumn')], ...options]);
  return [
    foldedCard(t('desk:priceLists.mainColumns'), !report, html`<div class="columns">${MAIN_FIELDS.map(list)}</div>`),
    foldedCard(
      t('desk:priceLists.otherColumns'),
      false,
      html`<div class="columns">
        ${REPEATABLE_FIELDS.map(secondList)}${FIELDS.filter((field) => !MAIN_FIELDS.includes(field)).map(list)}
      </div>`,
    ),
  ];
}

function otherChoices(
  { t, refused }: Visit,
  { select, input, checkbox }: Fields,
  { preview, choices }: PriceListUpload,
): Html {
  const automatic = ['', t('desk:priceLists.automatic')] as const;
  const inclusions = [
    automatic,
    ['included', t('desk:priceLists.included')],
    ['excluded', t('desk:priceLists.excluded')],
  ] as const;
  const sheets = choices.sheet ? [choices.sheet] : preview.sheets;
  const isOpen = !preview.report || preview.report.withoutStock > 0 || refused?.typed?.text('_form') === 'preview';
  return foldedCard(
    t('desk:priceLists.options'),
    isOpen,
    html`<div class="columns">
        ${sheets.length > 0 && select('sheet', t('desk:priceLists.sheet'), [automatic, ...sheets.map((name) => [name, name] as const)])}
        ${input('stock', t('desk:priceLists.stock'), { kind: 'number' })}
        ${select('tax', t('desk:priceLists.tax'), inclusions)}
        ${input('vatRate', t('desk:priceLists.vatRate'), { kind: 'number' })}
        ${select('deposit', t('desk:priceLists.deposit'), inclusions)}
        ${select('decimal', t('desk:priceLists.decimal'), [automatic, ['.', '1,234.50'], [',', '1.234,50']])}
        ${select('encoding', t('desk:priceLists.encoding'), ENCODINGS)}
      </div>
      ${checkbox('withdrawMissing', t('desk:priceLists.withdrawMissing'))}`,
  );
}

export function choicesForm(visit: Visit, upload: PriceListUpload): Html {
  const { columns, report } = upload.preview;
  return form(visit, { name: 'preview', values: valuesOf(upload.choices) }, (fields) => [
    html`<h2>${visit.t('desk:priceLists.howToRead')}</h2>`,
    columns.length > 0 && columnLists(visit, fields, upload),
    otherChoices(visit, fields, upload),
    button(visit.t('desk:priceLists.previewAgain'), { look: report ? 'quiet' : undefined }),
  ]);
}

export function readChoices({ text, optional, number, checked }: Typed): Partial<PriceListChoices> {
  const mapping = FIELDS.filter((field) => text(`column.${field}`)).map((field) => [
    field,
    [text(`column.${field}`), text(`second.${field}`)].filter((column) => column && column !== NO_COLUMN),
  ]);
  const chosen = ['sheet', 'tax', 'deposit', 'decimal', 'encoding'].filter(optional).map((name) => [name, text(name)]);
  const typed = ['stock', 'vatRate'].filter(optional).map((name) => [name, number(name)]);
  return {
    ...Object.fromEntries([...chosen, ...typed]),
    mapping: Object.fromEntries(mapping),
    withdrawMissing: checked('withdrawMissing'),
  };
}
