import { fillCart } from '../support/fill-cart';
import { askForPayment, QR, shopperAndApples, testCard } from '../support/money';
import { CARD_THAT_PAYS, ok } from '../support/shop';
import { device, shop, signIn } from './support';
import { launch, launchWithBiometrics, storedOnDevice, timesSent } from './support/accounts';

const ordersOf = async (shopper) => (await ok(shopper.call('GET /orders'))).items;

/** Tells the running app that it went to the background or came back. */
function setAppState(state) {
  const { addEventListener } = require('react-native').AppState;
  for (const [type, listener] of [...addEventListener.mock.calls]) if (type === 'change') listener(state);
}

test('a new card pays and leaves nothing on the device; each status is then notified, also after the background', async () => {
  const { ann, apples } = await shopperAndApples(shop);
  await fillCart(ann, [apples]);
  await signIn(ann);
  const app = await launch('/cart');
  await app.tap('cart-checkout');
  await app.type('card-number', CARD_THAT_PAYS);
  await app.type('card-expiry', '1298');
  await app.type('card-cvc', '7391');
  app.fireEvent(await app.see('card-save'), 'valueChange', true);
  await app.tap('checkout-place');
  expect(await app.see('order-status')).toHaveTextContent('Processing');

  await app.see('notification-offer');
  expect(device.permissions.notifications.timesAsked).toBe(0);
  app.fireEvent.press(app.screen.getByRole('button', { name: 'Turn on notifications' }));
  await app.waitFor(() => expect(device.permissions.notifications.status).toBe('granted'));

  const [order] = await ordersOf(ann);
  await ok(shop.moveOrder(order, 'Confirmed'));
  await app.see('order-step-Confirmed');
  await app.waitFor(() => expect(device.notifications).toHaveLength(1));
  await app.tap('tab-shop');
  setAppState('background');
  await ok(shop.moveOrder(order, 'ReadyForPickup'));
  setAppState('active');
  await app.waitFor(() => expect(device.notifications).toHaveLength(2));
  expect(device.notifications[1].body).toBe(`Order ${order.number}: Ready for pickup`);
  await app.tapNotification();
  expect(app.pathname()).toBe(`/order/${order.id}`);

  await app.waitFor(() => expect(storedOnDevice()).toContain('tokenRef'));
  expect(storedOnDevice()).not.toMatch(/4242 ?4242|"7391\\/);
});

test('killed in the middle of paying, the app lands on the one order; declined notifications leave toasts', async () => {
  device.permissions.notifications.answer = 'denied';
  const { ann, apples } = await shopperAndApples(shop, '20.00');
  await fillCart(ann, [apples]);
  await signIn(ann);
  let app = await launch('/cart');
  const network = globalThis.fetch;
  globalThis.fetch = (url, init) =>
    network(url, init).then((reply) => (String(url).endsWith('/api/orders') ? new Promise(() => {}) : reply));
  await app.tap('cart-checkout');
  await app.tap('checkout-place');
  await app.waitFor(async () => expect(await ordersOf(ann)).toHaveLength(1));

  app = await launch();
  const [order] = await ordersOf(ann);
  await app.see('order-status');
  expect(app.pathname()).toBe(`/order/${order.id}`);
  expect(timesSent('POST /api/orders')).toBe(1);
  await app.waitFor(async () => expect((await ok(ann.call('GET /cart'))).items).toEqual([]));

  app.fireEvent.press(await app.screen.findByRole('button', { name: 'Turn on notifications' }));
  await app.waitFor(() => expect(device.permissions.notifications.status).toBe('denied'));
  await ok(shop.moveOrder(order, 'Confirmed'));
  await app.screen.findByText(`Order ${order.number}: Confirmed`);
  expect(device.notifications).toEqual([]);
});

test("a store's scanned request is confirmed by biometrics, and a pay-code by the PIN when they fail", async () => {
  const { ann, apples } = await shopperAndApples(shop, '20.00');
  const order = await ok(ann.order(apples, { payment: QR }));
  const { qr } = await askForPayment(shop, { storeId: apples.storeId, amount: '6.50' });
  device.permissions.camera.status = 'granted';
  await signIn(ann);
  const app = await launchWithBiometrics(ann);
  await app.open('/scanner');
  await app.see('scanner-camera');
  await app.scan(qr);
  const { prompts } = device.biometrics;
  await app.tap('qr-pay');
  await app.screen.findByText('Payment complete');
  expect(device.biometrics.prompts).toBe(prompts + 1);
  expect(await ann.balance()).toBe('13.50');

  device.biometrics.succeeds = false;
  await app.open(`/qr-pay?order=${order.id}`);
  await app.tap('qr-show');
  await app.givePassword(ann.password);
  await app.type('pin-new', '481516');
  await app.screen.findByText(/again|repeat/i);
  await app.type('pin-new', '481516');
  await app.tap('qr-another');
  await app.tap('qr-show');
  await app.type('pin-input', '000000');
  expect(await app.see('pin-input-error')).toHaveTextContent('Wrong PIN. 4 tries left.');
  await app.tap('pin-forgot');
  await app.see('proof-password');
  await app.tap('sheet-close');
  expect(app.screen.queryByTestId('pay-code')).toBeNull();
  await app.tap('qr-show');
  await app.type('pin-input', '481516');
  const { value } = (await app.see('pay-code')).findByProps({ size: 200 }).props;
  await ok(shop.staff('POST /staff/pay-codes/redeem', { body: { code: value } }));
  await app.screen.findByText('View order');
  expect(await ann.balance()).toBe('9.50');
});

test("3-D Secure opens in the phone's browser, and a top-up that is approved after a restart is announced", async () => {
  const ann = await shop.signUp();
  await testCard(ann, 'needsChallenge');
  await signIn(ann);
  let app = await launch('/top-up?amount=10');
  const openURL = jest.spyOn(require('react-native').Linking, 'openURL').mockResolvedValue(true);
  await app.tap('top-up-submit');
  await app.screen.findByText(/Your bank asks you to confirm/);

  app = await launch();
  await fetch(openURL.mock.calls[0][0] as string, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: 'outcome=approve',
  });
  await app.screen.findByText('€10.00 added to your wallet');
});
