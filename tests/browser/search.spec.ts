import { expect, expectAccessible, test } from './support';

test('search says where a product is and what it corrected, remembers, and works offline', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 52.37, longitude: 4.89 });
  const shown = (testId) => page.getByTestId(testId).filter({ visible: true });
  const [input, cards, notice] = ['search-input', 'product-card', 'products-notice'].map(shown);
  await page.goto('/shop');
  await expect(page.getByText(/\d km/).first()).toBeVisible();

  await page.getByTestId('tab-search').click();
  await input.fill('granny smith');
  await expect(cards).toHaveCount(1);
  await expect(cards).toContainText(/\d km · also at \d stores/);
  await input.fill('choclate');
  await expect(notice).toContainText('Showing results for “chocolate”');
  await expectAccessible(page);

  await input.fill('');
  const recent = page.getByTestId('recent-searches').getByRole('button');
  await page.reload();
  await expect(recent).toContainText(['chocolate', 'granny smith']);
  await expectAccessible(page);
  await recent.last().click();
  await expect(cards).toContainText(['Granny Smith apples']);
  await input.fill('');
  await page.getByRole('button', { name: 'Clear recent searches' }).click();
  await expect(page.getByText('What do you need?')).toBeVisible();

  await input.fill('vegetables');
  await expect(cards.nth(3)).toBeVisible();
  await context.setOffline(true);
  await input.fill('tomatoes vine');
  await expect(notice).toContainText('You are offline');
  await expect(cards).toHaveCount(1);
  await expect(cards).toContainText('Vine tomatoes');
  await context.setOffline(false);
  await expect(notice).toBeHidden();
});

test("offline, a category's chip shows the products that the device holds", async ({ page, context, shop }) => {
  const store = await shop.openStore([{ name: 'Pears' }, { name: 'Leeks', category: 'Greens' }]);
  await page.goto(`/store/${store.id}`);
  await expect(page.getByTestId('product-card')).toHaveCount(2);
  const chip = page.getByRole('radio', { name: 'Greens' });
  await chip.waitFor();
  await context.setOffline(true);
  await chip.click();
  await expect(page.getByTestId('product-card-name')).toHaveText(['Leeks']);
  await expect(page.getByTestId('products-notice')).toContainText('You are offline');
});
