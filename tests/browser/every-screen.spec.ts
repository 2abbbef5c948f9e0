// SCREENSHOTS=folder also saves a picture of each view. LANGUAGES=hi,zh and VIEWS=phone,narrow choose others.
import { readdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import words from '../../core/locales/en/app.json';
import { inHomeTab } from '../../src/platform/home-tab';
import { accessibilityFaults, expect, test as base } from './support';
import { findLayoutFaults } from './support/layout-faults';
import { accountStops, DEMO_HOME, guestStops, regularShopper, shoppingStops, type Stop } from './support/tour';
import { NO_INSETS, reportFontScale, viewer, type View } from './support/views';

const { SCREENSHOTS, LANGUAGES = 'en,de,ar', VIEWS } = process.env;
/** These redirect in a browser. The phone tests open them. */
const PHONE_ONLY = ['pin', 'biometric-unlock'];
const RAW_KEY = new RegExp(`(?<![\\w@.])(${Object.keys(words).join('|')})\\.[a-z]\\w+|{{\\w+`, 'g');

const narrow = { width: 320, height: 640 };
const tablet = { width: 1024, height: 768 };
const phone = { width: 390, height: 844 };
const ALL_VIEWS: Record<string, View> = {
  narrow,
  tablet,
  phone,
  'narrow-dark': { ...narrow, scheme: 'dark' },
  'tablet-dark': { ...tablet, scheme: 'dark' },
  'phone-dark': { ...phone, scheme: 'dark' },
  notch: { ...phone, insets: { ...NO_INSETS, top: 59, bottom: 34 } },
  'notch-sideways': { width: 740, height: 360, insets: { top: 0, right: 59, bottom: 21, left: 59 } },
  keyboard: { width: 360, height: 340 },
  'large-text': { ...phone, fontScale: 2 },
  'narrow-large-text': { ...narrow, fontScale: 2 },
};
const WIDTHS = ['tablet', 'narrow'];
const IN_ENGLISH = [...WIDTHS, 'narrow-dark', 'tablet-dark', 'notch', 'notch-sideways', 'keyboard', 'large-text'];
/** Axe is slow, so it reads each look at one width, and the looks take turns. */
const WITH_AXE = ['en narrow', 'en tablet-dark', 'de tablet', 'ar narrow'];

/** This tour starts the app anew for each screen, which is slow. The others follow links in the running app. */
const BY_COLD_LINK = 'de';

function openInApp(page: Page, path: string) {
  return page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, inHomeTab(path));
}

async function inspect(page: Page, view: View, withAxe: boolean) {
  const text = await page.locator('#root').evaluate((root: HTMLElement) => {
    const labels = [...root.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel);
    return [document.title, root.innerText, ...labels].join('\n');
  });
  return [
    ...(text.match(RAW_KEY) ?? []).map((key) => `raw key: ${key}`),
    ...(await page.evaluate(findLayoutFaults, { insets: view.insets ?? NO_INSETS, wholeWords: !view.fontScale })),
    ...(withAxe ? await accessibilityFaults(page) : []),
  ];
}

// A worker fixture of its own gives this file fresh workers, and so a demo without other tests' stores.
const test = base.extend<object, { untouchedDemo: void }>({
  untouchedDemo: [({}, use) => use(), { scope: 'worker', auto: true }],
});
test.use({ contextOptions: { reducedMotion: 'reduce' }, geolocation: DEMO_HOME });

for (const language of LANGUAGES.split(',')) {
  test(`every screen fits, reads and is accessible in ${language}`, async ({ page, context, shop, signIn }) => {
    test.setTimeout(600_000);
    const scene = await regularShopper(shop, language);
    const { settle, show } = await viewer(page);
    const views = VIEWS?.split(',') ?? (language === 'en' ? IN_ENGLISH : WIDTHS);
    if (views.some((name) => ALL_VIEWS[name].fontScale)) await reportFontScale(page);
    const visited = new Set(['index', ...PHONE_ONLY]);
    const faults: string[] = [];
    let isRunning = false;

    async function visit({ name, route, path, act }: Stop) {
      if (path) await (isRunning && language !== BY_COLD_LINK ? openInApp(page, path) : page.goto(path));
      isRunning = true;
      await act?.(page);
      await page.getByRole('main').first().waitFor();
      await settle();
      if (route !== '+not-found') await expect(page).toHaveURL(new RegExp(`/${route.replace(/\[\w+\]/, '.+')}(\\?|$)`));
      await expect(page.locator('html')).toHaveAttribute('lang', new RegExp(`^${language}`));
      // A guarded button is dimmed for its first half second.
      if (SCREENSHOTS) await page.waitForTimeout(600);
      for (const viewName of views) {
        const view = ALL_VIEWS[viewName];
        await show(view);
        if (SCREENSHOTS) await page.screenshot({ path: `${SCREENSHOTS}/${language}/${viewName}/${name}.png` });
        const found = await inspect(page, view, WITH_AXE.includes(`${language} ${viewName}`));
        faults.push(...found.map((fault) => `${name}, ${viewName}: ${fault}`));
      }
      visited.add(route);
    }

    await page.goto('/api/health');
    const preferences = JSON.stringify({ version: 1, state: { language } });
    await page.evaluate((value) => localStorage.setItem('preferences', value), preferences);
    for (const stop of guestStops(shop, scene.shopper.email, language)) await visit(stop);
    await context.grantPermissions(['geolocation']);
    await signIn(scene.shopper);
    isRunning = false;
    for (const stop of [...shoppingStops(scene), ...accountStops(scene)]) await visit(stop);

    const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
      .map((file) => file.replaceAll('\\', '/').replace(/\(.+?\)\/|\.tsx$/g, ''));
    expect(faults).toEqual([]);
    expect([...visited].sort()).toEqual(routes.sort());
  });
}

test('the longest tab labels fit a narrow phone with large text', async ({ page }) => {
  const { show } = await viewer(page);
  await reportFontScale(page);
  await page.addInitScript(() => localStorage.setItem('preferences', '{"version":1,"state":{"language":"de"}}'));
  await page.goto('/cart');
  await page.getByRole('tab', { name: 'Bestellungen' }).waitFor();
  await show(ALL_VIEWS['narrow-large-text']);
  expect(await inspect(page, ALL_VIEWS['narrow-large-text'], false)).toEqual([]);
});

test('a dark launch is dark before the app has loaded', async ({ page }) => {
  await page.route('**/_expo/**', (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));
  const background = async () => {
    await page.goto('/');
    return page.evaluate(() => getComputedStyle(document.documentElement).backgroundColor);
  };
  expect(await background()).toBe('rgb(246, 208, 159)');
  await page.emulateMedia({ colorScheme: 'dark' });
  expect(await background()).toBe('rgb(31, 21, 18)');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.evaluate(() => localStorage.setItem('preferences', '{"version":1,"state":{"theme":"dark"}}'));
  expect(await background()).toBe('rgb(31, 21, 18)');
});

test('the layout check notices cropped, broken and covered words', async ({ page }) => {
  await page.setContent(`<div id="root">
    <p>Under the notch</p>
    <div style="overflow: hidden; width: 40px; margin-top: 99px"><p style="width: 200px">Cut off</p></div>
    <p style="width: 40px; overflow-wrap: break-word">Bestellungen</p>
    <p>Fine</p>
  </div>`);
  expect(await page.evaluate(findLayoutFaults, { insets: ALL_VIEWS.notch.insets!, wholeWords: true })).toEqual([
    'outside the safe area (overflowY): Under the notch',
    'cropped (overflowX): Cut off',
    'broken over two lines: Bestellungen',
  ]);
});
