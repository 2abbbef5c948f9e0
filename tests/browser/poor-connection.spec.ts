import { ok } from '../support/shop';
import { expect, test } from './support';
import { cancelOrder, onScreen } from './support/paying';

test('lists load page after page, and a dropped script, page, read, picture or reply to Cancel heals itself', async ({
  page,
  shop,
  signIn,
}) => {
  const [{ products }, ann] = await Promise.all([shop.openStore(), shop.signUp({ balance: '20.00' })]);
  for (let orders = 0; orders < 3; orders++) await ok(ann.order(products[0]));
  await signIn(ann);
  await page.route(/\/api\/(orders|wallet|stores)(\?|$)/, (route) => {
    const url = new URL(route.request().url());
    url.searchParams.set('limit', '2');
    return route.continue({ url: url.href });
  });
  await page.route(/\/api\/wallet\?.*cursor/, (route) => route.abort(), { times: 2 });
  await page.route('**/entry-*.js', (route) => route.abort(), { times: 1 });
  await page.goto('/wallet');
  await expect(page.getByTestId('wallet-transaction')).toHaveCount(4);
  await page.getByTestId('tab-orders').click();
  await expect(page.getByTestId('order-card')).toHaveCount(3);

  await page.getByTestId('tab-search').click();
  // The first chips are All stores, the shopper's own store and a page of two, which may include that one.
  const fifthChip = page.getByRole('radio').nth(4);
  await page.getByRole('radio', { name: 'All stores' }).click();
  await expect(fifthChip).toHaveCount(0);
  await page.getByRole('button', { name: 'More stores' }).click();
  await expect(fifthChip).toBeAttached();

  // With the probe unanswered, nothing but the read's own second try can bring the results.
  await page.route('**/api/health', () => {});
  await page.route('**/api/products?*', (route) => route.abort(), { times: 1 });
  await page.route('**/pictures/*', (route) => route.abort());
  const pictureFailed = page.waitForEvent('requestfailed', (request) => request.url().includes('/pictures/'));
  await page.getByTestId('search-input').fill('sourdough');
  await pictureFailed;
  await page.unroute('**/pictures/*');
  await expect(page.getByTestId('product-card').first().locator('img').first()).not.toHaveJSProperty('naturalWidth', 0);

  await page.getByTestId('tab-orders').click();
  await page.getByTestId('order-card').first().click();
  await page.route('**/cancel', (route) => route.fetch().then(() => route.abort()));
  await cancelOrder(page);
  await expect(onScreen(page, 'order-status')).toHaveText('Cancelled');
  expect(await ann.balance()).toBe('12.00');
});

test('a list draws more rows in a browser that is never idle', async ({ page, shop }) => {
  const store = await shop.openStore(Array.from({ length: 20 }, (_, index) => ({ name: `Lot ${index}` })));
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await page.goto(`/store/${store.id}`);
  await expect(page.getByTestId('product-card').nth(12)).toBeAttached();
});
