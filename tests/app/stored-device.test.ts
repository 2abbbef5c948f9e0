import { readdirSync, readFileSync } from 'node:fs';
import { device } from './support';
import { launch } from './support/accounts';

// Each folder holds what that release left on a phone that had gone offline. Never regenerate one.
const RELEASES = 'tests/fixtures/releases';

test.each(readdirSync(RELEASES))('what release %s stored on the phone opens whole, offline', async (release) => {
  const { storage, secureStore, orderNumber } = JSON.parse(readFileSync(`${RELEASES}/${release}/device.json`, 'utf8'));
  // As if it was saved just now, since an old cache is rightly dropped.
  storage.queries.timestamp = Date.now();
  device.storage = new Map(Object.entries(storage).map(([key, value]) => [key, JSON.stringify(value)]));
  device.secureStore = new Map(Object.entries(secureStore));
  device.online = false;

  const app = await launch('/orders');
  expect(await app.screen.findByText(new RegExp(orderNumber))).toBeOnTheScreen();
  expect(await app.screen.findByText('Offline')).toBeOnTheScreen();
  app.fireEvent.press(app.screen.getAllByTestId('order-card')[0]);
  expect(await app.see('order-final-total')).toHaveTextContent(/^€\d/);
  await app.open('/cart');
  expect(await app.see('cart-summary')).toHaveTextContent(/€1\.29/);

  expect(require('@/state/session').useSession.getState().profile.email).toBe('ann@example.test');
  expect(require('@/state/cart').useCart.getState().queue).toMatchObject([{ type: 'set', line: { qty: 1 } }]);
  expect(require('@/state/preferences').usePreferences.getState().theme).toBe('dark');
  await app.waitFor(() => expect(require('@/state/place').usePlace.getState().place?.name).toBe('Amsterdam'));
  expect(device.secureStore.has('refresh-token')).toBe(true);
});
