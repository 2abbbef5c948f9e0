import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
const search = (query) => server.call(`GET /products?${new URLSearchParams(query)}`);
const namesFor = async (q, { id }) => (await ok(search({ q, storeId: id }))).items.map(({ name }) => name);
const storeWith = (names) => server.openStore(names.map((name) => (typeof name === 'string' ? { name } : name)));

// prettier-ignore
const FINDS = {
  'Crème fraîche': ['creme', 'FRAICHE CRÈME', 'fr cr', 'cre\u0300me'],
  'Dark chocolate 70%': ['choclate', 'chocolote dark', 'hcocolate', 'xhocolate', 'cchocolate', 'choclat', '70%', '70 %'],
  'Masło śmietankowe': ['maslo', 'MASŁO smiet'],
  'Ispanaklı börek': ['ıspanaklı', 'ISPANAKLI', 'İspanakli borek'],
  'Weißbier 0,5l': ['weissbier', 'weißb 0.5 l'],
  'Молоко пастеризоване': ['МОЛОКО', 'малоко', 'паст мол'],
  'الحَليب الطازج': ['حليب', 'الحليب', 'طازج حليب'],
  'أرز بسمتي': ['ارز'],
  'ताज़ा दूध': ['दूध', 'ताजा'],
  '蒙牛纯牛奶250ml': ['牛奶', '纯牛奶', '蒙牛 奶', '牛奶 250'],
  'חלב טרי': ['חָלָב'],
  "Huile d'olive": ['olive', 'd’olive', 'dolive'],
  'Coca-Cola®': ['coca cola', 'cocacola', 'Coca-Cola'],
  'Gift_box': ['gift_', 'box'],
};
let shelf;
beforeAll(async () => {
  shelf = await storeWith([...Object.keys(FINDS), 'Rice 700 g', 'Gifts', '牛肉干', 'दही']);
});

test.each(Object.entries(FINDS))('finds %s, and nothing else', async (name, queries) => {
  for (const q of queries) expect({ [q]: await namesFor(q, shelf) }).toEqual({ [q]: [name] });
});

test.each(['%%', '__', 'r_ce', 'ric%', 'ice', 'chaclete', "') | !(", '\\\\', '🍎🍎'])('%s finds nothing', async (q) => {
  expect(await namesFor(q, shelf)).toEqual([]);
});

test('ranks the thing itself above what only mentions it, and in stock above sold out', async () => {
  const ranked = [
    'Milk',
    'Whole milk 1 l',
    { name: 'Oat milk', stock: 0 },
    'Milk chocolate',
    'Coffee with milk',
    'Milkshake',
    { name: 'Toffee', brand: 'Milk Maid' },
  ];
  const store = await storeWith([...ranked.toReversed(), { name: 'Old milk', active: false }, 'Silk soap']);
  expect(await namesFor('milk', store)).toEqual(ranked.map((item) => item.name ?? item));
});

test.each([
  ['apple', 'Royal Gala apples', 'Apple pie'],
  ['leche', 'Leche entera de vaca', 'Chocolate con leche'],
  ['牛奶', '高钙低脂纯牛奶', '牛奶巧克力'],
])('%s puts %s above %s', async (q, ...ranked) => {
  expect(await namesFor(q, await storeWith(ranked))).toEqual(ranked);
});

test.each(['quince', 'qiunce'])('%s is paged over all stores without gaps or repeats', async (q) => {
  const name = `Quince ${q.length + q.indexOf('u')}`;
  const made = [...(await storeWith([name, name, name])).products, ...(await storeWith([name, name])).products];
  const seen = [];
  let cursor;
  do {
    const page = await ok(search({ q: name.replace('Quince', q), limit: '2', ...(cursor && { cursor }) }));
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect(seen.toSorted()).toEqual(made.map(({ id }) => id).toSorted());
});

test('a renamed product is found by its new name only', async () => {
  const store = await storeWith(['Courgette']);
  await store.stock([{ sku: 'SKU-0', name: 'Zucchini' }]);
  expect([await namesFor('zuchini', store), await namesFor('courgette', store)]).toEqual([['Zucchini'], []]);
});

test('one character is refused', async () => {
  expect((await search({ q: ' m ' })).status).toBe(400);
});

test('any name finds its own product', async () => {
  const piece = fc.oneof(fc.string({ unit: 'grapheme', maxLength: 3 }), fc.constantFrom(..."'\\%_-&,. 7a奶ال"));
  const pieces = fc.sample(fc.array(piece, { maxLength: 10 }), { seed: 6, numRuns: 60 });
  const store = await storeWith(pieces.map((parts, index) => `${1000 + index} ${parts.join('')}`));
  for (const { name } of store.products) expect(await namesFor(name, store)).toContain(name);
});
