import { expect, expectAccessible, test } from './support';

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const demoProduct = async (shop, words) => {
  const stores = (await shop.call('GET /stores?limit=100')).body.items;
  const { id } = stores.find(({ name }) => name === 'Canal Street Market');
  return (await shop.call(`GET /products?storeId=${id}&q=${encodeURIComponent(words)}`)).body.items[0];
};

test('acceptance 4: cart from another store', async ({ page, shop }) => {
  const storeA = await shop.openStore([{ name: 'Plums from A' }], { name: 'Store A' });
  const storeB = await shop.openStore([{ name: 'Pears from B' }], { name: 'Store B' });
  await page.goto(`/product/${storeA.products[0].id}`);
  await page.getByTestId('product-add').click();
  await expect(page.getByTestId('toast')).toContainText('Plums from A');

  await page.goto(`/product/${storeB.products[0].id}`);
  await page.getByTestId('product-add').click();
  await expect(page.getByText('Replace your cart?')).toBeVisible();
  await page.getByTestId('dialog-confirm').click();
  await page.getByRole('tab', { name: 'Cart, 1 item' }).click();
  await expect(page.getByTestId('cart-line')).toHaveText([/Pears from B/]);
});

test('a card paints the page without the network, with the same unit price on card, page and cart', async ({
  page,
  shop,
}) => {
  const store = await shop.openStore([
    { name: 'Chickpeas', unit: '400 g', costPrice: '1.29' },
    { name: 'Cola', unit: '6 x 330 ml', costPrice: '4.49' },
    { name: 'Dill', unit: 'a big bunch', costPrice: '0.89' },
  ]);
  await page.goto(`/store/${store.id}`);
  await expect(page.getByTestId('product-card-pack')).toHaveText([
    '400 g · €3.23/kg',
    '6 x 330 ml · €2.27/l',
    'a big bunch',
  ]);

  await page.route('**/api/products/*', () => {});
  await page.getByText('Chickpeas').click();
  await expect(page.getByTestId('product-price')).toHaveText('€1.29');
  await expect(page.getByTestId('product-unit-price')).toHaveText('€3.23/kg');
  await page.getByTestId('product-qty').fill('3');
  await page.getByRole('button', { name: 'Add to cart · €3.87' }).click();
  await page.getByRole('tab', { name: 'Cart, 3 items' }).click();
  await expect(page.getByTestId('cart-line-pack')).toContainText('€3.23/kg');
});

test('odd products show all that matters without scrolling on a small phone', async ({ page, shop }) => {
  const name = 'Extra mature farmhouse cheddar '.repeat(7).slice(0, 200);
  const description = '<b>Bold</b> <img src=x onerror=alert(1)> &amp; **more**';
  const { products } = await shop.openStore([
    { name, description, brand: 'Hill Dairy', costPrice: '1234.50', stock: 1 },
    { costPrice: '0.05', stock: 100_000, allergens: [], mayContain: ['sesame'] },
    { stock: 0 },
    { active: false },
  ]);
  await page.setViewportSize({ width: 360, height: 640 });

  await page.goto(`/product/${products[0].id}`);
  await expect(page.getByTestId('product-price')).toHaveText('€1,234.50');
  await expect(page.getByTestId('product-availability')).toHaveText('Only 1 left');
  for (const part of [
    'no-picture',
    'name',
    'pack',
    'price',
    'unit-price',
    'availability',
    'contains',
    'may-contain',
    'qty',
    'add',
  ]) {
    await expect(page.getByTestId(`product-${part}`)).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByTestId('product-about')).toContainText(name);
  await expect(page.getByText(description)).toBeVisible();
  await expect(page.getByTestId('product-contains')).toContainText('Not provided');
  await page.getByTestId('product-add').click();
  await expect(page.getByTestId('product-availability')).toHaveText('Only 1 left · 1 in your cart');
  await page.getByTestId('product-add').click();
  await expect(page.getByTestId('toast')).toContainText('Not added');

  await page.goto(`/product/${products[1].id}`);
  await page.getByTestId('product-qty').fill('100000');
  await expect(page.getByTestId('product-add')).toContainText('€5,000.00');
  await expect(page.getByTestId('product-contains')).toContainText('None declared');
  await expect(page.getByTestId('product-may-contain')).toContainText('Sesame');

  await page.goto(`/product/${products[2].id}`);
  await expect(page.getByTestId('product-availability')).toHaveText('Sold out');
  await expect(page.getByTestId('product-similar')).toContainText('€0.05');
  await expect(page.getByTestId('product-add')).toHaveCount(0);

  await page.goto(`/product/${products[3].id}`);
  await expect(page.getByText('Corner Market no longer sells this product')).toBeVisible();
  await page.goto('/product/not-a-product');
  await expect(page.getByText('Product not found')).toBeVisible();
});

