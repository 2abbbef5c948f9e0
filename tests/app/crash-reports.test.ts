import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { device, shop, signIn } from './support';
import { launch } from './support/accounts';

jest.doMock('@bugsnag/expo', () => jest.requireActual('@bugsnag/expo'));
jest.doMock('@/features/account/ThemeChoices', () => ({
  ThemeChoices() {
    throw new Error('Cannot draw ann@example.test or 4242 4242 4242 4242');
  },
}));

test('the crash screen sends Bugsnag the user id and nothing else personal, and nothing without a key', async () => {
  const reports: string[] = [];
  const receiver = createServer(async (request, response) => {
    reports.push(await text(request));
    response.end();
  }).listen(0, '127.0.0.1');
  await once(receiver, 'listening');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const shopper = await shop.signUp({ name: 'Zebedee Quill' });
  await signIn(shopper);

  async function crash() {
    const app = await launch('/account');
    await app.tap('account-theme');
    await app.see('crash');
    return app;
  }

  try {
    process.env.EXPO_PUBLIC_BUGSNAG_ENDPOINT = `http://127.0.0.1:${(receiver.address() as any).port}`;
    await crash();
    expect(require('@bugsnag/expo').isStarted()).toBe(false);

    process.env.EXPO_PUBLIC_BUGSNAG_KEY = '0123456789abcdef0123456789abcdef';
    const { waitFor } = await crash();
    await waitFor(() => expect(reports).toHaveLength(1));
    const [event] = JSON.parse(reports[0]).events;
    expect(event.exceptions[0].errorMessage).toBe('Cannot draw … or …');
    expect(event.user).toEqual({ id: shopper.id });
    expect(event.breadcrumbs).toEqual([]);
    expect(event.device.id).toBeUndefined();
    expect(reports[0]).not.toMatch(/Zebedee|example\.test/);
    expect([...device.secureStore.keys()]).toEqual(['refresh-token']);
    const [[{ reachabilityShouldRun }]] = require('@react-native-community/netinfo').configure.mock.calls;
    expect(reachabilityShouldRun()).toBe(false);

    require('@/platform/crash-reports').tagCrashReports(undefined);
    require('@/platform/crash-reports').reportCrash(new Error('As a guest'));
    await waitFor(() => expect(reports).toHaveLength(2));
    expect(JSON.parse(reports[1]).events[0].user).toEqual({});
  } finally {
    delete process.env.EXPO_PUBLIC_BUGSNAG_KEY;
    receiver.close();
  }
});
