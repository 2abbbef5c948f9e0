import { CARD_THAT_PAYS, newEmail, PASSWORD } from '../support/shop';
import { expect, test } from './support';
import { expectAccessibleInLightAndDark, storedInPage } from './support/accounts';
import { cancelOrder, onScreen, typeCard } from './support/paying';

test('the main job: from Welcome to a paid delivery, then cancel and refund', async ({ page, context, shop }) => {
  const see = (testId) => onScreen(page, testId);
  const email = newEmail();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 52.3737, longitude: 4.8828 });

  await page.goto('/');
  await see('welcome-sign-up').click();
  await see('sign-up-name').fill('Ann');
  await see('sign-up-email').fill(email);
  await see('sign-up-password').fill(PASSWORD);
  await see('sign-up-submit').click();
  await expect.poll(() => shop.lastCode(email)).toBeTruthy();
  await see('code-input').fill((await shop.lastCode(email))!);

  await see('store-card').filter({ hasText: 'Canal Street Market' }).click();
  await page.getByRole('radio', { name: /^Fruit/ }).click();
  await see('product-card').filter({ hasText: 'Gala apples' }).click();
  await see('product-add').click();
  await page.getByRole('tab', { name: 'Cart, 1 item' }).click();
  await see('cart-checkout').click();

  await see('checkout-mode-delivery').click();
  await see('checkout-add-address').click();
  await see('address-line1').fill('Canal Street 2');
  await see('address-postcode').fill('1016');
  await see('address-city').fill('Amsterdam');
  await see('address-use-location').click();
  await expect(see('address-position')).toContainText('Your current location');
  await see('address-save').click();
  await expect(see('checkout-fee')).toHaveText('€2.00');

  await see('payment-wallet').click();
  await see('payment-top-up').click();
  await expect(see('top-up-amount')).toHaveValue('3.92');
  await see('top-up-amount').fill('20');
  await typeCard(page, CARD_THAT_PAYS);
  await page.getByRole('switch', { name: 'Save this card' }).click();
  await expectAccessibleInLightAndDark(page);
  await see('top-up-submit').dblclick({ delay: 80 });

  await expect(see('payment-wallet')).toContainText('Balance: €20.00');
  await expect(see('payment-wallet')).toBeChecked();
  await expect(see('payment-card')).toContainText('Visa ending 4242');
  await expect(see('checkout-address')).toContainText('Canal Street 2');
  await expectAccessibleInLightAndDark(page);
  await see('checkout-place').click();

  await expect(see('order-status')).toHaveText('Processing');
  await expect(see('order-total')).toHaveText('€3.92');
  await expect(see('order-destination')).toContainText('Canal Street 2');
  await expectAccessibleInLightAndDark(page);
  await cancelOrder(page);
  await expect(see('order-payment')).toContainText('Refunded');

  await see('header-back').click();
  await see('orders-segment-past').click();
  await expect(see('order-card')).toContainText('Cancelled');
  await expectAccessibleInLightAndDark(page);
  await page.getByRole('tab', { name: 'Cart', exact: true }).click();
  await expect(page).toHaveURL(/\/cart$/);
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: /Wallet/ }).click();
  await expect(see('wallet-balance')).toHaveText('€20.00');
  await expect(see('wallet-transaction')).toHaveText([/Refund.*€3\.92/s, /Payment.*-€3\.92/s, /Top-up.*€20\.00/s]);
  await expectAccessibleInLightAndDark(page);
  expect(await storedInPage(page)).not.toMatch(/4242 ?4242|\\"7391\\"/);
});