test('the page says when price or stock changes, and the stepper and the card follow', async ({ page, shop }) => {
  const store = await shop.openStore([{ costPrice: '5.00', stock: 8 }]);
  await page.clock.install();
  await page.goto(`/store/${store.id}`);
  await page.getByText('Gala apples').click();
  await expect(page.getByTestId('product-getting')).toBeVisible();
  await page.getByTestId('product-qty').fill('6');

  await store.stock([{ sku: 'SKU-0', costPrice: '7.00', stock: 2 }]);
  await page.clock.fastForward(10_000);
  await expect(page.getByTestId('product-change')).toContainText('The price has changed from €5.00 to €7.00.');
  await expect(page.getByTestId('product-change')).toContainText('2 are left');
  await expect(page.getByTestId('product-qty')).toHaveValue('2');
  await expect(page.getByTestId('product-add')).toHaveText('Add to cart · €14.00');
  await expect(page.getByRole('img', { name: /lowest price was €5.00 and the highest €7.00/ })).toBeVisible();

  await shown(page, 'header-back').click();
  await expect(page.getByTestId('product-card')).toContainText(/€7.00.*Only 2 left/);
});

test('delivery is priced to the default address', async ({ page, shop, signIn }) => {
  const near = await shop.openStore();
  const tooFar = await shop.openStore([{}], { deliveryRadiusKm: 3 });
  const shopper = await shop.signUp();
  await shopper.addAddress(4);
  await signIn(shopper);

  await page.goto(`/product/${near.products[0].id}`);
  await expect(page.getByTestId('product-delivery')).toContainText(/Delivery to Home.*€4.00.*About 41 min/);
  await page.goto(`/product/${tooFar.products[0].id}`);
  await expect(page.getByTestId('product-delivery')).toContainText('Outside delivery area; choose pickup');
});

test('a shared link opens cold for a guest, is accessible in light and dark, and zooms', async ({
  page,
  context,
  shop,
}) => {
  const loaf = await demoProduct(shop, 'wholemeal sourdough');
  const scripts: string[] = [];
  page.on('request', (request) => scripts.push(request.url()));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`/product/${loaf.id}`);
  await expect(page.getByTestId('product-cost')).toContainText(/Our markup€0.00Supplied by/);
  await expect(page.getByTestId('product-ingredients').locator('span')).toHaveText(['wheat', 'rye']);
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('radio', { name: 'Picture 2 of 3' }).click();
  await expect(page.getByLabel('Enlarge picture 2 of 3')).toBeInViewport({ ratio: 0.99 });
  await expectAccessible(page);

  expect(scripts.join()).not.toContain('PictureViewer');
  await page.getByLabel('Enlarge picture 2 of 3').click();
  await page.getByTestId('viewer-stage').dblclick({ delay: 20 });
  await expect(page.getByTestId('viewer-picture')).toHaveCSS('transform', /^matrix\(2\.5,/);
  expect(scripts.join()).toContain('PictureViewer');
  await expectAccessible(page);
  await page.getByRole('dialog').getByLabel('Picture 3 of 3').click();
  await page.setViewportSize({ width: 844, height: 600 });
  await expect(page.getByRole('dialog').getByRole('radio', { name: 'Picture 3 of 3' })).toBeChecked();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByLabel('Enlarge picture 3 of 3')).toBeInViewport({ ratio: 0.99 });

  await page.getByTestId('product-share').click();
  await expect(page.getByTestId('toast')).toContainText('Link copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(`/product/${loaf.id}`);
});

test('with the server gone, a cold start still shows the shelves and says how old the figures are', async ({
  page,
  shop,
}) => {
  const store = await shop.openStore([{ name: 'Saved quinces' }]);
  await page.goto(`/store/${store.id}`);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('queries'))).toContain('Saved quinces');

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await page.getByText('Saved quinces').click();
  await expect(page.getByTestId('product-price')).toHaveText('€4.00');
  await expect(page.getByTestId('product-age')).toHaveText(/last checked .* ago/);
});
