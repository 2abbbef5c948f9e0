// Shopify and WooCommerce spread a product over several rows. This makes each row that is for sale complete.
import { type Field, fold } from './headings';
import type { Columns } from './map-columns';
import { isBlank, type Row, type Table, textOf } from '../tables/table';

const INHERITED: Field[] = ['name', 'category', 'brand', 'description', 'active'];
const SHOPIFY_OPTIONS = ['option1value', 'option2value', 'option3value'];

interface Sheet {
  table: Table;
  columns: Columns;
}
type CellText = (row: Row, headingKey: string) => string;

/** Returns any other file as it is. */
export async function flattenShopExport({ table, columns }: Sheet): Promise<Sheet> {
  const keys = table.headings.map(fold);
  const at: CellText = (row, key) => textOf(row.cells[keys.indexOf(key)]);
  const handle = ['handle', 'urlhandle'].find((key) => keys.includes(key));
  const isWooCommerce = keys.includes('regularprice') && (keys.includes('type') || keys.includes('categories'));
  if (!handle && !isWooCommerce) return { table, columns };

  const status = keys.indexOf(handle ? 'status' : 'published');
  const shopColumns = status === -1 ? columns : { active: [status], ...columns };
  // WooCommerce's "Type" says simple or variable, which is no category.
  if (!handle && keys[columns.category?.[0] ?? -1] === 'type') delete shopColumns.category;

  const rows = handle
    ? shopifyVariants({ table, columns: shopColumns }, at, handle)
    : wooCommerceProducts({ table, columns: shopColumns }, at);
  const { compile } = await import('html-to-text');
  const htmlToText = compile({
    wordwrap: false,
    selectors: [
      { selector: 'img', format: 'skip' },
      { selector: 'a', options: { ignoreHref: true } },
    ],
  });
  for (const row of rows) {
    rewrite(row, shopColumns.description, (html) => htmlToText(html.replaceAll('\\n', '\n')));
    rewrite(row, shopColumns.category, (paths) => narrowestCategory(paths, !handle));
  }
  return { table: { ...table, rows }, columns: shopColumns };
}

function shopifyVariants({ table, columns }: Sheet, at: CellText, handle: string): Row[] {
  const firstRows = new Map<string, Row>();
  const ownColumns = [columns.sku, columns.barcode, columns.costPrice].flatMap((column) => column ?? []);
  return table.rows.flatMap((row) => {
    const first = firstRows.get(at(row, handle));
    if (!first && at(row, handle)) firstRows.set(at(row, handle), row);
    const options = SHOPIFY_OPTIONS.map((key) => at(row, key)).filter((value) => value && value !== 'Default Title');
    const holdsOnlyPicture = first && options.length === 0 && ownColumns.every((column) => isBlank(row.cells[column]));
    if (holdsOnlyPicture) return [];

    const variant = inherit(row, first, columns);
    rewrite(variant, columns.name, (title) => title && [title, ...options].join(', '));
    rewrite(variant, columns.category, (type) => type || at(first ?? row, 'productcategory'));
    return [variant];
  });
}

function wooCommerceProducts({ table, columns }: Sheet, at: CellText): Row[] {
  const isParent = (row: Row): boolean => /^(variable|grouped)\b/.test(at(row, 'type'));
  const parents = new Map<string, Row>();
  for (const row of table.rows.filter(isParent)) {
    parents.set(`id:${at(row, 'id')}`, row);
    if (at(row, 'sku')) parents.set(at(row, 'sku'), row);
  }
  return table.rows.filter((row) => !isParent(row)).map((row) => inherit(row, parents.get(at(row, 'parent')), columns));
}

function inherit(row: Row, parent: Row | undefined, columns: Columns): Row {
  const copy = { number: row.number, cells: [...row.cells] };
  for (const field of INHERITED) {
    rewrite(copy, columns[field], (own, column) => own || textOf(parent?.cells[column]));
  }
  return copy;
}

function rewrite(row: Row, [column]: number[] = [], change: (text: string, column: number) => string): void {
  if (column !== undefined && column < row.cells.length) row.cells[column] = change(textOf(row.cells[column]), column);
}

/** "Food > Dairy" is "Dairy". WooCommerce lists several paths with commas, and writes a name's own comma as "\,". */
function narrowestCategory(paths: string, isList: boolean): string {
  const path = isList ? paths.split(/(?<!\\),/)[0]!.replaceAll('\\,', ',') : paths;
  return path.split('>').at(-1)!;
}
