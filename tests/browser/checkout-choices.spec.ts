import { ok } from '../support/shop';
import { everyDay, slotsOf } from '../support/slots';
import { expect, expectAccessible } from './support';
import { openCheckout, ordersOf, test } from './support/paying';

test.use({ timezoneId: 'America/Los_Angeles' });

test("the first free slot is chosen, in the store's time; one that fills is asked about, and another can be chosen", async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const slots = { pickup: { minutes: 60, capacity: 1, hours: everyDay(['10:00', '11:00']) } };
  const closedDates = [0, 1].map((days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10));
  const { ann, store, products } = await signedInAtStore({
    balance: '20.00',
    store: { timeZone: 'Europe/Berlin', slots, closedDates },
  });
  await openCheckout(page, ann, products);
  await expect(see('checkout-slot')).toContainText('10:00–11:00');

  await ok((await shop.signUp()).order(products[0], { payment: { method: 'qr' } }));
  await see('checkout-place').click();
  await expect(see('checkout-changes')).toContainText('That time is no longer available');
  await expect(see('checkout-place')).toBeDisabled();
  expect(await ann.balance()).toBe('20.00');

  await see('checkout-slot').click();
  await see('slot-day').first().click();
  await expect(see('slot-time')).toContainText('Full');
  await expect(see('slot-time')).toBeDisabled();
  await see('slot-day').nth(3).click();
  await see('slot-time').click();
  await see('checkout-place').click();
  await expect(see('order-time')).toContainText('10:00–11:00');
  expect((await ordersOf(ann))[0].slot.start).toBe((await slotsOf(shop, store))[3].start);
});

test('a chosen slot outlasts a trip to the cart and a restart, and its loss is asked about', async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const hours = everyDay(['10:00', '12:00']);
  const closedDates = [0, 1].map((days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10));
  const { ann, store, products } = await signedInAtStore({
    balance: '20.00',
    store: { slots: { pickup: { minutes: 60, capacity: 1, hours } }, closedDates },
  });
  const slots = await slotsOf(shop, store);
  await openCheckout(page, ann, products);
  await see('checkout-slot').click();
  await see('slot-time').last().click();
  await see('header-back').click();
  await see('cart-checkout').click();
  await expect(see('checkout-slot')).toContainText('11:00–12:00');
  await page.reload();
  await expect(see('checkout-slot')).toContainText('11:00–12:00');
  await expect(see('checkout-changes')).toBeHidden();

  const bo = await shop.signUp();
  for (const { start } of slots.slice(0, 2))
    await ok(bo.order(products[0], { slotStart: start, payment: { method: 'qr' } }));
  await page.reload();
  await expect(see('checkout-changes')).toContainText(/Was: .*11:00–12:00.*The earliest now: .*10:00–11:00/);
  await see('checkout-accept').click();
  await see('checkout-place').click();
  await expect(see('order-time')).toBeVisible();
  expect((await ordersOf(ann))[0].slot.start).toBe(slots[2].start);
});

test('checkout asks once for a phone number, sends the note, and remembers the rest', async ({
  page,
  see,
  signedInAtStore,
}) => {
  const { ann, products } = await signedInAtStore({ balance: '50.00' });
  await ann.addAddress(1);
  await ann.addAddress(2, { label: 'Office' });
  await openCheckout(page, ann, products);
  await see('checkout-address').click();
  await page.getByRole('radio', { name: /Office/ }).click();
  const substitutes = page.getByRole('switch', { name: 'Allow substitutes' });
  await expect(substitutes).not.toBeChecked();
  await substitutes.click();
  await see('checkout-note').fill('Green bananas, please');
  await see('header-back').click();
  await see('cart-checkout').click();

  await see('payment-qr').click();
  await see('checkout-phone').fill('12');
  await see('checkout-place').click();
  await expect(see('checkout-phone-error')).toBeInViewport();
  await expectAccessible(page);
  await see('checkout-phone').fill('+31 6 12345678');
  await see('checkout-place').dblclick();
  await expect(see('order-wishes')).toContainText(/Substitutes allowed.*Green bananas, please/);
  expect((await ok(ann.call('GET /profile'))).phone).toBe('+31612345678');
  expect(await ordersOf(ann)).toHaveLength(1);

  await expect.poll(async () => (await ok(ann.call('GET /cart'))).items).toEqual([]);
  await openCheckout(page, ann, products);
  await expect(see('checkout-address')).toContainText('Office');
  await expect(see('payment-qr')).toBeChecked();
  await expect(substitutes).toBeChecked();
  await expect(see('checkout-note')).toHaveValue('');
  await expect(see('checkout-phone')).toBeHidden();
  await see('checkout-mode-pickup').click();
  await page.reload();
  await expect(see('checkout-estimate')).toContainText('Estimated pickup');
});

