// Turns each row's cells into a product: its key, its full name, its whole price and its stock.
import { PRODUCT_TEXT_LENGTHS } from '../../../core/contract/staff-catalogue';
import { formatCents, type Money } from '../../../core/rules/money';
import { currencySignOf, type DecimalMark, decimalMarkOf } from '../tables/read-number';
import { type Reason, Unreadable } from '../tables/reasons';
import { type Cell, columnName, isBlank, quote, type RowNote } from '../tables/table';
import { decidingColumn, type Listing } from './gather-cells';
import type { Columns, Field } from './headings';
import type { HtmlReader } from './html-text';
import { skuFromName } from './name-key';
import { type Pricing, withTax } from './pricing';
import { withinPriceLimit } from './read-amounts';
import { type CellValues, type Conventions, readCell } from './read-cells';
import { shortCodesAreBarcodes, shortestForm } from './read-codes';
import type { RowNotes } from './screen-rows';

/** What may serve as a SKU from the barcode column, though it is no barcode. Words such as "n/a" may not. */
const STORE_CODE = /^(?=.*\d)[\w-]{1,50}$/;
/** These cells are combined into other values. The rest are stored as they are read. */
const COMBINED = ['sku', 'barcode', 'variant', 'costPrice', 'salePrice', 'deposit', 'inStock', 'withdrawn'] as const;
const IS_COMBINED = new Set<Field>(COMBINED);

type Parts = Pick<CellValues, (typeof COMBINED)[number]>;
type Values = Omit<CellValues, keyof Parts> & { costPrice?: Money; deposit?: Money | null };
type Remark = [field: Field, reason: Reason];

/** One product as the file gives it. */
export interface Entry {
  row: number;
  sku: string;
  /** The file gave no code, so `sku` was made from the name and pack size. */
  keyedByName: boolean;
  barcodes: string[];
  values: Values;
}

export interface RowOptions {
  decimal?: DecimalMark;
  /** The stock and the VAT rate of every row that gives none. */
  stock?: number;
  vatRate?: number;
}

interface Source {
  headings: string[];
  columns: Columns;
  pricing: Pricing;
  html: HtmlReader;
}

export function readRows(listings: Listing[], source: Source, options: RowOptions, notes: RowNotes): Entry[] {
  const { headings, columns, pricing } = source;
  const conventions = conventionsOf(listings, source, options.decimal);
  const noteOf = ({ row }: Listing, [field, reason]: Remark): RowNote => ({
    row: row.number,
    column: columns[field] ? columnName(headings, decidingColumn(row, field, columns[field])) : null,
    reason,
  });

  function readRow(listing: Listing): Entry | Remark {
    const { cells } = listing;
    const parts: Parts = {};
    const values: Values = options.vatRate === undefined ? {} : { vatRate: options.vatRate };
    for (const field of Object.keys(cells) as Field[]) {
      const value = isBlank(cells[field]) ? undefined : readCell(field, cells[field]!, conventions);
      if (value instanceof Unreadable) return [field, value];
      if (value !== undefined) ((IS_COMBINED.has(field) ? parts : values) as Record<Field, unknown>)[field] = value;
    }
    if (parts.withdrawn !== undefined) values.active = !parts.withdrawn && values.active !== false;
    const fault = addVariant(values, parts) ?? setPrice(values, parts, pricing, 'costPrice' in columns);
    if (fault) return fault;

    const { valid = [], others = [] } = parts.barcode ?? {};
    const code = parts.sku || (valid[0] ? shortestForm(valid[0]) : others.find((other) => STORE_CODE.test(other)));
    if (!code && !values.name) return [columns.sku ? 'sku' : 'name', { key: 'noKey' }];

    const warn = (...remark: Remark): unknown => notes.warnings.push(noteOf(listing, remark));
    for (const other of others) warn('barcode', { key: 'invalidBarcode', values: { value: quote(other) } });
    const count = parts.inStock === false ? 0 : (values.stock ?? options.stock);
    if (count !== undefined) {
      values.stock = Math.max(0, Math.floor(count));
      if (values.stock !== count)
        warn('stock', { key: 'stockRounded', values: { value: quote(cells.stock!), stock: values.stock } });
    }
    return { row: listing.row.number, sku: code || skuFromName(values), keyedByName: !code, barcodes: valid, values };
  }

  const entries: Entry[] = [];
  for (const listing of listings) {
    const reading = readRow(listing);
    if (Array.isArray(reading)) notes.refused.push(noteOf(listing, reading));
    else entries.push(reading);
  }
  return entries;
}

/** "Coffee" with the options "1 kg" and "Beans" is "Coffee, 1 kg, Beans". Words that both have are not repeated. */
function addVariant(values: Values, { variant }: Parts): Remark | null {
  if (!variant || !values.name) return null;
  const named = values.name.toLowerCase().split(/ [-–] |, /);
  const options = variant.split('\n').filter((option) => option && !named.includes(option.toLowerCase()));
  const hasName = options[0]?.toLowerCase().startsWith(`${values.name.toLowerCase()} `);
  values.name = (hasName ? options : [values.name, ...options]).join(', ');
  const { length } = values.name;
  return length > PRODUCT_TEXT_LENGTHS.name ? ['name', { key: 'tooLong', values: { length } }] : null;
}

function setPrice(values: Values, parts: Parts, pricing: Pricing, hasPriceColumn: boolean): Remark | null {
  const { deposit } = parts;
  if (deposit !== undefined) values.deposit = deposit > 0 ? formatCents(deposit) : null;
  // An offer that was left standing when the usual price fell below it no longer counts.
  const listed = parts.salePrice ? Math.min(parts.salePrice, parts.costPrice || Infinity) : parts.costPrice;
  // Our own export may hold a product that is free. The plan accepts that only where it is free already.
  if (listed === undefined || (listed === 0 && !pricing.isOwnFormat)) {
    if (!hasPriceColumn || values.active === false) return null;
    if (listed === 0) return ['costPrice', { key: 'priceZero' }];
    const { passedOver } = pricing;
    return [
      'costPrice',
      passedOver ? { key: 'costBlank', values: { column: quote(passedOver) } } : { key: 'priceBlank' },
    ];
  }
  if (pricing.addsTax && values.vatRate === undefined) return ['vatRate', { key: 'taxRateBlank' }];
  const cents =
    (pricing.addsTax ? withTax(listed, values.vatRate!) : listed) + (pricing.addsDeposit ? (deposit ?? 0) : 0);
  values.costPrice = formatCents(cents);
  const checked = withinPriceLimit(cents, values.costPrice);
  return checked instanceof Unreadable ? ['costPrice', checked] : null;
}

function conventionsOf(listings: Listing[], { pricing, html }: Source, givenMark?: DecimalMark): Conventions {
  const cellsOf = (field: Field): Cell[] => [...new Set(listings.map(({ cells }) => cells[field] ?? ''))];
  const prices = cellsOf('costPrice');
  const priceMark = givenMark ?? decimalMarkOf(prices);
  return {
    priceMark,
    currencySign: currencySignOf(prices.find(currencySignOf) ?? ''),
    // Stock figures seldom show a decimal mark, so the prices beside them settle it.
    stockMark: givenMark ?? decimalMarkOf(cellsOf('stock')) ?? priceMark,
    padsShortCodes: shortCodesAreBarcodes(cellsOf('barcode')),
    ratesAreFractions: pricing.ratesAreFractions,
    decodeEntities: pricing.isOwnFormat ? (text) => text : html.decodeEntities,
  };
}
