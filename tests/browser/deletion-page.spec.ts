import type { Page } from '@playwright/test';
import { otherThan } from '../support/accounts';
import { ok } from '../support/shop';
import { expect, expectAccessible, test } from './support';

async function submit(page: Page, label: string, text: string) {
  await page.getByLabel(label).fill(text);
  await page.getByLabel(label).press('Enter');
}

test.describe('with JavaScript off', () => {
  test.use({ javaScriptEnabled: false });

  test('the request page deletes an account, with nothing personal in a URL', async ({ page, shop }) => {
    const shopper = await shop.signUp({ balance: '12.00' });
    const addresses = new Set();
    page.on('request', (request) => request.isNavigationRequest() && addresses.add(request.url().split('/').pop()));

    await page.goto('/delete-account');
    await expect(page.getByText('for 10 years')).toBeVisible();
    await submit(page, 'E-mail address', shopper.email.toUpperCase());
    await expect(page.getByLabel('Code')).toBeVisible();
    const code = await shop.lastCode(shopper.email);

    await page.reload();
    await submit(page, 'Code', otherThan(code));
    await expect(page.getByRole('alert')).toHaveText('Wrong code. 4 tries left.');
    await submit(page, 'Code', code);
    await expect(page.getByText('Back to Visa ending 4242')).toBeVisible();
    await submit(page, 'Type DELETE', 'delete');

    await expect(page.getByRole('heading', { name: 'Your account has been deleted' })).toBeVisible();
    expect((await shopper.call('GET /profile')).status).toBe(401);
    expect([...addresses]).toEqual(['delete-account', 'delete-account?lang=en']);
  });
});

test('every step of the request page, and the policy, is accessible at 320 wide in light and dark', async ({
  page,
  shop,
}) => {
  const shopper = await shop.signUp({ balance: '12.00' });
  await ok(shopper.order((await shop.openStore()).products[0]));
  await page.setViewportSize({ width: 320, height: 640 });
  async function check(text: string) {
    await expect(page.getByText(text).first()).toBeVisible();
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page);
    }
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  }

  await page.goto('/privacy');
  await check('Who we are');
  await page.getByRole('link', { name: 'Delete your account' }).click();
  await submit(page, 'E-mail address', 'not an address');
  await check('Enter an e-mail address');
  await submit(page, 'E-mail address', shopper.email);
  await check('If that address has an account');
  await submit(page, 'Code', await shop.lastCode(shopper.email));
  await check('You have active orders');
  await submit(page, 'Type DELETE', 'DELETE');
  await check('Your account will be deleted');
});
