import { type Nutrition, nutrition } from '../../../core/contract/catalogue';
import { type Allergen, ALLERGENS } from '../../../core/rules/allergens';
import { DIETARY_LABELS, type DietaryLabel } from '../../../core/rules/dietary-labels';
import { fold } from './headings';
import { readNumber } from '../tables/read-number';
import { type Cell, quote, textOf } from '../tables/table';
import { Unreadable } from '../tables/reasons';

export type Nutrient = Exclude<keyof Nutrition, 'per'>;
export const NUTRIENTS = Object.keys(nutrition.shape).filter((key) => key !== 'per') as Nutrient[];

// English, French, German, Spanish, Italian, Dutch, Portuguese and Polish.
const OTHER_NAMES: Record<Allergen, string> = {
  gluten: 'cereals containing gluten, wheat, barley, rye, oats, spelt, glutine',
  crustaceans: 'crustacés, Krebstiere, crustáceos, crostacei, schaaldieren, skorupiaki',
  eggs: 'egg, œufs, oeufs, Eier, ei, huevos, huevo, uova, eieren, ovos, jaja',
  fish: 'poisson, Fisch, pescado, pesce, vis, peixe, ryby',
  peanuts: "peanut, arachides, Erdnüsse, cacahuetes, arachidi, pinda's, amendoins, orzeszki ziemne",
  soybeans: 'soy, soya, soja, soia',
  milk: 'dairy, lactose, lait, Milch, leche, latte, melk, leite, mleko',
  nuts:
    'tree nuts, almonds, hazelnuts, walnuts, cashews, pistachios, fruits à coque, Schalenfrüchte, ' +
    'frutos de cáscara, frutta a guscio, noten, frutos de casca rija, nozes, orzechy',
  celery: 'céleri, Sellerie, apio, sedano, selderij, aipo, seler',
  mustard: 'moutarde, Senf, mostaza, senape, mosterd, mostarda, gorczyca',
  sesame: 'sesame seeds, graines de sésame, Sesam, sésamo, sesamzaad, sezam',
  sulphites: 'sulfites, sulphur dioxide, sulphur dioxide and sulphites, Sulfite, sulfitos, solfiti, sulfiet, siarczyny',
  lupin: 'Lupinen, altramuces, lupini, lupine, tremoço, łubin',
  molluscs: 'mollusks, mollusques, Weichtiere, moluscos, molluschi, weekdieren, mięczaki',
};
const LABEL_NAMES: Record<DietaryLabel, string> = {
  vegan: 'végane, végétalien, vegano, veganistisch',
  vegetarian: 'veggie, vegetarisch, végétarien, vegetariano',
  organic: 'EU organic, bio, biologique, biologisch, biologico, ecológico, orgánico',
  gluten_free: 'no gluten, glutenfrei, sans gluten, sin gluten, senza glutine, glutenvrij',
  lactose_free: 'no lactose, laktosefrei, sans lactose, sin lactosa, senza lattosio, lactosevrij',
  halal: 'helal',
  kosher: 'koscher, casher',
};
const ALLERGEN_BY_NAME = byName(OTHER_NAMES);
export const LABEL_BY_NAME = byName(LABEL_NAMES);
const NONE = ['none', 'nonedeclared'];

function byName<Value extends string>(otherNames: Record<Value, string>): Map<string, Value> {
  const values = Object.keys(otherNames) as Value[];
  return new Map(
    values.flatMap((value) => [value, ...otherNames[value].split(',')].map((name) => [fold(name), value])),
  );
}

/** The entries of a list, without the language that Open Food Facts puts before each, as in "en:milk". */
function wordsOf(cell: Cell): string[] {
  return textOf(cell)
    .split(/[,;|/\n]/)
    .map((word) => word.trim().replace(/^[a-z]{2}:/i, ''))
    .filter(Boolean);
}

/** Other words, such as a shop's own tags, are passed over: a missing label claims nothing. */
export function readLabels(cell: Cell): DietaryLabel[] | undefined {
  const words = wordsOf(cell).map(fold);
  const labels = DIETARY_LABELS.filter((label) => words.some((word) => LABEL_BY_NAME.get(word) === label));
  return labels.length > 0 || words.includes('none') ? labels : undefined;
}

/** A word that is not understood refuses the row: dropping it would show the product as safer than it is. */
export function readAllergens(cell: Cell): Allergen[] | Unreadable {
  const words = wordsOf(cell);
  if (words.length === 1 && NONE.includes(fold(words[0]!))) return [];

  const unknown = words.length === 0 ? cell : words.find((word) => !ALLERGEN_BY_NAME.has(fold(word)));
  if (unknown !== undefined) {
    return new Unreadable('unknownAllergen', { value: quote(unknown), allergens: ALLERGENS.join(', ') });
  }
  const named = words.map((word) => ALLERGEN_BY_NAME.get(fold(word)));
  return ALLERGENS.filter((allergen) => named.includes(allergen));
}

export function readNutrient(cell: Cell, nutrient: Nutrient): number | Unreadable {
  const unit = nutrient === 'energyKcal' ? /kcal$/i : /g$/i;
  const figure = typeof cell === 'number' ? cell : textOf(cell).replace(unit, '');
  // No amount per 100 g runs into thousands, so any mark is a decimal mark.
  const amount = readNumber(figure, String(figure).includes(',') ? ',' : '.');
  if (amount instanceof Unreadable || nutrition.shape[nutrient].safeParse(amount).success) return amount;
  return new Unreadable('nutrientTooLarge', { value: quote(cell) });
}

export function readNutritionBasis(cell: Cell): Nutrition['per'] | Unreadable {
  const basis = nutrition.shape.per.safeParse(fold(textOf(cell)));
  return basis.data ?? new Unreadable('notNutritionBasis', { value: quote(cell) });
}
