import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { packSizeOf, parsePackSize, unitPriceCents } from '../../core/rules/pack-size';

const SEEDED = { seed: 4, numRuns: 500 };

describe('pack sizes', () => {
  it.each([
    ['400 g', 'kg', 400_000],
    ['1,5 L', 'l', 1_500_000],
    ['0,620 KG', 'kg', 620_000],
    ['1,485l', 'l', 1_485_000],
    ['.75 L', 'l', 750_000],
    ['33cl', 'l', 330_000],
    ['6 x 330 ml', 'l', 1_980_000],
    ['330 ml × 6', 'l', 1_980_000],
    ['4x6x0,5l', 'l', 12_000_000],
    ['5x70g', 'kg', 350_000],
    ['12 pcs', 'each', 12_000_000],
    ['10.00 ko', 'each', 10_000_000],
    ['Pack of 4', 'each', 4_000_000],
    ['each', 'each', 1_000_000],
    ['per kg', 'kg', 1_000_000],
    ['kg', 'kg', 1_000_000],
    ['per 100 g', 'kg', 100_000],
    ['4 pcs (300 g)', 'kg', 300_000],
    ['180 g, 120 g drained', 'kg', 120_000],
    ['720 ml (Abtropfgewicht: 360 g)', 'kg', 360_000],
    ['net 400 g / drained weight 240 g', 'kg', 240_000],
    ['400g drained 240g', 'kg', 240_000],
    ['3 x 80 g (56 g drained)', 'kg', 168_000],
    ['3 x 80 g (168 g drained)', 'kg', 168_000],
    ['3 x 80 g (3 x 56 g drained)', 'kg', 168_000],
    ['340g jar', 'kg', 340_000],
    ['Flasche 0,75 l', 'l', 750_000],
    ['6 x 330 ml cans', 'l', 1_980_000],
    ['€/kg', 'kg', 1_000_000],
    ['dozen', 'each', 12_000_000],
    ['16 oz', 'kg', 453_592],
    ['2 lb', 'kg', 907_185],
    ['9.7 oz (276g)', 'kg', 276_000],
    ['250 g, 2 x 125 g', 'kg', 250_000],
    [' 500\u00a0gr. ', 'kg', 500_000],
    ['500 g ℮', 'kg', 500_000],
    ['٥٠٠ غرام', 'kg', 500_000],
    ['５００克', 'kg', 500_000],
  ])('reads %s', (text, per, micros) => {
    expect(parsePackSize(text)).toEqual({ per, micros });
  });

  it.each([
    ['no unit', '500'],
    ['no amount', 'a bunch'],
    ['nothing', ''],
    ['zero', '0 g'],
    ['an estimate', 'ca. 500g'],
    ['a range', '400-500 g'],
    ['a choice of sizes', '250g,300g'],
    ['a volume that may be per can', '6 pcs (330 ml)'],
    ['cans without a count', '330 ml cans'],
    ['a drained weight of one tin or of both', '2 x 200 g (180 g drained)'],
    ['grams alone', 'g'],
    ['an amount that may be per can', '330 ml, 6 pcs'],
    ['two amounts that disagree', '500 g (10 x 5 g)'],
    ['thousands or decimals', '2.250g'],
    ['part of a piece', '0,230 KOM'],
    ['American or British fluid ounces', '12 fl oz'],
    ['a fraction', '1/2 kg'],
    ['two figures', '6 330 ml'],
    ['millilitres under the wrong unit', '800 L'],
  ])('gives none for %s', (_why, text) => {
    expect(parsePackSize(text)).toBeNull();
  });

  it('reads an amount the same in grams, in kilograms and as a multipack', () => {
    const spacing = fc.constantFrom('', ' ', '  ');
    const pack = fc.tuple(fc.integer({ min: 1, max: 24 }), fc.integer({ min: 1, max: 4000 }));
    fc.assert(
      fc.property(pack, spacing, fc.constantFrom('.', ','), ([count, grams], gap, mark) => {
        const expected = { per: 'kg', micros: count * grams * 1000 };
        const kilograms = ((count * grams) / 1000).toFixed(3).replace('.', mark);
        expect(parsePackSize(`${count * grams}${gap}g`)).toEqual(expected);
        expect(parsePackSize(`${kilograms}${gap}KG`)).toEqual(expected);
        expect(parsePackSize(`${count}${gap}x${gap}${grams}${gap}g`)).toEqual(expected);
      }),
      SEEDED,
    );
  });

  it('gives a positive whole amount or none, whatever the text', () => {
    const piece = fc.constantFrom('0', '1', '25', '999999', '.', ',', ' ', 'x', 'g', 'kg', 'oz', 'pcs', '(', ')', '-');
    fc.assert(
      fc.property(fc.string({ unit: piece }), (text) => {
        const pack = parsePackSize(text);
        expect(pack === null || (Number.isSafeInteger(pack.micros) && pack.micros > 0)).toBe(true);
      }),
      SEEDED,
    );
  });
});

it.each([
  ['Passata 500g', '', 500_000],
  ['Tonic 4 x 200 ml', 'pack', 800_000],
  ['Milk 3.5% 1 l', '', 1_000_000],
  ['Coffee, 250 g, Ground', '', 250_000],
  ['Chickpeas 400 g (240 g drained)', '', 240_000],
  ['Tuna 3 x 80 g (56 g drained)', '', 168_000],
  ['Flour 1.5 kg', 'each', 1_500_000],
  ['Lemon', 'each', 1_000_000],
  ['Onions (per kg)', '', 1_000_000],
  ['Passata 500g', '680 g', 680_000],
  ['Passata 500g', 'ca. 680 g', undefined],
  ...[
    '7 grain loaf',
    'Nappies 4-9 kg',
    'Nappies 4 - 9 kg',
    'Chicken ca. 1.2 kg',
    'Cola 330 ml 6 pack',
    '6 cans of cola 330 ml',
    'Crisps 25 g, box of 32',
    'Bin bags 50 l',
    'Shampoo 250ml+conditioner 200ml',
  ].map((name) => [name, '', undefined]),
])('finds the size of %j with the unit %j', (name, unit, micros) => {
  expect(packSizeOf({ name, unit })?.micros).toBe(micros);
});

describe('unit prices', () => {
  it.each([
    [129, '400 g', 323],
    [449, '6 x 330 ml', 227],
    [89, '1,5 L', 59],
    [123_450, '1 g', 123_450_000],
    [199, 'a bunch', null],
    [40, '1000 pcs', null],
  ])('prices %i cents for %s', (cents, unit, expected) => {
    expect(unitPriceCents(cents, parsePackSize(unit))).toBe(expected);
  });
});
