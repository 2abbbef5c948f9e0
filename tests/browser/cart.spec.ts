import { ok } from '../support/shop';
import { dismissDialog, expect, expectAccessible, test } from './support';

const visible = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const savedLines = async (shopper) =>
  (await ok(shopper.call('GET /cart'))).items.map(({ product, qty }) => `${qty} ${product.name}`);

async function addToCart(page, product) {
  await page.goto(`/product/${product.id}`);
  await page.getByRole('button', { name: /^Add to cart/ }).click();
  await expect(page.getByTestId('toast')).toContainText(product.name);
}

function saveOnAnotherDevice(shopper, product, qty) {
  const edits = [{ seq: 1, type: 'set', productId: product.id, qty, priceSnapshot: product.costPrice }];
  return ok(shopper.call('POST /cart/edits', { body: { deviceId: crypto.randomUUID(), edits } }));
}

async function signInFromCart(page, shopper) {
  await openTab(page, /^Cart/);
  await visible(page, 'cart-checkout').click();
  await visible(page, 'sign-in-first').click();
  await page.getByRole('textbox', { name: /e-mail/i }).fill(shopper.email);
  await page.getByRole('textbox', { name: /password/i }).fill(shopper.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

test('cart lines show a changed price and short stock, and can be changed and removed', async ({ page, shop }) => {
  const store = await shop.openStore([{ name: 'Plums', costPrice: '5.00' }]);
  await addToCart(page, store.products[0]);
  await openTab(page, /^Cart/);
  await visible(page, 'cart-line-qty').fill('4');
  await expect(visible(page, 'cart-summary')).toContainText('€20.00');

  await store.stock([{ sku: 'SKU-0', costPrice: '7.00', stock: 2 }]);
  await page.reload();
  await expect(visible(page, 'cart-line')).toContainText('Price changed from €5.00 to €7.00');
  await expect(visible(page, 'cart-line')).toContainText('You asked for 4. Available: 2');
  await expect(visible(page, 'cart-line-qty')).toHaveValue('2');
  await expect(visible(page, 'cart-summary')).toContainText('€14.00');
  await expectAccessible(page);
  await visible(page, 'cart-line-qty').fill('0');
  await expect(visible(page, 'cart-line-qty')).toHaveValue('1');
  await expect(visible(page, 'cart-summary')).toContainText('€7.00');

  await page.getByRole('button', { name: 'Remove Plums' }).click();
  await page.getByRole('button', { name: 'Go to Shop' }).click();
  await expect(page).toHaveURL(/\/shop$/);
});

test('edits made offline survive a restart and reach the server once', async ({ page, shop, signIn }) => {
  const { products } = await shop.openStore([{ name: 'Plums' }, { name: 'Pears' }]);
  const shopper = await shop.signUp({ balance: '20.00' });
  const order = await ok(shopper.order(products[0]));
  await signIn(shopper);
  for (const product of products) await addToCart(page, product);
  await openTab(page, 'Orders');
  await expect(page.getByText(order.number)).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.getItem('queries'))).toContain(order.id);
  await expect.poll(() => savedLines(shopper)).toEqual(['1 Plums', '1 Pears']);

  // A phone has the app itself on its disk, so only the API goes away.
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByText(order.number)).toBeVisible();
  await openTab(page, /^Cart/);
  await visible(page, 'cart-line-qty').first().fill('3');
  await page.getByRole('button', { name: 'Remove Pears' }).click();
  await page.reload();
  await expect(visible(page, 'cart-line-qty')).toHaveValue('3');
  await expect(visible(page, 'cart-checkout')).toBeDisabled();
  await expect(page.getByText('Checkout needs a connection')).toBeVisible();

  await page.unroute('**/api/**');
  await expect.poll(() => savedLines(shopper)).toEqual(['3 Plums']);
  await expect(visible(page, 'cart-checkout')).toBeEnabled();

  await saveOnAnotherDevice(shopper, products[0], 5);
  await page.reload();
  await expect(visible(page, 'cart-line-qty')).toHaveValue('5');
});

test("a guest's cart joins the account's at sign-in", async ({ page, shop }) => {
  const { products } = await shop.openStore([{ name: 'Plums' }, { name: 'Pears' }]);
  const shopper = await shop.signUp();
  await saveOnAnotherDevice(shopper, products[0], 2);
  await addToCart(page, products[1]);
  await signInFromCart(page, shopper);
  await expect(page).toHaveURL(/\/checkout$/);
  await expect.poll(() => savedLines(shopper)).toEqual(['2 Plums', '1 Pears']);
});

