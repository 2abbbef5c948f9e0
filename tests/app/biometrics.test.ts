import { newEmail, ok, PASSWORD } from '../support/shop';
import { device, shop, signIn } from './support';
import { launch, launchWithBiometrics, storedOnDevice } from './support/accounts';

test('sign-up offers biometrics, which then unlock, fall back to the password, and turn off when they change', async () => {
  const email = newEmail();
  let app = await launch();
  await app.tap('welcome-sign-up');
  await app.type('sign-up-name', 'Ann');
  await app.type('sign-up-email', email);
  await app.type('sign-up-password', PASSWORD);
  await app.tap('sign-up-submit');
  await app.see('code-input');
  await app.type('code-input', await shop.lastCode(email));
  await app.tap('dialog-confirm');
  await app.screen.findByText('Biometric unlock is on.');
  expect(app.pathname()).toBe('/shop');
  expect(device.secureStore.get('biometric-secret')?.guarded).toBe(true);
  expect(JSON.stringify([...device.storage])).not.toContain(device.secureStore.get('refresh-token')!.value);
  expect(storedOnDevice()).not.toContain(PASSWORD);

  app = await launch();
  await app.see('shop-screen');

  device.biometrics = { enrolled: true, succeeds: false, prompts: 0 };
  app = await launch();
  await app.waitFor(() => expect(device.biometrics.prompts).toBe(1));
  await expect(require('@/api/client').callSignedIn('GET /profile')).rejects.toThrow('not_signed_in');
  await app.type('welcome-password', PASSWORD);
  await app.tap('welcome-submit');
  await app.see('shop-screen');
  expect(device.secureStore.has('biometric-secret')).toBe(true);

  device.secureStore.delete('biometric-secret');
  // A second start must not find the sign-in unguarded.
  for (let starts = 0; starts < 2; starts++) {
    app = await launch();
    expect(await app.see('welcome-notice')).toHaveTextContent(/biometric unlock has been turned off/);
    expect(app.screen.queryByTestId('welcome-unlock')).toBeNull();
  }
  await app.type('welcome-password', PASSWORD);
  await app.tap('welcome-submit');
  await app.tap('tab-account');
  // Android's switch has its own name for the value.
  const { value, on } = (await app.see('account-biometrics')).props;
  expect(value ?? on).toBe(false);
});

test('the toggle needs the password and the prompt, and the profile records it', async () => {
  const shopper = await shop.signUp();
  const enabled = async () => (await ok(shopper.call('GET /profile'))).biometricEnabled;
  await signIn(shopper);
  const app = await launchWithBiometrics(shopper);
  expect(await enabled()).toBe(true);
  app.fireEvent(await app.see('account-biometrics'), 'valueChange', false);
  await app.waitFor(async () => expect(await enabled()).toBe(false));

  device.biometrics.succeeds = false;
  app.fireEvent(await app.see('account-biometrics'), 'valueChange', true);
  await app.givePassword('not the password');
  expect(await app.see('proof-password-error')).toHaveTextContent('Wrong password.');
  await app.givePassword(shopper.password);
  await app.screen.findByText(/biometric unlock stays off/);
  await app.waitFor(async () => expect(await enabled()).toBe(false));
  expect(device.secureStore.has('biometric-secret')).toBe(false);
});

test('the data is shared and the account deleted by biometrics, and the phone keeps nothing', async () => {
  const shopper = await shop.signUp();
  await signIn(shopper);
  const app = await launchWithBiometrics(shopper);
  await app.tap('account-delete');
  await app.tap('deletion-download');
  await app.waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(JSON.parse(device.files.get(device.sharedFiles[0])!).profile.email).toBe(shopper.email);
  await app.tap('deletion-request-page');
  expect(device.openedLinks).toEqual([expect.stringMatching(/^http.*\/delete-account\?lang=en$/)]);

  await app.type('deletion-word', 'Delete');
  device.biometrics = { enrolled: true, succeeds: false, prompts: 0 };
  await app.tap('deletion-submit');
  await app.waitFor(() => expect(device.biometrics.prompts).toBe(1));
  await ok(shopper.call('GET /profile'));

  const clearPictures = jest.spyOn(require('expo-image').Image, 'clearDiskCache');
  device.biometrics.succeeds = true;
  await app.tap('deletion-submit');
  expect(await app.see('welcome-notice')).toHaveTextContent(/Your account has been deleted/);
  expect((await shopper.call('GET /profile')).status).toBe(401);
  await app.waitFor(() => expect(device.secureStore.size + device.files.size).toBe(0));
  expect(clearPictures).toHaveBeenCalled();
  expect(storedOnDevice()).not.toMatch(new RegExp(`${shopper.id}|${shopper.email}`));
});

test('a PIN is set with the password, and five wrong tries erase it even across a restart', async () => {
  const shopper = await shop.signUp();
  const tryPin = (pin: string) => require('@/queries/device-proof').proveByPin(pin);
  await signIn(shopper);
  const app = await launch('/pin');
  await app.givePassword(shopper.password);
  for (const pin of ['246810', '246811']) await app.type('pin-new', pin);
  expect(await app.see('pin-new-error')).toHaveTextContent(/were different/);
  for (const pin of ['246810', '٢٤٦٨١٠']) await app.type('pin-new', pin);
  await app.screen.findByText('Your PIN is set.');

  expect(await tryPin('000000')).toEqual({ triesLeft: 4 });
  expect(await tryPin('246810')).toEqual({ deviceSecret: expect.any(String) });
  for (const triesLeft of [4, 3, 2]) expect(await tryPin('000000')).toEqual({ triesLeft });
  await (await launch('/theme')).see('theme-screen');
  for (const triesLeft of [1, 0]) expect(await tryPin('000000')).toEqual({ triesLeft });
  expect(await tryPin('246810')).toEqual({ triesLeft: 0 });
  expect(device.secureStore.has('pin')).toBe(false);
});
