// Reads a shopping list as people type it or paste it from a notes app.
import { normaliseDigits } from './digits';
import { SEARCH_MAX_LENGTH } from './limits';
import { parsePackSize, piecesInPack } from './pack-size';
import { PACK_UNITS, type PackMeasure } from './pack-units';

export const LIST_MAX_ENTRIES = 100;
export const LIST_MAX_LENGTH = 10_000;
const LIST_MAX_QTY = 999;

export interface ListEntry {
  /** What to search for, without bullet, count or amount. */
  text: string;
  count: number;
  /** A weight, volume or number of pieces for each of `count`, in millionths of a kilogram, litre or piece. */
  amount: { per: PackMeasure; micros: number } | null;
}

/** A comma between digits is a decimal sign, and is hidden as this while the list is split. */
const DECIMAL_COMMA = '\u066b';
const SEPARATORS = /[\n\r\u2028\u2029,;،؛、。•]/;
/** Everything but spaces, digits, punctuation, symbols and emoji. */
const LETTER = 'a-zA-Z\\u00c0-\\u00d6\\u00d8-\\u1fff\\u3040-\\ud7ff';
const HAS_LETTER = new RegExp(`[${LETTER}]`);
const MARKS = `\\d\\ufe0f?\\u20e3|[^\\d${LETTER}[(.]|[[(]\\s*[xXvV✓✔]?\\s*[\\])]|\\(?\\d{1,3}(?:\\)|\\.(?!\\d))|\\.(?!\\d)|[oO](?=\\t)`;
const BULLETS = new RegExp(`^(?:${MARKS})+`);
const TRAILING_MARKS = new RegExp(`[^\\d%)${LETTER}]+$`);
const BARCODE = /^\d{8,14}$/;
const LINE_MAX_LENGTH = 2 * SEARCH_MAX_LENGTH;

const TIMES = '[x×*х]';
const FIGURE = '\\d+/\\d+|\\d*[.,]?\\d+';
const UNITS = [...PACK_UNITS.keys()].sort((a, b) => b.length - a.length).join('|');
/** Chinese needs no space after a number or a unit. */
const WORD_END = '(?:\\.?\\s+|(?=[\\u3040-\\ud7ff]))';
const OF = "(?:(?:of|de|di)\\s+|d['’])?";
/** What goods come in. These say no more than a count does. */
const CONTAINERS =
  'packs?|packets?|bags?|box(?:es)?|bottles?|cans?|tins?|jars?|cartons?|tubs?|bunch(?:es)?|loaf|loaves|' +
  'paquetes?|botellas?|latas?|botes?|bolsas?|paquets?|bouteilles?|boîtes?|packung(?:en)?|flaschen?|dosen?|becher|' +
  'glas|gläser|bund|pacc(?:o|hi)|bottigli[ae]|pacotes?|garrafas?|pak(?:ken)?|fles(?:sen)?|blik(?:ken)?|paczk[ai]|' +
  'butelk[ai]|paket|şişe|kutu|tane|пачк[аи]|пляшк[аи]|علبة|علب|زجاجة|पैकेट|बोतल|瓶|盒|袋|包|罐';

const pattern = (source: string): RegExp => new RegExp(source, 'i');
const TIMES_FIRST = pattern(`^(?:(\\d{1,3})\\s*(?:[×*]|${TIMES}(?=[\\s\\d]))|${TIMES}(\\d{1,3})\\s)\\s*`);
const TIMES_LAST = pattern(
  `(?:(?:\\s${TIMES}|[×*])\\s*(\\d{1,3})|\\s(\\d{1,3})\\s*${TIMES}|\\(${TIMES}?(\\d{1,3})${TIMES}?\\))$`,
);
const CONTAINERS_FIRST = pattern(`^(\\d{1,3})\\s*(?:${CONTAINERS})${WORD_END}${OF}|^(?:an? )?(?:${CONTAINERS}) of `);
const CONTAINERS_LAST = pattern(`(\\d+)\\s*(?:${CONTAINERS})$`);
const AMOUNT_FIRST = pattern(`^(${FIGURE}|a(?= dozen))\\s*(${UNITS})${WORD_END}${OF}`);
const AMOUNT_LAST = pattern(`\\(?(?:(\\d{1,3})\\s*${TIMES}\\s*)?(${FIGURE})\\s*(${UNITS})\\)?$`);
const COUNT_FIRST = pattern(`^(\\d{1,3})(?!\\s*%)${WORD_END}`);
const COUNT_LAST = /[\s:=]([1-9]\d?)$/;

