import { byCard, testCard } from '../support/money';
import { ok } from '../support/shop';
import { expect, expectAccessible } from './support';
import { cancelOrder, test } from './support/paying';

async function placeOrder(signedInAtStore) {
  const { ann, products } = await signedInAtStore({ balance: '20.00' });
  return ok(ann.order(products[0]));
}

test('acceptance 10: cancel not allowed, and acceptance 11: live status', async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const order = await placeOrder(signedInAtStore);
  await ok(shop.moveOrder(order, 'Confirmed'));
  const stream = page.waitForResponse('**/api/orders/events');
  await page.goto(`/order/${order.id}`);
  await expect(see('order-status')).toHaveText('Confirmed');
  await expect(see('order-cancel')).toBeHidden();
  await stream;

  await ok(shop.moveOrder(order, 'ReadyForPickup'));
  await expect(see('order-step-ReadyForPickup')).toContainText(/\d\d:\d\d/, { timeout: 5000 });

  // The stream ends with its token. Only the stream raises a toast, so this one shows that it came back.
  await see('order-line').click();
  await expect(see('product-price')).toBeVisible();
  await shop.advanceClock(601);
  await ok(shop.moveOrder(order, 'Completed'));
  await expect(page.getByTestId('toast')).toContainText(`Order ${order.number}: Completed`);
});

test('a stream that stays silent gives way to polling, and a cancel that comes too late says so', async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const order = await placeOrder(signedInAtStore);
  await page.clock.install();
  await page.route('**/api/orders/events', () => {});
  await page.goto(`/order/${order.id}`);
  await see('order-cancel').click();
  await ok(shop.moveOrder(order, 'Confirmed'));
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('toast')).toContainText('Order can no longer be cancelled');
  await expect(see('order-status')).toHaveText('Confirmed');

  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
  await ok(shop.moveOrder(order, 'ReadyForPickup'));
  const poll = page.waitForResponse(`**/api/orders/${order.id}`);
  await page.clock.runFor(5000);
  await poll;
  await page.clock.resume();
  await expect(see('order-status')).toHaveText('Ready for pickup');
});

test('a slow refund is shown until it arrives, and a failed payment closes by itself', async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const { ann, products } = await signedInAtStore();
  await page.goto('/orders');
  await expect(page.getByRole('heading', { name: 'No orders yet' })).toBeVisible();
  await expectAccessible(page);

  const paid = await ok(ann.order(products[0], { payment: byCard(await testCard(ann, 'refundFailsOnce')) }));
  await ok(ann.order(products[0], { payment: byCard(await testCard(ann, 'declines')) }));
  // The declined order is also Processing until its charge is answered.
  await see('order-card')
    .filter({ hasText: `Order ${paid.number}` })
    .filter({ hasText: 'Processing' })
    .click();
  await cancelOrder(page);
  await expect(see('order-payment')).toContainText('Refund on its way');
  await shop.advanceClock(901);
  await expect(see('order-payment')).toContainText('Refunded');

  await see('header-back').click();
  await see('orders-segment-past').click();
  await see('order-card').filter({ hasText: 'Payment failed' }).click();
  await expect(see('order-screen')).toContainText('The time to pay for this order has run out.');
  await expect(see('order-pay-again')).toBeHidden();
});

test('orders can be read after a restart without the server, but not cancelled', async ({
  page,
  see,
  signedInAtStore,
}) => {
  const order = await placeOrder(signedInAtStore);
  await page.goto('/orders');
  await page.waitForFunction((id) => localStorage.queries?.includes(id), order.id);
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await see('order-card').click();
  await expect(see('order-screen')).toContainText('Cancelling needs a connection.');
  await expect(see('order-cancel')).toBeDisabled();

  await page.unroute('**/api/**');
  await expect(see('order-cancel')).toBeEnabled();
});
