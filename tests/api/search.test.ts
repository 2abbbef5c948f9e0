import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { isValid } from 'gtin';
import { beforeAll, describe, expect, test } from 'vitest';
import { products, searchRebuilds } from '../../server/modules/catalogue/schema';
import { searchHelpers } from '../support/search';
import { startServer, useServer } from '../support/server';
import { kmFromStore, ok, STORE_POSITION } from '../support/shop';

const server = useServer();
const { search, namesFor, storeWith, everyPage } = searchHelpers(server);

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

const inCategories = (shelves) =>
  Object.entries(shelves).flatMap(([category, names]) => names.map((name) => ({ name, category })));

describe('in an English catalogue', () => {
  let store;
  beforeAll(async () => {
    store = await storeWith(
      inCategories({
        'Bread and rolls': ['Sourdough loaf', 'Baguette'],
        Fruit: ['Strawberries', 'Blueberry punnet', 'Peaches'],
        Fresh: ['Whole sea bream', 'Vine tomatoes', 'Broad beans', 'Red peppers'],
        Dairy: ['Chocolate milk', 'Whole milk', 'Grated mozzarella', 'Mozzarella', 'Salted butter', 'Unsalted butter'],
        Sweets: ['Milk chocolate', 'Vanilla ice cream', 'Strawberry laces'],
        Pantry: ['Corn flakes', 'Oatmeal', 'Mac & Cheese', 'Salt and vinegar crisps', 'Pancake batter'],
        Freezer: ['Mozarella sticks'],
        Dry: ['Bellino penne', 'Bellino fusilli', 'Bellino farfalle', 'Bellino orzo', 'Bellino rigatoni'],
      }),
    );
  });

  test.each([
    ['bread', ['Sourdough loaf', 'Baguette']],
    ['bread & rolls', ['Sourdough loaf', 'Baguette']],
    ['wine', []],
    ['red wine', []],
    ['strawberry', ['Strawberries', 'Strawberry laces']],
    ['berries', ['Strawberries', 'Blueberry punnet', 'Strawberry laces']],
    ['loaves', ['Sourdough loaf']],
    ['cornflakes', ['Corn flakes']],
    ['icecream', ['Vanilla ice cream']],
    ['oat meal', ['Oatmeal']],
    ['milk chocolate', ['Milk chocolate', 'Chocolate milk']],
    ['chocolate milk', ['Chocolate milk', 'Milk chocolate']],
    ['mac and cheese', ['Mac & Cheese']],
    ['salt & vinegar', ['Salt and vinegar crisps']],
  ])('%s finds %j, with no correction', async (q, names) => {
    const page = await ok(search({ q, storeId: store.id }));
    expect(page).toMatchObject({ items: names.map((name) => ({ name })), correctedTo: null, alsoSearched: null });
  });

  test.each([
    ['whole mlik', { correctedTo: 'whole milk' }, ['Whole milk']],
    ['cream and peaches', { correctedTo: 'peaches' }, ['Peaches']],
    ['ripe peaches', { correctedTo: 'peaches' }, ['Peaches']],
    ['mozarella', { alsoSearched: 'mozzarella' }, ['Mozzarella', 'Grated mozzarella', 'Mozarella sticks']],
    ['batter', { alsoSearched: 'butter' }, ['Pancake batter', 'Salted butter', 'Unsalted butter']],
  ])('%s says %j', async (q, said, names) => {
    const page = await ok(search({ q, storeId: store.id }));
    expect(page).toMatchObject({ items: names.map((name) => ({ name })), ...said });
  });

  test("a brand's products are shown when none is called what was typed", async () => {
    const page = await ok(search({ q: 'Bellino pasta', storeId: store.id }));
    expect([page.correctedTo, page.items.length]).toEqual(['Bellino', 5]);
  });
});