test("a guest's cart from another store replaces the account's only when they agree", async ({ page, shop }) => {
  const saved = await shop.openStore([{ name: 'Plums' }], { name: 'Orchard Stall' });
  const other = await shop.openStore([{ name: 'Leeks' }], { name: 'Field Stall' });
  const shopper = await shop.signUp();
  await saveOnAnotherDevice(shopper, saved.products[0], 2);
  await addToCart(page, other.products[0]);
  await signInFromCart(page, shopper);
  await expect(page.getByText('saved cart from Orchard Stall')).toBeVisible();
  await dismissDialog(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(visible(page, 'cart-line')).toContainText('Leeks');
  expect(await savedLines(shopper)).toEqual(['2 Plums']);
  await visible(page, 'cart-choose').click();
  await page.getByTestId('dialog-confirm').click();
  await expect.poll(() => savedLines(shopper)).toEqual(['1 Leeks']);
});

test('Add adds to what another device has put in the cart', async ({ page, shop, signIn }) => {
  const [plums] = (await shop.openStore([{ name: 'Plums' }])).products;
  const shopper = await shop.signUp();
  await saveOnAnotherDevice(shopper, plums, 1);
  await signIn(shopper);
  await page.goto(`/product/${plums.id}`);
  await expect(page.getByRole('tab', { name: 'Cart, 1 item' })).toBeVisible();
  await saveOnAnotherDevice(shopper, plums, 6);
  await page.getByTestId('product-add').click();
  await expect(page.getByRole('tab', { name: 'Cart, 7 items' })).toBeVisible();
  expect(await savedLines(shopper)).toEqual(['7 Plums']);
});

test("an addition that is taken back leaves another device's units", async ({ page, shop, signIn }) => {
  const store = await shop.openStore([{ name: 'Plums' }]);
  const shopper = await shop.signUp();
  await signIn(shopper);
  const synced = page.waitForResponse('**/api/cart');
  await page.goto(`/product/${store.products[0].id}`);
  await synced;
  await page.getByTestId('product-qty').fill('3');
  await saveOnAnotherDevice(shopper, store.products[0], 2);
  // The stock runs short, and the app learns of that before it hears what the cart holds.
  await page.route('**/api/products/batch?*', async (route) => {
    await store.stock([{ sku: 'SKU-0', stock: 2 }]);
    await route.continue();
  });
  const stockChecked = page.waitForResponse('**/api/products/batch?*');
  await page.route('**/api/cart/edits', async (route) => {
    await (await stockChecked).finished();
    await route.continue();
  });
  await page.getByTestId('product-add').click();
  await expect(page.getByTestId('toast')).toContainText('Not added');
  await expect(page.getByRole('tab', { name: 'Cart, 2 items' })).toBeVisible();
  await expect.poll(() => savedLines(shopper)).toEqual(['2 Plums']);
});

test('an order leaves the units that another device added during checkout', async ({ page, shop, signIn }) => {
  const [plums] = (await shop.openStore([{ name: 'Plums' }])).products;
  const shopper = await shop.signUp({ balance: '20.00' });
  await saveOnAnotherDevice(shopper, plums, 2);
  await signIn(shopper);
  await page.goto('/cart');
  await visible(page, 'cart-checkout').click();
  await expect(visible(page, 'checkout-place')).toContainText('€8.00');
  await saveOnAnotherDevice(shopper, plums, 6);
  await visible(page, 'checkout-place').click();
  await expect(page.getByRole('tab', { name: 'Cart, 4 items' })).toBeVisible();
  expect(await savedLines(shopper)).toEqual(['4 Plums']);
});

test('a cart that met a fault at the server can be loaded again', async ({ page, shop, signIn, consoleErrors }) => {
  const [plums] = (await shop.openStore([{ name: 'Plums' }])).products;
  const shopper = await shop.signUp();
  await saveOnAnotherDevice(shopper, plums, 2);
  await signIn(shopper);
  await page.route('**/api/cart', (route) => route.fulfill({ status: 500, json: { error: { code: 'server_error' } } }));
  await page.goto('/cart');
  await visible(page, 'cart-screen').waitFor();
  await visible(page, 'load-again').click({ trial: true });
  await page.unroute('**/api/cart');
  await visible(page, 'load-again').click();
  await expect(visible(page, 'cart-line')).toContainText('Plums');
  await expect(visible(page, 'load-again')).toHaveCount(0);
  consoleErrors.length = 0;
});

test('an offline edit for another store waits on the device until the shopper chooses', async ({
  page,
  shop,
  signIn,
}) => {
  const orchard = await shop.openStore([{ name: 'Plums' }], { name: 'Orchard Stall' });
  const field = await shop.openStore([{ name: 'Leeks' }], { name: 'Field Stall' });
  const shopper = await shop.signUp();
  await signIn(shopper);
  await page.route('**/api/cart/edits', (route) => route.abort());
  await addToCart(page, field.products[0]);
  await saveOnAnotherDevice(shopper, orchard.products[0], 2);
  await page.unroute('**/api/cart/edits');
  await expect(page.getByTestId('dialog')).toContainText(/Orchard Stall.*Field Stall/);

  await page.goto('/cart');
  await expect(visible(page, 'cart-line')).toContainText('Leeks');
  await page.getByRole('button', { name: 'Keep the cart from Orchard Stall' }).click();
  await expect(visible(page, 'cart-line')).toContainText('Plums');
  expect(await savedLines(shopper)).toEqual(['2 Plums']);
});

test('signing out says when it would lose cart edits', async ({ page, shop, signIn }) => {
  const [plums] = (await shop.openStore([{ name: 'Plums' }])).products;
  await signIn(await shop.signUp());
  await page.route('**/api/cart/edits', (route) => route.abort());
  await addToCart(page, plums);
  await openTab(page, 'Account');
  await page.getByTestId('account-sign-out').click();
  await expect(page.getByTestId('dialog')).toContainText('If you sign out now, they are lost');
});
