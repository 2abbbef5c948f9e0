// The columns that the operator chose, which overrule the usual headings.
import { OperatorError } from '../../config/operator-error';
import { columnError, quote, type Table } from '../tables/table';
import { type Columns, type Field, FIELDS, fold } from './headings';

/** Headings, or positions such as "#2", by field. An empty list leaves the field out. */
export type Mapping = Partial<Record<Field, string[]>>;

export const REPEATABLE_FIELDS: Field[] = ['name', 'unit', 'costPrice'];
const POSITION = /^#(\d+)$/;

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

/** The folded headings that a mapping names. A position is none, or any row holding "1" would look like the header. */
export function mappedHeadings(mapping: Mapping): string[] {
  return Object.values(mapping).flatMap((headings) => headings.filter((heading) => !POSITION.test(heading)).map(fold));
}

export function mappedColumns(table: Table, mapping: Mapping): Columns {
  const columns: Columns = {};
  for (const field of FIELDS) {
    if (mapping[field]) columns[field] = mapping[field].map((heading) => columnNamed(table, field, heading));
  }
  // A heading such as "Name + SKU" over two merged columns belongs to the first of them only.
  const sku = columns.sku?.[0];
  if (sku !== undefined && sku === columns.name?.[0] && table.headings[sku] && table.headings[sku + 1] === '') {
    throw columnError(table, 'spanningHeading', { column: quote(table.headings[sku]), second: sku + 2 });
  }
  return columns;
}

function columnNamed(table: Table, field: Field, heading: string): number {
  const { headings } = table;
  const position = Number(POSITION.exec(heading)?.[1]);
  if (position >= 1 && position <= headings.length) return position - 1;

  const key = fold(heading);
  const isMeant = (other: string): boolean =>
    headings.includes(heading) ? other === heading : key !== '' && fold(other) === key;
  const [first, second] = [...headings.keys()].filter((column) => isMeant(headings[column]!));
  if (first === undefined) throw columnError(table, 'noSuchColumn', { value: quote(heading) });
  if (second !== undefined) refuseTwins(table, field, first, second);
  return first;
}

export function refuseTwins(table: Table, field: Field, first: number, second: number): never {
  throw columnError(table, 'sameHeading', {
    field,
    first: first + 1,
    second: second + 1,
    column: quote(table.headings[first]!),
  });
}
