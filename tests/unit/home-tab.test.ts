import { expect, test } from 'vitest';
import { inHomeTab } from '../../src/platform/home-tab';

test.each([
  ['/product/42', '/(tabs)/(shop)/product/42'],
  ['https://shop.example/store/7?category=3', '/(tabs)/(shop)/store/7?category=3'],
  ['storedelivery://order/9', '/(tabs)/(orders)/order/9'],
  ['storedelivery://pay/0a1b2c3d4e', '/(tabs)/(orders)/qr-pay?request=0a1b2c3d4e'],
  ['storedelivery:///wallet', '/(tabs)/(account)/wallet'],
])('%s opens at %s', (link, expected) => {
  expect(inHomeTab(link)).toBe(expected);
});

test.each(['/', '/orders', '/constructor', 'http://localhost:8080/welcome', 'storedelivery://'])(
  '%s is left to the router',
  (link) => expect(inHomeTab(link)).toBe(link),
);
