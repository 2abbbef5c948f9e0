// Which column is the price, and whether tax or a deposit must be added to it.
import { divideHalfUp } from '../../../core/rules/money';
import { isCurrency, readNumber } from '../tables/read-number';
import type { Reason } from '../tables/reasons';
import { type Cell, columnError, columnName, quote, textOf } from '../tables/table';
import {
  type Columns,
  COST_HEADINGS,
  fold,
  keysOf,
  PRICE_HEADINGS,
  SELLING_HEADINGS,
  USUAL_HEADINGS,
} from './headings';
import type { Platform } from './platforms';
import type { Survey } from './survey';
import { yesOrNo } from './yes-or-no';

export const INCLUSIONS = ['included', 'excluded'] as const;
type Inclusion = (typeof INCLUSIONS)[number];

export interface PricingOptions {
  /** Whether the file's prices include the tax, and the deposit. These overrule its headings. */
  tax?: Inclusion;
  deposit?: Inclusion;
  /** The rate of every row that gives none. */
  vatRate?: number;
}

export interface Pricing {
  addsTax: boolean;
  addsDeposit: boolean;
  /** A spreadsheet holds 7% as 0.07. */
  ratesAreFractions: boolean;
  /** The price is headed `costPrice`, as in our own export, and so means what the API's field does. */
  isOwnFormat: boolean;
  /** The heading of a selling price that lost to a cost column. */
  passedOver?: string;
  notes: Reason[];
}

const WITH = keysOf(
  'incl, inc, including, included, inclusive, with, gross, brutto, bruto, inkl, mit, ttc, con, com, incluido, inclusa',
);
const WITHOUT = keysOf(
  'excl, exc, ex, excluding, excluded, exclusive, without, before, pre, plus, net, nett, netto, neto, exkl, zzgl, ohne, ht, hors, sin, sem, senza, esclusa',
);
const VAT = keysOf('vat, gst, MwSt, USt, TVA, IVA, btw');
const TAX = [...VAT, 'tax', 'taxe', 'taxes'];
const DEPOSIT = keysOf('deposit, Pfand, consigne, statiegeld');
const QUALIFIERS = new Set([...WITH, ...WITHOUT, ...TAX, ...DEPOSIT]);
/** Where "NetPrice" and "Nettopreis" part. "MwSt" is one word. */
const JOINED_WORDS = /(?<=\p{Ll})(?=\p{Lu})(?!St\b)|(?<=[Nn]etto|[Bb]rutto)(?=\p{L})/gu;
const MAX_FIGURE_LENGTH = 40;