test('a shopper who is due to be deleted is told at checkout, and can withdraw that there', async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const { ann, products } = await signedInAtStore({ balance: '20.00' });
  await ok(ann.order(products[0]));
  const { attemptId } = await ok(ann.call('POST /account/deletion/code', { body: {} }));
  await expect.poll(async () => (await shop.mailTo(ann.email))[0].subject).toContain('delete');
  const body = { attemptId, code: await shop.lastCode(ann.email), whenOrdersEnd: true };
  await ok(ann.call('DELETE /account', { body }));
  await openCheckout(page, ann, products);
  await expect(see('deletion-pending')).toBeInViewport();
  await see('checkout-estimate').waitFor();
  await see('deletion-withdraw').click();
  await expect(see('deletion-pending')).toBeHidden();
  await see('checkout-place').click();
  await expect(see('order-status')).toHaveText('Processing');
});

test('on a new device, checkout starts as the last order ended', async ({ page, see, signedInAtStore }) => {
  const { ann, products } = await signedInAtStore({ balance: '50.00' });
  await ann.addAddress(1);
  const [card] = (await ok(ann.call('GET /cards'))).items;
  await ok(ann.order(products[0], { substitutes: true, payment: { method: 'card', cardId: card.id } }));
  await openCheckout(page, ann, products);
  await expect(see('checkout-estimate')).toContainText('Estimated pickup');
  await expect(page.getByRole('radio', { name: /4242/ })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Allow substitutes' })).toBeChecked();
});

test('an order over the limit says what would work, and a paused store says so', async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const { ann, store, products } = await signedInAtStore({ store: { unpaidLimit: '3.00' } });
  await openCheckout(page, ann, products);
  await see('payment-qr').click();
  await see('checkout-place').click();
  await expect(see('payment-failure')).toContainText('You can order up to €3.00 here');

  await ok(shop.staff(`PATCH /staff/stores/${store.id}`, { body: { paused: true } }));
  await see('checkout-place').click();
  await expect(see('checkout-screen').getByText('not taking orders right now')).toBeInViewport();
  await expect(see('checkout-place')).toBeDisabled();
  await see('header-back').click();
  await expect(see('cart-paused')).toBeVisible();
  await see('cart-store').click();
  await expect(see('store-screen')).toContainText('Not taking orders right now');
});

test('a toast stays below a header that the offline banner has pushed down', async ({
  page,
  context,
  see,
  signedInAtStore,
}) => {
  const { ann, products } = await signedInAtStore();
  await openCheckout(page, ann, products);
  await see('header-back').click();
  await context.setOffline(true);
  await expect(page.getByText('Showing what was saved')).toBeVisible();
  await see('cart-line-remove').click();
  const title = await page.getByRole('heading', { name: 'Cart', exact: true }).boundingBox();
  expect((await see('toast').boundingBox()).y).toBeGreaterThan(title.y + title.height);
});

test('a removed line comes back to its place, with its quantity', async ({ page, see, signedInAtStore }) => {
  const { ann, products } = await signedInAtStore({
    items: [{ name: 'Plums', brand: 'Hill Farm' }, { name: 'Pears' }],
  });
  await openCheckout(page, ann, products);
  await see('header-back').click();
  await see('cart-line-qty').first().fill('3');
  await see('cart-line-remove').first().click();
  await expect(see('cart-line')).toHaveCount(1);
  await see('toast-action').click();
  await expect(see('cart-line')).toContainText([/Plums.*Hill Farm.*€12\.00/, /Pears/]);
  await expect.poll(async () => (await ok(ann.call('GET /cart'))).items.map(({ qty }) => qty).sort()).toEqual([1, 3]);
});
