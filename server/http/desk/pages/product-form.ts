// A product's fields at the desk: how they are shown, and how what was typed is read back.
import type { Nutrition } from '../../../../core/contract/catalogue';
import type { StaffProduct, StaffProductInput } from '../../../../core/contract/staff-catalogue';
import { type Allergen, ALLERGENS } from '../../../../core/rules/allergens';
import { DIETARY_LABELS } from '../../../../core/rules/dietary-labels';
import { normaliseDigits } from '../../../../core/rules/digits';
import { NUTRIENTS } from '../../../formats/price-lists/read-food-facts';
import { type Html, type HtmlPart, html } from '../../../text/html';
import { button, type Fields, form } from '../forms';
import type { Visit } from '../page';
import { card } from '../parts';
import type { FieldValue, Typed } from '../typed';
import { readCount, stockField } from './products';

const AS_STORED = [
  'name',
  'brand',
  'category',
  'unit',
  'barcode',
  'costPrice',
  'stock',
  'vatRate',
  'deposit',
  'soldByWeight',
  'labels',
  'description',
  'ingredients',
  'supplier',
  'origin',
  'storage',
] as const;
/** Ticked to say that a product has no allergens, since no tick at all means that they are not known. */
const NONE = 'none';

const ticksOf = (allergens: Allergen[] | null): string[] | null => (allergens?.length === 0 ? [NONE] : allergens);

function valuesOf(product: StaffProduct): Record<string, FieldValue> {
  return {
    ...Object.fromEntries(AS_STORED.map((name) => [name, product[name] ?? ''])),
    ...Object.fromEntries(NUTRIENTS.map((name) => [`nutrition.${name}`, product.nutrition?.[name] ?? ''])),
    'nutrition.per': product.nutrition?.per ?? '100g',
    allergens: ticksOf(product.allergens),
    mayContain: ticksOf(product.mayContain),
  };
}

export const problemsOf = ({ refused }: Visit): string[] => Object.keys(refused?.refusal.details.fields ?? {});

/** A card that opens on a tap. */
export function foldedCard(heading: string, isOpen: boolean, content: HtmlPart): Html {
  return html`<details class="card folded" ${isOpen && 'open'}>
    <summary>${heading}</summary>
    ${content}
  </details>`;
}

function basics({ t }: Visit, { input }: Fields, categories: string[], isNew: boolean): Html {
  return card(t('desk:products.product'), [
    input('name', t('desk:products.fields.name')),
    input('unit', t('desk:products.fields.unit'), { hint: t('desk:products.unitHint') }),
    input('brand', t('desk:products.fields.brand')),
    input('category', t('desk:products.fields.category'), { attributes: html`list="categories"` }),
    html`<datalist id="categories">${categories.map((name) => html`<option value="${name}"></option>`)}</datalist>`,
    input('barcode', t('desk:products.fields.barcode'), {
      whenInvalid: t('desk:products.badBarcode'),
      attributes: html`inputmode="numeric" data-scanned`,
    }),
    isNew &&
      input('sku', t('desk:products.fields.sku'), {
        hint: t('desk:products.skuHint'),
        whenInvalid: t('desk:products.skuTaken'),
      }),
  ]);
}

function priceAndStock(visit: Visit, fields: Fields, held?: number): Html {
  const { t } = visit;
  const { input, group } = fields;
  const needsYes = problemsOf(visit).includes('yes') || visit.refused?.typed?.checked('yes');
  return card(t('desk:products.priceAndStock'), [
    input('costPrice', t('desk:products.fields.costPrice'), { kind: 'amount', hint: t('desk:products.priceHint') }),
    needsYes &&
      group('checkbox', 'yes', t('desk:products.largeChange'), [['on', t('desk:products.priceIsRight')]], {
        whenInvalid: t('desk:products.hundredfold'),
      }),
    input('vatRate', t('desk:products.fields.vatRate'), { kind: 'number' }),
    input('deposit', t('desk:products.fields.deposit'), { kind: 'amount', whenInvalid: t('desk:products.badDeposit') }),
    group('checkbox', 'soldByWeight', t('desk:products.fields.soldByWeight'), [['on', t('desk:products.weighed')]], {
      whenInvalid: t('desk:priceLists.reasons.needsWeight'),
    }),
    stockField(visit, fields, held),
  ]);
}

