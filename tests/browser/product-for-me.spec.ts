import { kmFromStore, ok } from '../support/shop';
import { expect } from './support';
import { expectAccessibleInLightAndDark, signOut, storedInPage, submitSignIn } from './support/accounts';
import { test } from './support/paying';
import { reportFontScale, viewer } from './support/views';

test('at double text size, a product with no picture shows its allergens without scrolling', async ({
  page,
  see,
  shop,
}) => {
  const { products } = await shop.openStore([{ name: 'Hummus', allergens: ['sesame'], mayContain: [] }]);
  await reportFontScale(page);
  const { show } = await viewer(page);
  await page.goto(`/product/${products[0].id}`);
  await expect(see('product-no-picture')).toBeVisible();
  await show({ width: 390, height: 740, fontScale: 2 });
  await expect(see('product-no-picture')).toHaveCount(0);
  await expect(see('product-diet').getByText('Sesame').first()).toBeInViewport({ ratio: 1 });
});

test('avoided allergens warn on the page, the shelf and the cart, and never leave the device', async ({
  page,
  see,
  signedInAtStore,
}) => {
  const { store, products } = await signedInAtStore({
    items: [
      { name: 'Hummus', allergens: ['sesame'], mayContain: [], labels: ['vegan', 'gluten_free'] },
      { name: 'Bagels', allergens: ['gluten'], mayContain: ['sesame'] },
      { name: 'Pie' },
      { name: 'Plums', allergens: [], mayContain: [] },
    ],
  });
  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData()));
  await page.goto(`/product/${products[0].id}`);
  await expect(see('product-label')).toHaveText(['Vegan', 'Gluten-free']);
  await see('product-avoid').click();
  await page.getByRole('switch', { name: 'Sesame' }).click();
  await page.getByTestId('sheet-close').click();
  await expect(see('allergen-warning')).toHaveText(/Contains what you avoid: Sesame/);
  await expect(see('product-diet')).toBeInViewport({ ratio: 1 });
  await expectAccessibleInLightAndDark(page);
  await see('product-add').click();
  await page.getByTestId('tab-cart').click();
  await expect(see('cart-avoided')).toContainText('1 product here contains');
  await expect(see('cart-line')).toContainText('Contains what you avoid: Sesame');

  await page.goto(`/store/${store.id}`);
  await expect(see('allergen-warning')).toHaveText([
    /Contains: Sesame/,
    /May contain: Sesame/,
    /information is missing/,
  ]);
  expect(sent.join()).not.toMatch(/sesame/i);
  await signOut(page);
  await see('welcome-screen').waitFor();
  await expect.poll(() => storedInPage(page)).not.toContain('avoided-allergens');
});

test('without pictures or allergen facts, alternatives are in sight and a shelf shows six rows', async ({
  page,
  see,
  shop,
}) => {
  const items = Array.from({ length: 7 }, (_, index) => ({ name: `Apples ${index}`, stock: index * 10 }));
  const store = await shop.openStore(items);
  await page.goto(`/product/${store.products[0].id}`);
  await expect(see('product-card-name').first()).toBeInViewport({ ratio: 1 });
  await see('product-avoid').click();
  await page.getByRole('switch', { name: 'Sesame' }).click();
  await page.goto(`/store/${store.id}`);
  await expect(see('allergen-warning').first()).toContainText('information is missing');
  await expect(see('product-card').nth(5)).toBeInViewport({ ratio: 1 });
});

test('the price stands once, says what is inside it, and is "about" for weighed goods', async ({ page, see, shop }) => {
  const {
    products: [cola, cheese],
  } = await shop.openStore([
    { name: 'Cola', unit: '1 l', costPrice: '2.36', deposit: '0.25', vatRate: 5.5 },
    { name: 'Cheese', unit: '400 g', costPrice: '6.00', soldByWeight: true },
  ]);
  await page.goto(`/product/${cola.id}`);
  await expect(see('product-includes')).toHaveText(/5.5% VAT.*€0.25 deposit/);
  await expect(see('product-unit-price')).toHaveText('€2.11/l');
  await expect(see('product-cost')).toContainText('VAT at 5.5%€0.11Deposit€0.25');
  await see('product-history').waitFor();
  await expect(page.getByText('€2.36')).toHaveText(['€2.36', 'Add to cart · €2.36']);

  await page.goto(`/product/${cheese.id}`);
  await expect(see('product-price')).toHaveText('about €6.00');
  await expect(see('product-weighed')).toContainText('never more than shown');
  await expect(see('product-cost')).toContainText('VATNot stated');
  await see('product-add').click();
  await page.getByTestId('tab-cart').click();
  await expect(see('cart-line-total')).toHaveText('about €6.00');
});

test("distance, fee and other stores follow a guest's position", async ({ page, context, see, shop }) => {
  const item = [{ barcode: '4006381333931' }];
  const north = (name, km) => shop.openStore(item, { name, ...kmFromStore(km) });
  const [near, far] = [await north('Harbour', 500), await north('Far Away', 700), await north('Beside Far Away', 701)];
  const { lat: latitude, lng: longitude } = kmFromStore(504);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude, longitude });
  await page.goto(`/product/${near.products[0].id}`);
  await expect(see('product-store')).toContainText('4 km from you');
  await expect(see('product-delivery')).toContainText(/Delivery to where you are.*€4.00/);
  await page.goto(`/product/${far.products[0].id}`);
  await expect(see('store-offer')).toHaveText([/Harbour.*4 km/]);
});

test("a guest's heart is kept through sign-in, and a sold-out product offers one mail", async ({ page, see, shop }) => {
  const store = await shop.openStore([{ name: 'Figs', stock: 0 }]);
  const ann = await shop.signUp();
  await page.goto(`/product/${store.products[0].id}`);
  await see('product-favourite').click();
  await page.getByTestId('dialog-confirm').click();
  await submitSignIn(page, ann);
  await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();

  await see('product-alert').dblclick({ delay: 80 });
  await expect.poll(async () => (await ok(ann.call('GET /product-marks'))).stockAlert).toHaveLength(1);
  await page.goto('/favourites');
  await see('product-card-name').click();
  await expect(see('product-alert-on')).toContainText(ann.email);
  await store.stock([{ sku: 'SKU-0', stock: 5 }]);
  await expect.poll(async () => (await shop.mailTo(ann.email))[0].subject).toBe('Back in stock: Figs');

  await see('product-favourite').dblclick({ delay: 80 });
  await see('header-back').click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
});
