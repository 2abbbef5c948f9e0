import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { remoteShop, type RemoteShop } from '../../support/remote-shop';
import { startServer, type ServerProcess } from '../../support/server-process';

export { expect };

/** Chromium reports each refusal and each request made offline, and the app is meant to meet both. */
const EXPECTED_NOISE = /^Failed to load resource: (the server responded with a status of 4\d\d|net::ERR_)/;

interface Fixtures {
  shop: RemoteShop;
  /** A test fails if any of these is left at its end. One that causes an error on purpose empties the list. */
  consoleErrors: string[];
  /** Signs the browser in. Call it before the first `page.goto`. */
  signIn: (shopper: { email: string; password: string }) => Promise<void>;
}

export const test = base.extend<Fixtures, { server: ServerProcess }>({
  server: [
    async ({}, use) => {
      const server = await startServer(
        { WEB_DIR: process.env.WEB_DIR ?? 'dist/web', TERMS_FILE: 'tests/fixtures/terms.md' },
        ['demo', '--in-memory'],
      );
      await use(server);
      await server.stop('SIGKILL');
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  shop: ({ server }, use) => use(remoteShop(server.url)),
  consoleErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(String(event.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text())) errors.push(message.text());
      });
      await use(errors);
      expect(errors, 'errors in the browser console').toEqual([]);
    },
    { auto: true },
  ],
  signIn: ({ page }, use) =>
    use(async ({ email, password }) => {
      const reply = await page.request.post('/api/auth/login', {
        data: { email, password },
        headers: { 'session-transport': 'cookie' },
      });
      await expect(reply).toBeOK();
      const session = JSON.stringify({ version: 1, profile: (await reply.json()).profile, biometricSecretId: null });
      await page.goto('/api/health');
      await page.evaluate((value) => localStorage.setItem('session', value), session);
    }),
});

/** Each breach of WCAG 2.2 AA that axe can find on the screen as it stands. */
export async function accessibilityFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe need not open a second page to join their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
  );
}

export async function expectAccessible(page: Page) {
  expect(await accessibilityFaults(page)).toEqual([]);
}

/** A dialog listens for Escape only a frame after it is drawn, which a test can beat and a person cannot. */
export async function dismissDialog(page: Page) {
  await expect(async () => {
    await page.keyboard.press('Escape');
    await expect(page.getByTestId('dialog')).toHaveCount(0, { timeout: 1000 });
  }).toPass({ timeout: 20_000 });
}
