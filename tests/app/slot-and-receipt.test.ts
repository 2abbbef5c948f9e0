import { fillCart } from '../support/fill-cart';
import { ok } from '../support/shop';
import { everyDay, slotsOf } from '../support/slots';
import { shop, signIn } from './support';
import { launch } from './support/accounts';

test('an order takes a slot, a note and substitutes; the store can be called, and the receipt shared', async () => {
  const slots = { pickup: { minutes: 60, capacity: 5, hours: everyDay(['10:00', '11:00']) } };
  const store = await shop.openStore([{}], { slots, phone: '+31 20 123 4567' });
  const ann = await shop.signUp({ balance: '10.00' });
  await fillCart(ann, store.products);
  await signIn(ann);
  const app = await launch('/cart');
  const dial = jest.spyOn(require('react-native').Linking, 'openURL').mockResolvedValue(true);
  const share = jest.spyOn(require('react-native').Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await app.tap('cart-checkout');
  await app.tap('checkout-slot');
  app.fireEvent.press((await app.screen.findAllByTestId('slot-day'))[2]);
  await app.tap('slot-time');
  await app.type('checkout-note', 'Ripe ones');
  app.fireEvent(await app.see('checkout-substitutes'), 'valueChange', true);
  await app.tap('checkout-place');
  expect(await app.see('order-time')).toHaveTextContent(/10:00–11:00/);
  const { start } = (await slotsOf(shop, store))[2];
  expect((await ok(ann.call('GET /orders'))).items).toMatchObject([
    { slot: { start }, note: 'Ripe ones', substitutes: true },
  ]);

  await app.tap('order-call');
  expect(dial).toHaveBeenCalledWith('tel:+31201234567');
  await app.tap('order-receipt');
  await app.tap('receipt-share');
  expect(share.mock.calls).toMatchObject([
    [{ message: expect.stringContaining('Total: €4.00') }, { subject: 'Receipt' }],
  ]);
});
