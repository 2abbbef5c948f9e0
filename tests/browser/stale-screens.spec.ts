import { QR } from '../support/money';
import { line, makeReady, orderLines, pick } from '../support/picking';
import { ok } from '../support/shop';
import { expect } from './support';
import { openCheckout, ordersOf, test } from './support/paying';

test('a shelf card follows the product page, and does not add what has sold out', async ({ page, see, shop }) => {
  const store = await shop.openStore();
  await page.goto(`/store/${store.id}`);
  await expect(see('product-card-pack')).toHaveText('1 kg · €4.00/kg');
  await store.stock([{ sku: 'SKU-0', unit: '500 g', costPrice: '3.00' }]);
  await see('product-card-name').click();
  await expect(see('product-price')).toHaveText('€3.00');
  await see('header-back').click();
  await expect(see('product-card-pack')).toHaveText('500 g · €6.00/kg');

  await store.stock([{ sku: 'SKU-0', stock: 0 }]);
  await see('product-card-add').click();
  await expect(see('toast')).toContainText('Not added');
  await expect(see('product-card')).toContainText('Sold out');
  await expect(page.getByRole('tab', { name: 'Cart', exact: true })).toBeVisible();
});

test('checkout drops an address that was removed elsewhere, and says so', async ({ page, see, signedInAtStore }) => {
  const { ann, products } = await signedInAtStore({ balance: '20.00' });
  const home = await ann.addAddress(4);
  await ann.addAddress(2, { label: 'Work' });
  await openCheckout(page, ann, products);
  await expect(see('checkout-place')).toContainText('€8.00');
  await ok(ann.call(`DELETE /addresses/${home.id}`));
  await see('checkout-place').click();
  await expect(page.getByText('The address “Home” has been removed')).toBeVisible();
  await expect(see('checkout-address')).toContainText('Work');
  expect(await ordersOf(ann)).toEqual([]);
});

test('a store is offered only in the ways that it trades', async ({ page, see, shop, signedInAtStore }) => {
  const { ann, products } = await signedInAtStore({ store: { name: 'A Counter', deliveryRadiusKm: 0 } });
  await page.goto('/shop');
  await expect(see('store-card').filter({ hasText: 'A Counter' })).toContainText('No delivery');
  await ann.addAddress(1);
  await openCheckout(page, ann, products);
  await expect(see('checkout-mode-delivery')).toBeDisabled();
  await expect(see('checkout-place')).toContainText('€4.00');

  const van = await shop.openStore([{}], { pickupEnabled: false });
  await page.goto(`/product/${van.products[0].id}`);
  await see('product-add').click();
  await page.getByTestId('dialog-confirm').click();
  await page.goto('/cart');
  await expect(see('cart-notes')).toContainText('Any delivery fee');
  await expect(see('cart-notes')).not.toContainText('Pickup');
});

test('a read that met a fault at the server can be tried again', async ({ page, see, shop, consoleErrors }) => {
  const store = await shop.openStore();
  await page.route('**/categories', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'server_error' } } }),
  );
  await page.goto(`/store/${store.id}`);
  await see('load-again').waitFor();
  await page.unroute('**/categories');
  await see('load-again').click();
  await expect(page.getByRole('radio', { name: 'Fruit' })).toBeVisible();
  await expect(see('load-again')).toHaveCount(0);
  consoleErrors.length = 0;
});

test('a typed quantity above the stock, or 0, shows the total of what will be added', async ({ page, see, shop }) => {
  const { products } = await shop.openStore([{ stock: 7 }]);
  await page.goto(`/product/${products[0].id}`);
  for (const [typed, qty, total] of [
    ['99', '7', '€28.00'],
    ['0', '1', '€4.00'],
  ]) {
    await see('product-qty').fill(typed);
    await expect(see('product-qty')).toHaveValue(qty);
    await expect(see('product-add')).toContainText(total);
  }
});

test('paying again asks for what was picked, not what was ordered', async ({ page, see, shop, signedInAtStore }) => {
  const { ann, products } = await signedInAtStore({ balance: '5.00' });
  const order = await orderLines(ann, [[products[0], 2]], { payment: QR });
  await ok(pick(shop, order, [line(products[0], 1)]));
  await makeReady(shop, order);
  await ok(shop.moveOrder(order, 'PaymentFailed'));
  await page.goto(`/order/${order.id}`);
  await expect(see('order-pay-again')).toContainText('€4.00');
  await see('order-pay-again').click();
  await expect.poll(ann.balance).toBe('1.00');
});

test("a shopper reads the catalogue although guests have used up their IP's requests", async ({
  page,
  see,
  signedInAtStore,
}) => {
  const { products } = await signedInAtStore();
  let refused = 0;
  await page.route('**/api/**', async (route) => {
    const request = route.request();
    // The refresh waits, so that the product is first asked for without a token.
    if (request.url().endsWith('/auth/refresh')) await expect.poll(() => refused).toBeGreaterThan(0);
    if (request.method() !== 'GET' || request.headers().authorization) return route.continue();
    if (request.url().includes('/products/')) refused += 1;
    return route.fulfill({ status: 429, json: { error: { code: 'too_many_requests', retryInSeconds: 60 } } });
  });
  await page.goto(`/product/${products[0].id}`);
  // Sooner than the page's own reload, which would hide the refusal.
  await expect(see('product-price')).toHaveText('€4.00', { timeout: 8000 });
});
