import { expect, test } from 'vitest';
import {
  checkTypedExpiry,
  checkTypedNumber,
  formatCardNumber,
  formatExpiry,
} from '../../src/domains/payments/typed-card';

test.each([
  ['42424', '4242 4', undefined],
  ['4242-4242-4242-4242', '4242 4242 4242 4242', undefined],
  ['٤٢٤٢٤٢٤٢٤٢٤٢٤٢٤٢', '4242 4242 4242 4242', undefined],
  ['378282246310005', '3782 822463 10005', undefined],
  ['4242424242424241', '4242 4242 4242 4241', 'card_number_invalid'],
  ['9999', '9999', 'card_number_invalid'],
])('the card number %s is written %s', (typed, written, problem) => {
  expect(formatCardNumber(typed)).toBe(written);
  expect(checkTypedNumber(written)).toBe(problem);
});

test.each([
  ['1', '1', undefined],
  ['12/', '12', undefined],
  ['498', '04/98', undefined],
  ['1/98', '01/98', undefined],
  ['12 / 2098', '12/98', undefined],
  ['1398', '13/98', 'card_expiry_invalid'],
  ['0121', '01/21', 'card_expiry_invalid'],
])('the expiry date %s is written %s', (typed, written, problem) => {
  expect(formatExpiry(typed)).toBe(written);
  expect(checkTypedExpiry(written)).toBe(problem);
});
