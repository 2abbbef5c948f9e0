import { newEmail, ok, PASSWORD } from '../support/shop';
import { expect, test } from './support';
import { expectAccessibleInLightAndDark, fillSignUp, signOut, storedInPage, submitSignIn } from './support/accounts';

async function reachVerify(page, email = newEmail()) {
  await page.goto('/sign-up');
  await fillSignUp(page, email);
  await page.getByTestId('sign-up-submit').click();
  await expect(page.getByTestId('code-sent-to')).toContainText(email.trim().toLowerCase());
  return email;
}

function watchVerifications(page) {
  const codes: string[] = [];
  page.on('request', (request) => request.url().endsWith('/auth/verify') && codes.push(request.postDataJSON().code));
  return codes;
}

/** The server carries out the next such request, and the page never hears of it. */
function loseNextReply(page, path) {
  return page.route(`**/api${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

test('acceptance 1: sign up', async ({ page, context, shop }) => {
  const email = newEmail();
  await page.goto('/');
  await expect(page.getByTestId('welcome-screen')).toContainText("supplier's cost");
  await expectAccessibleInLightAndDark(page);
  await page.getByTestId('welcome-sign-up').click();

  await page.getByTestId('sign-up-email').fill('ann@gmial.com');
  await page.getByTestId('sign-up-password').fill('short');
  await page.getByTestId('sign-up-submit').click();
  await expect(page.getByTestId('sign-up-name-error')).toHaveText('Fill in this field.');
  await expect(page.getByTestId('sign-up-password-error')).toHaveText('Use at least 8 characters.');
  await expectAccessibleInLightAndDark(page);
  await page.getByRole('button', { name: 'Did you mean ann@gmail.com?' }).click();
  await expect(page.getByTestId('sign-up-email')).toHaveValue('ann@gmail.com');

  await fillSignUp(page, ` ${email.toUpperCase()} `);
  await expect(page.getByTestId('sign-up-password-rule-met')).toBeVisible();
  await page.getByTestId('sign-up-password').fill('password123');
  await page.getByTestId('sign-up-submit').click();
  await expect(page.getByTestId('sign-up-password-error')).toContainText('too easy to guess');
  await page.getByTestId('sign-up-password').fill(PASSWORD);

  await page.getByTestId('sign-up-language').click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByTestId('sign-up-screen')).toHaveCSS('direction', 'rtl');
  await expect(page.getByTestId('sign-up-name')).toHaveValue('Ann Bakker');
  await page.getByTestId('sign-up-submit').click();
  await expect(page.getByTestId('code-input-boxes')).toHaveCSS('direction', 'ltr');
  await expect(page.getByTestId('code-input')).toBeFocused();

  const code = await shop.lastCode(email);
  const reply = page.waitForResponse('**/auth/verify');
  await page.keyboard.type(code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]));
  await expect(page.getByTestId('shop-screen')).toBeVisible();
  const { profile } = await ok(shop.call('POST /auth/login', { body: { email, password: PASSWORD } }));
  expect(profile).toMatchObject({ email, name: 'Ann Bakker', language: 'ar' });

  const [cookie] = await context.cookies();
  expect(cookie).toMatchObject({ httpOnly: true });
  expect((await (await reply).text()) + (await storedInPage(page))).not.toContain(cookie.value);
});

test('acceptance 2: wrong codes', async ({ page, shop }) => {
  await page.clock.install();
  const email = await reachVerify(page);
  const wrong = (await shop.lastCode(email)) === '111111' ? '222222' : '111111';
  const input = page.getByLabel('6-digit code');

  await input.fill(wrong.slice(0, 5));
  await page.getByTestId('code-submit').click();
  await expect(page.getByTestId('code-input-error')).toHaveText('Enter all 6 digits.');
  await input.click({ position: { x: 20, y: 20 } });
  await expect(input).toHaveJSProperty('selectionStart', 5);
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await input.fill(wrong);
    await expect(page.getByTestId('code-input-error')).toHaveText(`Wrong code. ${left} left.`);
  }
  await expectAccessibleInLightAndDark(page);
  await input.fill(wrong);
  await expect(page.getByTestId('code-locked')).toContainText('Ask for a new one');
  await page.reload();
  await expect(input).not.toBeEditable();
  await expectAccessibleInLightAndDark(page);

  for (const [seconds, state] of [
    [60, 'code-locked'],
    [600, 'code-expired'],
  ] as const) {
    await shop.advanceClock(seconds);
    await page.clock.fastForward(seconds * 1000);
    await expect(page.getByTestId(state)).toBeVisible();
    await page.getByRole('button', { name: 'Resend code' }).click();
    await expect(page.getByTestId('code-countdown')).toContainText('Resend in');
  }
  await input.fill(await shop.lastCode(email));
  await expect(page.getByTestId('shop-screen')).toBeVisible();
});

test('Verify keeps the form, survives a restart and a lost connection, and sends a pasted code once', async ({
  page,
  context,
  shop,
}) => {
  const sent = watchVerifications(page);
  const email = await reachVerify(page);
  await page.getByRole('button', { name: 'Change e-mail address' }).click();
  await expect(page.getByTestId('sign-up-password')).toHaveValue(PASSWORD);
  await page.getByTestId('sign-up-submit').click();
  await expect(page.getByTestId('code-countdown')).toBeVisible();

  await page.goto('/');
  await expect(page.getByTestId('code-sent-to')).toContainText(email);
  await expect(page).toHaveURL(/\/verify$/);
  expect(await storedInPage(page)).not.toContain(PASSWORD);
  const code = await shop.lastCode(email);

  await page.route('**/auth/verify', (route) => route.abort(), { times: 1 });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), `${code.slice(0, 3)} ${code.slice(3)}\n`);
  await page.getByTestId('code-input').pressSequentially('12');
  await page.keyboard.press('ControlOrMeta+V');
  await expect(page.getByTestId('code-input-error')).toContainText('Check your connection');
  expect(sent).toEqual([code]);
  await page.getByTestId('code-submit').click();
  await expect(page.getByTestId('shop-screen')).toBeVisible();
});

test('a sign-up is corrected within the minute, and outlives a lost reply to Resend and to the code', async ({
  page,
  shop,
}) => {
  await page.clock.install();
  const email = await reachVerify(page);
  await page.getByTestId('header-back').filter({ visible: true }).click();
  await page.getByTestId('sign-up-name').fill('Anna Bakker');
  await page.getByTestId('sign-up-password').fill('figs and dates 77');
  await page.getByTestId('sign-up-submit').click();
  await expect(page.getByTestId('code-countdown')).toBeVisible();

  await shop.advanceClock(600);
  await page.clock.fastForward(600_000);
  await loseNextReply(page, '/auth/resend');
  await page.getByTestId('code-resend').click();
  await expect(page.getByTestId('code-input-error')).toBeVisible();
  await page.getByTestId('code-resend').click();
  await expect(page.getByTestId('code-input')).toBeEditable();

  await loseNextReply(page, '/auth/verify');
  await page.getByTestId('code-input').fill(await shop.lastCode(email));
  await expect(page.getByTestId('code-input-error')).toContainText('Check your connection');
  await page.getByTestId('code-submit').click();
  await expect(page.getByText('Welcome, Anna Bakker.')).toBeVisible();
  await ok(shop.call('POST /auth/login', { body: { email, password: 'figs and dates 77' } }));
});

test('a guest who already has an account resets its password, and returns to Checkout with the cart', async ({
  page,
  shop,
}) => {
  const { email } = await shop.signUp();
  const { products } = await shop.openStore();
  await page.goto(`/product/${products[0].id}`);
  await page.getByTestId('product-add').click();
  await page.getByTestId('tab-cart').click();
  await page.getByTestId('cart-checkout').click();
  await page.getByTestId('sign-in-first').click();

  await shop.advanceClock(60);
  await page.getByTestId('welcome-sign-up').click();
  await fillSignUp(page, email);
  await page.getByTestId('sign-up-submit').click();
  await page.getByTestId('verify-sign-in').click();
  await expect(page.getByTestId('welcome-email')).toHaveValue(email);
  await submitSignIn(page, { email, password: 'not the password' });
  await expect(page.getByTestId('welcome-submit-failure')).toContainText('Wrong e-mail address or password.');
  await page.getByTestId('welcome-forgot').click();
  await expect(page.getByTestId('forgot-email')).toHaveValue(email);
  await page.getByTestId('forgot-submit').click();
  await expect(page.getByTestId('code-input')).toBeVisible();
  await loseNextReply(page, '/auth/reset/verify');
  await page.getByTestId('code-input').fill(await shop.lastCode(email));
  await expect(page.getByTestId('code-input-error')).toContainText('Check your connection');
  await page.getByTestId('code-submit').click();
  await page.getByTestId('reset-password').fill('figs and dates 77');
  await loseNextReply(page, '/auth/reset/complete');
  await page.getByTestId('reset-submit').click();
  await expect(page.getByTestId('reset-submit-failure')).toBeVisible();
  await page.getByTestId('reset-submit').click();

  await expect(page).toHaveURL(/\/checkout$/);
  await expect(page.getByTestId('sign-in-first')).toHaveCount(0);
  await expect(page.getByRole('tab', { name: 'Cart, 1 item' })).toBeVisible();
  await ok(shop.call('POST /auth/login', { body: { email, password: 'figs and dates 77' } }));
});

test('a sign-out made while the server is down wipes the browser at once, and is sent later', async ({
  page,
  context,
  shop,
  signIn,
}) => {
  const shopper = await shop.signUp();
  await signIn(shopper);
  await page.goto('/account');
  await page.getByTestId('account-profile').click();
  await page.getByTestId('header-back').click();
  await page.route('**/api/**', (route) => route.abort());
  await signOut(page);
  await expect(page.getByTestId('welcome-notice')).toContainText('You are signed out.');
  await expect(page.getByTestId('account-screen')).toHaveCount(0);
  expect(await storedInPage(page)).not.toContain(shopper.email);

  await page.unroute('**/api/**');
  await expect.poll(() => context.cookies()).toEqual([]);
  await submitSignIn(page, shopper);
  await expect(page.getByTestId('shop-screen')).toBeVisible();
});

test('a second tab follows a sign-in and a sign-out made in the first', async ({ page, context, shop }) => {
  const shopper = await shop.signUp();
  const otherTab = await context.newPage();
  await otherTab.goto('/account');
  await expect(otherTab.getByTestId('account-sign-in')).toBeVisible();
  await page.goto('/welcome');
  await submitSignIn(page, shopper);
  await expect(otherTab.getByTestId('account-email')).toHaveText(shopper.email);
  await signOut(page);
  await expect(otherTab.getByTestId('welcome-screen')).toBeVisible();
});

test("a guest sees the operator's name and terms, and whether a store delivers", async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Store Delivery demo' })).toBeVisible();
  await page.getByTestId('welcome-delivery').click();
  for (const [place, answer] of [
    ['Madrid', /Madrid is outside our delivery area.*pick up for free/],
    ['1012', /Yes, we deliver to 1012.*about €/],
  ] as const) {
    await page.getByTestId('place-search').fill(place);
    await page.getByTestId('place-result').filter({ hasText: place }).first().click();
    await expect(page.getByTestId('delivery-answer')).toContainText(answer);
  }
  await expectAccessibleInLightAndDark(page);
  await page.getByTestId('sheet-close').click();

  await page.getByTestId('welcome-sign-up').click();
  await expect(page.getByTestId('sign-up-screen')).toContainText('Store Delivery demo');
  await expect(page.getByTestId('sign-up-legal')).toHaveCount(0);
  await page.getByTestId('sign-up-terms').click();
  for (const path of [undefined, '/terms']) {
    if (path) await page.goto(path);
    await expect(page.getByRole('heading', { name: 'Ordering' })).toBeVisible();
    await expect(page.getByText('<script>alert(1)</script>')).toBeVisible();
    await expect(page.getByRole('link', { name: 'our rules' })).toBeVisible();
  }
});

test('an Arabic answer that starts with a Latin place name still reads from the right', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('preferences', '{"version":1,"state":{"language":"ar"}}'));
  await page.goto('/');
  await page.getByTestId('welcome-delivery').click();
  await page.getByTestId('place-search').fill('Madrid');
  await page.getByTestId('place-result').filter({ hasText: 'Madrid' }).first().click();
  await expect(page.getByTestId('delivery-answer').getByText('Madrid')).toHaveCSS('direction', 'rtl');
});

test("going from one address to another and back still takes the first one's code", async ({ page, shop }) => {
  const first = await reachVerify(page);
  const code = await shop.lastCode(first);
  await reachVerify(page);
  await reachVerify(page, first);
  await page.getByTestId('code-input').fill(code);
  await expect(page.getByTestId('shop-screen')).toBeVisible();
});

test('a reset reopens at its step after a restart, unless it was abandoned', async ({ page, shop }) => {
  const { email } = await shop.signUp();
  async function askForCode() {
    await page.goto('/');
    await page.getByTestId('welcome-forgot').click();
    await page.getByTestId('forgot-email').fill(email);
    await page.getByTestId('forgot-submit').click();
    await expect(page.getByTestId('code-sent-to')).toContainText(`If ${email} has an account`);
  }
  for (const leave of [() => page.goBack(), () => page.getByTestId('code-escape').click()]) {
    await askForCode();
    await leave();
    await expect(page.getByTestId('forgot-email')).toBeVisible();
  }
  await askForCode();
  await page.goto('/');
  await page.getByTestId('header-back').click();
  await expect(page.getByTestId('forgot-email')).toBeVisible();

  await askForCode();
  await page.getByTestId('code-input').fill(await shop.lastCode(email));
  await expect(page.getByTestId('reset-password')).toBeVisible();
  await page.goto('/');
  await page.getByTestId('reset-password').fill(PASSWORD);
  await page.getByTestId('reset-submit').click();
  await expect(page.getByTestId('reset-password-error')).toContainText('your current password');
  await page.getByTestId('reset-password').fill('figs and dates 77');
  await page.getByTestId('reset-submit').click();
  await expect(page.getByTestId('shop-screen')).toBeVisible();
  expect(await storedInPage(page)).not.toContain('resetToken');
});

test('a refusal to go on says how long to wait', async ({ page, shop }) => {
  const guess = { email: newEmail(), password: 'not the password' };
  for (let tries = 0; tries < 10; tries++) await shop.call('POST /auth/login', { body: guess });
  await page.goto('/');
  await submitSignIn(page, guess);
  await expect(page.getByTestId('welcome-submit-failure')).toContainText('Try again in 15 minutes.');
});
