import type * as TestingLibrary from '@testing-library/react-native/pure';
import { remoteShop } from '../../support/remote-shop';
import { ok } from '../../support/shop';
import { device, networkState, newRun, resetDevice, running } from './device';

export { device };
export const shop = remoteShop(process.env.EXPO_PUBLIC_API_URL!);

const nodeFetch = globalThis.fetch;
let closeApp = () => {};

beforeEach(resetDevice);
afterEach(() => closeApp());

/** Leaves on the device what an earlier sign-in would have. Call it before `launchApp`. */
export async function signIn({ email, password }: { email: string; password: string }) {
  const { profile, refreshToken } = await ok(shop.call('POST /auth/login', { body: { email, password } }));
  device.storage.set('session', JSON.stringify({ version: 1, profile, biometricSecretId: null }));
  device.secureStore.set('refresh-token', { value: refreshToken, guarded: false });
}

/** The phone's network, as one run of the app sees it. */
function phoneFetch(app: typeof running.app): typeof fetch {
  return async (input, init) => {
    if (app.ended) return new Promise(() => {});
    if (!device.online) throw new TypeError('Network request failed');
    device.requests.push(`${init?.method ?? 'GET'} ${String(input).replace(shop.url, '')}`);
    const signal = AbortSignal.any([app.connection.signal, ...(init?.signal ? [init.signal] : [])]);
    return nodeFetch(input, { ...init, signal });
  };
}

/** Starts the app from cold at a route, with what the device has stored. Calling it again is a relaunch. */
export async function launchApp(location = '/') {
  closeApp();
  jest.resetModules();
  const app = (running.app = newRun());
  // Loaded first, since Expo's runtime puts its own fetch in place each time.
  require('expo');
  const globals = { ...(globalThis as any).nodeGlobals, fetch: phoneFetch(app) };
  for (const [name, value] of Object.entries(globals)) {
    Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
  }

  require('react-native-gesture-handler/jestSetup');
  const library: typeof TestingLibrary = require('@testing-library/react-native/pure');
  require('@testing-library/react-native/build/matchers/extend-expect');
  const { getMockContext } = require('expo-router/build/testing-library/mock-config');
  const { ExpoRoot, router } = require('expo-router') as typeof import('expo-router');
  const { store } = require('expo-router/build/global-state/router-store');
  const { act, configure, fireEvent, waitFor, within } = library;

  // With a cold cache, opening a screen waits for Babel to compile its libraries.
  configure({ asyncUtilTimeout: 90_000 });
  const screen = library.render(
    require('react').createElement(ExpoRoot, { context: getMockContext('./app'), location }),
  );
  // Replies from a real server arrive when they will, outside any `act`.
  (globalThis as any).IS_REACT_ACT_ENVIRONMENT = false;
  closeApp = () => {
    closeApp = () => {};
    screen.unmount();
    app.ended = true;
    app.connection.abort();
  };

  return {
    screen,
    user: library.userEvent.setup(),
    act,
    fireEvent,
    waitFor,
    within,
    pathname: (): string => store.getRouteInfo().pathname,
    open: (path: string) => act(async () => router.push(path as any)),
    back: () => act(async () => router.back()),
    /** Holds a code in front of the open camera. */
    scan: (data: string, type = 'qr') => act(async () => app.cameras.forEach((onScan) => onScan({ data, type }))),
    tapNotification: (content = device.notifications.at(-1)) =>
      act(async () => app.tapListeners.forEach((onTap) => onTap({ notification: { request: { content } } }))),
    setOnline: (online: boolean) =>
      act(async () => {
        device.online = online;
        app.connection.abort(new TypeError('Network request failed'));
        app.connection = new AbortController();
        app.networkListeners.forEach((listener) => listener(networkState()));
      }),
  };
}
