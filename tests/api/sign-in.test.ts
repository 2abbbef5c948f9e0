import { describe, expect, test } from 'vitest';
import { accountSteps, outcome } from '../support/accounts';
import { startServer, useServer } from '../support/server';
import { newEmail, ok, PASSWORD } from '../support/shop';

const DAY = 86_400;
const server = useServer();
const { logIn, refresh, profile, post } = accountSteps(server);

describe('passwords', () => {
  const guess = async (email, ip, times) => {
    for (let tries = 0; tries < times; tries++) {
      expect(outcome(await logIn(email, 'not the password', { ip }))).toBe('401 bad_credentials');
    }
  };

  test('an unknown address gets the replies of a wrong password, and is slowed alike', async () => {
    const replies = async (email) => {
      const first = await logIn(email, 'not the password', { ip: '192.0.2.1' });
      await guess(email, '192.0.2.1', 9);
      return [first.body, outcome(await logIn(email, PASSWORD, { ip: '192.0.2.1' }))];
    };
    const forRegistered = await replies((await server.signUp()).email);
    expect(forRegistered[1]).toBe('429 too_many_requests');
    expect(await replies(newEmail())).toEqual(forRegistered);
  });

  test('strangers are slowed on every server, and cannot lock the owner out', async () => {
    const { email } = await server.signUp();
    for (const ip of ['192.0.2.11', '192.0.2.12', '192.0.2.13']) await guess(email, ip, 10);
    await guess(email, '192.0.2.14', 2);
    expect(outcome(await logIn(email, 'not the password', { ip: '192.0.2.14' }))).toBe('429 too_many_requests');
    expect(outcome(await logIn(email, PASSWORD, { ip: '192.0.2.15' }))).toBe('200');

    const second = await startServer({ database: server.ctx.database });
    const elsewhere = await accountSteps(second).logIn(email, PASSWORD, { ip: '192.0.2.11' });
    await second.close();
    expect(outcome(elsewhere)).toBe('429 too_many_requests');

    await server.advanceClock(900);
    expect(outcome(await logIn(email, PASSWORD, { ip: '192.0.2.11' }))).toBe('200');
  });

  test('one IP that tries many accounts is slowed, and a neighbour there still signs in', async () => {
    for (let tries = 0; tries < 100; tries++) await guess(newEmail(), '192.0.2.21', 1);
    const [victim, neighbour] = [await server.signUp(), await server.signUp()];
    await guess(victim.email, '192.0.2.21', 2);
    expect(outcome(await logIn(victim.email, PASSWORD, { ip: '192.0.2.21' }))).toBe('429 too_many_requests');
    expect(outcome(await logIn(neighbour.email, PASSWORD, { ip: '192.0.2.21' }))).toBe('200');
  });
});

describe('staying signed in', () => {
  test('an access token lasts ten minutes, and a sign-in until 30 days without use', async () => {
    const shopper = await server.signUp();
    expect(outcome(await profile(shopper))).toBe('200');
    await server.advanceClock(601);
    expect(outcome(await profile(shopper))).toBe('401 not_signed_in');
    for (const days of [29, 29]) {
      await server.advanceClock(days * DAY);
      await shopper.refresh();
      expect(outcome(await profile(shopper))).toBe('200');
    }
    await server.advanceClock(30 * DAY);
    expect(outcome(await refresh(shopper))).toBe('401 not_signed_in');
  });

  test('a refresh whose reply was lost can be repeated, but an older token ends that sign-in alone', async () => {
    const first = await server.signUp();
    const otherDevice = await ok(logIn(first.email));
    const lost = await ok(refresh(first));
    const second = await ok(refresh(first));
    expect(second.refreshToken).toBe(lost.refreshToken);
    expect(second.refreshToken).not.toBe(first.refreshToken);

    const third = await ok(refresh(second));
    expect(outcome(await refresh(first))).toBe('401 not_signed_in');
    expect(outcome(await refresh(third))).toBe('401 not_signed_in');
    expect(outcome(await profile(third))).toBe('401 not_signed_in');
    expect(outcome(await profile(otherDevice))).toBe('200');
  });

  test('a token that we did not issue is refused and ends nothing', async () => {
    const shopper = await server.signUp();
    for (const refreshToken of ['nonsense', shopper.refreshToken.replace('.0.', '.7.'), shopper.accessToken]) {
      expect(outcome(await refresh({ refreshToken }))).toBe('401 not_signed_in');
    }
    expect(outcome(await refresh(shopper))).toBe('200');
  });

  test.each([
    ['refresh token', ({ refreshToken }) => ({ body: { refreshToken } })],
    ['access token', ({ accessToken }) => ({ token: accessToken })],
  ])('signing out with the %s ends the sign-in at once, and can be repeated', async (_, naming) => {
    const shopper = await server.signUp();
    expect((await server.call('POST /auth/logout', naming(shopper))).status).toBe(204);
    expect((await server.call('POST /auth/logout', naming(shopper))).status).toBe(204);
    expect([(await profile(shopper)).status, (await refresh(shopper)).status]).toEqual([401, 401]);
  });

  test("a browser's refresh token lives in an HttpOnly cookie and never reaches a reply", async () => {
    const { email } = await server.signUp();
    const signedIn = await logIn(email, PASSWORD, { headers: { 'session-transport': 'cookie' } });
    expect(signedIn.body.refreshToken).toBeUndefined();
    expect(signedIn.headers['set-cookie']).toMatch(/Path=\/api\/auth; HttpOnly; SameSite=Strict/);

    const withCookieOf = ({ headers }) => ({ headers: { cookie: headers['set-cookie'].split(';')[0] } });
    const refreshed = await post('/auth/refresh', {}, withCookieOf(signedIn));
    expect(Object.keys(refreshed.body)).toEqual(['accessToken']);

    const signedOut = await post('/auth/logout', undefined, withCookieOf(refreshed));
    expect(signedOut.headers['set-cookie']).toMatch(/^refresh_token=;/);
    expect(outcome(await post('/auth/refresh', {}, withCookieOf(refreshed)))).toBe('401 not_signed_in');
  });
});
