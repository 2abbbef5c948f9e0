import { readFile } from 'node:fs/promises';
import { ok } from '../support/shop';
import { expect, test } from './support';
import { expectAccessibleInLightAndDark, storedInPage, submitSignIn } from './support/accounts';

async function askForCode(page, shop, { email }) {
  await page.getByLabel('Type DELETE to confirm').fill(' delete ');
  await page.getByTestId('deletion-submit').click();
  await expect(page.getByTestId('code-sent-to')).toContainText(email);
  return shop.lastCode(email);
}

test('acceptance 12: delete account', async ({ page, context, shop, signIn }) => {
  const shopper = await shop.signUp({ name: 'Zebedee Quill', balance: '20.00' });
  await shopper.addAddress(1);
  const { products } = await shop.openStore();
  const order = await ok(shopper.order(products[0]));
  await signIn(shopper);
  await page.goto(`/product/${products[0].id}`);
  await page.getByTestId('product-add').click();
  await page.getByTestId('tab-account').click();
  await page.getByTestId('account-delete').click();

  await expect(page.getByTestId('deletion-blocked')).toContainText('Finish or cancel your active orders first.');
  await expect(page.getByTestId('deletion-submit')).toHaveCount(0);
  await expectAccessibleInLightAndDark(page);
  await page.getByTestId('deletion-order').click();
  await expect(page).toHaveURL(`/order/${order.id}`);
  const stillBlocked = page.waitForResponse('**/api/account/deletion');
  await page.getByRole('button', { name: 'Back' }).click();
  await stillBlocked;
  await ok(shopper.call(`POST /orders/${order.id}/cancel`));

  await expect(page.getByTestId('deletion-submit')).toBeDisabled();
  await expect(page.getByTestId('deletion-erased')).toContainText('1 address · 1 card');
  await expect(page.getByTestId('deletion-kept')).toContainText('1 order · 3 wallet transactions');
  await expect(page.getByTestId('deletion-balance')).toContainText('€20.00 to Visa ending 4242');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8')).profile.name).toBe('Zebedee Quill');

  await page.getByTestId('deletion-word').fill('DELETE');
  await expectAccessibleInLightAndDark(page);
  await context.setOffline(true);
  await expect(page.getByTestId('deletion-submit')).toBeDisabled();
  await context.setOffline(false);
  const code = await askForCode(page, shop, shopper);
  await expectAccessibleInLightAndDark(page);
  await page.getByTestId('code-input').fill(code);

  await expect(page.getByTestId('welcome-notice')).toContainText('Your account has been deleted.');
  await expect(page.getByRole('tab', { includeHidden: true })).toHaveCount(0);
  await expect.poll(() => context.cookies()).toEqual([]);
  await submitSignIn(page, shopper);
  await expect(page.getByTestId('welcome-submit-failure')).toContainText('Wrong e-mail address or password.');
  expect(await storedInPage(page)).not.toMatch(
    new RegExp([shopper.id, shopper.email, 'Zebedee', products[0].id].join('|')),
  );
});

test('a deletion whose reply is lost still ends on Welcome, even after a restart', async ({ page, shop, signIn }) => {
  const shopper = await shop.signUp();
  await signIn(shopper);
  await page.goto('/account-deletion');
  const code = await askForCode(page, shop, shopper);
  await page.route('**/api/**', async (route) => {
    if (route.request().method() === 'DELETE') await route.fetch();
    await route.abort();
  });
  await page.getByTestId('code-input').fill(code);
  await expect(page.getByTestId('deletion-unanswered')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('deletion-unanswered')).toBeVisible();
  await page.unroute('**/api/**');
  await expect(page.getByTestId('welcome-notice')).toContainText('Your account has been deleted.');
  expect(await storedInPage(page)).not.toContain(shopper.email);
});

test('a deletion is confirmed on Welcome when the order stream hears of it before any reply', async ({
  page,
  shop,
  signIn,
}) => {
  const shopper = await shop.signUp();
  await signIn(shopper);
  await page.setViewportSize({ width: 320, height: 480 });
  await page.goto('/account-deletion');
  const code = await askForCode(page, shop, shopper);
  await expect(page.getByText('This is the last step.')).toBeInViewport({ ratio: 1 });
  await page.route('**/api/account', (route) => route.fetch());
  await page.getByTestId('code-input').fill(code);
  await expect(page.getByTestId('welcome-notice')).toContainText('Your account has been deleted.');
});

test('a request made on the web page shows in Account, and can be withdrawn', async ({ page, shop, signIn }) => {
  const shopper = await shop.signUp({ balance: '20.00' });
  await ok(shopper.order((await shop.openStore()).products[0]));
  await signIn(shopper);
  await page.goto('/account-deletion');
  await page.getByTestId('deletion-request-page').click();
  await page.getByLabel('E-mail address of your account').fill(shopper.email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(await shop.lastCode(shopper.email));
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete when my orders end' }).click();
  await page.getByRole('heading', { name: 'Your account will be deleted' }).waitFor();

  await page.goto('/account');
  await page.getByRole('button', { name: 'Withdraw the request' }).click();
  await expect(page.getByTestId('deletion-pending')).toHaveCount(0);
  expect((await ok(shopper.call('GET /profile'))).deletionRequestedAt).toBeNull();
});

test('with an active order the app can wait for it, and the code step survives a restart', async ({
  page,
  shop,
  signIn,
}) => {
  const shopper = await shop.signUp({ balance: '20.00' });
  const order = await ok(shopper.order((await shop.openStore()).products[0]));
  await signIn(shopper);
  await page.goto('/account-deletion');
  await page.getByTestId('deletion-later').click();
  await askForCode(page, shop, shopper);
  await page.getByRole('button', { name: 'Keep my account' }).click();
  await page.getByTestId('account-delete').click();
  await page.getByTestId('deletion-later').click();
  const code = await askForCode(page, shop, shopper);

  await page.goto('/');
  await expect(page.getByText('deleted as soon as your orders end')).toBeVisible();
  await page.getByTestId('code-input').fill(code);
  await expect(page.getByTestId('deletion-screen').getByTestId('deletion-pending')).toBeVisible();
  await ok(shopper.call(`POST /orders/${order.id}/cancel`));
  await shop.advanceClock(15);
  await expect(page.getByTestId('welcome-notice')).toContainText('Your account has been deleted.');
});
