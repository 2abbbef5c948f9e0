import { expect, test } from 'vitest';
import { suggestPlace } from '../../src/features/addresses/suggest-place';

const amsterdam = { name: 'Amsterdam', country: 'NL', lat: 52.374, lng: 4.89 };
const dutch1012 = { ...amsterdam, postcode: '1012', lng: 4.895 };
const swiss1012 = { name: 'Lausanne', country: 'CH', postcode: '1012', lat: 46.52, lng: 6.65 };

test.each([
  ['the postcode in the city typed', [swiss1012, dutch1012], [amsterdam], '1012 ab', dutch1012],
  ['the city, when the postcode is only known abroad', [swiss1012], [amsterdam], '1012', amsterdam],
  ['the city, when the postcode is unfinished', [dutch1012], [amsterdam], '10', amsterdam],
  ['the postcode, when the city is unknown', [dutch1012], [], '1012AB', dutch1012],
  ['nothing, when neither is known', [], [], '0000', null],
])('an address is placed at %s', (_, byPostcode, byCity, postcode, expected) => {
  expect(suggestPlace(byPostcode, byCity, postcode)).toEqual(expected);
});
