import { ok } from '../support/shop';
import { expect, expectAccessible, test } from './support';

test('acceptance 3: location declined', async ({ page, context }) => {
  // Granting nothing makes Chromium deny everything.
  await context.grantPermissions([]);
  await page.goto('/shop');
  await expect(page.getByText('Location is off for this app')).toBeVisible();
  await expect(page.getByTestId('store-card').first()).toBeVisible();
  await page.getByRole('searchbox', { name: 'City or postcode' }).fill('berlin');
  await expect(page.getByTestId('place-result').first()).toContainText('Berlin');
  await expectAccessible(page);
  await page.getByTestId('place-result').first().click();

  await page.reload();
  await expect(page.getByTestId('shop-place')).toContainText('Near Berlin');
  await expect(page.getByTestId('store-card').first()).toContainText(/km.*Berlin/);
});

test('search waits for two characters, filters by store, and ignores a slow old reply', async ({ page }) => {
  const searches: string[] = [];
  const held: (() => Promise<void>)[] = [];
  await page.route('**/api/products?*', (route) => {
    const q = new URL(route.request().url()).searchParams.get('q')!;
    searches.push(q);
    return q === 'banana' ? void held.push(() => route.continue()) : route.continue();
  });
  const first = page.getByTestId('product-card').first();
  const input = page.getByTestId('search-input');
  await page.goto('/search');
  await input.pressSequentially('b');
  await input.fill('banana');
  await expect.poll(() => searches).toEqual(['banana']);
  await input.fill('choclate');
  await expect(first).toContainText(/chocolate/i);
  await Promise.all([page.waitForEvent('requestfinished', (request) => request.url().includes('banana')), held[0]!()]);
  await expectAccessible(page);
  await expect(first).toContainText(/chocolate/i);

  await input.fill('sourdough');
  await page.getByRole('radio', { name: 'Canal Street Market' }).click();
  await expect(page.getByTestId('product-card').filter({ hasText: 'Wholemeal sourdough' })).toHaveCount(1);
  await input.fill('zzqqxx');
  await expect(page.getByText('No products match')).toBeVisible();
});

test('a store of 25,000 products scrolls with a bounded number of cards mounted', async ({ page, shop }) => {
  const store = await shop.openStore([{ name: 'Zest', category: 'Last shelf' }]);
  for (let from = 0; from < 25_000; from += 1000) {
    const numbers = Array.from({ length: 1000 }, (_, index) => String(from + index).padStart(5, '0'));
    await store.stock(
      numbers.map((sku) => ({ sku, name: `Lot ${sku}`, category: 'Bulk', costPrice: '1.00', stock: 9 })),
    );
  }
  await page.goto(`/store/${store.id}`);
  await page.getByTestId('product-card').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    const names = await page.getByTestId('product-card-name').allTextContents();
    expect(names.some((name) => name > 'Lot 00200' && name !== 'Zest')).toBe(true);
  }).toPass({ intervals: [100] });
  expect(await page.getByTestId('product-card').count()).toBeLessThan(50);

  // Beneath a product the list has no height. It must neither load on nor lose its place.
  const name = page.getByTestId('product-card-name');
  const tapped = name.filter({ hasText: (await name.allTextContents()).at(-5) });
  await tapped.click();
  const pages = [];
  page.on('request', (request) => request.url().includes('cursor=') && pages.push(request.url()));
  await page.getByTestId('product-add').click();
  // As when the tap came while the list was still moving.
  await page.getByTestId('store-products').dispatchEvent('scroll');
  await expect(page.getByTestId('toast')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  expect(pages.length).toBeLessThan(2);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(tapped).toBeInViewport();

  await page.getByRole('radio', { name: 'Last shelf' }).click();
  await expect(page.getByTestId('product-card-name')).toHaveText(['Zest']);
});

test('addresses are placed, guarded, made the default and removed', async ({ page, context, shop, signIn }) => {
  const shopper = await shop.signUp();
  const saved = async () => (await ok(shopper.call('GET /addresses'))).items;
  const fill = async (fields) => {
    for (const [name, text] of Object.entries(fields)) await page.getByTestId(`address-${name}`).fill(text as string);
  };
  const rows = page.getByTestId('address-row');
  await signIn(shopper);
  await page.goto('/addresses');

  await page.getByTestId('addresses-add').click();
  await fill({ line1: 'Damrak 1', postcode: '00000', city: 'Qqzzxx' });
  await page.getByTestId('address-save').click();
  await expect(page.getByTestId('address-failure')).toContainText("We don't know that postcode or city");
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await fill({ postcode: '1012 ab', city: 'amsterdam' });
  await expect(page.getByTestId('address-position')).toContainText(/Centre of .*Amsterdam.*only a centre/);
  await expectAccessible(page);
  await page.getByTestId('address-save').click();
  await expect(rows).toHaveText([/Home.*Default.*Damrak 1.*Approximate position/s]);

  const [lat, lng] = [52.388, 4.89];
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lng });
  await page.getByTestId('addresses-add').click();
  await fill({ line1: 'Quay Road 2', postcode: '1031', city: 'Amsterdam', label: 'Work' });
  await page.getByTestId('address-use-location').click();
  await expect(page.getByTestId('address-position')).toContainText('Your current location');
  await page.getByRole('switch').click();
  await page.getByTestId('address-save').click();
  await expect(rows).toHaveText([/Work.*Default/, /Home/]);

  await rows.first().click();
  await fill({ label: 'Office' });
  await page.getByTestId('address-save').click();
  await expect(rows).toHaveText([/Office/, /Home/]);
  expect((await saved())[0]).toMatchObject({ lat, lng, approximate: false, isDefault: true });

  await rows.first().click();
  await fill({ label: 'Never saved' });
  await page.getByTestId('address-remove').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('toast')).toContainText('Address removed');
  await expect(rows).toHaveText([/Home.*Default/]);
  await expect(rows).toBeVisible();
});
