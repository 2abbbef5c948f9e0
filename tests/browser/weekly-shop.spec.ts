import { fillCart } from '../support/fill-cart';
import { handOver, line, orderLines, pick } from '../support/picking';
import { ok } from '../support/shop';
import { expect, expectAccessible } from './support';
import { ordersOf, test } from './support/paying';

const GROCERIES =
  `Milk Eggs Butter Yoghurt Cheese Bread Apples Pears Bananas Carrots Onions Potatoes Leeks Tomatoes Rice
  Pasta Lentils Flour Sugar Oats Honey Coffee Tea Soap Salt`
    .split(/\s+/)
    .map((name) => ({ name, costPrice: '1.00' }));

const cartOf = async (shopper) =>
  Object.fromEntries((await ok(shopper.call('GET /cart'))).items.map(({ product, qty }) => [product.name, qty]));

async function pastOrder(shop, shopper, pairs) {
  const order = await orderLines(shopper, pairs);
  await handOver(shop, order);
  return order;
}

/** Opens the app, and gives a function that says how many taps and keys it has had since. */
async function openCounting(page) {
  await page.addInitScript(`window.taps = 0;
    for (const type of ['pointerdown', 'keydown']) addEventListener(type, () => window.taps++, true);`);
  await page.goto('/');
  return () => page.evaluate('taps');
}

test("last week's 25 lines are paid again in six taps or fewer", async ({ page, see, shop, signedInAtStore }) => {
  const { ann, products } = await signedInAtStore({ balance: '200.00', items: GROCERIES });
  const last = await pastOrder(
    shop,
    ann,
    products.map((product, index) => [product, 1 + (index % 3)]),
  );
  const taps = await openCounting(page);
  await expect(see('shop-my-store')).toContainText('Corner Market');
  await expect(see('order-again')).toBeInViewport();
  await expect(see('shop-place-card')).toHaveCount(0);
  for (const button of ['order-again', 'cart-checkout', 'checkout-place']) await see(button).click();
  await expect(see('order-screen')).toBeVisible();

  expect(await taps()).toBe(3);
  const [again] = await ordersOf(ann);
  const bought = ({ lines }) => lines.map(({ name, qty }) => [name, qty]);
  expect([again.status, again.paymentState, bought(again)]).toEqual(['Processing', 'paid', bought(last)]);
  await page.getByTestId('tab-shop').click();
  await expect(see('shop-under-way')).toContainText(`Order ${again.number}: Processing`);
  await expect(see('shop-under-way')).toContainText('Estimated pickup');
});

test('a copied list of 20 is in the cart in four taps or fewer', async ({
  page,
  context,
  see,
  shop,
  signedInAtStore,
}) => {
  const { ann, products } = await signedInAtStore({ balance: '10.00', items: GROCERIES });
  await pastOrder(shop, ann, [[products[0]]]);
  const names = GROCERIES.slice(0, 20).map(({ name }) => name);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const taps = await openCounting(page);
  await page.evaluate((list) => navigator.clipboard.writeText(list), names.map((name) => `☐ 2 ${name}`).join('\n'));
  for (const button of ['paste-list', 'list-paste', 'list-add-all']) await see(button).click();
  await expect(see('cart-checkout')).toContainText('€40.00');
  expect(await taps()).toBe(3);
  await expect.poll(() => cartOf(ann)).toEqual(Object.fromEntries(names.map((name) => [name, 2])));
});

test('a list offers other matches, and what was not added stays in sight', async ({ page, see, signedInAtStore }) => {
  const items = [
    { name: 'Milk', unit: '1 l' },
    { name: 'Goat milk', unit: '500 ml' },
    { name: 'Leeks', stock: 2 },
    { name: 'Tea' },
  ];
  const { ann, store } = await signedInAtStore({ items });
  await page.goto(`/shopping-list/${store.id}`);
  await see('list-text').fill('milk\n'.repeat(101));
  await see('list-find').click();
  await expect(see('list-text-error')).toContainText('up to 100 products');

  await see('list-text').fill('2 l milk, 250 g saffron, ٥ leeks, tea');
  await see('list-find').click();
  await expect(see('list-not-found')).toContainText('250 g saffron');
  await see('list-others').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Choose Goat milk' }).click();
  await see('list-qty-decrease').last().click();
  await see('list-add-all').dblclick();
  await expect(see('list-left-over')).toBeVisible();
  await expect.poll(() => cartOf(ann)).toEqual({ 'Goat milk': 4, Leeks: 2 });
  await page.reload();
  await expect(see('list-text')).toHaveValue('250 g saffron\n3 × leeks');
});

