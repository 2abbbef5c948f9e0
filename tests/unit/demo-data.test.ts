import { readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { staffProductInput, staffStoreInput } from '../../core/contract/staff-catalogue';
import { readGtin } from '../../core/rules/barcode';
import { LOW_STOCK } from '../../core/rules/limits';
import { parsePackSize } from '../../core/rules/pack-size';
import { demoStores } from '../../server/demo/data';
import { packagePath } from '../../server/paths';

const stores = demoStores();
const everyItem = stores.flatMap(({ items }) => items);
const flagship = stores.find(({ store }) => store.name === 'Canal Street Market')!;
const namesWhere = (matches) => flagship.items.filter(matches).map((item) => item.name);

describe('the demo catalogue', () => {
  test('fits the staff contract and is the same on every run', () => {
    for (const { store } of stores) staffStoreInput.parse(store);
    for (const item of everyItem) staffProductInput.parse(item);
    expect(demoStores()).toEqual(stores);
  });

  test('has two cities, a store that never closes and one without pickup', () => {
    expect(new Set(stores.map(({ store }) => store.city))).toEqual(new Set(['Amsterdam', 'Berlin']));
    expect(flagship.store.openHours).toBeUndefined();
    expect(stores.filter(({ store }) => !store.pickupEnabled)).toHaveLength(1);
  });

  test('gives each of 160 or more products its own valid barcode', () => {
    const barcodes = new Set(flagship.items.map((item) => item.barcode));
    expect(barcodes.size).toBe(flagship.items.length);
    expect(barcodes.size).toBeGreaterThanOrEqual(160);
    for (const barcode of barcodes) expect(readGtin(barcode)).toEqual({ gtins: [`0${barcode}`] });
  });

  test('has a readable pack size for all but the vegetable box', () => {
    expect(namesWhere((item) => !parsePackSize(item.unit))).toEqual(['Seasonal vegetable box']);
  });

  test('names exactly the pictures that are on disk', () => {
    const named = flagship.items.flatMap((item) => item.pictures);
    expect(named.sort()).toEqual(readdirSync(packagePath('server/demo/pictures')).sort());
  });

  test.each([
    ['plenty in stock', (item) => item.stock > LOW_STOCK],
    ['only a few left', (item) => item.stock > 1 && item.stock <= LOW_STOCK],
    ['one left', (item) => item.stock === 1],
    ['none left', (item) => item.active && item.stock === 0],
    ['sales ended', (item) => !item.active],
    ['allergens', (item) => item.allergens?.length > 0],
    ['traces of allergens', (item) => item.mayContain?.length > 0],
    ['no allergens declared', (item) => item.allergens?.length === 0],
    ['allergens not provided', (item) => item.allergens === null],
    ['no picture', (item) => item.pictures.length === 0],
    ['several pictures', (item) => item.pictures.length > 1],
    ['several price changes', (item) => item.earlierPrices.length > 2],
  ])('shows a product with %s', (_state, matches) => {
    expect(namesWhere(matches)).not.toEqual([]);
  });

  test('declares allergens exactly where the ingredients mark some', () => {
    expect(namesWhere((item) => item.allergens?.length > 0)).toEqual(
      namesWhere((item) => item.ingredients?.includes('_')),
    );
  });

  test('lists earlier prices oldest first, ending before the current one', () => {
    for (const item of everyItem) {
      const days = [...item.earlierPrices.map((price) => price.daysAgo), item.priceSetDaysAgo];
      expect(days).toEqual([...new Set(days)].sort((a, b) => b - a));
    }
  });
});
