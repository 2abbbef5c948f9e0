import { TEST_CARDS } from '../../server/adapters/test-processor/test-cards';
import { ok } from '../support/shop';
import { expect, expectAccessible } from './support';
import { cancelOrder, openCheckout, ordersOf, typeCard, test } from './support/paying';

test('acceptance 5: delivery fee, and acceptance 6: outside delivery area', async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const { ann, products } = await signedInAtStore({ balance: '20.00' });
  await shop.openStore([{}], { name: 'Northern Grocer', lat: 52.478 });
  await ann.addAddress(4);
  await ann.addAddress(12, { label: 'Cottage' });
  await openCheckout(page, ann, products);
  await expect(see('checkout-fee')).toHaveText('€4.00');
  await expect(see('checkout-total')).toHaveText('€8.00');

  await see('checkout-address').click();
  await page.getByRole('radio', { name: /Cottage/ }).click();
  await expect(see('checkout-outside')).toContainText('Outside delivery area; choose pickup');
  await expect(see('checkout-other-stores')).toContainText('Northern Grocer');
  await expect(see('checkout-place')).toBeDisabled();
  await expectAccessible(page);

  await see('checkout-mode-pickup').click();
  await see('checkout-place').click();
  await expect(see('order-destination')).toContainText('Corner Market');
  await expect(see('order-total')).toHaveText('€4.00');
});

test('acceptance 7: wallet too low; then a saved card pays, and is refunded', async ({
  page,
  see,
  signedInAtStore,
}) => {
  const { ann, products } = await signedInAtStore({ balance: '5.00', items: [{ costPrice: '8.00' }] });
  await openCheckout(page, ann, products);
  await see('payment-wallet').click();
  await expect(page.getByRole('button', { name: 'Top up' })).toBeVisible();
  await expect(see('checkout-place')).toBeDisabled();

  await see('payment-card').click();
  await see('checkout-place').click();
  await expect(see('order-payment')).toContainText(/Visa ending 4242.*Paid/);
  await cancelOrder(page);
  await expect(see('order-payment')).toContainText('Refunded');
  expect(await ann.balance()).toBe('5.00');
});

test('acceptance 8: wallet payment, and acceptance 9: cancel and refund', async ({ page, see, signedInAtStore }) => {
  const { ann, products } = await signedInAtStore({ balance: '20.00', items: [{ costPrice: '8.00' }] });
  await openCheckout(page, ann, products);
  await see('checkout-place').dblclick();
  await expect(see('order-status')).toHaveText('Processing');
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: /Wallet/ }).click();
  await expect(see('wallet-balance')).toHaveText('€12.00');
  expect(await ordersOf(ann)).toHaveLength(1);

  await see('wallet-transaction').first().click();
  await cancelOrder(page);
  await expect(see('order-status')).toHaveText('Cancelled');
  await see('header-back').click();
  await expect(see('wallet-balance')).toHaveText('€20.00');
  await expect(see('wallet-transaction').first()).toContainText(/Refund.*€8\.00/s);
});

test('a new price, less stock and a new fee are shown, and nothing is charged until they are accepted', async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const items = [{ name: 'Plums', costPrice: '5.00' }, { name: 'Pears' }];
  const { ann, store } = await signedInAtStore({ balance: '20.00', items });
  await ann.addAddress(4);
  await openCheckout(page, ann, store.products);
  await expect(see('checkout-total')).toHaveText('€13.00');

  await store.stock([
    { sku: 'SKU-0', costPrice: '7.00' },
    { sku: 'SKU-1', stock: 0 },
  ]);
  await ok(shop.staff(`PATCH /staff/stores/${store.id}`, { body: { baseFee: '3.00' } }));
  await see('checkout-place').click();
  await expect(see('checkout-changes')).toContainText(/Plums.*was €5\.00, now €7\.00/);
  await expect(see('checkout-changes')).toContainText(/Pears.*No longer available/);
  await expect(see('checkout-changes')).toContainText(/Delivery fee.*was €4\.00, now €5\.00/);
  await expect(see('checkout-place')).toBeDisabled();
  await expectAccessible(page);
  expect(await ann.balance()).toBe('20.00');

  await see('checkout-accept').click();
  await see('checkout-place').click();
  await expect(see('order-total')).toHaveText('€12.00');
  expect(await ann.balance()).toBe('8.00');
});

