import { normaliseDigits } from './digits';
import { divideHalfUp } from './money';
import { PACK_UNITS, type PackMeasure, type PackUnit } from './pack-units';

interface PackSize {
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
// Labels round when they give both ounces and grams.
const CONVERSION_TOLERANCE = 0.03;

const AMOUNT = /^((?:\d+ ?x ?)*)(\d+(?:[.,]\d+)?|[.,]\d+) ?([^\d\s.,]+?)\.?(?: ?x ?(\d+))?$/;
const COULD_BE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Reads a pack size as a store wrote it: `400 g`, `1,5 L`, `6 x 330 ml`, `12 pcs`, `9.7 oz (276 g)`.
 * A wrong unit price is worse than none, so ranges, estimates and lists of sizes give null.
 */
export function parsePackSize(unit: string): PackSize | null {
  if (unit.length > MAX_TEXT_LENGTH) return null;
  const statements = splitStatements(tidy(unit)).map(readStatement);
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
    .trim()
    .replace(/^(?:per |\/ ?)(?=\D)|^(?=each$)/, '1 ')
    .replace(/^pack of (\d+)$/, '$1 pcs');
}

/** Some labels say one amount twice: `90 g (6 x 15 g)`, `250 g, 2 x 125 g`. */
function splitStatements(text: string): string[] {
  return text
    .replace(/([^\d\sx]) ?,/g, '$1(')
    .split(/[()]/)
    .map((part) => part.trim())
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
