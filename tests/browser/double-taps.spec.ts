import { fillCart } from '../support/fill-cart';
import { STORE_POSITION } from '../support/shop';
import { everyDay } from '../support/slots';
import { expect } from './support';
import { openCheckout, ordersOf, test } from './support/paying';

/**
 * Taps a control, then taps Place order `gapMs` after it has come on screen. The page times the second tap itself,
 * so that a busy machine cannot turn it into a deliberate one.
 */
async function doubleTapOntoPlaceOrder(page, control, gapMs) {
  await control.click({ trial: true });
  await control.evaluate(async (first, gapMs) => {
    const placeOrder = () => document.querySelector<any>('[data-testid="checkout-place"]:not([aria-hidden="true"] *)');
    await new Promise((resolve) => {
      new MutationObserver(() => placeOrder() && resolve(null)).observe(document, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      first.click();
    });
    await new Promise((resolve) => setTimeout(resolve, gapMs));
    placeOrder().click();
  }, gapMs);
  await expect(page.getByTestId('checkout-place')).toBeEnabled();
}

for (const gapMs of [120, 350]) {
  test(`a second tap ${gapMs} ms after Checkout does not pay, and a deliberate one does`, async ({
    page,
    see,
    signedInAtStore,
  }) => {
    const { ann, products } = await signedInAtStore({ balance: '20.00' });
    await fillCart(ann, products);
    await page.goto('/cart');
    await doubleTapOntoPlaceOrder(page, see('cart-checkout'), gapMs);
    expect(await ordersOf(ann)).toEqual([]);
    await see('checkout-place').click();
    await expect(see('order-status')).toHaveText('Processing');
  });
}

test('a second tap on a screen that closes onto Checkout does not pay', async ({ page, see, signedInAtStore }) => {
  const { ann, products } = await signedInAtStore({ balance: '1.00' });
  await openCheckout(page, ann, products);
  await see('payment-wallet').click();
  await see('payment-top-up').click();
  await doubleTapOntoPlaceOrder(page, see('top-up-submit'), 300);
  expect(await ordersOf(ann)).toEqual([]);
  expect(await ann.balance()).toBe('4.00');
});

test('a second tap on the time does not choose a slot', async ({ page, see, signedInAtStore }) => {
  const slots = { pickup: { minutes: 60, capacity: 1, hours: everyDay(['10:00', '12:00']) } };
  const { ann, products } = await signedInAtStore({ store: { slots } });
  await openCheckout(page, ann, products);
  await see('checkout-slot').waitFor();
  // The clock stands still, so that a busy machine cannot turn the second tap into a deliberate one.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);
  await see('checkout-slot').click();
  await expect.poll(() => page.clock.runFor(1).then(() => see('slot-time').count())).toBeGreaterThan(0);
  await expect(see('slot-time').first()).toBeDisabled();
  await page.clock.resume();
  await expect(see('slot-time').first()).toBeEnabled();
});

test('a second tap does not close the sheet that the first opened, and a later one does', async ({
  page,
  see,
  signedInAtStore,
}) => {
  const { products } = await signedInAtStore();
  await page.goto(`/product/${products[0].id}`);
  await see('product-avoid').waitFor();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);
  await see('product-avoid').click();
  await expect.poll(() => page.clock.runFor(1).then(() => see('sheet-close').count())).toBe(1);
  await page.mouse.click(5, 5);
  await page.clock.resume();
  await page.waitForTimeout(600);
  await expect(see('sheet-close')).toBeVisible();
  await expect.poll(() => page.mouse.click(5, 5).then(() => see('sheet-close').count())).toBe(0);
});

test('a second tap after saving an address does not pay', async ({ page, context, see, signedInAtStore }) => {
  const { ann, products } = await signedInAtStore({ balance: '20.00' });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: STORE_POSITION.lat, longitude: STORE_POSITION.lng });
  await openCheckout(page, ann, products);
  await see('checkout-mode-delivery').click();
  await see('checkout-add-address').click();
  await see('address-line1').fill('Dam 1');
  await see('address-city').fill('Amsterdam');
  await see('address-use-location').click();
  await expect(see('address-position')).toContainText('Your current location');
  await doubleTapOntoPlaceOrder(page, see('address-save'), 200);
  expect(await ordersOf(ann)).toEqual([]);
});
