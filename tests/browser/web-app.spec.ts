import { expect, test } from './support';

test('the web app runs under its security policy, and its scripts are cached for good', async ({ page }) => {
  const script = page.waitForResponse(/_expo\/static\/js\/web\/entry-/);
  const document = await page.goto('/no/such/screen');
  await expect(page.getByRole('button').first()).toBeVisible();
  expect(document?.headers()['cache-control']).toBe('no-cache');
  expect((await script).headers()['cache-control']).toContain('immutable');
});
