import { askForPayment, shopperAndApples } from '../support/money';
import { ok } from '../support/shop';
import { paymentCodeToType } from '../../core/rules/scanned-code';
import { device, shop, signIn } from './support';
import { launch } from './support/accounts';

const isAndroid = require('react-native').Platform.OS === 'android';

function modalsAround(element) {
  const { Modal } = require('react-native');
  const modals = [];
  for (let parent = element; parent; parent = parent.parent) if (parent.type === Modal) modals.push(parent);
  return modals;
}

async function openPasswordSheet() {
  const { ann, apples } = await shopperAndApples(shop, '20.00');
  const order = await ok(ann.order(apples, { payment: { method: 'qr' } }));
  await signIn(ann);
  const app = await launch(`/qr-pay?order=${order.id}`);
  await app.tap('qr-show');
  return { app, field: await app.see('proof-password') };
}

test("a sheet's field takes focus once its window can raise the keyboard", async () => {
  const { app, field } = await openPasswordSheet();
  const { focus } = require('react-native').TextInput.prototype;
  if (isAndroid) expect(focus).not.toHaveBeenCalled();
  modalsAround(field)[0].props.onShow();
  await app.waitFor(() => expect(focus).toHaveBeenCalledTimes(1));
});

test('a dialog raised over a sheet is drawn inside it, the only place where iOS shows one', async () => {
  const { app } = await openPasswordSheet();
  const answer = require('@/state/dialog').confirm({ title: 'Go on?', confirmLabel: 'Yes' });
  expect(modalsAround(await app.see('dialog'))).toHaveLength(2);
  await app.tap('dialog-confirm');
  expect(await answer).toBe(true);
});

test('a screen stays clear of the keyboard, on Android also of one that was up before it opened', async () => {
  const app = await launch('/welcome');
  await app.see('welcome-screen');
  const { DeviceEventEmitter } = require('react-native');
  const tell = (event) =>
    app.act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 300 } }));
  await tell('keyboardDidShow');
  await app.open('/sign-up');
  const screen = await app.see('sign-up-screen');
  app.fireEvent(screen, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } });
  if (!isAndroid) await tell('keyboardWillShow');
  await app.waitFor(() => expect(screen).toHaveStyle({ paddingBottom: 300 }));
  await tell(isAndroid ? 'keyboardDidHide' : 'keyboardWillHide');
  await app.waitFor(() => expect(screen).toHaveStyle({ paddingBottom: 0 }));
});

test('the code field keeps its caret, without which Android offers no Paste', async () => {
  const app = await launch('/forgot-password');
  await app.type('forgot-email', (await shop.signUp()).email);
  await app.tap('forgot-submit');
  const { props } = await app.see('code-input');
  expect([props.caretHidden, props.contextMenuHidden, props.cursorColor]).toEqual([
    undefined,
    undefined,
    'transparent',
  ]);
});

test("a store's request opens from the phone's own camera, and can be typed with ours declined", async () => {
  const store = await shop.openStore();
  const linked = await askForPayment(shop, { storeId: store.id, amount: '6.50' });
  const typed = await askForPayment(shop, { storeId: store.id, amount: '7.25' });
  await signIn(await shop.signUp({ balance: '20.00' }));
  device.permissions.camera.answer = 'denied';
  const app = await launch(require('../../app/+native-intent').redirectSystemPath({ path: linked.qr }));
  expect(await app.screen.findAllByText(/6\.50/)).not.toHaveLength(0);

  await app.open('/scanner');
  await app.tap('scanner-allow');
  await app.type('scanner-code', paymentCodeToType(typed.reference));
  await app.tap('scanner-find');
  expect(await app.screen.findAllByText(/7\.25/)).not.toHaveLength(0);
});