// prettier-ignore
test.each([
  [['Milchschokolade mit Nüssen', 'Frische Vollmilch 3,5%', 'Kaffee mit Milch', 'Zwiebel rot', 'Natives Olivenöl', 'Oliven', 'Früchte-Müsli ohne Zucker'],
    { milch: 'Frische Vollmilch 3,5%', schokolade: 'Milchschokolade mit Nüssen', zwiebeln: 'Zwiebel rot', 'oliven oel': 'Natives Olivenöl', öl: 'Natives Olivenöl', muesli: 'Früchte-Müsli ohne Zucker' }],
  [['Chocolate leche', 'Dulce de leche', 'Leche entera fresca de vaca', 'Nueces peladas', 'Limón', 'Zumo de naranja sin pulpa'],
    { leche: 'Leche entera fresca de vaca', nuez: 'Nueces peladas', limones: 'Limón' }],
  [['Chocolat au lait', 'Lait demi-écrémé de montagne', 'Gâteau aux pommes', 'Pâte à tartiner aux noisettes'],
    { lait: 'Lait demi-écrémé de montagne', gateaux: 'Gâteau aux pommes' }],
  [['Czekolada mleczna z orzechami', 'Jabłko czerwone', 'Ogórek świeży'], { jablka: 'Jabłko czerwone', ogorki: 'Ogórek świeży' }],
  [['Яблуко червоне', 'Сік із моркви'], { яблука: 'Яблуко червоне' }],
])('the language of %j needs no setting', async (names, firstResults) => {
  const store = await storeWith(names);
  for (const [q, name] of Object.entries(firstResults)) expect([q, (await namesFor(q, store))[0]]).toEqual([q, name]);
});

test('a misspelled plural ranks as the right one does', async () => {
  const ranked = ['Potatoes', 'Sweet potatoes', 'Potato salad with chives'];
  expect(await namesFor('potatos', await storeWith(ranked))).toEqual(ranked);
});

test('two letters begin a German word, and are not taken for the end of a brand', async () => {
  const names = ['Milka Schokolade mit Nüssen', 'Mil Käse', 'Frühstücksei', 'Frühstück für Kinder'];
  const store = await storeWith(names);
  expect([await namesFor('ka', store), await namesFor('ei', store)]).toEqual([['Mil Käse'], ['Frühstücksei']]);
});

test("a store nearby comes before a far one's better name and category", async () => {
  await server.openStore([{ name: 'Kefir', category: 'Kefir' }], kmFromStore(577));
  await storeWith(['Plain kefir']);
  expect((await ok(search({ q: 'kefir', ...STORE_POSITION }))).items[0].name).toBe('Plain kefir');
});

test('a typed barcode finds its product, and a scale label the product with its item number', async () => {
  const store = await storeWith([
    { name: 'Pen', barcode: '4006381333931', sku: '777' },
    { name: 'Ham', barcode: '2251290000005' },
    { name: 'Brie', sku: '123', soldByWeight: true },
  ]);
  const scan = async (start) => {
    const code = [...'0123456789'].map((digit) => start + digit).find((whole) => isValid(whole));
    return (await ok(server.call(`GET /products/lookup?code=${code}&storeId=${store.id}`))).items.map(
      ({ name }) => name,
    );
  };
  expect(await namesFor('4006381 333931', store)).toEqual(['Pen']);
  expect(await namesFor('4006381333931', shelf)).toEqual([]);
  const labels = ['225129000349', '225129700349', '210012301250', '210077701250'];
  expect(await Promise.all(labels.map(scan))).toEqual([['Ham'], ['Ham'], ['Brie'], []]);
});

test('a repeated search shows at once what is sold out, back in stock or new', async () => {
  const store = await storeWith(['Kohlrabi', 'Purple kohlrabi']);
  expect(await namesFor('kohlrabi', store)).toEqual(['Kohlrabi', 'Purple kohlrabi']);
  await server.db.update(products).set({ stock: 0 }).where(eq(products.id, store.products[0].id));
  const { items } = await ok(search({ q: 'kohlrabi', storeId: store.id }));
  expect(items).toMatchObject([{ name: 'Purple kohlrabi' }, { name: 'Kohlrabi', stock: 0 }]);

  const inStock = async () => (await ok(search({ q: 'kohlrabi', storeId: store.id, inStock: 'true' }))).items;
  expect(await inStock()).toHaveLength(1);
  await server.db.update(products).set({ stock: 1 }).where(eq(products.id, store.products[0].id));
  expect([(await inStock()).length, await namesFor('kohlrabi', store)]).toEqual([2, ['Kohlrabi', 'Purple kohlrabi']]);
  await store.stock([{ sku: 'NEW', name: 'Kohlrabi', category: 'Fruit', unit: '2 kg', costPrice: '1.00', stock: 1 }]);
  expect(await namesFor('kohlrabi', store)).toHaveLength(3);
});