test('rewording one entry keeps the matches and quantities chosen for the others', async ({
  page,
  see,
  signedInAtStore,
}) => {
  const items = [{ name: 'Milk', unit: '1 l' }, { name: 'Goat milk', unit: '1 l' }, { name: 'Tea' }];
  const { ann, store } = await signedInAtStore({ items });
  await page.goto(`/shopping-list/${store.id}`);
  await see('list-text').fill('1,5 l milk, 1 lb oolong');
  await see('list-find').click();
  await expect(see('list-match')).toContainText('You wrote: 1.5 l milk');
  await expect(see('list-not-found')).toContainText('454 g oolong');
  await see('list-others').click();
  await page.getByRole('button', { name: 'Choose Goat milk' }).click();
  await see('list-qty-increase').click();
  await page.getByRole('button', { name: 'Edit the list' }).click();
  await see('list-text').fill('tea, 1,5 l milk');
  await see('list-find').click();
  await see('list-add-all').click();
  await expect.poll(() => cartOf(ann)).toEqual({ Tea: 1, 'Goat milk': 3 });
});

test('ordering again names what is sold out or short, with alternatives', async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const items = [
    { name: 'Milk' },
    { name: 'Barn eggs' },
    { name: 'Tea', category: 'Drinks' },
    { name: 'Organic eggs' },
  ];
  const { ann, store, products } = await signedInAtStore({ balance: '50.00', items });
  await pastOrder(
    shop,
    ann,
    products.slice(0, 3).map((product) => [product, 2]),
  );
  await store.stock([
    { sku: 'SKU-1', stock: 0 },
    { sku: 'SKU-2', stock: 1 },
  ]);
  await page.goto('/shop');
  await see('order-again').click();
  await expect(see('again-line')).toHaveText([/Barn eggs.*Sold out.*Not added/, /Tea.*You asked for 2. Available: 1/]);
  await expect.poll(() => cartOf(ann)).toEqual({ Milk: 2, Tea: 1 });
  await page.getByRole('button', { name: 'Add 2 × Organic eggs' }).click();
  await expectAccessible(page);
  await see('go-to-cart').click();
  await expect(see('cart-checkout')).toContainText('€20.00');
});

test('ordering again shows a new price, and twice adds once', async ({ page, see, shop, signedInAtStore }) => {
  const { ann, store, products } = await signedInAtStore({ balance: '10.00', items: GROCERIES.slice(0, 2) });
  const order = await pastOrder(shop, ann, [[products[0]]]);
  await store.stock([{ sku: 'SKU-0', costPrice: '1.20' }]);
  await fillCart(ann, [products[1]]);
  await page.goto(`/order/${order.id}`);
  await see('order-again').dblclick();
  await expect(see('again-line')).toContainText('Price changed from €1.00 to €1.20');
  await see('header-back').click();
  await see('order-again').click();
  await see('go-to-cart').click();
  await expect(see('cart-checkout')).toContainText('€2.20');
  await expect.poll(() => cartOf(ann)).toEqual({ Eggs: 1, Milk: 1 });
});

test('ordering again adds to the cart, and a second time only puts back what was taken out', async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const { ann, products } = await signedInAtStore({ balance: '10.00', items: GROCERIES.slice(0, 2) });
  await pastOrder(shop, ann, [[products[0], 2], [products[1]]]);
  await fillCart(ann, [products[0]]);
  await page.goto('/shop');
  await see('order-again').dblclick();
  await expect.poll(() => cartOf(ann)).toEqual({ Milk: 3, Eggs: 1 });
  await page.getByRole('button', { name: 'Remove Eggs' }).click();
  await expect.poll(() => cartOf(ann)).toEqual({ Milk: 3 });
  await page.goto('/shop');
  await see('order-again').click();
  await expect.poll(() => cartOf(ann)).toEqual({ Milk: 3, Eggs: 1 });
});

test('ordering again says so when the cart and the order together pass the stock', async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const { ann, products } = await signedInAtStore({
    balance: '20.00',
    items: [{ name: 'Milk', stock: 4 }, { name: 'Tea' }],
  });
  await pastOrder(shop, ann, [[products[0], 2], [products[1]]]);
  await fillCart(ann, [products[0]]);
  await page.goto('/shop');
  await see('order-again').click();
  await expect(page.getByText(/already has the whole stock of: Milk$/)).toBeVisible();
  await expect.poll(() => cartOf(ann)).toEqual({ Milk: 2, Tea: 1 });
});

