import type { NamedFile } from '../tables/decode-text';
import { unifyCategories } from './categories';
import { type Field, FIELDS } from './headings';
import { isKnownHeading, mapColumns, type Mapping } from './map-columns';
import { type Merged, mergeRepeats } from './merge-repeats';
import { warnOfOtherCurrencies } from './other-currencies';
import { readRows, type RowOptions } from './read-rows';
import { readTable, type TableOptions } from '../tables/read-table';
import { flattenShopExport } from './shop-exports';
import { columnName, type RowProblem } from '../tables/table';

export interface PriceList extends Merged {
  headings: string[];
  /** The heading that each field was read from. */
  columns: Partial<Record<Field, string>>;
  warnings: RowProblem[];
}

/** Everything that can be known from the file alone. */
export async function readPriceList(
  file: NamedFile,
  options: Omit<TableOptions, 'isKnownHeading'> & RowOptions & { currency: string; mapping: Mapping },
): Promise<PriceList> {
  const raw = await readTable(file, {
    ...options,
    isKnownHeading: (heading) => isKnownHeading(heading, options.mapping),
  });
  const { table, columns } = await flattenShopExport({
    table: raw,
    columns: mapColumns(raw.headings, options.mapping),
  });
  const { headings } = table;
  const names: PriceList['columns'] = {};
  for (const field of FIELDS) {
    if (columns[field]) names[field] = columns[field].map((column) => columnName(headings, column)).join(' + ');
  }

  const { entries, refused, warnings } = readRows(table, columns, options);
  unifyCategories(entries.map(({ values }) => values));
  const merged = mergeRepeats(entries, names.costPrice ?? null);
  return {
    ...merged,
    refused: refused.concat(merged.refused),
    warnings: warnOfOtherCurrencies(table, columns.costPrice ?? [], options.currency).concat(warnings),
    headings,
    columns: names,
  };
}
