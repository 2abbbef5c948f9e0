import {
  PRODUCT_TEXT_LENGTHS,
  type ListedProduct,
  type StaffProductInput,
} from '../../../core/contract/staff-catalogue';
import { toCents } from '../../../core/rules/money';
import { packSizeOf } from '../../../core/rules/pack-size';
import { FileError, type ReasonKey } from '../tables/reasons';
import type { RowNote } from '../tables/table';
import { respellCategories } from './categories';
import { type Change, changeOf, toInput } from './compare-product';
import { type Field, fold } from './headings';
import { mayBeSame, nameKey } from './name-key';
import type { PriceList } from './read-price-list';
import type { Entry } from './read-rows';

export interface Plan {
  added: StaffProductInput[];
  changed: Change[];
  unchanged: number;
  /** Products on sale that the file does not list, if those are to be withdrawn. */
  withdrawn: { sku: string; name: string }[];
  refused: RowNote[];
  skipped: RowNote[];
}

export interface PlanOptions {
  /** The file is the store's whole range: what it leaves out is withdrawn, and what it lists is on sale. */
  withdrawMissing?: boolean;
}

/** Works out the least that must be sent for the store to agree with the list. `stored` gives pages of its products. */
export async function planImport(
  list: PriceList,
  stored: AsyncIterable<ListedProduct[]>,
  { withdrawMissing }: PlanOptions,
): Promise<Plan> {
  const plan: Plan = {
    added: [],
    changed: [],
    unchanged: 0,
    withdrawn: [],
    refused: [...list.refused],
    skipped: [...list.skipped],
  };
  const note = (kind: 'refused' | 'skipped', { row }: Entry, field: Field, key: ReasonKey): unknown =>
    plan[kind].push({ row, column: list.reading.columns[field] ?? null, reason: { key } });
  const isInRefusedRow = withdrawMissing ? refusedRowCheck(list) : null;
  const unmatched = new Map(list.products);

  function settle(entry: Entry, product?: ListedProduct): unknown {
    unmatched.delete(entry.sku);
    const input = toInput(entry, product);
    const fault = faultOf(input, product);
    if (fault) return note(fault[1] === 'unpricedDraft' ? 'skipped' : 'refused', entry, ...fault);
    if (!product) return plan.added.push(input);
    if (withdrawMissing) input.active ??= true;
    const change = changeOf(product, input);
    return change ? plan.changed.push(change) : plan.unchanged++;
  }

  const namesakes = new Map<string, { entries: Entry[]; products: ListedProduct[] }>();
  for (const entry of list.products.values()) {
    if (!entry.keyedByName) continue;
    const key = nameKey(entry.values);
    if (!namesakes.has(key)) namesakes.set(key, { entries: [], products: [] });
    namesakes.get(key)!.entries.push(entry);
  }

  const categories = new Set<string>();
  const missing = new Map<string, string>();
  for await (const page of stored) {
    for (const product of page) {
      categories.add(product.category);
      const entry = unmatched.get(product.sku);
      if (entry) settle(entry, product);
      else {
        if (namesakes.size > 0) namesakes.get(nameKey(product))?.products.push(product);
        if (product.active && isInRefusedRow?.(product) === false) missing.set(product.sku, product.name);
      }
    }
  }

  // A row without a code updates the product of its name and pack size, whatever SKU that was given.
  for (const { entries, products } of namesakes.values()) {
    const open = entries.filter(({ sku }) => unmatched.has(sku));
    for (const entry of open) {
      const matches = products.filter((product) => mayBeSame(product, entry.values));
      for (const { sku } of matches) missing.delete(sku);
      const [match] = matches;
      if (!match) continue;
      if (matches.length === 1 && open.filter(({ values }) => mayBeSame(match, values)).length === 1)
        settle(entry, match);
      else if (unmatched.delete(entry.sku)) note('refused', entry, 'name', 'severalMatches');
    }
  }

  if (unmatched.size > 0 && unmatched.size === list.products.size) requireColumnsOfNewProducts(list);
  for (const entry of unmatched.values()) settle(entry);

  plan.withdrawn = [...missing].map(([sku, name]) => ({ sku, name }));
  respellCategories(inputsOf(plan), [...categories]);
  for (const notes of [plan.refused, plan.skipped]) notes.sort((one, other) => one.row - other.row);
  return plan;
}

export function inputsOf({ added, changed, withdrawn }: Plan): StaffProductInput[] {
  return added.concat(
    changed.map(({ to }) => to),
    withdrawn.map(({ sku }) => ({ sku, active: false })),
  );
}

function requireColumnsOfNewProducts({ reading: { columns, columnLabels } }: PriceList): void {
  if (!columns.name) throw new FileError('noNameColumn', {}, { columns: columnLabels });
  if (!columns.costPrice) throw new FileError('noPriceColumn', {}, { columns: columnLabels });
}

/** What is wrong with the product that would result. The server would refuse most of these, but only batch by batch. */
function faultOf(input: StaffProductInput, stored?: ListedProduct): [Field, ReasonKey] | null {
  const { name = stored?.name, unit = stored?.unit ?? '', costPrice = stored?.costPrice } = input;
  const { deposit = stored?.deposit, soldByWeight = stored?.soldByWeight } = input;
  if (!costPrice && input.active === false) return ['costPrice', 'unpricedDraft'];
  if (!name) return ['name', 'needsName'];
  if (!costPrice) return ['costPrice', 'needsPrice'];
  if (costPrice === '0.00' && stored?.costPrice !== costPrice) return ['costPrice', 'priceZero'];
  if (deposit && toCents(deposit) > toCents(costPrice)) return ['deposit', 'depositAbovePrice'];
  return soldByWeight && packSizeOf({ name, unit })?.per !== 'kg' ? ['soldByWeight', 'needsWeight'] : null;
}

/** A product whose row was refused is still listed. Its cells may have slipped, so each of them may be its code or name. */
function refusedRowCheck({ refused, refusedTexts }: PriceList): (product: ListedProduct) => boolean {
  const illegible = refused.find(({ reason }) =>
    ['runawayQuote', 'codeLostDigits', 'tooLong', 'tooFewCells'].includes(reason.key),
  );
  if (illegible) throw new FileError('cannotTellMissing', { row: illegible.row });
  const keyOf = (text: string): string => fold(text.slice(0, PRODUCT_TEXT_LENGTHS.name)).replace(/^0+/, '');
  const mentioned = new Set(refusedTexts.map(keyOf).filter(Boolean));
  // A variant's name is its product's, then a comma and its options.
  return ({ sku, name }) =>
    mentioned.size > 0 && [sku, name, name.split(', ')[0]!].some((text) => mentioned.has(keyOf(text)));
}
