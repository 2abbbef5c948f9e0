export type PackMeasure = 'kg' | 'l' | 'each';

export interface PackUnit {
  per: PackMeasure;
  /** Millionths of a kilogram, litre or piece in one of this unit. */
  micros: number;
  imperial?: true;
}

// Fluid ounces, pints and gallons are left out: the American and British ones differ, and a label rarely says which.
const SPELLINGS: [PackUnit, string][] = [
  [{ per: 'kg', micros: 1 }, 'mg'],
  [
    { per: 'kg', micros: 1_000 },
    'g gr gm gms grs gram grams gramm gramme grammes grammi gramos gramas grama г гр غ غم جم غرام جرام ग्राम 克 גרם גרמים',
  ],
  [{ per: 'kg', micros: 10_000 }, 'dag dkg'],
  [
    { per: 'kg', micros: 1_000_000 },
    'kg kgs kilo kilos kilogram kilograms kilogramm кг كغ كجم كيلو किलो किग्रा 千克 公斤 ק"ג קילו קילוגרם קילוגרמים',
  ],
  [{ per: 'kg', micros: 28_349.523125, imperial: true }, 'oz ounce ounces'],
  [{ per: 'kg', micros: 453_592.37, imperial: true }, 'lb lbs pound pounds'],
  [{ per: 'l', micros: 1_000 }, 'ml millilitre millilitres milliliter milliliters мл مل मिली 毫升 מ"ל מיליליטר'],
  [{ per: 'l', micros: 10_000 }, 'cl'],
  [{ per: 'l', micros: 100_000 }, 'dl'],
  [
    { per: 'l', micros: 1_000_000 },
    'l lt ltr lit litre litres liter liters litro litros litri litr litra л لتر लीटर 升 ליטר ליטרים',
  ],
  [
    { per: 'each', micros: 1_000_000 },
    'pc pcs piece pieces each ea ct count pack -pack pk unit units eggs rolls sheets blatt bags sachets capsules tablets ' +
      'st stk stück stueck stuk stuks pièce pièces pz pezzi ud uds un unidad unidades szt adet ' +
      "ko kom komad komada шт قطعة قطع حبة नग 个 יחידה יחידות יח'",
  ],
  [{ per: 'each', micros: 12_000_000 }, 'dozen'],
];

/** Units by their lower-case spelling. */
export const PACK_UNITS: ReadonlyMap<string, PackUnit> = new Map(
  SPELLINGS.flatMap(([unit, words]) => words.split(' ').map((word): [string, PackUnit] => [word, unit])),
);
