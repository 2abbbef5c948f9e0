import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { fillCart } from '../../support/fill-cart';
import { ok } from '../../support/shop';
import { test as base } from '.';

/** Leaves out the screens of other tabs, which stay in the page. */
export const onScreen = (page: Page, testId: string) =>
  page.locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *)`).filter({ visible: true });
export const ordersOf = async (shopper) => (await ok(shopper.call('GET /orders'))).items;

interface Fixtures {
  see: (testId: string) => Locator;
  /** Opens a store with these items and changes, and signs the browser in as a new shopper. */
  signedInAtStore: (scene?: { balance?: string; items?: object[]; store?: object }) => Promise<any>;
}

export const test = base.extend<Fixtures>({
  see: ({ page }, use) => use((testId) => onScreen(page, testId)),
  signedInAtStore: ({ shop, signIn }, use) =>
    use(async ({ balance, items, store: changes } = {}) => {
      const [store, ann] = await Promise.all([shop.openStore(items, changes), shop.signUp({ balance })]);
      await signIn(ann);
      return { ann, store, products: store.products };
    }),
});

/** Opens Checkout, from the cart, with one of each product. */
export async function openCheckout(page: Page, shopper, products) {
  await fillCart(shopper, products);
  await page.goto('/cart');
  await page.getByTestId('cart-checkout').click();
}

export async function typeCard(page: Page, number: string) {
  await onScreen(page, 'card-number').fill(number);
  await onScreen(page, 'card-expiry').fill('12/2098');
  await onScreen(page, 'card-cvc').fill('7391');
}

export async function cancelOrder(page: Page) {
  await onScreen(page, 'order-cancel').click();
  await page.getByTestId('dialog-confirm').click();
}

/** Reads a QR code off the screen, as a store's scanner would. */
export async function scanScreen(page: Page) {
  const wasmBinary = readFileSync('node_modules/zxing-wasm/dist/reader/zxing_reader.wasm') as any;
  await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
  const [code] = await readBarcodes(await page.screenshot(), { formats: ['QRCode'], tryInvert: false });
  return code?.text;
}

export async function givePassword(page, password) {
  await page.getByTestId('proof-password').fill(password);
  await page.getByTestId('proof-submit').click();
}
