import { stripVTControlCharacters } from 'node:util';
import { PRODUCT_TEXT_LENGTHS } from '../../../core/contract/staff-catalogue';
import { currencySignOf, type DecimalMark } from '../tables/read-number';
import { Unreadable } from '../tables/reasons';
import { type Cell, quote, textOf } from '../tables/table';
import type { Field } from './headings';
import { readCents, readStock, readVatRate } from './read-amounts';
import { readBarcodes, readProductCode } from './read-codes';
import {
  type Nutrient,
  NUTRIENTS,
  readAllergens,
  readLabels,
  readNutrient,
  readNutritionBasis,
} from './read-food-facts';
import { unmarkText } from './text-cells';
import { yesOrNo } from './yes-or-no';

type Reader<Value> = (cell: Cell, conventions: Conventions) => Value | Unreadable;

/** How a file as a whole writes things, which settles cells that could be read two ways. */
export interface Conventions {
  priceMark: DecimalMark | null;
  stockMark: DecimalMark | null;
  padsShortCodes: boolean;
  ratesAreFractions: boolean;
  currencySign: string | undefined;
  decodeEntities(text: string): string;
}

/** What a row's cells say, with money in cents. A blank cell gives no value. */
export type CellValues = {
  [F in Field]?: Exclude<ReturnType<(typeof READERS)[F]>, Unreadable>;
};

const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NULL!|NUM!)$/;
/** A lone space is not matched, so that text which is tidy already is not copied. */
const SPACES_AND_CONTROLS = /(?! [^\s\p{Cc}])[\s\p{Cc}]+/gu;
const CONTROLS_BUT_LINE_BREAKS = /[^\P{Cc}\n\t]/gu;
const { sku, name, unit, line, paragraphs } = PRODUCT_TEXT_LENGTHS;

const nutrientReaders = Object.fromEntries(
  NUTRIENTS.map((nutrient) => [nutrient, (cell: Cell) => readNutrient(cell, nutrient)]),
) as Record<Nutrient, (cell: Cell) => number | Unreadable>;

const READERS = {
  sku: (cell: Cell) => {
    const code = spreadsheetError(cell) ?? readProductCode(cell);
    return code instanceof Unreadable ? code : code && tidyText(code, sku, SPACES_AND_CONTROLS);
  },
  name: text(name),
  variant: text(name, CONTROLS_BUT_LINE_BREAKS),
  category: text(line),
  unit: text(unit),
  costPrice: readMoney,
  salePrice: readMoney,
  vatRate: (cell: Cell, { ratesAreFractions }: Conventions) => readVatRate(cell, ratesAreFractions),
  deposit: readMoney,
  stock: (cell: Cell, { stockMark }: Conventions) => readStock(cell, stockMark),
  stockAtExport: (cell: Cell, { stockMark }: Conventions) => readStock(cell, stockMark),
  inStock: readYesOrNo,
  barcode: (cell: Cell, { padsShortCodes }: Conventions) => readBarcodes(cell, padsShortCodes),
  brand: text(line),
  supplier: text(line),
  active: readYesOrNo,
  withdrawn: readYesOrNo,
  soldByWeight: readYesOrNo,
  labels: readLabels,
  description: text(paragraphs, CONTROLS_BUT_LINE_BREAKS),
  ingredients: text(paragraphs, CONTROLS_BUT_LINE_BREAKS),
  storage: text(paragraphs, CONTROLS_BUT_LINE_BREAKS),
  origin: text(line),
  allergens: readAllergens,
  mayContain: readAllergens,
  nutritionPer: readNutritionBasis,
  ...nutrientReaders,
};

export function readCell<F extends Field>(field: F, cell: Cell, conventions: Conventions): CellValues[F] | Unreadable {
  return READERS[field](cell, conventions) as CellValues[F] | Unreadable;
}

function text(maxLength: number, toSpace = SPACES_AND_CONTROLS): Reader<string> {
  return (cell, { decodeEntities }) =>
    spreadsheetError(cell) ?? tidyText(decodeEntities(unmarkText(textOf(cell))), maxLength, toSpace);
}

function spreadsheetError(cell: Cell): Unreadable | null {
  return SPREADSHEET_ERROR.test(textOf(cell)) ? new Unreadable('spreadsheetError', { value: quote(cell) }) : null;
}

/** Text is held to the server's own limits, so that a batch is never refused halfway through an import. */
function tidyText(raw: string, maxLength: number, toSpace: RegExp): string | Unreadable {
  const spaced = (raw.includes('\x1b') ? stripVTControlCharacters(raw) : raw).replace(toSpace, ' ').trim();
  // Normalising a long run of accents takes quadratic time, so text that is too long already is left as it is.
  const clean = spaced.length > maxLength ? spaced : spaced.normalize('NFC');
  if (clean.length > maxLength) return new Unreadable('tooLong', { length: clean.length });
  return clean || new Unreadable('noText');
}

/** Nothing is converted, so a list must keep to one currency. */
function readMoney(cell: Cell, { currencySign: sign, priceMark }: Conventions): number | Unreadable {
  const isForeign = sign !== undefined && (currencySignOf(cell) ?? sign) !== sign;
  return isForeign ? new Unreadable('secondCurrency', { value: quote(cell), sign }) : readCents(cell, priceMark);
}

function readYesOrNo(cell: Cell): boolean | Unreadable {
  return yesOrNo(cell) ?? new Unreadable('notYesOrNo', { value: quote(cell) });
}
