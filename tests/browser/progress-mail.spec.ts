import { ok } from '../support/shop';
import { expect, test } from './support';

test('the switch for progress mail is saved, and goes back when it cannot be', async ({ page, shop, signIn }) => {
  const shopper = await shop.signUp();
  await signIn(shopper);
  await page.goto('/account');
  const toggle = page.getByRole('switch', { name: 'Order progress by e-mail' });
  await expect(toggle).toBeChecked();
  await toggle.click();
  await expect.poll(async () => (await ok(shopper.call('GET /profile'))).progressMail).toBe(false);
  await page.reload();
  await expect(toggle).not.toBeChecked();

  await page.route('**/api/profile', (route) => route.abort());
  await Promise.all([page.waitForEvent('requestfailed'), toggle.click()]);
  await expect(toggle).not.toBeChecked();
});
