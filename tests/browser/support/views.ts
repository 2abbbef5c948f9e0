import { expect, type Page, type Request } from '@playwright/test';
import type { Insets } from './layout-faults';

export interface View {
  width: number;
  height: number;
  scheme?: 'light' | 'dark';
  insets?: Insets;
  fontScale?: number;
}

export const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Runs in the page. Scales each text as a phone would, up to the limit that its component sets. */
function scaleText(scale: number) {
  for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))!];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const wanted = Math.min(scale, fiber?.memoizedProps.maxFontSizeMultiplier ?? 1);
    const change = wanted / Number(element.dataset.scale ?? 1);
    if (change === 1) continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * change}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * change}px`;
    element.dataset.scale = String(wanted);
  }
}

/** Runs in the page. Resolves once nothing is loading and a few frames have passed without a change. */
async function untilStill() {
  let stillFrames = 0;
  const observer = new MutationObserver(() => (stillFrames = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (stillFrames++ < 3) {
    await new Promise(requestAnimationFrame);
    // The spinner that waits at the end of a long list has a value, and never stops.
    const skeletons = document.querySelectorAll('[role="progressbar"]:not([aria-valuemax], [aria-hidden="true"] *)');
    const loading = [...skeletons].some((element) => element.checkVisibility()) || document.fonts.status === 'loading';
    const moving = document.getAnimations().some(({ effect }) => effect?.getTiming().iterations !== Infinity);
    if (loading || moving) stillFrames = 0;
  }
  observer.disconnect();
}

/** Lets a test show the open screen as different devices would, without loading it again. */
export async function viewer(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const pending = new Set<Request>();
  // The order stream never ends, so Playwright's own "networkidle" never comes.
  page.on('request', (request) => !request.url().includes('/events') && pending.add(request));
  page.on('requestfinished', (request) => pending.delete(request));
  page.on('requestfailed', (request) => pending.delete(request));
  page.on('domcontentloaded', () => pending.clear());

  async function settle() {
    do await page.evaluate(untilStill);
    while (pending.size > 0);
  }

  async function show({ width, height, scheme = 'light', insets = NO_INSETS, fontScale = 1 }: View) {
    await page.evaluate((scale) => {
      Object.assign(window, { fontScale: scale, fontScaleRead: undefined });
      visualViewport!.dispatchEvent(new Event('resize'));
    }, fontScale);
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme: scheme });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.waitForFunction((wanted) => document.documentElement.dataset.theme === wanted, scheme);
    await settle();
    if (fontScale !== 1)
      expect(await page.evaluate('fontScaleRead'), 'the font scale that the app read').toBe(fontScale);
    if (fontScale === 1 && !(await page.locator('[data-scale]:not([data-scale="1"])').count())) return;
    await page.evaluate(scaleText, fontScale);
    await settle();
    // A list draws new rows once the first ones have changed size.
    await page.evaluate(scaleText, fontScale);
  }

  return { settle, show };
}

/** A browser always reports a font scale of 1. This has the app's layouts read the one that a view sets. */
export async function reportFontScale(page: Page) {
  const scripts = new Map<string, string>();
  await page.route(/\/(entry|__common)-[\w-]+\.js$/, async (route) => {
    const url = route.request().url();
    if (!scripts.has(url)) {
      const source = await (await route.fetch()).text();
      scripts.set(url, source.replaceAll('{fontScale:1,', '{fontScale:window.fontScaleRead=window.fontScale??1,'));
    }
    await route.fulfill({ contentType: 'text/javascript', body: scripts.get(url) });
  });
}
