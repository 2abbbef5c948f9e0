import { expect, test } from './support';

test('the web app runs under its security policy, and its scripts are cached for good', async ({ page }) => {
  const script = page.waitForResponse(/_expo\/static\/js\/web\/entry-/);
  const document = await page.goto('/no/such/screen');
  await expect(page.getByRole('button').first()).toBeVisible();
  expect(document?.headers()['cache-control']).toBe('no-cache');
  expect((await script).headers()['cache-control']).toContain('immutable');
});

test('a screen or language whose script is dropped arrives later, and tabs not yet visited open offline', async ({
  page,
  context,
}) => {
  const DROPPED = /\/(language|de)-\w+\.js$/;
  await page.route(DROPPED, (route) => route.abort());
  const lastScreenFetched = page.waitForResponse(/privacy-policy-\w+\.js$/);
  await page.goto('/language');
  await expect(page.getByTestId('error-state')).toBeVisible();
  await page.unroute(DROPPED);
  await page.route(/\/de-\w+\.js$/, (route) => route.abort(), { times: 1 });
  await page.getByRole('radio', { name: /Deutsch/ }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');

  await lastScreenFetched;
  await context.setOffline(true);
  await page.getByTestId('tab-cart').click();
  await expect(page.getByTestId('cart-screen')).toBeVisible();
});

test("a linked store or product is asked for before the app's script has run, and is drawn from those replies", async ({
  page,
  shop,
}) => {
  const { id, products } = await shop.openStore();
  const links = {
    [`/store/${id}`]: `/api/stores/${id}/products`,
    [`/product/${products[0].id}`]: `/api/products/${products[0].id}`,
  };
  for (const [link, read] of Object.entries(links)) {
    const answered = page.waitForResponse((response) => response.url().endsWith(read));
    await page.route('**/entry-*.js', async (route) => {
      await answered;
      await page.evaluate(() => fetch('/api/health'));
      await page.route('**/api/**', () => {});
      await route.continue();
    });
    await page.goto(link);
    await expect(page.getByText('€4.00').first()).toBeVisible();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  }
});
