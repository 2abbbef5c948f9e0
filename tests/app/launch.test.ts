import words from '../../core/locales/en/app.json';
import { device, launchApp } from './support';

test('an unknown link offers a way back, on every launch', async () => {
  for (let launches = 0; launches < 2; launches++) {
    const { screen, user, pathname } = await launchApp('/no/such/screen');
    await user.press(await screen.findByRole('button', { name: words.common.notFound.action }));
    await screen.findByTestId('shop-screen');
    expect(pathname()).toBe('/shop');
  }
});

test('Polish counts take their own forms on an engine without plural rules', async () => {
  device.locale = 'pl-PL';
  const { screen } = await launchApp('/shop');
  await screen.findByTestId('shop-screen');
  const { i18n } = require('@/i18n');
  expect([1, 2, 5, 22].map((count) => i18n.t('common.tabs.cartWithItems', { count }))).toEqual([
    'Koszyk, 1 produkt',
    'Koszyk, 2 produkty',
    'Koszyk, 5 produktów',
    'Koszyk, 22 produkty',
  ]);
});
