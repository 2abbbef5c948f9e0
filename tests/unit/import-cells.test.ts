import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { formatCents } from '../../core/rules/money';
import { readBarcodes } from '../../server/formats/price-lists/read-codes';
import { readAllergens } from '../../server/formats/price-lists/read-food-facts';
import { readCents, readStock } from '../../server/formats/price-lists/read-amounts';
import { decimalMarkOf } from '../../server/formats/tables/read-number';
import { DELIMITERS, splitText } from '../../server/formats/tables/split-text';
import { Unreadable } from '../../server/formats/tables/reasons';
import { weeklyHours } from '../../server/cli/option-values';

const SEEDED = { seed: 9, numRuns: 500 };
const refusal = (cause: string) => ({ cause: expect.stringContaining(cause) });

function readPrice(cell, mark) {
  const cents = readCents(cell, mark);
  return cents instanceof Unreadable ? cents : formatCents(cents);
}

describe('prices', () => {
  it.each([
    [',69', '0.69'],
    ['  15.90 ', '15.90'],
    ['€ 1.234,5', '1234.50'],
    ['$1,234.50', '1234.50'],
    ["CHF 1'234.50", '1234.50'],
    ['1\u202f234,50 zł', '1234.50'],
    ['12,- kr.', '12.00'],
    ['0,990', '0.99'],
    ['1.2899999999999998', '1.29'],
    ['1.29E+00', '1.29'],
    ['١٢٫٥', '12.50'],
  ])('reads %j as %s', (cell, price) => expect(readPrice(cell, null)).toBe(price));

  it.each([
    ['1,234', 'ambiguous'],
    ['1.234', 'ambiguous'],
    ['0.456', 'two decimals'],
    ['€-1.29', 'below zero'],
    ['100000', 'above'],
    ...['1 29', '1,2,3', '12,34.50', '99p', '99¢', '(1.29)', '1.29/kg', '2 for 3', '€', '.'].map((cell) => [
      cell,
      'not a number',
    ]),
  ])('refuses %j: %s', (cell, cause) => expect(readPrice(cell, null)).toMatchObject(refusal(cause)));

  it('lets the rest of the column settle three digits after a mark, if it agrees', () => {
    expect(readPrice('1,230', decimalMarkOf(['0.99', '1,230']))).toBe('1230.00');
    expect(readPrice('1,230', decimalMarkOf(['0,99', '1,230']))).toBe('1.23');
    expect(decimalMarkOf(['0,99', '0.99'])).toBeNull();
    expect(decimalMarkOf(['12', '1,230', 1.5])).toBeNull();
  });

  it('reads back any price as any of these countries writes it, whatever the rest of the column does', () => {
    const locale = fc.constantFrom(
      'en-US',
      'en-IN',
      'de-DE',
      'de-CH',
      'fr-FR',
      'nl-NL',
      'pl-PL',
      'pt-BR',
      'he-IL',
      'tr-TR',
    );
    const currency = fc.constantFrom('EUR', 'USD', 'GBP', 'PLN', 'BRL', 'CHF');
    const mark = fc.constantFrom(null, '.', ',');
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9_999_999 }), locale, currency, mark, (cents, locale, currency, mark) => {
        const written = (cents / 100).toLocaleString(locale, { style: 'currency', currency });
        expect(readPrice(written, mark), written).toBe(formatCents(cents));
      }),
      SEEDED,
    );
  });

  it('never makes up or drops a digit, whatever the text', () => {
    const significant = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0159.,' €-x"), maxLength: 8 }), (cell) => {
        const price = readPrice(cell, null);
        fc.pre(!(price instanceof Unreadable));
        expect(significant(price)).toBe(significant(cell));
      }),
      SEEDED,
    );
  });
});

it('reads stock as tills and people write it', () => {
  const cells = ['12.0', '1.500', '24 pcs', "'-3", '(3)', 'sold out', 'in stock', 'n/a'];
  expect(cells.map((cell) => readStock(cell, ','))).toEqual([12, 1500, 24, -1, -1, 0, undefined, undefined]);
  for (const cell of ['3 kg', '2 dozen', 'lots']) expect(readStock(cell, '.')).toMatchObject(refusal('not a number'));
});

describe('barcodes', () => {
  it.each([
    "'050000463916'",
    '="050000463916"',
    '50000463916',
    50000463916,
    '50000463916.0',
    '5.0000463916E+10',
    '50,000,463,916.00',
    '50.000.463.916',
  ])('restores %j', (cell) => expect(readBarcodes(cell)).toEqual({ valid: ['050000463916'], others: [] }));

  it('refuses one whose digits are lost', () => {
    expect(readBarcodes('7,6223E+12')).toMatchObject(refusal('lost its digits'));
  });

  it('sorts a list into valid and other codes', () => {
    expect(readBarcodes('96385074, 050000463917')).toEqual({ valid: ['96385074'], others: ['050000463917'] });
  });
});

it('never reads an unknown allergen as none', () => {
  expect(readAllergens('en:soybeans, Lait; Fruits à coque')).toEqual(['soybeans', 'milk', 'nuts']);
  expect(readAllergens('None')).toEqual([]);
  for (const cell of ['milk, kiwi', 'none, milk', '-', ',']) expect(readAllergens(cell)).toBeInstanceOf(Unreadable);
});

describe('splitting text', () => {
  it('gives back any table that was written properly', () => {
    const cell = fc.string({ unit: fc.constantFrom(...'a1 ",;|\t\n') });
    const grid = fc.array(fc.tuple(cell, cell, cell), { minLength: 1 });
    fc.assert(
      fc.property(grid, fc.constantFrom(...DELIMITERS), (rows, delimiter) => {
        expect(splitText(Papa.unparse(rows, { delimiter, newline: '\n' }), delimiter)).toEqual(rows);
      }),
      SEEDED,
    );
  });

  it('keeps stray quotes as text', () => {
    expect(splitText('"Bio" milk;1\n"Rye;2\nOil "SU" 1 l; "3;4" ', ';')).toEqual([
      ['"Bio" milk', '1'],
      ['"Rye', '2'],
      ['Oil "SU" 1 l', '3;4'],
    ]);
  });
});

it('reads weekly hours, over the weekend too', () => {
  const evening = [['18:00', '02:00']];
  expect(weeklyHours('Sat-Mon 18:00-2:00; wed 8:00-12:00, 14:00-24:00')).toEqual({
    ...{ sat: evening, sun: evening, mon: evening },
    wed: [
      ['08:00', '12:00'],
      ['14:00', '24:00'],
    ],
  });
  for (const text of ['', 'weekdays 08:00-12:00', 'mon 8-12', 'mon 08:00-25:00'])
    expect(() => weeklyHours(text)).toThrow('Write hours');
});
