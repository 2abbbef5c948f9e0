import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { planDelivery } from '../../core/rules/delivery';
import { readCode, readEmail, readName, readNewPassword, readTopUpAmount } from '../../core/rules/fields';
import { closestLanguage } from '../../core/rules/languages';
import { divideHalfUp, formatCents, readTypedAmount, toCents } from '../../core/rules/money';
import { kmFromStore, STORE_POSITION } from '../support/shop';

const seeded = { seed: 20270106, numRuns: 500 };
const outcome = (reading) => (reading.ok ? reading.value : reading.problem);

describe('money', () => {
  test('cents survive the trip through a decimal string', () => {
    const cents = fc.integer({ min: -1e14, max: 1e14 });
    fc.assert(
      fc.property(cents, (amount) => toCents(formatCents(amount)) === amount),
      seeded,
    );
  });

  test('division rounds half-up, as exact arithmetic does', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e15 }), fc.integer({ min: 1, max: 1e9 }), (a, b) => {
        expect(divideHalfUp(a, b)).toBe(Number((2n * BigInt(a) + BigInt(b)) / (2n * BigInt(b))));
      }),
      seeded,
    );
  });

  test('any text is read as whole cents or not at all', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'0159٣.,-e ') }));
    fc.assert(
      fc.property(text, (typed) => {
        const cents = readTypedAmount(typed);
        return cents === null || (Number.isSafeInteger(cents) && cents >= 0);
      }),
      seeded,
    );
  });

  test.each([
    ['19.99', '19.99'],
    [' 19,9 ', '19.90'],
    ['1 000', '1000.00'],
    ['٢٠٫٥', '20.50'],
    ['۲۵', '25.00'],
    ['१०', '10.00'],
    ['１２．３４', '12.34'],
    ['1.000', 'amount_invalid'],
    ['1,000', 'amount_invalid'],
    ['-5', 'amount_invalid'],
    ['0.99', 'amount_out_of_range'],
    ['1000.01', 'amount_out_of_range'],
    ['', 'required'],
  ])('a top-up typed as "%s" gives %s', (typed, expected) => {
    expect(outcome(readTopUpAmount(typed))).toBe(expected);
  });
});

describe('the delivery fee', () => {
  const terms = { deliveryRadiusKm: 10, baseFee: '2.00', perKmFee: '0.50', prepMinutes: 25, minutesPerKm: 4 };
  const plan = (km) => planDelivery({ ...STORE_POSITION, ...terms }, kmFromStore(km));

  test('is rounded once, half-up', () => {
    expect(plan(1.35)).toEqual({ metres: 1350, feeCents: 268, minutes: 30 });
  });

  test('covers the radius and not a metre more', () => {
    expect(plan(10)?.feeCents).toBe(700);
    expect(plan(10.001)).toBeNull();
  });
});

describe('typed fields', () => {
  test.each([
    [readEmail, ' Ann.B+shop@X.test\n', 'ann.b+shop@x.test'],
    [readEmail, '\u200fann＠x.test', 'ann@x.test'],
    [readEmail, 'ann@x', 'email_invalid'],
    [readEmail, 'ann@x.test, bob@x.test', 'email_invalid'],
    [readEmail, 'ann@x.test\nBcc: bob@x.test', 'email_invalid'],
    [readCode, '047 593\n', '047593'],
    [readCode, '١٢٣٤٥٦', '123456'],
    [readCode, '12345', 'code_incomplete'],
    [readName, ' Ann\r\n Lee ', 'Ann Lee'],
    [readName, ' ', 'required'],
    [readNewPassword, '🍎🍐🍊🍋', 'password_short'],
    [readNewPassword, 'cre\u0300me brûlée', 'crème brûlée'],
  ])('case %#', (rule, typed, expected) => {
    expect(outcome(rule(typed))).toBe(expected);
  });

  test('the closest language is the first that we have', () => {
    expect(closestLanguage(['sv-SE', 'pt-BR', 'de'])).toBe('pt');
    expect(closestLanguage(['sv'])).toBe('en');
  });
});
