import { readGtin, readScaleLabel } from './barcode';
import { sumOf } from './money';

interface WeighedLine {
  qty: number;
  packGrams: number;
  unitPriceCents: number;
}

/** `cents` is set where the label was read as a price. */
interface LabelReading {
  grams: number;
  cents?: number;
}

/** A reading that is this many times the ordered weight is taken to be a wrong one. */
const IMPLAUSIBLE_FACTOR = 4;
/** Of 14 digits: a zero, the prefix and the four digits that every item number has. */
const ITEM_DIGITS = 7;

/**
 * What the scale labels of one product may weigh together. Each shop sets its scale to print grams or a price, in the
 * last five or four digits before the check digit, and the code does not say which.
 */
export function weightsOnLabels(labels: string[], { qty, packGrams, unitPriceCents }: WeighedLine): LabelReading[] {
  const gtins = labels.map(readGtin).map((reading) => ('gtins' in reading ? reading.gtins[0]! : ''));
  if (!gtins.every((gtin) => readScaleLabel(gtin) && gtin.startsWith(gtins[0]!.slice(0, ITEM_DIGITS)))) return [];
  const sums = [5, 4].map((digits) => sumOf(gtins, (gtin) => Number(gtin.slice(-1 - digits, -1))));
  const isPlausible = ({ grams }: LabelReading): boolean => grams > 0 && grams < IMPLAUSIBLE_FACTOR * qty * packGrams;
  const asWeights = sums.map((grams) => ({ grams }));
  const asPrices = sums.map((cents) => ({ cents, grams: Math.round((cents * packGrams) / unitPriceCents) }));
  return [asWeights, asPrices].flatMap((readings) => readings.find(isPlausible) ?? []);
}
