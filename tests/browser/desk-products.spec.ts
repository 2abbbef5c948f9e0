import { readFileSync } from 'node:fs';
import { ok } from '../support/shop';
import { addMember } from '../support/staff';
import { ONE_PIXEL } from '../support/staff-samples';
import { accessibilityFaults, expect, test } from './support';

const BARCODE = '4006381333931';

async function openProducts(page, shop, products = [{ sku: 'A1', name: 'Apples', costPrice: '2.00', stock: 5 }]) {
  const store = await shop.openStore(products);
  const url = `/desk/stores/${store.id}/products`;
  await page.goto('/demo/desk');
  await page.goto(url);
  const press = (name: string, tab = page) => tab.getByRole('button', { name, exact: true }).click();
  return {
    store,
    url,
    press,
    stored: async () => (await ok(shop.staff(`GET /staff/stores/${store.id}/products`))).items,
    async upload(content: string | Buffer) {
      await page.getByRole('link', { name: 'Upload a price list' }).click();
      await page
        .getByLabel('File')
        .setInputFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
      await press('Show the preview');
    },
  };
}

test('a manager scans an unknown product, adds it with a picture, and withdraws it', async ({ page, shop }) => {
  const { press, stored, url } = await openProducts(page, shop);
  await page.keyboard.type(`${BARCODE}\n`);
  await page.getByRole('link', { name: 'Add a product with this barcode' }).click();
  const typed = {
    Name: '<b>Cola</b>',
    'Pack size': '500 ml',
    'Cost price': '1,25',
    Deposit: '25',
    SKU: 'A1',
    'On the shelf': '12',
  };
  for (const [label, text] of Object.entries(typed)) await page.getByLabel(label, { exact: true }).fill(text);
  await page.getByText('Ingredients, allergens and diet').click();
  await page.getByRole('group', { name: 'Allergens', exact: true }).getByLabel('None of these').check();
  await press('Add the product');
  await expect(page.getByLabel('SKU')).toHaveAccessibleDescription(/already has/);
  await expect(page.getByLabel('Deposit')).toHaveAccessibleDescription(/no more than the price/);
  await page.getByLabel('SKU').fill('');
  await page.getByLabel('Deposit').fill('0,25');
  await press('Add the product');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('<b>Cola</b>');

  for (const [buffer, answer] of [
    [Buffer.from('no picture'), /Choose a JPEG/],
    [Buffer.from(ONE_PIXEL, 'base64'), /picture has been added/],
  ]) {
    await page.getByLabel('New picture').setInputFiles({ name: 'cola.png', mimeType: 'image/png', buffer });
    await press('Add the picture');
    await expect(page.getByText(answer)).toBeVisible();
  }
  await page.getByText('Withdraw from sale').click();
  await press('Yes, withdraw it');
  await expect(page.getByRole('status')).toContainText('withdrawn');
  expect(await stored()).toMatchObject([
    {
      barcode: BARCODE,
      stock: 12,
      unitPrice: { amount: '2.00' },
      allergens: [],
      mayContain: null,
      imageUrls: [expect.any(String)],
      active: false,
    },
    { sku: 'A1', name: 'Apples' },
  ]);
  await page.goto(`${url}?q=col`);
  await expect(page.getByRole('row').filter({ hasText: 'Cola' })).toContainText('Withdrawn');
});

test("a picker scans and counts, and a manager's open form keeps that count", async ({ page, shop, browser }) => {
  const { store, press, stored, url } = await openProducts(page, shop, [
    { name: 'Oats', costPrice: '1.29', barcode: BARCODE },
    { name: 'Rye' },
  ]);
  await page.getByRole('link', { name: 'Oats' }).click();

  const { token } = await addMember(shop, 'picker');
  const { origin } = new URL(page.url());
  const picker = await browser.newPage({ baseURL: origin });
  await picker.context().addCookies([{ name: 'desk_token', value: token, url: origin }]);
  await picker.goto(`${url}?q=rye`);
  await picker.keyboard.type(`${BARCODE}\n`);
  await expect(picker.getByRole('link', { name: 'Oats' })).toBeVisible();
  await picker.getByLabel('On the shelf').fill('31');
  await picker.keyboard.press('Enter');
  await expect(picker.getByRole('status')).toHaveText('The count is saved.');
  await picker.goto(`${url}/${store.products[0].id}`);
  await expect(picker.getByRole('textbox')).toHaveCount(1);
  await picker.close();

  await page.getByLabel('Cost price').fill('135');
  await press('Save');
  await expect(page.getByText('about a hundredfold')).toBeVisible();
  await page.getByLabel('Cost price').fill('1.35');
  await press('Save');
  await expect(page.getByRole('status')).toHaveText('Saved.');
  expect((await stored())[0]).toMatchObject({ costPrice: '1.35', stock: 31 });
});

test('a manager chooses the encoding, columns and tax of a list from lists, then applies it', async ({
  page,
  shop,
}) => {
  const { press, stored, upload } = await openProducts(page, shop);
  await upload(Buffer.from('K1;Käse;250 g;2,00;7\nK2;Müsli;1 kg;3,00;7', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('not UTF-8');
  await page.getByLabel('Text encoding').selectOption('windows-1252');
  await press('Update the preview');

  const columns = {
    SKU: '1: K1',
    Name: '2: Käse',
    'Pack size': '3: 250 g',
    'Cost price': '4: 2,00',
    'VAT rate (%)': '5: 7',
  };
  for (const [field, label] of Object.entries(columns))
    await page.getByLabel(field, { exact: true }).selectOption({ label });
  await page.getByLabel('Stock for rows that give none').fill('20');
  await press('Update the preview');
  await expect(page.getByRole('alert')).toHaveText(/includes the tax\.$/);
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.getByLabel('Tax', { exact: true }).selectOption('excluded');
  await press('Update the preview');

  await expect(page.getByRole('row').filter({ hasText: 'Käse' })).toContainText('€2.14');
  expect(await stored()).toHaveLength(1);
  await press('Apply the price list');
  await expect(page.getByRole('status')).toContainText('has been applied');
  expect(await stored()).toMatchObject([
    { sku: 'A1' },
    { name: 'Käse', costPrice: '2.14', stock: 20 },
    { costPrice: '3.21' },
  ]);
});

test('the download comes back edited, and a lost decimal mark and a bad row each need a yes', async ({
  page,
  shop,
}) => {
  const { press, stored, upload } = await openProducts(page, shop);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByText('Download the catalogue').click(),
  ]);
  const [header, row] = readFileSync(await download.path(), 'utf8').split('\r\n');
  const more = Array.from({ length: 600 }, (_, at) => row.replace('A1', `B${at}`));
  await upload(
    [header, row.replace('2.00', '200'), row.replace('A1', 'A2').replace('2.00', 'ask'), ...more].join('\n'),
  );

  await expect(page.getByRole('row').filter({ hasText: 'Row 3' })).toContainText('"ask" is not a number');
  for (const consent of ['Load the other rows', 'The new prices are right']) {
    await press('Apply the price list');
    await page.locator('[aria-invalid]').getByLabel(consent).check();
    expect(await stored()).toMatchObject([{ costPrice: '2.00' }]);
  }
  await press('Apply the price list');
  await expect(page.getByRole('status')).toContainText('has been applied');
  expect((await stored())[0].costPrice).toBe('200.00');
});
