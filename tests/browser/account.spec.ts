import { newEmail, ok } from '../support/shop';
import { expect, expectAccessible, test } from './support';
import { submitSignIn } from './support/accounts';

const DARK_PAGE = 'rgb(31, 21, 18)';

test('profile, e-mail address and password are changed from Account', async ({ page, shop, signIn }) => {
  const shopper = await shop.signUp();
  const email = newEmail();
  await signIn(shopper);
  await page.goto('/account');

  await page.getByTestId('account-profile').click();
  await page.getByTestId('profile-name').fill('Ann de Vries');
  await page.getByTestId('profile-phone').fill('12');
  await page.getByTestId('profile-submit').click();
  await expect(page.getByTestId('profile-phone-error')).toContainText('country code');
  await page.getByTestId('profile-phone').fill('+31 6 12345678');
  await page.getByTestId('profile-submit').click();
  await expect(page.getByRole('heading', { name: 'Ann de Vries' })).toBeVisible();

  await page.getByTestId('account-change-email').click();
  await page.getByTestId('change-email-address').fill(email);
  await page.getByTestId('change-email-password').fill(shopper.password);
  await page.getByTestId('change-email-submit').click();
  await expect(page.getByTestId('code-sent-to')).toContainText(email);
  await page.goto('/');
  await page.getByTestId('code-input').fill(await shop.lastCode(email));
  await expect(page.getByTestId('account-email')).toHaveText(email);

  await page.getByTestId('account-change-password').click();
  await page.getByTestId('change-password-current').fill('not the password');
  await page.getByTestId('change-password-new').fill('figs and dates 77');
  await page.getByTestId('change-password-submit').click();
  await expect(page.getByTestId('change-password-current-error')).toHaveText('Wrong password.');
  await page.getByTestId('change-password-current').fill(shopper.password);
  await page.getByTestId('change-password-submit').click();
  await expect(page).toHaveURL('/account');
  const { profile } = await ok(shop.call('POST /auth/login', { body: { email, password: 'figs and dates 77' } }));
  expect(profile).toMatchObject({ name: 'Ann de Vries', phone: '+31612345678' });
});

test('language and theme work for a guest, and follow the profile between devices', async ({ page, shop }) => {
  const shopper = await shop.signUp({ language: 'de' });
  const saved = () => ok(shopper.call('GET /profile'));
  await page.goto('/theme');
  await page.getByTestId('theme-dark').click();
  await expect(page.getByTestId('theme-screen')).toHaveCSS('background-color', DARK_PAGE);
  await page.getByTestId('header-back').click();
  await page.getByTestId('account-sign-in').click();
  await submitSignIn(page, shopper);
  await expect(page.getByTestId('account-language')).toContainText('Deutsch');

  await page.getByTestId('account-language').click();
  for (const language of ['fr', 'de', 'nl']) await page.getByTestId(`language-${language}`).click();
  await expect.poll(saved).toMatchObject({ language: 'nl' });

  await ok(shopper.call('PATCH /profile', { body: { theme: 'dark' } }));
  await page.reload();
  await expect(page.getByTestId('language-screen')).toHaveCSS('background-color', DARK_PAGE);
  await expect(page.getByTestId('language-nl')).toBeChecked();
});

test('the FAQ is searched despite typos and read offline, and a ticket keeps its text until it is sent', async ({
  page,
  shop,
  signIn,
}) => {
  const shopper = await shop.signUp({ balance: '20.00' });
  const order = await ok(shopper.order((await shop.openStore()).products[0]));
  await signIn(shopper);
  await page.goto('/support');
  await expect.poll(() => page.evaluate(() => localStorage.queries)).toContain('When do I get my refund?');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await page.getByLabel('Search the questions').fill('where is my refnd');
  await expect(page.getByTestId('faq-question').first()).toContainText('When do I get my refund?');
  await page.getByTestId('faq-question').first().click();
  await expect(page.getByTestId('faq-answer')).toContainText('Wallet refunds are instant.');
  await expectAccessible(page);

  await page.getByTestId('support-write').click();
  await page.getByTestId('ticket-subject').fill('Bruised apples');
  await page.getByTestId('ticket-message').fill('Two were <b>bruised</b>.');
  await page.getByTestId('ticket-submit').click();
  await expect(page.getByTestId('ticket-submit-failure')).toContainText('Check your connection');
  await page.unroute('**/api/**');
  await page.getByTestId('ticket-order').click();
  await page.getByRole('radio', { name: order.number }).click();
  await page.getByTestId('ticket-submit').click();
  await expect(page.getByTestId('ticket')).toContainText('Two were <b>bruised</b>.');

  const [ticket] = (await ok(shopper.call('GET /support/tickets'))).items;
  expect(ticket.orderId).toBe(order.id);
  await ok(shop.staff(`POST /staff/tickets/${ticket.id}/answer`, { body: { answer: 'Sorry. Two more are on us.' } }));
  await page.getByTestId('support-section-questions').click();
  await page.getByTestId('support-section-messages').click();
  await expect(page.getByTestId('ticket')).toContainText('Sorry. Two more are on us.');
});

test('saving a name keeps the phone number that another device has just saved', async ({ page, shop, signIn }) => {
  const shopper = await shop.signUp();
  await signIn(shopper);
  await page.goto('/profile');
  await page.getByTestId('profile-name').fill('Ann de Vries');
  await ok(shopper.call('PATCH /profile', { body: { phone: '+31612345678' } }));
  await page.getByTestId('profile-submit').click();
  await expect(page).toHaveURL('/account');
  expect(await ok(shopper.call('GET /profile'))).toMatchObject({ name: 'Ann de Vries', phone: '+31612345678' });
});

test('other devices are seen, and signed out one by one or all at once', async ({ page, shop, signIn }) => {
  const shopper = await shop.signUp();
  const { email, password } = shopper;
  await ok(shop.call('POST /auth/login', { body: { email, password, device: 'Pixel 8' } }));
  await signIn(shopper);
  await page.goto('/account');
  await page.getByTestId('account-devices').click();
  const devices = page.getByTestId('device');
  await devices.filter({ hasText: 'Pixel 8' }).getByRole('button', { name: 'Sign out' }).click();
  await page.getByTestId('dialog-confirm').click();
  await expect(devices).toHaveCount(2);
  await ok(shopper.call('GET /profile'));
  await page.getByTestId('devices-sign-out-others').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(devices).toHaveText([/This device/]);
  expect((await shopper.call('GET /profile')).status).toBe(401);
});
