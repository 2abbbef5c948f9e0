import { ok, STORE_POSITION } from '../support/shop';
import { dismissDialog, expect } from './support';
import { test } from './support/paying';

const savedAddresses = async (shopper) => (await ok(shopper.call('GET /addresses'))).items;

test('a position far from the typed address is asked about', async ({ page, context, see, signedInAtStore }) => {
  const { ann } = await signedInAtStore();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: STORE_POSITION.lat, longitude: STORE_POSITION.lng });
  await page.goto('/addresses');
  await see('addresses-add').click();
  await see('address-use-location').click();
  await expect(see('address-position')).toContainText('Your current location');
  await see('address-line1').fill('Oudegracht 1');
  await see('address-line2').fill('Flat 2');
  await see('address-city').fill('Utrecht');
  await see('address-note').fill('Top bell');
  await see('address-save').click();
  await expect(page.getByTestId('dialog')).toContainText(/3\d(\.\d)? km from Utrecht/);
  await dismissDialog(page);
  expect(await savedAddresses(ann)).toEqual([]);

  await see('address-save').click();
  await page.getByRole('button', { name: 'Deliver to Utrecht' }).click();
  await expect(see('address-row')).toContainText('Oudegracht 1, Flat 2, Utrecht · Top bell');
  expect(await savedAddresses(ann)).toMatchObject([{ postcode: '', approximate: true, lat: expect.closeTo(52.09, 1) }]);
});

for (const [city, question] of [
  ['Zaandam', /km from Zaandam/],
  ['Giethoorn', /find Giethoorn/],
] as const) {
  test(`a position in Amsterdam is not taken for ${city} unasked`, async ({ page, context, see, signedInAtStore }) => {
    const { ann } = await signedInAtStore();
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: STORE_POSITION.lat, longitude: STORE_POSITION.lng });
    await page.goto('/addresses');
    await see('addresses-add').click();
    await see('address-use-location').click();
    await expect(see('address-position')).toContainText('Your current location');
    await see('address-line1').fill('Dorpsstraat 1');
    await see('address-city').fill(city);
    await see('address-save').click();
    await expect(page.getByTestId('dialog')).toContainText(question);
    expect(await savedAddresses(ann)).toEqual([]);
    await page.getByRole('button', { name: 'The position is my door' }).click();
    await expect.poll(() => savedAddresses(ann)).toMatchObject([{ city, ...STORE_POSITION }]);
  });
}

test('an edit keeps what another device changed, and a new street loses the exact position', async ({
  page,
  see,
  signedInAtStore,
}) => {
  const { ann } = await signedInAtStore();
  const home = await ann.addAddress(2);
  await page.goto('/addresses');
  await see('address-row').click();
  await see('address-line1').fill('1 Quay Rd');
  await see('address-same-door').click();
  await ok(ann.call(`PATCH /addresses/${home.id}`, { body: { label: 'Boat', note: 'Knock' } }));
  await see('address-save').click();
  await expect(see('address-row')).toContainText('1 Quay Rd');
  expect(await savedAddresses(ann)).toMatchObject([
    { label: 'Boat', note: 'Knock', lat: home.lat, approximate: false },
  ]);

  await see('address-row').click();
  await see('address-line1').fill('90 Mill Lane');
  await see('address-save').click();
  await expect(see('address-row')).toContainText('Approximate position');
});
