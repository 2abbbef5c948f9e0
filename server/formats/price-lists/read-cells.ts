import { stripVTControlCharacters } from 'node:util';
import { staffProductInput } from '../../../core/contract/staff-catalogue';
import type { Money } from '../../../core/rules/money';
import { type Field, fold } from './headings';
import { readBarcodes, readCode } from './read-codes';
import { type Nutrient, NUTRIENTS, readAllergens, readNutrient, readNutritionBasis } from './read-food-facts';
import { currencySignOf, type DecimalMark, readPrice, readStock } from '../tables/read-number';
import { type Cell, quote, textOf, Unreadable } from '../tables/table';

type LineField = 'sku' | 'name' | 'category' | 'unit' | 'brand' | 'supplier' | 'origin';
type ParagraphField = 'description' | 'ingredients' | 'storage';
type Reader<Value> = (cell: Cell) => Value | Unreadable;

/** What whole columns say about cells that could be read two ways. */
export interface Habits {
  priceMark: DecimalMark | null;
  stockMark: DecimalMark | null;
  padsShortCodes: boolean;
  currencySign: string | undefined;
}

/** What a row's cells say. A blank cell gives no value. */
export type CellValues = {
  [F in Field]?: Exclude<ReturnType<(typeof READERS)[F]>, Unreadable>;
};

const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NULL!|NUM!)$/;
const YES = ['yes', 'y', 'true', '1', 'active'];
const NO = ['no', 'n', 'false', '0', 'inactive', 'draft', 'archived', 'unlisted'];

const readSkuText = text('sku');
const nutrientReaders = Object.fromEntries(
  NUTRIENTS.map((nutrient) => [nutrient, (cell: Cell) => readNutrient(cell, nutrient)]),
) as Record<Nutrient, Reader<number>>;

const READERS = {
  sku: (cell: Cell) => {
    const code = readCode(cell);
    return code instanceof Unreadable ? code : code && readSkuText(code);
  },
  name: text('name'),
  category: text('category'),
  unit: text('unit'),
  costPrice: readPriceInCurrency,
  stock: (cell: Cell, habits: Habits) => readStock(cell, habits.stockMark),
  barcode: (cell: Cell, habits: Habits) => readBarcodes(cell, habits.padsShortCodes),
  brand: text('brand'),
  supplier: text('supplier'),
  active: readYesOrNo,
  description: text('description', /[^\P{Cc}\n\t]/gu),
  ingredients: text('ingredients', /[^\P{Cc}\n\t]/gu),
  storage: text('storage', /[^\P{Cc}\n\t]/gu),
  origin: text('origin'),
  allergens: readAllergens,
  mayContain: readAllergens,
  nutritionPer: readNutritionBasis,
  ...nutrientReaders,
};

export function readCell<F extends Field>(field: F, cell: Cell, habits: Habits): CellValues[F] | Unreadable {
  return READERS[field](cell, habits) as CellValues[F] | Unreadable;
}

/** Text is judged by the server's own rule, so that a batch is never refused halfway through an import. */
function text(field: LineField | ParagraphField, toSpace = /[\s\p{Cc}]+/gu): Reader<string> {
  return (cell) => {
    const clean = stripVTControlCharacters(textOf(cell)).replace(toSpace, ' ').trim().normalize('NFC');
    if (SPREADSHEET_ERROR.test(clean)) return new Unreadable(`${quote(clean)} is a spreadsheet's error.`);
    const reading = staffProductInput.shape[field].safeParse(clean);
    return reading.data ?? new Unreadable(clean ? `${clean.length} characters are too many.` : 'it holds no text.');
  };
}

/** Nothing is converted, so a list must keep to one currency. */
function readPriceInCurrency(cell: Cell, { currencySign, priceMark }: Habits): Money | Unreadable {
  const isForeign = (currencySignOf(cell) ?? currencySign) !== currencySign;
  return isForeign
    ? new Unreadable(`${quote(cell)} is not in ${currencySign}, as the first price is.`)
    : readPrice(cell, priceMark);
}

function readYesOrNo(cell: Cell): boolean | Unreadable {
  // WooCommerce marks a draft with -1, which it exports behind an apostrophe.
  if (/^'?-1$/.test(textOf(cell))) return false;
  const word = fold(textOf(cell));
  if (YES.includes(word)) return true;
  return NO.includes(word) ? false : new Unreadable(`${quote(cell)} must be yes or no.`);
}
