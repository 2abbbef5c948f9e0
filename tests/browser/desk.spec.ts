import { readFileSync } from 'node:fs';
import { newEmail, ok } from '../support/shop';
import { DESK_SAMPLES } from '../support/desk-samples';
import { fillRoute, setStaffScene } from '../support/staff-samples';
import { accessibilityFaults, expect, test } from './support';

test('a new manager signs in, opens a store where they stand and adds a picker', async ({ page, shop, context }) => {
  const email = newEmail();
  await ok(shop.staff('POST /staff/members', { body: { email, name: 'Mo', role: 'manager' } }));
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -41.2865, longitude: 174.7762 });
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();

  await page.goto('/desk/stores/new');
  await page.getByLabel('E-mail address').fill(email);
  await press('Send me a code');
  await expect(page.getByLabel('Code')).toBeFocused();
  await page.getByLabel('Code').fill(await shop.lastCode(email));
  await press('Sign in');

  const name = `Harbour Co-op ${email.slice(8, 14)}`;
  const typed = { Name: name, Postcode: '6011', City: 'Wellington', Monday: '9-18', 'Base fee': 'two' };
  for (const [label, text] of Object.entries(typed)) await page.getByLabel(label, { exact: true }).fill(text);
  await page.getByLabel('Country').selectOption('NZ');
  await press("Use this device's location");
  await expect(page.getByLabel('Position')).toHaveValue('-41.286500, 174.776200');
  await press('Open the store');
  await expect(page.getByLabel('Base fee')).toBeFocused();
  await expect(page.getByLabel('Base fee')).toHaveAccessibleDescription(/Enter an amount/);
  await page.getByLabel('Base fee').fill('2,50');
  await press('Open the store');
  await expect(page.getByRole('status')).toContainText('has been created');
  await expect(page.getByLabel('Monday').first()).toHaveValue('09:00-18:00');

  await page.getByRole('link', { name: 'Staff' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Pia');
  await page.getByLabel('E-mail address').fill(newEmail());
  await page.getByLabel('Only the stores ticked below').check();
  await page.getByRole('checkbox', { name }).check();
  await press('Add member');
  await expect(page.getByRole('row').filter({ hasText: name })).toContainText('Pia');
});

test("two tabs that change one store keep each other's changes", async ({ page, shop, context }) => {
  const { id } = await shop.openStore();
  await page.goto('/demo/desk');
  const edits = [
    [page, 'Phone', '020 123 4567'],
    [await context.newPage(), 'Base fee', '3'],
  ] as const;
  for (const [tab] of edits) await tab.goto(`/desk/stores/${id}/settings`);
  for (const [tab, label, text] of edits) {
    await tab.getByLabel(label).fill(text);
    await tab.getByRole('button', { name: 'Save' }).click();
    await expect(tab.getByRole('status')).toHaveText('Saved.');
  }
  expect(await ok(shop.call(`GET /stores/${id}`))).toMatchObject({ phone: '020 123 4567', baseFee: '3.00' });
  const { items } = await ok(shop.staff('GET /staff/log?limit=2'));
  expect(items.map(({ detail }) => detail)).toEqual(['baseFee', 'phone']);
});

test('a manager finds a shopper, downloads their data and deletes them', async ({ page, shop }) => {
  const shopper = await shop.signUp({ name: '<i>Ann</i>' });
  await page.goto('/demo/desk');
  await page.getByRole('link', { name: 'Shoppers' }).click();
  await page.getByRole('searchbox').fill(shopper.email);
  await page.keyboard.press('Enter');
  await page.getByRole('link', { name: '<i>Ann</i>' }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByText('Download their data').click()]);
  expect(JSON.parse(readFileSync(await download.path(), 'utf8')).profile.email).toBe(shopper.email);

  await page.getByText('Delete this account').click();
  await page.getByRole('button', { name: 'Yes, delete it now' }).click();
  await expect(page.getByRole('status')).toContainText('has been deleted');
  expect((await shopper.call('GET /profile')).status).toBe(401);
});

const LOOKS = [
  { width: 360, colorScheme: 'light', lang: 'en' },
  { width: 1280, colorScheme: 'dark', lang: 'ar' },
] as const;

for (const { width, colorScheme, lang } of LOOKS) {
  test(`every page is accessible and fits at ${width} wide, ${colorScheme}, in ${lang}`, async ({ page, shop }) => {
    test.slow();
    await page.setViewportSize({ width, height: 800 });
    await page.emulateMedia({ colorScheme });
    const scene = await setStaffScene(shop);
    await page.goto(`/desk/sign-in?lang=${lang}`);
    await page.goto('/demo/desk');
    for (const [route, [, sample]] of Object.entries({ 'GET /desk/sign-in': [], ...DESK_SAMPLES })) {
      if (!route.startsWith('GET')) continue;
      const url = fillRoute(route, (await sample?.(scene)) ?? {}).slice('GET '.length);
      if ((await page.request.get(url)).headers()['content-disposition']) continue;
      expect((await page.goto(url)).status(), route).toBe(200);
      await expect(page.locator('html')).toHaveAttribute('lang', lang);
      expect.soft(await accessibilityFaults(page), route).toEqual([]);
      expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), route).toBeLessThanOrEqual(width);
      const { SCREENSHOTS } = process.env;
      if (SCREENSHOTS)
        await page.screenshot({
          path: `${SCREENSHOTS}/${width}${route.slice(4).replace(/\W+/g, '-')}.png`,
          fullPage: true,
        });
    }
  });
}