function readAmount(figure: string, unit: string): ListEntry['amount'] {
  const [above, below] = figure.split('/');
  const decimal = below ? (Number(above) / Number(below)).toFixed(4) : figure.replace(/^a$/i, '1');
  // Nobody asks for a gram and a bit, so "1.500 g" is in thousands.
  return parsePackSize(`${decimal} ${unit}`) ?? parsePackSize(`${decimal.replace(/[.,](?=\d{3}$)/, '')} ${unit}`);
}

function readEntry(line: string): ListEntry {
  let text = line;
  /** Takes a match out of the text, unless no product would be left. */
  function take(shape: RegExp): RegExpExecArray | undefined {
    const match = shape.exec(text);
    const rest = text.replace(shape, '').replace(TRAILING_MARKS, '').trim();
    if (!match || !(HAS_LETTER.test(rest) || BARCODE.test(rest))) return undefined;
    text = rest;
    return match;
  }
  const countIn = (match?: RegExpExecArray): string | undefined => match?.slice(1).find(Boolean);

  let count = countIn(take(TIMES_FIRST) ?? take(TIMES_LAST) ?? take(CONTAINERS_FIRST) ?? take(CONTAINERS_LAST));
  let measured = take(AMOUNT_FIRST);
  if (!measured) {
    count ??= countIn(take(COUNT_FIRST));
    measured = take(AMOUNT_LAST);
    count ??= measured?.[1];
  }
  if (!measured) count ??= countIn(take(COUNT_LAST));
  const [figure = '', unit = ''] = measured?.slice(-2) ?? [];
  return {
    text: [...text].slice(0, SEARCH_MAX_LENGTH).join(''),
    count: Math.min(Number(count ?? 1) || 1, LIST_MAX_QTY),
    amount: measured ? readAmount(figure, unit) : null,
  };
}

/** One entry for each line or comma. A heading such as "Dairy:" is none. */
export function readShoppingList(list: string): ListEntry[] {
  return list
    .replace(/(\d) ?½/g, '$1.5')
    .normalize('NFKC')
    .replace(/\u2044/g, '/')
    .replace(/\S+/g, normaliseDigits)
    .replace(/(\d),(?=\d)/g, `$1${DECIMAL_COMMA}`)
    .split(SEPARATORS)
    .map((line) => [...line.trim()].slice(0, LINE_MAX_LENGTH).join('').replaceAll(DECIMAL_COMMA, ','))
    .filter((line) => !/:$|^#+ /.test(line))
    .map((line) => line.replace(BULLETS, '').replace(TRAILING_MARKS, '').replace(/\s+/g, ' '))
    .filter(Boolean)
    .map(readEntry);
}

/** A pack may be this much smaller than what was asked for: 450 g will do for 500 g. */
const SHORTFALL_ALLOWED = 0.15;

/** Above this, a bare count means pieces: "2 eggs" are two boxes, but "6 eggs" are not six boxes, nor "6 bananas" 6 kg. */
const BARE_COUNT_MAX_PACKS = 3;

/** How many of a product make up an entry. */
export function packsFor(
  { count, amount }: Pick<ListEntry, 'count' | 'amount'>,
  product: { name: string; unit: string; soldByWeight: boolean },
): number {
  const countsPieces = amount ? amount.per === 'each' : count > BARE_COUNT_MAX_PACKS;
  // What one piece weighs is not known.
  if (countsPieces && product.soldByWeight) return 1;
  const { per, micros } = amount ?? PACK_UNITS.get('piece')!;
  const pack = per === 'each' ? piecesInPack(product) : parsePackSize(product.unit);
  const wanted = count * micros;
  if (pack?.per !== per || (!amount && !countsPieces && wanted < pack.micros)) return count;
  return Math.min(Math.max(1, Math.ceil(wanted / pack.micros - SHORTFALL_ALLOWED)), LIST_MAX_QTY);
}
