import { expect, test } from 'vitest';
import { searchHelpers } from '../support/search';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
const { search, namesFor, storeWith } = searchHelpers(server);

const storeOf = (shelves) =>
  storeWith(Object.entries(shelves).flatMap(([category, names]) => names.map((name) => ({ name, category }))));

test("a category's name finds its products before drinks that open with that word", async () => {
  const store = await storeOf({
    Fruta: ['Plátano de Canarias', 'Uva blanca sin semillas', 'Pera de agua'],
    'Fruta variada': ['Fruta + leche tropical', 'Fruta + leche de coco'],
  });
  expect((await namesFor('fruta', store)).slice(0, 3).sort()).toEqual([
    'Pera de agua',
    'Plátano de Canarias',
    'Uva blanca sin semillas',
  ]);
});

test('the shelf that names a fruit in the plural comes before those with its flavour', async () => {
  const store = await storeOf({
    Produce: ['Organic raspberries', 'Golden raspberries'],
    Yogurt: ['Skyr raspberry', 'Kefir raspberry', 'Greek raspberry', 'Lowfat raspberry'],
  });
  expect((await namesFor('raspberry', store)).slice(0, 2)).toEqual(['Organic raspberries', 'Golden raspberries']);
});

test('a German word after a compound noun is a flavour, and an abbreviation makes no name longer', async () => {
  const store = await storeOf({
    Obst: ['Inselgold Banane ca. 200 g', 'Äpfel aus der Region', 'Möhren mit Grün'],
    Molkerei: ['Almhof Fruchtjoghurt Banane', 'Almhof Milchreis Banane', 'Almhof Schokomilch', 'Almhof H-Milch'],
  });
  expect((await namesFor('banane', store))[0]).toBe('Inselgold Banane ca. 200 g');
  expect((await namesFor('milch', store))[0]).toBe('Almhof H-Milch');
});

test.each([
  ['mantekilla', 'mantequilla'],
  ['sevolla', 'cebolla'],
])('%s, written by ear, is %s', async (q, correctedTo) => {
  const store = await storeWith(['Mantequilla con sal', 'Cebolla dulce']);
  expect(await ok(search({ q, storeId: store.id }))).toMatchObject({ correctedTo, items: [{}] });
});
