import { normaliseDigits } from './digits';
import { divideHalfUp } from './money';
import { PACK_UNITS, type PackMeasure, type PackUnit } from './pack-units';

export interface PackSize {
  per: PackMeasure;
  /** Millionths of a kilogram, litre or piece: a whole number. */
  micros: number;
}

interface Statement extends PackSize {
  imperial: boolean;
}

const MILLION = 1_000_000;
const MAX_TEXT_LENGTH = 100;
// In real price lists, anything larger is grams or millilitres typed under the wrong unit.
const MAX_MICROS: Record<PackMeasure, number> = { kg: 100 * MILLION, l: 100 * MILLION, each: 10_000 * MILLION };
// A label that gives both ounces and grams rounds one of them, so the two may differ a little.
const CONVERSION_TOLERANCE = 0.03;

const AMOUNT = /^((?:\d+ ?x ?)*)(\d+(?:[.,]\d+)?|[.,]\d+) ?([^\d\s.,]+?)\.?(?: ?x ?(\d+))?$/;
const COULD_BE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DRAINED =
  /(?:net )?drained(?: net)?(?: weight| wt\.?)?|abtropfgewicht|abgetropft|\batg\b|(?:poids )?(?:net )?égoutté|(?:peso )?(?:net+o )?(?:escurrido|sgocciolato|drenado|escorrido)|uitlekgewicht|uitgelekt/;
const NET_WEIGHT = /^(?:net(?: weight| wt\.?)?|netto(?:gewicht)?|füllmenge|poids net|peso net+o):? /;
const MULTIPACK = /(\d+) ?x ?([\d.,]+ ?[a-z]+)/;
/** Less than this share of a tin is seldom left when it is drained. */
const LEAST_DRAINED_SHARE = 0.4;
const BEFORE_DRAINED = new RegExp(`(?<=\\d ?[a-z]{1,2}) (?=(?:${DRAINED.source}):? ?\\d)`);
const CONTAINER =
  'jar|tin|can|bottle|bag|pack|packet|box|tub|pot|carton|punnet|loaf|glas|dose|flasche|beutel|packung|becher|' +
  'bocal|boîte|bouteille|sachet|paquet|lata|bote|botella|bolsa|paquete|fles|blik|pak|zak';
/** "340 g jar", "jar of 340 g", "6 x 330 ml cans". With no count, "330 ml cans" may be any number of them. */
const WITH_CONTAINER = [
  `^([\\d., x]+[a-z]{1,2})[ -](?:${CONTAINER})$`,
  `^(\\d+ ?x[\\d., ]+[a-z]{1,2}) (?:${CONTAINER})s$`,
  `^(?:${CONTAINER})(?: of| de| à|,)? ([\\d., ]+(?:k?g|[mc]?l))$`,
].map((pattern) => new RegExp(pattern));
/** "Onions per kg", "Onions (kg)". */
const LOOSE_IN_NAME = /^\D+(?: per kg| ?\/ ?kg| \((?:per )?kg\))$/i;

/** Anything in a name that looks like an amount with its unit. */
const AMOUNT_IN_NAME =
  /(^|[\s(,]|[^\d\s.,]\.)((?:\d+ ?x ?)*\d+(?:[.,]\d+)? ?([^\d\s.,()/+]+?)(?: ?x ?\d+)?)(?=$|[\s.,)])/g;
/** In the rest of a name, these make the amount an estimate, a bound, one part of several or a nutrient. */
const DOUBT_IN_NAME =
  /(?:\b(?:ca|cca|approx|about|circa|env|min|max|to|bis|per|from|over|under)\.?|[~<>≈+/]|\d ?[-–]) ?#|# ?(?:[+/]|(?:each|protein)\b)|\d ?x\b|\bx ?\d|\d ?[+/] ?\d|\d ?(?:k?g|[mc]?l)[+/]|\d ?er\b|\bof \d|(?:multi|twin|duo|six)[ -]?pa/;
/** The litres of such things are what they hold. A name that starts with a count may give the litres of each. */
const NOT_ITS_VOLUME = /^\d+ |\b(?:bags|liners?|sacks|bucket|cups|mug|jug|sacs|bolsas|sacchi)\b|beutel|zakken|vreć/;

/**
 * Reads a pack size as a store wrote it: `400 g`, `1,5 L`, `6 x 330 ml`, `12 pcs`, `9.7 oz (276 g)`, `kg`.
 * A drained weight counts where there is one.
 * A wrong unit price is worse than none, so ranges, estimates and lists of sizes give null.
 */
export function parsePackSize(unit: string): PackSize | null {
  if (unit.length > MAX_TEXT_LENGTH) return null;
  // Nearly every size is as plain as this, and needs none of the tidying below.
  if (/^\d+ ?(k?g|[mc]?l)$/.test(unit)) return agreedSize([readStatement(unit)]);
  const text = WITH_CONTAINER.reduce((rest, pattern) => rest.replace(pattern, '$1'), tidy(unit))
    .replace(/^\p{Sc} ?(?=\/|per )/u, '')
    .replace(/^(?:per |\/ ?)(?=\D)|^(?=(?:each|dozen|kg|kilo|kilogramm?|lb|l|litre|liter|кг)\.?$)/, '1 ')
    .replace(/^per /, '')
    .replace(/^pack of (\d+)$/, '$1 pcs');
  const parts = splitStatements(text);
  const drained = parts.find((part) => DRAINED.test(part));
  if (drained)
    return drainedInAll(agreedSize([readStatement(drained.replace(DRAINED, '').replace(':', '').trim())]), parts);
  const statements = parts.map(readStatement);
  // Brackets give the weight of all the pieces: `4 pcs (300 g)`. A volume there is as often that of one bottle.
  const isWeighedCount = text.includes('(') && statements.some((statement) => statement?.per === 'kg');
  return agreedSize(isWeighedCount ? statements.filter((statement) => statement?.per !== 'each') : statements);
}