test('a server that starts after a migration rebuilds what search needs', async () => {
  const store = await storeWith(['Damsons', 'Damson jam']);
  await server.db
    .update(products)
    .set({ searchTerms: '', searchOutline: '', twinKey: '' })
    .where(eq(products.storeId, store.id));
  await server.db.insert(searchRebuilds).values({ storeId: store.id });
  expect(await namesFor('damson', store)).toEqual([]);
  await (await startServer({ database: server.ctx.database })).close();
  expect(await namesFor('damson', store)).toEqual(['Damsons', 'Damson jam']);
});

test.each([
  [{ sort: 'price' }, 'edbac'],
  [{ sort: 'unitPrice' }, 'cabde'],
  [{ sort: 'price', inStock: 'true' }, 'edac'],
  [{ sort: 'price', inStock: 'false', label: 'vegan' }, 'ba'],
  [{ label: 'vegan,organic' }, 'b'],
  [{ label: 'vegan', inStock: 'true' }, 'a'],
])('%j works alike in a list and in a search', async (filters, expected) => {
  const {
    id,
    products: [{ categoryId }],
  } = await storeWith([
    { name: 'Kale a', costPrice: '3.00', unit: '500 g', labels: ['vegan'] },
    { name: 'Kale b', costPrice: '2.00', unit: '1 l', labels: ['organic', 'vegan'], stock: 0 },
    { name: 'Kale c', costPrice: '3.00', unit: '2 kg' },
    { name: 'Kale d', costPrice: '1.00', unit: '4 pcs' },
    { name: 'Kale e', costPrice: '0.50', unit: 'a bunch' },
  ]);
  const lists = [
    await everyPage(`/stores/${id}/products`, { ...filters, limit: 2 }),
    await everyPage(`/stores/${id}/products`, { ...filters, limit: 2, categoryId }),
    await everyPage('/products', { ...filters, limit: 2, q: 'kale', storeId: id }),
  ];
  for (const list of lists) expect(list.map(({ name }) => name.at(-1)).join('')).toBe(expected);
});

test('a renamed product is found by its new name only', async () => {
  const store = await storeWith(['Courgette']);
  await store.stock([{ sku: 'SKU-0', name: 'Zucchini' }]);
  expect([await namesFor('zuchini', store), await namesFor('courgette', store)]).toEqual([['Zucchini'], []]);
});

test('a repeated search shows a new price or store name at once', async () => {
  const store = await storeWith(['Fennel']);
  const first = async () => (await ok(search({ q: 'fennel', storeId: store.id }))).items[0];
  await first();
  await store.stock([{ sku: 'SKU-0', costPrice: '0.99' }]);
  expect((await first()).costPrice).toBe('0.99');
  await ok(server.staff(`PATCH /staff/stores/${store.id}`, { body: { name: 'The Green' } }));
  expect((await first()).storeName).toBe('The Green');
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

test('a last syllable is no part of a compound, even if both halves are words', async () => {
  const store = await storeWith(['Alaska Seelachs mit Kräutern', 'Alas Würzmischung für Geflügel', 'Kakao']);
  expect(await namesFor('ka', store)).toEqual(['Kakao']);
});

test('a terse price list gives the usual kind first, and is found by the initials that it uses', async () => {
  const rolls = ['BIJELI', 'VLAŽNI', 'BRESKVA', 'KAMILICA', 'MEKANI'].map((kind) => `TP ${kind} 8/1`);
  const milks = ['ČOKOLADNO 200ML', 'TRAJNO 2.8% 1L', 'SVJEŽE 2.8% 1L BOCA'].map((kind) => `MLIJEKO ${kind}`);
  const store = await server.openStore(
    [
      ...[...milks, 'SOL ZA PERILICU', 'SOL MORSKA SITNA'].map((name) => ({ name, category: 'TRGOVINA' })),
      ...['ŠTAPIĆI PAPIRNATI', ...rolls].map((name) => ({ name, category: 'TOALETNE POTREPŠTINE' })),
    ],
    { country: 'HR' },
  );
  expect((await namesFor('mlijeko', store))[0]).toBe('MLIJEKO TRAJNO 2.8% 1L');
  expect((await namesFor('sol', store))[0]).toBe('SOL MORSKA SITNA');
  expect(await namesFor('toaletni papir', store)).toEqual(rolls);
});