test('a new card is checked as typed; declined, it is retried with another and neither is saved', async ({
  page,
  see,
  signedInAtStore,
}) => {
  const { ann, products } = await signedInAtStore();
  await openCheckout(page, ann, products);
  await see('card-number').fill('4242424242424241');
  await expect(see('card-number')).toHaveValue('4242 4242 4242 4241');
  await expect(see('card-number-error')).toContainText('Check the card number.');
  await typeCard(page, TEST_CARDS.declines.number);
  await see('checkout-place').click();

  await expect(see('order-time-left')).toContainText(/Your card was declined.*Time left to pay: 1[45]:\d\d/);
  await typeCard(page, TEST_CARDS.declines.number);
  await see('order-pay-again').click();
  await expect(see('payment-failure')).toContainText('Your card was declined');
  await expectAccessible(page);
  await typeCard(page, TEST_CARDS.pays.number);
  await see('order-pay-again').click();
  await expect(see('order-status')).toHaveText('Processing');
  await expect(see('order-payment')).toContainText(/Visa ending 4242.*Paid/);
  expect((await ok(ann.call('GET /cards'))).items).toEqual([]);
});

test('a request that never arrived is not sent again, and a lost reply or a reload lands on the one order', async ({
  page,
  see,
  signedInAtStore,
}) => {
  const { ann, products } = await signedInAtStore({ balance: '20.00' });
  const onNextOrder = (handle) => page.route('**/api/orders', handle, { times: 1 });
  await openCheckout(page, ann, products);

  let delayed;
  await onNextOrder((route) => {
    delayed = route.request();
    return route.abort();
  });
  await see('checkout-place').click();
  await expect(see('payment-failure')).toContainText('Nothing was charged');
  const late = await ann.call('POST /orders', {
    key: delayed.headers()['idempotency-key'],
    body: delayed.postDataJSON(),
  });
  expect(late.body.error.code).toBe('key_reused');

  await onNextOrder((route) => route.fetch().then(() => route.abort()));
  await see('checkout-place').click();
  await expect(see('order-status')).toHaveText('Processing');
  expect(await ordersOf(ann)).toHaveLength(1);

  await expect.poll(async () => (await ok(ann.call('GET /cart'))).items).toEqual([]);
  await openCheckout(page, ann, products);
  await onNextOrder((route) => route.fetch());
  await see('checkout-place').click();
  await expect.poll(() => ordersOf(ann)).toHaveLength(2);
  await page.reload();
  await expect(page).toHaveURL(`/order/${(await ordersOf(ann))[0].id}`);
  await expect(see('order-status')).toHaveText('Processing');
  await page.getByRole('tab', { name: 'Cart', exact: true }).click();
  await expect(page).toHaveURL(/\/cart$/);
  expect(await ann.balance()).toBe('12.00');
});

test('a closed store says so, a shop without cards hides them, and offline nothing can be paid', async ({
  page,
  context,
  see,
  shop,
  signedInAtStore,
}) => {
  const inThreeDays = new Date(Date.parse((await shop.advanceClock(0)).now) + 3 * 86_400_000);
  const openHours = { [inThreeDays.toUTCString().slice(0, 3).toLowerCase()]: [['09:00', '10:00']] };
  const { ann, products } = await signedInAtStore({ store: { openHours } });
  const config = await ok(shop.call('GET /config'));
  await page.route('**/api/config', (route) => route.fulfill({ json: { ...config, cardsEnabled: false } }));
  await openCheckout(page, ann, products);
  await expect(see('checkout-closed')).toContainText(/The store is closed now.*09:00/);
  await expect(see('payment-qr')).toBeChecked();
  await expect(see('payment-new')).toBeHidden();
  await expect(see('checkout-place')).toBeEnabled();

  await context.setOffline(true);
  await expect(see('checkout-screen')).toContainText('Checkout needs a connection');
  await expect(see('checkout-place')).toBeDisabled();
});