/** A product's pack size: that of its `unit`, or where that names no amount, the one in its name. */
export function packSizeOf({ name, unit }: { name: string; unit: string }): PackSize | null {
  const stated = parsePackSize(unit);
  const namesAmount = /\d/.test(unit) && /[^\d\s.,]/.test(unit);
  // "Each" only says how the product is sold.
  if (namesAmount || (stated && (stated.per !== 'each' || stated.micros !== MILLION))) return stated;
  return LOOSE_IN_NAME.test(name) ? { per: 'kg', micros: MILLION } : (packSizeInName(name) ?? stated);
}

/** A pack as a number of pieces, where `6 x 330 ml` in its size or name is six. */
export function piecesInPack({ name, unit }: { name: string; unit: string }): PackSize {
  const stated = parsePackSize(unit);
  if (stated?.per === 'each') return stated;
  const [, count, each = ''] = MULTIPACK.exec(tidy(`${unit} / ${name}`)) ?? [];
  return { per: 'each', micros: ((readStatement(each) && Number(count)) || 1) * MILLION };
}

function packSizeInName(name: string): PackSize | null {
  const statements: (Statement | null)[] = [];
  const text = tidy(name);
  const parts = splitStatements(text);
  const drained = parts.find((part) => DRAINED.test(part));
  const rest = (drained ?? text).replace(AMOUNT_IN_NAME, (all, before: string, amount: string, word: string) => {
    if (!PACK_UNITS.has(word)) return all;
    statements.push(readStatement(amount));
    return `${before}#`;
  });
  const size = drained ? drainedInAll(agreedSize(statements), parts) : agreedSize(statements);
  return !size || DOUBT_IN_NAME.test(rest) || (size.per === 'l' && NOT_ITS_VOLUME.test(rest)) ? null : size;
}

/** In `3 x 80 g (56 g drained)` the drained weight is that of one tin, and in `3 x 80 g (168 g drained)` that of all. */
function drainedInAll(drained: PackSize | null, parts: string[]): PackSize | null {
  const [, count, each = ''] = MULTIPACK.exec(parts.filter((part) => !DRAINED.test(part)).join(' ')) ?? [];
  if (!drained || !count || parts.some((part) => DRAINED.test(part) && MULTIPACK.test(part))) return drained;
  const one = readStatement(each);
  if (!one) return null;
  if (drained.micros > one.micros) return drained;
  const couldBeAll = drained.micros >= LEAST_DRAINED_SHARE * Number(count) * one.micros;
  return couldBeAll ? null : { ...drained, micros: drained.micros * Number(count) };
}

function agreedSize(statements: (Statement | null)[]): PackSize | null {
  const chosen = statements.find((statement) => statement?.imperial === false) ?? statements[0];
  if (!chosen || !statements.every((statement) => statement && agree(statement, chosen))) return null;
  return { per: chosen.per, micros: chosen.micros };
}

/** The price of a kilogram, litre or piece, rounded half-up; null if that would show as 0.00. */
export function unitPriceCents(priceCents: number, pack: PackSize | null): number | null {
  if (!pack) return null;
  return divideHalfUp(priceCents * MILLION, pack.micros) || null;
}

function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\s.,]+/g, (word) => normaliseDigits(word))
    .replace(/\s+/g, ' ')
    .replace(/[×*х](?= ?\d)/g, 'x')
    .replace(/℮| e ?$/g, '')
    .trim();
}

/** Some labels say one amount twice: `90 g (6 x 15 g)`, `250 g, 2 x 125 g`. */
function splitStatements(text: string): string[] {
  return text
    .replace(/([^\d\sx]) ?[,;/]/g, '$1(')
    .replace(BEFORE_DRAINED, '(')
    .split(/[()]/)
    .map((part) => part.trim().replace(NET_WEIGHT, ''))
    .filter(Boolean);
}

function readStatement(text: string): Statement | null {
  const [, leadingCounts = '', figure = '', word = '', trailingCount = '1'] = AMOUNT.exec(text) ?? [];
  const unit = PACK_UNITS.get(word);
  const amount = unit && readFigure(figure, unit);
  if (!unit || !amount) return null;

  const counts = [...(leadingCounts.match(/\d+/g) ?? []), trailingCount];
  const micros = Math.round(counts.reduce((total, count) => total * Number(count), amount * unit.micros));
  if (micros < 1 || micros > MAX_MICROS[unit.per]) return null;
  return { per: unit.per, micros, imperial: unit.imperial === true };
}

function readFigure(figure: string, unit: PackUnit): number | null {
  // 1,250 is surely a decimal of kilograms or litres, but may be a thousand grams or pieces.
  const isBulkUnit = unit.per !== 'each' && unit.micros === MILLION;
  if (!isBulkUnit && COULD_BE_THOUSANDS.test(figure)) return null;
  const amount = Number(figure.replace(',', '.'));
  return unit.per === 'each' && !Number.isInteger(amount) ? null : amount;
}

function agree(one: Statement, other: Statement): boolean {
  const tolerance = one.imperial === other.imperial ? 0 : other.micros * CONVERSION_TOLERANCE;
  return one.per === other.per && Math.abs(one.micros - other.micros) <= tolerance;
}
