import { TEST_CARDS } from '../../server/adapters/test-processor/test-cards';
import { askForPayment, redeem } from '../support/money';
import { ok } from '../support/shop';
import { expect, expectAccessible } from './support';
import { expectAccessibleInLightAndDark } from './support/accounts';
import { cancelOrder, givePassword, openCheckout, scanScreen, typeCard, test } from './support/paying';
import { referenceOf } from '../support/bank';

test('cards are added, made the default and removed; top-ups are bounded, and can be pending', async ({
  page,
  see,
  shop,
  signIn,
}) => {
  const ann = await shop.signUp();
  await ann.addCard(TEST_CARDS.declines.number);
  await signIn(ann);
  await page.goto('/wallet');
  await see('wallet-add-card').click();
  await typeCard(page, TEST_CARDS.paysLate.number);
  await expectAccessible(page);
  await see('new-card-submit').click();
  await expect(see('wallet-card')).toHaveText([/0002.*Default/, /0259.*Expires 12\/98/]);

  await see('wallet-top-up').click();
  await see('top-up-amount').fill('1000.01');
  await see('top-up-submit').click();
  await expect(see('top-up-amount-error')).toContainText('from 1 to 1000');
  await see('top-up-amount').fill('12,5');
  await see('top-up-submit').click();
  await expect(see('payment-failure')).toContainText('Your card was declined');
  await see('payment-card').filter({ hasText: '0259' }).click();
  await see('top-up-submit').click();
  await expect(see('wallet-pending')).toContainText('€12.50');
  await shop.advanceClock(10);
  await expect(see('wallet-balance')).toHaveText('€12.50');
  await expect(see('wallet-transaction')).toContainText('€12.50');

  // The card that was declined has stopped being the default.
  await expect(see('wallet-card')).toHaveText([/0259.*Default/, /0002/]);
  await see('card-make-default').click();
  await expect(see('wallet-card')).toHaveText([/0002.*Default/, /0259/]);
  await see('card-remove').first().click();
  await page.getByTestId('dialog-confirm').click();
  await expect(see('wallet-card')).toHaveText([/0259/]);

  await page.clock.setFixedTime('2099-01-01T12:00Z');
  await page.goto('/top-up');
  await expect(see('payment-card')).toContainText('Expired');
  await expect(see('payment-card')).toBeDisabled();
  await expect(see('payment-new')).toBeChecked();
});

test('a QR order is paid by its pay-code, which scans in the dark theme, and is refunded', async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const { ann, products } = await signedInAtStore({ balance: '20.00' });
  await ann.addCard(TEST_CARDS.declines.number);
  await page.clock.install();
  await openCheckout(page, ann, products);
  await see('payment-qr').click();
  await see('checkout-place').click();
  await expect(see('order-payment')).toContainText('Not paid');

  await see('order-pay-by-qr').click();
  await see('qr-show').click();
  await givePassword(page, 'not my password');
  await expect(see('payment-failure')).toContainText('Wrong password.');
  await see('payment-card').filter({ hasText: '0002' }).click();
  await see('qr-show').click();
  await givePassword(page, ann.password);
  await expect(see('pay-code')).toBeVisible();
  await redeem(shop, await scanScreen(page));
  await expect(see('payment-failure')).toContainText('Your card was declined');

  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByRole('button', { name: "Scan the store's code" }).scrollIntoViewIfNeeded();
  await see('qr-show').click();
  await givePassword(page, ann.password);
  await expect(see('pay-code').locator('svg')).toBeInViewport({ ratio: 1 });
  await page.clock.fastForward('05:01');
  await expect(see('payment-failure')).toContainText('Your pay-code has expired');
  await expect(see('pay-code')).toHaveCount(0);

  await page.setViewportSize({ width: 390, height: 844 });
  await see('payment-wallet').click();
  await see('qr-show').click();
  await givePassword(page, ann.password);
  await expect(see('qr-bill')).toContainText(/Expires in [45]:\d\d/);
  await expectAccessibleInLightAndDark(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await ok(redeem(shop, await scanScreen(page)));
  await expect(see('qr-outcome')).toContainText('Payment complete');
  expect(await ann.balance()).toBe('16.00');

  await page.getByRole('button', { name: 'View order' }).click();
  await cancelOrder(page);
  await expect(see('order-payment')).toContainText(/Wallet.*Refunded/);
  expect(await ann.balance()).toBe('20.00');
});

test("a store's request is paid once, and a used or forged one says why not", async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const { ann, store } = await signedInAtStore({ balance: '20.00' });
  const { reference } = await askForPayment(shop, { storeId: store.id, amount: '6.50' });
  await page.goto(`/qr-pay?request=${reference}`);
  await expect(see('qr-bill')).toContainText(/Corner Market.*€6\.50/);
  await expectAccessible(page);
  await see('qr-pay').click();
  await givePassword(page, ann.password);
  await expect(see('qr-outcome')).toContainText('Payment complete');

  await page.reload();
  await expect(see('qr-unusable')).toContainText('already been used');
  await page.goto('/qr-pay?request=made-up-reference');
  await expect(see('qr-unusable')).toContainText('not valid');
  expect(await ann.balance()).toBe('13.50');
});

test("the demo's test bank writes a statement that the desk reads, and the desk's camera finds the wallet", async ({
  page,
  shop,
}) => {
  const ann = await shop.signUp();
  const reference = await referenceOf(ann);
  await page.goto('/demo');
  await page.getByLabel('The reference that the app shows').fill(reference);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByText('Download the statement').click(),
  ]);
  await page.goto('/demo/desk');
  await page.goto('/desk/bank');
  await page.getByLabel('The file from your bank').setInputFiles(await download.path());
  for (const name of ['Preview', 'Import']) await page.getByRole('button', { name, exact: true }).click();
  const stray = page.locator('section', { hasText: 'Forgetful Shopper' });
  await stray.getByRole('textbox').fill(ann.email);
  await stray.getByRole('button', { name: 'Add to their wallet' }).click();
  await expect.poll(ann.balance).toBe('40.00');

  // Desktop Chromium has no barcode reader of its own, so the reader and the camera are stand-ins.
  await page.addInitScript((rawValue) => {
    (window as any).BarcodeDetector = function () {
      return { detect: async () => [{ rawValue }] };
    };
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = document.createElement('canvas');
      setInterval(() => canvas.getContext('2d').fillRect(0, 0, 9, 9), 50);
      return canvas.captureStream();
    };
  }, reference);
  await page.goto('/desk/top-ups');
  await page.getByRole('button', { name: 'Scan with the camera' }).click();
  await expect(page.getByRole('heading', { name: 'Ann' })).toBeVisible();
});
