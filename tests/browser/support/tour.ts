import { expect, type Page } from '@playwright/test';
import { fillCart } from '../../support/fill-cart';
import type { RemoteShop } from '../../support/remote-shop';
import { ok, PASSWORD } from '../../support/shop';
import { fillSignUp } from './accounts';
import { givePassword, onScreen } from './paying';

export const DEMO_HOME = { latitude: 52.3635, longitude: 4.8886 };

/** A regular of the demo's first store, with a cart, orders in three states and two tickets. */
export async function regularShopper(shop: RemoteShop, language: string) {
  const shopper = await shop.signUp({
    name: 'Ann Bakker',
    email: `ann.bakker@${language}.example.test`,
    language,
    balance: '80.00',
  });
  const { latitude: lat, longitude: lng } = DEMO_HOME;
  const address = await shopper.addAddress(0, { line1: 'Kerkstraat 120', postcode: '1017 GP', lat, lng });
  const stores = (await ok(shop.call(`GET /stores?lat=${lat}&lng=${lng}`))).items;
  const store = stores.find(({ name }) => name === 'Canal Street Market');
  const shelf = async (query) => (await ok(shop.call(`GET /products?storeId=${store.id}&q=${query}`))).items[0];
  const [product, ...plentiful] = await Promise.all(['sourdough', 'gala', 'gouda', 'bananas'].map(shelf));

  const lines = plentiful.map(({ id, costPrice }) => ({ productId: id, qty: 1, priceSnapshot: costPrice }));
  const basket = { storeId: store.id, mode: 'delivery', addressId: address.id, lines };
  const { total } = await ok(shopper.call('POST /orders/quote', { body: basket }));
  const past = await ok(shopper.order(plentiful[0]));
  await ok(shopper.call(`POST /orders/${past.id}/cancel`));
  const unpaid = await ok(shopper.order(plentiful[1], { payment: { method: 'qr' } }));
  const order = await ok(shopper.order(plentiful[0], { ...basket, expectedTotal: total }));
  for (const status of ['Confirmed', 'OutForDelivery']) await shop.moveOrder(order, status);
  await fillCart(shopper, plentiful);
  for (const { id } of plentiful) await ok(shopper.call(`PUT /favourites/${id}`));

  const write = (body) => ok(shopper.call('POST /support/tickets', { body }));
  const ticket = await write({ subject: 'Bruised apples', message: 'Two apples were bruised.', orderId: past.id });
  await ok(shop.staff(`POST /staff/tickets/${ticket.id}/answer`, { body: { answer: 'Sorry! New ones are coming.' } }));
  await write({ subject: 'Paper bags', message: 'Can the driver take my paper bags back?' });
  const request = await ok(shop.staff('POST /staff/payment-requests', { body: { storeId: store.id, amount: '6.40' } }));
  return { shopper, address, store, product, past, order, unpaid, request };
}

/** `route` is the file in app/ without its groups. `act` goes on from the path, or from the stop before. */
export interface Stop {
  name: string;
  route: string;
  path?: string;
  act?: (page: Page) => Promise<unknown>;
}

const plain = (route: string): Stop => ({ name: route, route, path: `/${route}` });
const appear = (page: Page, testId: string) => onScreen(page, testId).waitFor();

async function showPayCode(page: Page) {
  await onScreen(page, 'qr-show').click();
  await givePassword(page, PASSWORD);
  await appear(page, 'pay-code');
}

export function guestStops(shop: RemoteShop, email: string, language: string): Stop[] {
  return [
    { name: 'welcome', route: 'welcome', path: '/', act: (page) => appear(page, 'welcome-screen') },
    plain('sign-up'),
    {
      name: 'verify',
      route: 'verify',
      async act(page) {
        await fillSignUp(page, `ann@${language}.example.test`);
        await page.getByTestId('sign-up-submit').click();
        await page.getByTestId('code-input').pressSequentially('047');
      },
    },
    plain('forgot-password'),
    {
      name: 'reset-password',
      route: 'reset-password',
      async act(page) {
        await page.getByTestId('forgot-email').fill(email);
        const earlierMail = (await shop.mailTo(email)).length;
        await page.getByTestId('forgot-submit').click();
        await appear(page, 'verify-screen');
        await expect.poll(() => shop.mailTo(email)).toHaveLength(earlierMail + 1);
        await page.getByTestId('code-input').fill((await shop.lastCode(email))!);
        await appear(page, 'reset-screen');
      },
    },
    plain('privacy-policy'),
    { name: 'terms', route: 'document/[name]', path: '/document/terms' },
    { name: 'not-found', route: '+not-found', path: '/no/such/screen' },
    { name: 'shop-guest', route: 'shop', path: '/shop' },
    { name: 'account-guest', route: 'account', path: '/account' },
  ];
}

export function shoppingStops({ store, product, past, order, unpaid, request }): Stop[] {
  return [
    plain('shop'),
    { name: 'store', route: 'store/[id]', path: `/store/${store.id}` },
    { name: 'usuals', route: 'store/[id]', act: (page) => page.getByRole('radio').first().click() },
    {
      name: 'filters',
      route: 'store/[id]',
      act: (page) =>
        onScreen(page, 'store-filter')
          .click()
          .then(() => appear(page, 'filter-sheet')),
    },
    {
      name: 'shopping-list',
      route: 'shopping-list/[id]',
      async act(page) {
        await page.getByTestId('sheet-close').click();
        await onScreen(page, 'paste-list').click();
        await onScreen(page, 'list-text').fill('2 milk\neggs\n500 g tomatoes\nsaffron');
      },
    },
    {
      name: 'list-matches',
      route: 'shopping-list/[id]',
      act: (page) =>
        onScreen(page, 'list-find')
          .click()
          .then(() => onScreen(page, 'list-others').first().click()),
    },
    { name: 'order-again', route: 'order-again/[id]', path: `/order-again/${past.id}` },
    { name: 'product', route: 'product/[id]', path: `/product/${product.id}` },
    { name: 'allergens', route: 'product/[id]', act: (page) => onScreen(page, 'product-avoid').click() },
    plain('favourites'),
    {
      ...plain('search'),
      async act(page) {
        await page.getByTestId('search-input').fill('apple');
        await page.getByText('Gala apples').first().waitFor();
      },
    },
    ...['scanner', 'cart', 'checkout'].map(plain),
    { name: 'checkout-slots', route: 'checkout', act: (page) => onScreen(page, 'checkout-slot').click() },
    plain('orders'),
    { name: 'order', route: 'order/[id]', path: `/order/${order.id}` },
    { name: 'receipt', route: 'receipt/[id]', path: `/receipt/${order.id}` },
    { name: 'pay-code', route: 'qr-pay', path: `/qr-pay?order=${unpaid.id}` },
    { name: 'pay-code-shown', route: 'qr-pay', act: showPayCode },
    ...['bank', 'till'].map((by) => ({ name: `top-up-${by}`, route: 'top-up', path: `/top-up?by=${by}` })),
    { name: 'pay-request', route: 'qr-pay', path: `/qr-pay?request=${request.reference}` },
    ...['wallet', 'top-up', 'new-card'].map(plain),
  ];
}

export function accountStops({ address }): Stop[] {
  return [
    ...['account', 'profile', 'change-email', 'change-password', 'devices', 'language', 'theme', 'addresses'].map(
      plain,
    ),
    { name: 'address', route: 'address/[id]', path: `/address/${address.id}` },
    plain('support'),
    { name: 'tickets', route: 'support', act: (page) => page.getByTestId('support-section-messages').click() },
    ...['new-ticket', 'account-deletion'].map(plain),
  ];
}
