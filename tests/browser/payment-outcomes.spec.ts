import { askForPayment, QR, redeem, testCard } from '../support/money';
import { ok } from '../support/shop';
import { expect } from './support';
import { givePassword, openCheckout, scanScreen, test } from './support/paying';

test("a store's request that is paid with a slow card ends on screen, and is listed", async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const { ann, store } = await signedInAtStore();
  await testCard(ann, 'declinesLate');
  await testCard(ann, 'paysLate');
  const { reference } = await askForPayment(shop, { storeId: store.id, amount: '6.50' });
  async function paySlowly() {
    await see('qr-pay').click();
    await givePassword(page, ann.password);
    await expect(see('qr-outcome')).toContainText('Confirming payment');
    await shop.advanceClock(6);
  }
  await page.goto(`/qr-pay?request=${reference}`);
  await paySlowly();
  await expect(see('payment-failure')).toContainText('Your card was declined');
  await see('payment-card').filter({ hasText: '0259' }).click();
  await paySlowly();
  await expect(see('qr-outcome')).toContainText('Payment complete');

  await page.goto('/wallet');
  await page.getByRole('radio', { name: 'Cards' }).click();
  await expect(see('wallet-transaction')).toContainText([
    /Corner Market · Visa ending 0259.*€6.50/s,
    /Declined.*0341/s,
  ]);
});

test('a top-up that is declined late says so, on any screen and in the wallet', async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  await testCard((await signedInAtStore()).ann, 'declinesLate');
  await page.goto('/top-up?amount=10');
  await see('top-up-submit').click();
  await expect(page.getByTestId('toast')).toContainText('waiting for your bank');
  await page.getByTestId('tab-orders').click();
  await shop.advanceClock(6);
  await expect(page.getByTestId('toast')).toContainText('Your top-up of €10.00 was declined');
  await page.goto('/wallet');
  await expect(see('wallet-failed')).toContainText('€10.00');
});

test('"Pay another way" withdraws the pay-code, and one that fails at the counter says why', async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const { ann, products } = await signedInAtStore({ balance: '4.00' });
  const order = await ok(ann.order(products[0], { payment: QR }));
  async function showPayCode() {
    await see('qr-show').click();
    await givePassword(page, ann.password);
    await expect(see('pay-code')).toBeVisible();
    return scanScreen(page);
  }
  await page.goto(`/qr-pay?order=${order.id}`);
  const first = await showPayCode();
  await see('qr-another').click();
  await expect(see('qr-show')).toBeVisible();
  expect((await redeem(shop, first)).status).toBe(410);

  const second = await showPayCode();
  await ok(ann.order(products[0]));
  await redeem(shop, second);
  await expect(see('payment-failure')).toContainText('Your wallet balance is too low');
});

test('the way to pay never changes by itself', async ({ page, see, signedInAtStore }) => {
  const { ann, products } = await signedInAtStore({ balance: '5.00' });
  await ann.addAddress(1);
  await openCheckout(page, ann, products);
  await expect(see('payment-card')).toBeChecked();
  await page.getByRole('radio', { name: 'Pickup' }).click();
  await expect(see('checkout-place')).toContainText('€4.00');
  await expect(see('payment-card')).toBeChecked();

  await ok(ann.call(`DELETE /cards/${(await ann.addCard()).id}`));
  await see('checkout-place').click();
  await expect(see('payment-choice-lost')).toBeVisible();
  await expect(see('payment-wallet')).not.toBeChecked();
  expect(await ann.balance()).toBe('5.00');
});

test('an order is confirmed at the bank while the app is closed, and the app picks it up', async ({
  page,
  context,
  see,
  signedInAtStore,
}) => {
  const { ann, products } = await signedInAtStore();
  await testCard(ann, 'needsChallenge');
  await openCheckout(page, ann, products);
  const [bank] = await Promise.all([context.waitForEvent('page'), see('checkout-place').click()]);
  await expect(see('payment-confirm')).toBeVisible();
  await page.goto('about:blank');
  await bank.getByRole('button', { name: 'Approve the payment' }).click();
  await expect(bank.getByRole('heading')).toHaveText('Payment complete');
  await page.goto('/');
  await expect(see('order-payment')).toContainText(/3184.*Paid/);
});