test('ordering again takes what was ordered, not its substitute, and asks before replacing a cart', async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const { ann, products } = await signedInAtStore({ balance: '10.00', items: GROCERIES.slice(0, 2) });
  const order = await orderLines(ann, [[products[0]]], { substitutes: true });
  await ok(pick(shop, order, [line(products[0], 0, { substitute: line(products[1], 1) })]));
  await handOver(shop, order);
  await fillCart(ann, (await shop.openStore([{ name: 'Figs' }], { name: 'Far Market' })).products);
  await page.goto(`/order/${order.id}`);
  await see('order-again').click();
  await expect(page.getByText(/items from Far Market.*shop at Corner Market/)).toBeVisible();
  await page.getByRole('button', { name: 'Keep cart' }).click();
  await see('order-again').click();
  expect(await cartOf(ann)).toEqual({ Figs: 1 });
  await page.getByTestId('dialog-confirm').click();
  await expect.poll(() => cartOf(ann)).toEqual({ Milk: 1 });
});

test("usuals and favourites lead a store's chips, and Search starts in that store", async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const { ann, products } = await signedInAtStore({ balance: '10.00', items: GROCERIES, store: { name: 'Our Co-op' } });
  await pastOrder(shop, ann, [[products[1], 3]]);
  await ok(ann.call(`PUT /favourites/${products[2].id}`));
  await page.goto('/shop');
  await see('shop-my-store').click();
  await expect(page.getByRole('radio')).toHaveText(['Usuals', 'Favourites', 'All', 'Fruit']);
  await expect(see('product-card').nth(5)).toBeInViewport({ ratio: 1 });
  await page.getByRole('radio', { name: 'Favourites' }).click();
  await expect(see('product-card-name')).toHaveText(['Butter']);

  await page.getByRole('radio', { name: 'Usuals' }).click();
  await page.getByRole('button', { name: 'Add 3 × Eggs' }).click();
  await see('product-card-qty-decrease').click();
  await expect.poll(() => cartOf(ann)).toEqual({ Eggs: 2 });
  await see('product-card-qty').fill('0');
  await expect(see('product-card-add')).toBeVisible();

  await page.getByTestId('tab-search').click();
  await expect(page.getByRole('radio', { name: 'Our Co-op' })).toBeChecked();
  await see('search-input').fill('milk');
  await expect(see('product-card-name')).toHaveText(['Milk']);
});

test('a store is sorted, filtered and searched, offline too', async ({ page, context, see, shop }) => {
  const store = await shop.openStore([
    { name: 'Brown rice', unit: '2 kg', costPrice: '4.00', labels: ['organic'], brand: 'Paddy' },
    { name: 'Juice', unit: '1 l', costPrice: '1.00', labels: ['organic'], stock: 0 },
    { name: 'Wild rice', unit: '250 g', costPrice: '2.00' },
  ]);
  const names = see('product-card-name');
  const choose = async (role, name) => {
    await see('store-filter').click();
    await page.getByRole(role, { name }).click();
    await page.getByTestId('sheet-close').click();
  };
  await page.goto(`/store/${store.id}`);
  await expect(see('product-card-brand')).toHaveText('Paddy');
  await choose('radio', 'Lowest unit price');
  await expect(names).toHaveText(['Brown rice', 'Wild rice', 'Juice']);
  await choose('radio', 'Lowest price');
  await expect(names).toHaveText(['Juice', 'Wild rice', 'Brown rice']);
  await choose('switch', 'In stock');
  await expect(names).toHaveText(['Wild rice', 'Brown rice']);
  await see('store-search').fill('wild');
  await expect(names).toHaveText(['Wild rice']);
  await choose('switch', 'Organic');
  await page.getByRole('button', { name: 'Clear filters', exact: true }).click();
  await expect(names).toHaveText(['Wild rice']);

  await see('store-search').fill('');
  await context.setOffline(true);
  await choose('switch', 'Organic');
  await expect(names).toHaveText(['Brown rice', 'Juice']);
});

test('a shelf beneath a product draws no more rows until it is back', async ({ page, see, shop }) => {
  const store = await shop.openStore(GROCERIES);
  // Opens a product in the shelf's first frame, while most of its rows are still to be drawn.
  await page.addInitScript(`new MutationObserver(() => {
    const names = document.querySelectorAll('[data-testid="product-card-name"]');
    if (document.querySelector('[data-testid="product-price"]')) window.rowsAtOpening ??= names.length;
    if (names.length > 0 && !window.opened) (window.opened = names[0]).click();
  }).observe(document, { subtree: true, childList: true });`);
  await page.goto(`/store/${store.id}`);
  await see('product-add').click();
  await expect(see('toast')).toBeVisible();
  const rows = page.getByTestId('product-card');
  expect(await rows.count()).toBe(await page.evaluate('rowsAtOpening'));
  await see('header-back').click();
  await expect(rows.nth(20)).toBeAttached();
});