function wordsOf(heading: string): string[] {
  return heading
    .replace('+', ' plus ')
    .replace(/\b(w\/o|s\/)/i, ' without ')
    .replace(/\b[wc]\//i, ' with ')
    .replace(/[\d.,]+ ?%/, ' ')
    .replace(JOINED_WORDS, ' ')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .map(fold)
    .filter(Boolean);
}

/** A price's heading without its currency and what it says of tax. "Net cost (EUR)" is "cost", and "Gross" is "price". */
export function priceKey(heading: string): string {
  const rest = wordsOf(heading).filter((word) => !QUALIFIERS.has(word) && !isCurrency(word));
  return rest.join('') || (inclusionIn(heading, 'tax') ? 'price' : '');
}

/** What a heading such as "Price incl. VAT plus deposit" says of the tax, or of the deposit. */
function inclusionIn(heading: string, of: 'tax' | 'deposit'): Inclusion | undefined {
  const words = wordsOf(heading).filter((_, at, all) => DEPOSIT.includes(all[at + 1] ?? '') === (of === 'deposit'));
  // The last word counts, since a supplier's "Net price incl. VAT" is net of discounts.
  const said = words.findLast((word) => WITH.includes(word) || WITHOUT.includes(word));
  if (said === undefined) return undefined;
  return WITH.includes(said) ? 'included' : 'excluded';
}

export function isBlankOrZero(cell: Cell | undefined): boolean {
  return /^[0.,\s\p{Sc}]*$/u.test(textOf(cell));
}

/** Rounds half-up. A rate has at most three decimals. */
export function withTax(netCents: number, rate: number): number {
  return divideHalfUp(netCents * (100_000 + Math.round(rate * 1000)), 100_000);
}

function roughFigure(cell: Cell | undefined): number {
  return Number(readNumber(textOf(cell).slice(0, MAX_FIGURE_LENGTH).replace('%', ''), '.'));
}

/** The columns that could be the price, best first: filled before empty, a cost before a selling price, then with tax. */
export function priceColumns(survey: Survey): number[] {
  const { table, headed, valuesOf } = survey;
  const hasTax = (column: number): boolean => inclusionIn(table.headings[column]!, 'tax') === 'included';
  const filled = (list: string): number[] =>
    headed(list, priceKey)
      .filter((column) => !valuesOf(column).every(isBlankOrZero))
      .sort((one, other) => Number(hasTax(other)) - Number(hasTax(one)));
  const [costs, prices] = [filled(COST_HEADINGS), filled(`${PRICE_HEADINGS}, ${SELLING_HEADINGS}`)];
  const [cost, price] = [costs[0], prices[0]];
  if (cost === undefined) return price === undefined ? headed(USUAL_HEADINGS.costPrice, priceKey) : prices;
  const priceWins = price !== undefined && hasTax(price) && !hasTax(cost) && isCostWithTax(survey, cost, price);
  return priceWins ? prices : [...costs, ...prices];
}

/** "Sale price" beside "Price" is an offer, unless it is mostly the higher one: then it is what the shop sells at. */
export function offerColumn({ rows, headed }: Survey, price: number | undefined): number | undefined {
  const [sale] = headed('sale price');
  if (sale === undefined || price === undefined) return undefined;
  const cuts = rows
    .filter(({ cells }) => !isBlankOrZero(cells[sale]))
    .map(({ cells }) => roughFigure(cells[price]) - roughFigure(cells[sale]));
  return cuts.filter((cut) => cut > 0).length > cuts.filter((cut) => cut < 0).length ? sale : undefined;
}

/** Whether "Price incl. VAT" beside "Cost" is that cost with its tax, rather than a price with a markup. */
function isCostWithTax({ rows, headed }: Survey, cost: number, price: number): boolean {
  const pairs = rows.slice(0, 100).filter(({ cells }) => roughFigure(cells[cost]) > 0 && roughFigure(cells[price]) > 0);
  return headed(USUAL_HEADINGS.vatRate).some((rate) =>
    pairs.every(({ cells }) => {
      const taxed = roughFigure(cells[cost]) * (1 + roughFigure(cells[rate]) / 100);
      return Math.abs(taxed - roughFigure(cells[price])) < 0.011;
    }),
  );
}

interface Layout {
  survey: Survey;
  columns: Columns;
  mapped: Columns;
  platform: Platform | null;
}

/** Works out how the chosen columns give the whole price, and takes out of `columns` those that play no part in it. */
export function settlePricing(layout: Layout, options: PricingOptions): Pricing {
  const { survey, columns, mapped, platform } = layout;
  const nameOf = (column: number): string => columnName(survey.table.headings, column);
  const [price] = columns.costPrice ?? [];
  const heading = price === undefined ? '' : nameOf(price);
  const values = { column: quote(heading) };
  const isOwnFormat = heading.toLowerCase() === 'costprice';
  const notes: Reason[] = [];

  const costs = survey.headed(COST_HEADINGS, priceKey);
  const isSellingPrice = price !== undefined && !mapped.costPrice && !costs.includes(price);
  if (!isSellingPrice) {
    // A sale lowers the selling price, not the cost.
    if (!mapped.salePrice) delete columns.salePrice;
    delete platform?.roles.localPrice;
  } else if (costs[0] !== undefined && survey.valuesOf(costs[0]).every(isBlankOrZero)) {
    notes.push({ key: 'costEmpty', values: { ...values, empty: quote(nameOf(costs[0])) } });
  } else if (platform || keysOf(SELLING_HEADINGS).includes(priceKey(heading))) {
    notes.push({ key: 'sellingPrice', values });
  }

  const stated = isOwnFormat ? 'included' : inclusionIn(heading, 'tax');
  const tax = price === undefined ? 'included' : (options.tax ?? stated);
  checkTax(layout, tax, options.vatRate, values);
  if (tax === 'excluded') notes.push({ key: 'taxAdded', values });

  const [deposit] = columns.deposit ?? [];
  const addsDeposit =
    deposit !== undefined &&
    (options.deposit ?? inclusionIn(heading, 'deposit') ?? inclusionIn(nameOf(deposit), 'deposit')) === 'excluded';
  if (addsDeposit) notes.push({ key: 'depositAdded', values });
  else if (columns.deposit && heading && !isOwnFormat) notes.push({ key: 'depositIncluded', values });

  const rates = (columns.vatRate ?? []).flatMap(survey.valuesOf);
  const selling = costs.includes(price ?? -1)
    ? priceColumns(survey).find((column) => !costs.includes(column))
    : undefined;
  return {
    addsTax: tax === 'excluded',
    addsDeposit,
    ratesAreFractions:
      !isOwnFormat && rates.length > 0 && !rates.some((rate) => rate.includes('%') || roughFigure(rate) >= 1),
    isOwnFormat,
    passedOver: selling === undefined ? undefined : nameOf(selling),
    notes,
  };
}

/** Stops at a price that may be without tax, or that is without tax and has no rate beside it. */
function checkTax(
  { survey, columns, mapped, platform }: Layout,
  tax: Inclusion | undefined,
  givenRate: number | undefined,
  price: { column: string },
): void {
  const { table, valuesOf } = survey;
  const [column] = columns.vatRate ?? [];
  if (column !== undefined && !mapped.vatRate && !holdsRates(table.headings[column]!, valuesOf(column))) {
    if (tax !== 'included') throw columnError(table, 'notTaxRates', { column: quote(table.headings[column]!) });
    delete columns.vatRate;
  }
  const rates = (columns.vatRate ?? []).flatMap(valuesOf);
  const tillTaxes = (platform?.taxes ?? []).filter(
    (levied) => levied.rate > 0 && valuesOf(levied.column).some(yesOrNo),
  );
  // A till's prices include VAT, but may leave out a sales tax.
  const hasSalesTax = tillTaxes.some(
    (levied) => !wordsOf(table.headings[levied.column]!).some((word) => word !== 'gst' && VAT.includes(word)),
  );
  const isTaxed = hasSalesTax || Boolean(givenRate) || rates.some((rate) => roughFigure(rate) !== 0);
  if (!tax && isTaxed) throw columnError(table, 'taxUnclear', price);
  if (tax === 'excluded' && rates.length + tillTaxes.length === 0 && givenRate === undefined) {
    throw columnError(table, 'noTaxRate', price);
  }
}

/** A column that is only headed "VAT" may hold amounts of tax, or a till's codes for the rates. */
function holdsRates(heading: string, values: string[]): boolean {
  if (/%|rate|percent|satz|taux|aliquota|taxa|stawka/i.test(heading) || values.some((value) => value.includes('%')))
    return true;
  const isLikelyRate = (rate: number): boolean =>
    rate === 0 || (rate > 2 && rate <= 30 && Number(rate.toFixed(1)) === rate);
  return values.map(roughFigure).every(isLikelyRate);
}
