import { device, launchApp, shop, signIn } from './support';

const CANAL_STREET = { latitude: 52.3737, longitude: 4.8828 };

/** Whether the build was given a Google Maps key. */
function setMapKey(given: boolean) {
  jest.doMock('expo-constants', () => {
    const actual = jest.requireActual('expo-constants');
    const expoConfig = { ...actual.default.expoConfig, extra: { hasMapKey: { ios: given, android: given } } };
    return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
  });
}

test('location is explained first; once granted, stores are sorted and mapped', async () => {
  setMapKey(true);
  device.position = CANAL_STREET;
  const { screen, user, waitFor, act, pathname } = await launchApp('/shop');
  await screen.findByText(/puts the nearest stores first/);
  expect(device.permissions.location.timesAsked).toBe(0);

  await user.press(screen.getByTestId('shop-use-location'));
  expect((await screen.findByTestId('shop-map')).props).toMatchObject({ provider: 'google', customMapStyle: [] });
  expect(screen.getAllByTestId('store-card')[0]).toHaveTextContent(/Canal Street Market0 km/);
  expect(device.requests).toContain('GET /api/stores?lat=52.374&lng=4.883');

  await act(async () => require('@/state/preferences').setTheme('dark'));
  expect(screen.getByTestId('shop-map').props.customMapStyle).not.toHaveLength(0);
  await act(async () => screen.UNSAFE_getAllByType('Marker' as any)[0].props.onCalloutPress());
  await waitFor(() => expect(pathname()).toMatch(/^\/store\//));
});

test('with location declined and no map key, a city is searched for and remembered', async () => {
  setMapKey(false);
  device.permissions.location.answer = 'denied';
  const { screen, user, fireEvent } = await launchApp('/shop');
  await user.press(await screen.findByTestId('shop-use-location'));
  await user.press(await screen.findByText('Open Settings'));
  expect(device.openedLinks).toEqual(['settings']);
  fireEvent.changeText(screen.getByTestId('place-search'), 'Berlin');
  await user.press((await screen.findAllByTestId('place-result'))[0]);

  const again = await launchApp('/shop');
  await again.screen.findByText(/Near Berlin/);
  await again.waitFor(() => expect(again.screen.getAllByTestId('store-card')[0]).toHaveTextContent(/Berlin/));
  expect(again.screen.queryByTestId('shop-map')).toBeNull();
  expect(device.permissions.location.timesAsked).toBe(1);
});

test.each(['off', 'silent'] as const)('with positioning %s, the search is offered unasked', async (positioning) => {
  device.permissions.location.status = 'granted';
  device.positioning = positioning;
  const { screen, user } = await launchApp('/shop');
  await screen.findByText(/couldn't find your location/);
  expect(screen.getByTestId('place-search')).toBeOnTheScreen();
  expect(device.permissions.location.timesAsked).toBe(0);

  device.positioning = 'works';
  await user.press(screen.getByTestId('shop-use-location'));
  await screen.findByText(/Near you/);
});

test('after "Only this time" has run out, Android asks again instead of sending the shopper to Settings', async () => {
  const isAndroid = require('react-native').Platform.OS === 'android';
  Object.assign(device.permissions.location, { status: 'denied', asksAgain: isAndroid });
  const { screen } = await launchApp('/shop');
  await screen.findByTestId('shop-place-card');
  expect(screen.getByText(isAndroid ? 'Use my location' : 'Open Settings')).toBeOnTheScreen();
});

test('an address takes its position from a pin on the map', async () => {
  setMapKey(true);
  const shopper = await shop.signUp();
  const { id } = await shopper.addAddress(1, { approximate: true });
  await signIn(shopper);
  const { screen, user, fireEvent } = await launchApp(`/address/${id}`);
  await user.press(await screen.findByText('Place a pin'));
  fireEvent.press(screen.getByTestId('address-map'), { nativeEvent: { coordinate: CANAL_STREET } });
  await user.press(await screen.findByText('Use this position'));
  await user.press(screen.getByTestId('address-save'));
  await screen.findByText('Address saved');
  expect((await shopper.call('GET /addresses')).body.items).toMatchObject([
    { lat: 52.3737, lng: 4.8828, approximate: false },
  ]);
});

test('five scan events make one look-up, and scanning works again after Back', async () => {
  const lookups = () => device.requests.filter((request) => request.includes('/products/lookup'));
  const { screen, user, scan, back, waitFor, pathname } = await launchApp('/scanner');
  const allow = await screen.findByTestId('scanner-allow');
  expect(device.permissions.camera.timesAsked).toBe(0);
  await user.press(allow);
  await screen.findByTestId('scanner-camera');

  // The demo's apples are sold at several stores.
  for (let event = 0; event < 5; event++) await scan('2007310010017', 'ean13');
  await user.press(await screen.findByText('Canal Street Market'));
  expect(lookups()).toHaveLength(1);

  await user.press(await screen.findByLabelText('Picture 2 of 3'));
  await user.press(screen.getByLabelText('Enlarge picture 2 of 3'));
  await user.press(await screen.findByLabelText('Zoom in'));
  await screen.findByLabelText('Zoom out');
  await user.press(screen.getByTestId('viewer-close'));
  expect(screen.getByLabelText('Picture 2 of 3')).toBeChecked();
  await user.press(screen.getByTestId('product-add'));

  await back();
  await screen.findByTestId('scanner-camera');
  for (let event = 0; event < 5; event++) await scan('https://example.com/01/02007310010017/10/A');
  // The cart's store sells it, so there is nothing to choose.
  await waitFor(() => expect(pathname()).toMatch(/^\/product\//));
  expect(lookups()).toHaveLength(2);

  await back();
  await screen.findByTestId('scanner-camera');
  await scan('storedelivery://pay/abcdefghij0123456789');
  await waitFor(() => expect(pathname()).toBe('/qr-pay'));
  expect(device.openedLinks).toEqual([]);
});

test('with the camera declined, a barcode can be typed', async () => {
  await shop.openStore([{ name: 'Typed tea', barcode: '0050000463916' }]);
  device.permissions.camera.answer = 'denied';
  const { screen, user, fireEvent } = await launchApp('/scanner');
  await user.press(await screen.findByTestId('scanner-allow'));
  await user.press(await screen.findByText('Open Settings'));
  expect(device.openedLinks).toEqual(['settings']);

  fireEvent.changeText(screen.getByTestId('scanner-code'), '050000463917');
  await user.press(screen.getByTestId('scanner-find'));
  await screen.findByText(/has a wrong digit/);
  fireEvent.changeText(screen.getByTestId('scanner-code'), '0 50000 46391 6');
  await user.press(screen.getByTestId('scanner-find'));
  expect(await screen.findAllByText(/Typed tea/)).not.toHaveLength(0);
});

test('a favourite and an avoided allergen are still there after a restart', async () => {
  const [hummus] = (await shop.openStore([{ name: 'Hummus', allergens: ['sesame'], mayContain: [] }])).products;
  await signIn(await shop.signUp());
  const { screen, user, fireEvent } = await launchApp(`/product/${hummus.id}`);
  await user.press(await screen.findByTestId('product-favourite'));
  await screen.findByText('Saved to your favourites');
  await user.press(screen.getByTestId('product-avoid'));
  fireEvent(await screen.findByLabelText('Sesame'), 'valueChange', true);
  await user.press(screen.getByTestId('sheet-close'));

  const again = await launchApp('/favourites');
  expect(await again.screen.findByTestId('product-card')).toHaveTextContent(/Hummus.*Contains: Sesame/);
});
