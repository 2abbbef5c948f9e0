import { handOver, orderLines } from '../support/picking';
import { ok } from '../support/shop';
import { launchApp, shop, signIn } from './support';

jest.mock('expo-clipboard', () => ({ getStringAsync: async () => '• 3 leeks\n• milk' }));

test("last week's order and a copied list fill one cart, and the shelf then shows steppers", async () => {
  const store = await shop.openStore([{ name: 'Milk' }, { name: 'Organic whole milk' }, { name: 'Leeks' }]);
  const ann = await shop.signUp({ balance: '20.00' });
  await handOver(shop, await orderLines(ann, [[store.products[1], 2]]));
  await signIn(ann);
  const { screen, user, waitFor, pathname } = await launchApp('/shop');
  const press = async (testId) => {
    await waitFor(() => expect(screen.getByTestId(testId)).toBeEnabled());
    await user.press(screen.getByTestId(testId));
  };

  await press('order-again');
  await waitFor(() => expect(pathname()).toBe('/cart'));
  for (const testId of ['tab-shop', 'paste-list', 'list-paste', 'list-add-all']) await press(testId);
  await waitFor(() => expect(pathname()).toBe('/cart'));
  await waitFor(async () =>
    expect((await ok(ann.call('GET /cart'))).items.map(({ product, qty }) => `${qty} ${product.name}`)).toEqual([
      '3 Organic whole milk',
      '3 Leeks',
    ]),
  );

  for (const testId of ['tab-shop', 'shop-my-store']) await press(testId);
  expect((await screen.findAllByTestId('product-card-qty')).map(({ props }) => props.value)).toEqual(['3', '3']);
  await press('store-filter');
  await screen.findByText('Lowest unit price');
});
