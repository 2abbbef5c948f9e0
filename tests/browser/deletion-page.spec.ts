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
    const urls = new Set();
    page.on('request', (request) => request.isNavigationRequest() && urls.add(request.url().split('/').pop()));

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
    for (const url of urls) expect(url).toMatch(/^delete-account(\?lang=en(&visit=[\w-]{16})?)?$/);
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
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeInViewport({ ratio: 1 });
  await submit(page, 'E-mail address', 'not an address');
  await check('Enter an e-mail address');
  await submit(page, 'E-mail address', shopper.email);
  await check('If that address has an account');
  await submit(page, 'Code', await shop.lastCode(shopper.email));
  await check('You have active orders');
  await submit(page, 'Type DELETE', 'DELETE');
  await check('Your account will be deleted');
});

test('a double tap on a slow link breaks no step, and Back shows the end', async ({ page, shop }) => {
  const { email } = await shop.signUp();
  // The server acts at once, and its reply is late. The second tap makes the browser drop the first reply.
  await page.route('**/delete-account?*', async (route) => {
    if (route.request().method() === 'GET') return route.continue();
    const response = await route.fetch({ maxRedirects: 0 });
    await new Promise((resolve) => setTimeout(resolve, 300));
    await route.fulfill({ response });
  });
  async function tapTwice(label: string, text: string, name: string) {
    await page.getByLabel(label).fill(text);
    await page.getByRole('button', { name }).evaluate((button: HTMLElement) => {
      button.click();
      setTimeout(() => button.click(), 150);
    });
  }

  await page.goto('/delete-account');
  await tapTwice('E-mail address', email, 'Send me a code');
  await page.getByLabel('Code').waitFor();
  const code = await shop.lastCode(email);
  await tapTwice('Code', otherThan(code), 'Continue');
  await expect(page.getByRole('alert')).toHaveText('Wrong code. 4 tries left.');
  await tapTwice('Code', code, 'Continue');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  expect((await download).suggestedFilename()).toBe('my-data.json');
  await tapTwice('Type DELETE', 'DELETE', 'Delete my account');
  const end = page.getByRole('heading', { name: 'Your account has been deleted' });
  await expect(end).toBeVisible();
  await page.goBack();
  await expect(end).toBeVisible();
});
