import { toWallTime } from '../../../core/rules/wall-clock';
import type { NamedFile } from '../tables/decode-text';
import { readTable } from '../tables/read-table';
import type { Reason } from '../tables/reasons';
import { columnLabels, columnName, textOf } from '../tables/table';
import { unifyCategories } from './categories';
import { chooseColumns, isUsualHeading } from './choose-columns';
import { gatherCells } from './gather-cells';
import { type Field, fold } from './headings';
import { loadHtmlReader } from './html-text';
import { mappedColumns, mappedHeadings, type Mapping } from './mapping';
import { type Merged, mergeRepeats, rekeySharedSkus } from './merge-repeats';
import { warnOfOtherCurrencies } from './other-currencies';
import { applyPlatform } from './platform-rows';
import { type PlatformName, recognisePlatform } from './platforms';
import { type PricingOptions, settlePricing } from './pricing';
import { readRows, type RowOptions } from './read-rows';
import { type RowNotes, screenRows } from './screen-rows';
import { surveyTable } from './survey';

/** What the operator can say about a file, by flags or at the desk. */
export interface ReadingChoices extends RowOptions, PricingOptions {
  encoding: string;
  sheet?: string;
  mapping: Mapping;
}

export interface StoreFacts {
  currency: string;
  timeZone: string;
  now: Date;
}

/** How a file was understood. */
export interface Reading {
  platform: PlatformName | null;
  /** What to call each of the file's columns. */
  columnLabels: string[];
  /** The headings that each field was read from. */
  columns: Partial<Record<Field, string>>;
  unusedColumns: string[];
  notes: Reason[];
}

export interface PriceList extends Merged, RowNotes {
  reading: Reading;
  /** The cells of the refused rows, and the names that they inherit. */
  refusedTexts: string[];
  /** The prices are marked with another currency than the server's, in a way that the operator may not have seen. */
  otherCurrency: boolean;
}

/** Everything that can be known from the file alone. Each row ends up as a product, a repeat, skipped or refused. */
export async function readPriceList(file: NamedFile, options: ReadingChoices & StoreFacts): Promise<PriceList> {
  const ownHeadings = mappedHeadings(options.mapping);
  const isKnownHeading = (heading: string): boolean => isUsualHeading(heading) || ownHeadings.includes(fold(heading));
  const table = await readTable(file, { ...options, isKnownHeading, anyHeader: true });
  const { headings } = table;

  const mapped = mappedColumns(table, options.mapping);
  const platform = recognisePlatform(table, mapped);
  const survey = surveyTable(table, Object.values(mapped).flat());
  const columns = chooseColumns(survey, mapped, platform);
  const pricing = settlePricing({ survey, columns, mapped, platform }, options);

  const warnings = warnOfOtherCurrencies(table, columns.costPrice ?? [], options.currency);
  // Whoever chose the price column has read its heading.
  const unread = mapped.costPrice ? { ...table, headings: [] } : table;
  const otherCurrency =
    warnings.length > 0 && warnOfOtherCurrencies(unread, columns.costPrice ?? [], options.currency).length > 0;
  const notes: RowNotes = { refused: [], skipped: table.skipped, warnings };
  const html = await loadHtmlReader();
  const gathered = gatherCells(screenRows(table, columns, platform, notes), headings, columns, mapped);
  const today = new Date(toWallTime(options.now.getTime(), options.timeZone)).toISOString().slice(0, 10);
  const listings = platform ? applyPlatform(gathered, platform, today, html, notes) : gathered;
  const entries = readRows(listings, { headings, columns, pricing, html }, options, notes);
  unifyCategories(entries.map(({ values }) => values));
  if (platform) rekeySharedSkus(entries);

  const nameOf = (column: number): string => columnName(headings, column);
  const used = Object.values({ ...columns, ...platform?.roles })
    .flat()
    .concat(platform?.taxes.map(({ column }) => column) ?? []);
  const unused = [...headings.keys()].filter(
    (at) => !used.includes(at) && (headings[at] || survey.valuesOf(at).length > 0),
  );
  const reading: Reading = {
    platform: platform?.name ?? null,
    columnLabels: columnLabels(table),
    columns: Object.fromEntries(Object.entries(columns).map(([field, from]) => [field, from.map(nameOf).join(' + ')])),
    unusedColumns: unused.map(nameOf),
    notes: pricing.notes,
  };
  const merged = mergeRepeats(entries, reading.columns.costPrice ?? null, notes);
  const refusedNumbers = new Set(notes.refused.map(({ row }) => row));
  const refusedTexts = [
    ...table.rows.filter(({ number }) => refusedNumbers.has(number)).flatMap(({ cells }) => cells),
    ...gathered.filter(({ row }) => refusedNumbers.has(row.number)).map(({ cells }) => cells.name),
  ].map(textOf);
  return { ...merged, ...notes, reading, refusedTexts, otherCurrency };
}
