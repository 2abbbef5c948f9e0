import { OperatorError } from '../../config/operator-error';
import { type Field, FIELDS, fold, USUAL_HEADINGS } from './headings';
import { isCurrency } from '../tables/read-number';
import { quote } from '../tables/table';

/** The operator's own headings by field. An empty list leaves the field out. */
export type Mapping = Partial<Record<Field, string[]>>;
/** Column positions by field. Several columns are joined with a space, but for a price the first filled one counts. */
export type Columns = Partial<Record<Field, number[]>>;

const REPEATABLE_FIELDS: Field[] = ['name', 'unit', 'costPrice'];
const USUAL = FIELDS.map((field) => ({ field, keys: USUAL_HEADINGS[field].split(',').map(fold) }));
const USUAL_KEYS = new Set(USUAL.flatMap(({ keys }) => keys));

/** Reads the values of `--map field=Heading`. */
export function readMapping(pairs: string[]): Mapping {
  const mapping: Mapping = {};
  for (const pair of pairs) {
    const [, name = '', heading = ''] = /^([^=]+)=(.*)$/s.exec(pair) ?? [];
    const field = FIELDS.find((known) => fold(known) === fold(name));
    if (!field) throw new OperatorError(`--map ${quote(pair)} must be field=Heading. Fields: ${FIELDS.join(', ')}.`);
    if (mapping[field] && !REPEATABLE_FIELDS.includes(field)) throw new OperatorError(`--map names ${field} twice.`);
    mapping[field] = [...(mapping[field] ?? []), heading.trim()].filter(Boolean);
  }
  return mapping;
}

export function isKnownHeading(heading: string, mapping: Mapping): boolean {
  return USUAL_KEYS.has(usualKey(heading)) || Object.values(mapping).flat().map(fold).includes(fold(heading));
}

export function mapColumns(headings: string[], mapping: Mapping): Columns {
  const columns: Columns = {};
  for (const field of FIELDS) {
    if (mapping[field]?.length)
      columns[field] = mapping[field].map((heading) => mappedColumn(headings, field, heading));
  }
  refuseSpanningHeading(headings, columns);

  const taken = Object.values(columns).flat();
  const keys = headings.map((heading, column) => (taken.includes(column) ? '' : usualKey(heading)));
  for (const usual of USUAL) {
    const key = usual.keys.find((candidate) => keys.includes(candidate));
    if (key && !mapping[usual.field]) columns[usual.field] = [onlyColumn(headings, keys, key, usual.field)];
  }

  if (!columns.sku && !columns.barcode) throw missingColumn(headings, 'sku', 'a SKU or a barcode');
  return columns;
}

export function missingColumn(headings: string[], field: Field, what: string): OperatorError {
  return new OperatorError(
    `No column gives ${what}. Name one with --map ${field}=Heading.\nThe file has: ${listHeadings(headings)}`,
  );
}

export function listHeadings(headings: string[]): string {
  return headings.map((heading, column) => `#${column + 1} ${quote(heading)}`).join(', ');
}

/** "Cost (EUR)" is "Cost", but "Price (per kg)" is not "Price". */
function usualKey(heading: string): string {
  const [, words = '', last = ''] = /^(.{1,60})[ _([]([a-z]{3})[)\]]?$/i.exec(heading) ?? [];
  return fold(isCurrency(last) ? words : heading);
}

function mappedColumn(headings: string[], field: Field, heading: string): number {
  const position = Number(/^#(\d+)$/.exec(heading)?.[1]);
  if (position >= 1 && position <= headings.length) return position - 1;
  if (headings.includes(heading)) return onlyColumn(headings, headings, heading, field);
  const keys = headings.map(fold);
  if (fold(heading) && keys.includes(fold(heading))) return onlyColumn(headings, keys, fold(heading), field);
  throw missingColumn(headings, field, `${field} under the heading ${quote(heading)}`);
}

function onlyColumn(headings: string[], keys: string[], key: string, field: Field): number {
  const [first, last] = [keys.indexOf(key), keys.lastIndexOf(key)];
  if (first === last) return first;
  throw new OperatorError(
    `Columns #${first + 1} and #${last + 1} are both headed ${quote(headings[first] ?? '')}. ` +
      `Choose one, as in --map '${field}=#${first + 1}'.`,
  );
}

/** A heading such as "Name + SKU" over two merged columns belongs to the first of them only. */
function refuseSpanningHeading(headings: string[], { name, sku }: Columns): void {
  const column = sku?.[0];
  if (column === undefined || column !== name?.[0] || headings[column + 1] !== '') return;
  throw new OperatorError(
    `The heading ${quote(headings[column] ?? '')} stands over two columns. ` +
      `Name the second by its number, as in --map 'sku=#${column + 2}'.`,
  );
}
