import { otherThan } from '../support/accounts';
import { newEmail, PASSWORD } from '../support/shop';
import { device, shop } from './support';
import { launch, storedOnDevice, timesSent } from './support/accounts';

test('a killed app reopens on Verify, says and buzzes a wrong code, renews an expired one and leads to Sign in', async () => {
  const email = newEmail();
  let app = await launch('/sign-up');
  await app.type('sign-up-name', 'Ann');
  await app.type('sign-up-email', email);
  await app.type('sign-up-password', PASSWORD);
  await app.tap('sign-up-submit');
  await app.see('code-countdown');
  expect(storedOnDevice()).not.toContain(PASSWORD);

  app = await launch();
  const spoken = jest.spyOn(require('react-native').AccessibilityInfo, 'announceForAccessibility');
  const felt = jest.spyOn(require('@/platform/haptics'), 'playHaptic');
  await app.type('code-input', otherThan(await shop.lastCode(email)));
  await app.waitFor(() => expect(spoken).toHaveBeenCalledWith('Wrong code. 4 tries left.'));
  expect(felt).toHaveBeenCalledWith('danger');

  await shop.advanceClock(600);
  const stored = JSON.parse(device.storage.get('code-attempts')!);
  stored.state.signUp.resendAt -= 600_000;
  stored.state.signUp.expiresAt -= 600_000;
  device.storage.set('code-attempts', JSON.stringify(stored));
  app = await launch();
  await app.see('code-expired');
  await app.tap('code-resend');
  await app.see('code-countdown');

  await app.tap('verify-sign-in');
  await app.waitFor(() => expect(app.screen.getByTestId('welcome-email')).toHaveDisplayValue(email));
  expect(timesSent('POST /api/auth/verify')).toBe(1);
});

test('a reset token waits in the secure store through a restart, and goes once it is used', async () => {
  const { email } = await shop.signUp();
  let app = await launch('/forgot-password');
  await app.type('forgot-email', email);
  await app.tap('forgot-submit');
  await app.see('code-countdown');
  await app.type('code-input', await shop.lastCode(email));
  await app.see('reset-password');
  const { resetToken } = require('@/state/code-attempts').useCodeAttempts.getState().reset;
  expect(JSON.stringify([...device.secureStore])).toContain(resetToken);
  expect(JSON.stringify([...device.storage])).not.toContain(resetToken);

  app = await launch();
  await app.type('reset-password', 'figs and dates 77');
  await app.tap('reset-submit');
  await app.see('shop-screen');
  await app.waitFor(() => expect(storedOnDevice()).not.toContain(resetToken));
});
