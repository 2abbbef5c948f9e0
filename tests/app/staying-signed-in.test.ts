import { ok } from '../support/shop';
import { device, shop, signIn } from './support';
import { launch, storedOnDevice, timesSent } from './support/accounts';

const refreshToken = () => device.secureStore.get('refresh-token')?.value;
const readProfile = () => require('@/api/client').callSignedIn('GET /profile');

test('five 401s share one refresh, a refresh lost twice signs nobody out, and 30 idle days do', async () => {
  const shopper = await shop.signUp();
  await signIn(shopper);
  const app = await launch('/theme');
  await app.see('theme-screen');
  await readProfile();

  await shop.advanceClock(11 * 60);
  device.requests.length = 0;
  const profiles = await Promise.all(Array.from({ length: 5 }, readProfile));
  expect(profiles.map(({ id }) => id)).toEqual(Array(5).fill(shopper.id));
  expect(timesSent('POST /api/auth/refresh')).toBe(1);

  await shop.advanceClock(11 * 60);
  const phoneFetch = globalThis.fetch;
  globalThis.fetch = async (url, init) => {
    const reply = await phoneFetch(url, init);
    if (String(url).endsWith('/auth/refresh')) throw new TypeError('Network request failed');
    return reply;
  };
  for (let lost = 0; lost < 2; lost++) await expect(readProfile()).rejects.toThrow('unreachable');
  globalThis.fetch = phoneFetch;
  expect((await readProfile()).id).toBe(shopper.id);

  await shop.advanceClock(31 * 24 * 3600);
  await expect(readProfile()).rejects.toThrow('not_signed_in');
  expect(await app.see('welcome-notice')).toHaveTextContent(/Your sign-in has ended/);
  await app.waitFor(() => expect(refreshToken()).toBeUndefined());
});

test('an offline start is signed in, and an offline sign-out wipes the phone and is sent later', async () => {
  const shopper = await shop.signUp();
  await signIn(shopper);
  const token = refreshToken();
  device.online = false;
  const app = await launch('/account');
  expect(await app.see('account-email')).toHaveTextContent(shopper.email);
  await app.screen.findByText('Offline');

  await app.tap('account-sign-out');
  await app.tap('dialog-confirm');
  expect(await app.see('welcome-notice')).toHaveTextContent(/You are signed out/);
  await app.waitFor(() => expect(storedOnDevice()).not.toContain(shopper.id));
  expect(refreshToken()).toBeUndefined();

  await app.setOnline(true);
  await app.waitFor(() => expect(device.secureStore.size).toBe(0));
  expect((await shop.call('POST /auth/refresh', { body: { refreshToken: token } })).status).toBe(401);
  await ok(shopper.call('GET /profile'));
});