function details(visit: Visit, { input, textArea, group, select }: Fields): HtmlPart {
  const { t } = visit;
  const hasProblem = (names: RegExp): boolean => problemsOf(visit).some((name) => names.test(name));
  const allergens = [NONE, ...ALLERGENS].map((name) => [name, t(`desk:products.allergens.${name}`)] as const);
  return [
    foldedCard(t('desk:products.allergensAndDiet'), hasProblem(/^ingredients/), [
      textArea('ingredients', t('desk:products.fields.ingredients'), { hint: t('desk:products.ingredientsHint') }),
      html`<p class="hint">${t('desk:products.allergensHint')}</p>
        <div class="columns">
          ${group('checkbox', 'allergens', t('desk:products.fields.allergens'), allergens)}
          ${group('checkbox', 'mayContain', t('desk:products.fields.mayContain'), allergens)}
          ${group(
            'checkbox',
            'labels',
            t('desk:products.fields.labels'),
            DIETARY_LABELS.map((name) => [name, t(`desk:products.labels.${name}`)]),
          )}
        </div>`,
    ]),
    foldedCard(t('desk:products.more'), hasProblem(/^(description|supplier|origin|storage)/), [
      textArea('description', t('desk:products.fields.description')),
      input('supplier', t('desk:products.fields.supplier')),
      input('origin', t('desk:products.fields.origin')),
      textArea('storage', t('desk:products.fields.storage')),
    ]),
    foldedCard(
      t('desk:products.fields.nutrition'),
      hasProblem(/^nutrition/),
      html`<div class="columns">
        ${select('nutrition.per', t('desk:products.fields.nutritionPer'), [
          ['100g', '100 g'],
          ['100ml', '100 ml'],
        ])}
        ${NUTRIENTS.map((name) => input(`nutrition.${name}`, t(`desk:products.fields.${name}`), { kind: 'number' }))}
      </div>`,
    ),
  ];
}

/** Without a product, the form adds one. */
export function productForm(visit: Visit, categories: string[], product?: StaffProduct): Html {
  const values = product ? valuesOf(product) : { barcode: visit.query.barcode, stock: 0 };
  return form(visit, { name: 'save', values }, (fields) => [
    html`<div class="columns">
      ${basics(visit, fields, categories, !product)}${priceAndStock(visit, fields, product?.held)}
    </div>`,
    details(visit, fields),
    html`<div class="pinned">${button(visit.t(product ? 'desk:frame.save' : 'desk:products.addIt'))}</div>`,
  ]);
}

function readNutrition(typed: Typed): Nutrition | null {
  const given = NUTRIENTS.filter((name) => typed.optional(`nutrition.${name}`));
  const amounts = Object.fromEntries(given.map((name) => [name, typed.number(`nutrition.${name}`)]));
  return given.length > 0 ? { ...amounts, per: typed.text('nutrition.per') as Nutrition['per'] } : null;
}

/** Of a stored product, only the fields that were changed, so that a colleague's edits are not written over. */
export function readProductForm(typed: Typed, { isNew = false } = {}): Omit<StaffProductInput, 'sku'> {
  const { text, optional, list } = typed;
  const allergensIn = (name: string): Allergen[] | null =>
    list(name).length > 0 ? ALLERGENS.filter((allergen) => list(name).includes(allergen)) : null;
  const fields = {
    name: text('name'),
    unit: text('unit'),
    brand: optional('brand'),
    ...(optional('category') && { category: text('category') }),
    barcode: normaliseDigits(text('barcode')) || null,
    costPrice: typed.amount('costPrice'),
    vatRate: optional('vatRate') === null ? null : typed.number('vatRate'),
    deposit: optional('deposit') && typed.amount('deposit'),
    ...(optional('stock') && { stock: readCount(typed) }),
    soldByWeight: typed.checked('soldByWeight'),
    ingredients: optional('ingredients'),
    allergens: allergensIn('allergens'),
    mayContain: allergensIn('mayContain'),
    labels: DIETARY_LABELS.filter((label) => list('labels').includes(label)),
    description: text('description'),
    supplier: optional('supplier'),
    origin: optional('origin'),
    storage: optional('storage'),
  } satisfies Partial<StaffProductInput>;
  const isNutritionChanged = ['per', ...NUTRIENTS].some((name) => typed.changed(`nutrition.${name}`));
  return {
    ...Object.fromEntries(Object.entries(fields).filter(([name]) => isNew || typed.changed(name))),
    ...(isNutritionChanged && { nutrition: readNutrition(typed) }),
  };
}
