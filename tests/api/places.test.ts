import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
const find = async (q) => (await ok(server.call(`GET /geo/search?${new URLSearchParams({ q })}`))).items;
const importPostcodes = (items) => ok(server.staff('POST /staff/postcodes', { body: { items } }));
const postcode = (country, code, name, lat, lng) => ({ country, postcode: code, name, lat, lng });

beforeAll(async () => {
  await server.openStore([{}], { city: 'Amsterdam', postcode: '1016 HB', country: 'nl' });
  await server.openStore([{}], { city: 'Little Wittering', postcode: 'ZZ9 9ZZ', lat: 50.8, lng: -0.9 });
  await server.openStore([{}], { city: 'Cambridge', postcode: '02139', lat: 42.37, lng: -71.1 });
  await importPostcodes([
    postcode('NL', '1011', 'Amsterdam', 52.37, 4.9),
    postcode('NL', '1012', 'Amsterdam', 52.37, 4.89),
    postcode('DE', '10115', 'Berlin', 52.53, 13.38),
    postcode('DE', '01067', 'Dresden', 51.06, 13.72),
    postcode('GB', 'SW1A', 'Westminster', 51.5, -0.14),
  ]);
});

test.each([
  ['lodz', 'Łódź', 'PL'],
  ['München', 'Munich', 'DE'],
  ['Москва', 'Moscow', 'RU'],
  ['ISTANBUL', 'Istanbul', 'TR'],
  ['北京', 'Beijing', 'CN'],
  ['القاهرة', 'Cairo', 'EG'],
  ['मुंबई', 'Mumbai', 'IN'],
  ['paris, france', 'Paris', 'FR'],
  ['rotterd', 'Rotterdam', 'NL'],
  ['Amsterdam Netherlands', 'Amsterdam', 'NL'],
  ['Amsterdam United States', 'Amsterdam', 'US'],
  ['Damrak 1 Amsterdam', 'Amsterdam', 'NL'],
  ['Frankfurt am Main Deutschland', 'Frankfurt am Main', 'DE'],
  ['Amsterdm', 'Amsterdam', 'NL'],
  ['Roterdam, NL', 'Rotterdam', 'NL'],
  ["1018 DD A'dam", 'Amsterdam', 'NL'],
  ['A’dam', 'Amsterdam', 'NL'],
  ["L'Aquila", "L'Aquila", 'IT'],
  ['Bergen', 'Bergen', 'NL'],
  ['haa', 'Haarlem', 'NL'],
])('%s finds the city', async (q, name, country) => {
  expect((await find(q))[0]).toMatchObject({ name, country });
});

test("a store's city is found however small, comes before its namesakes, and comes once", async () => {
  expect(await find('little witt')).toEqual([{ name: 'Little Wittering', country: '', lat: 50.8, lng: -0.9 }]);
  const cambridges = await find('cambridge');
  expect(cambridges[0].country).toBe('US');
  expect(cambridges.filter(({ name, lng }) => name === 'Cambridge' && Math.round(lng) === -71)).toHaveLength(1);
});

test.each([
  ['1012 ab', ['1012']],
  ['1012AB', ['1012']],
  ['١٠١٢', ['1012']],
  ['1016hb', ['1016 HB']],
  ['1016 ab', ['1016 HB']],
  ['zz91aa', ['ZZ9 9ZZ']],
  ['10115', ['10115']],
  ['10115 Berlin', ['10115']],
  ['1011', ['1011', '10115']],
  ['01067', ['01067']],
  ['sw1a1aa', ['SW1A']],
  ['%%', []],
  ['qqqqzz', []],
])('%s finds the postcodes %j', async (q, postcodes) => {
  expect((await find(q)).map((place) => place.postcode)).toEqual(postcodes);
});

test('a postcode that is imported again moves instead of doubling', async () => {
  const at = (lat) => postcode('DE', '99998', 'Körner', lat, 10.6);
  await importPostcodes([at(50)]);
  expect(await importPostcodes([at(51), at(51.2)])).toEqual({ saved: 1 });
  expect(await find('99998')).toEqual([at(51.2)]);
});
