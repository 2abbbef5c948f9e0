import { describe, expect, test } from 'vitest';
import { ADDRESSES_MAX } from '../../core/rules/limits';
import { accountSteps, otherThan, outcome } from '../support/accounts';
import { useServer } from '../support/server';
import { newEmail, ok, PASSWORD } from '../support/shop';

const NEW_PASSWORD = 'quince and medlar 7';
const server = useServer();
const { logIn, refresh, profile, post, withCode, verify, deviceSecret } = accountSteps(server);
const askToReset = (email) => withCode(post('/auth/reset', { email }), email);
const hasBiometrics = async (signIn) => (await ok(profile(signIn))).biometricEnabled;

describe('password reset', () => {
  test('sets one new password, ends every sign-in and revokes device secrets', async () => {
    const shopper = await server.signUp();
    await deviceSecret(shopper, 'biometric');
    const proof = { ...(await askToReset(shopper.email)), requestKey: crypto.randomUUID() };
    const { resetToken } = await ok(post('/auth/reset/verify', proof));
    expect(await ok(post('/auth/reset/verify', proof))).toEqual({ resetToken });
    expect(outcome(await post('/auth/reset/verify', { ...proof, requestKey: undefined }))).toBe('410 code_expired');
    const complete = (password) => post('/auth/reset/complete', { resetToken, password });

    expect((await complete('password')).body.error.fields).toEqual({ password: 'password_common' });
    expect(await hasBiometrics(await ok(complete(NEW_PASSWORD)))).toBe(false);
    expect(outcome(await complete('yet another phrase'))).toBe('410 code_expired');
    expect(outcome(await post('/auth/reset/verify', proof))).toBe('410 code_expired');
    expect([(await profile(shopper)).status, (await refresh(shopper)).status]).toEqual([401, 401]);
    expect([(await logIn(shopper.email)).status, (await logIn(shopper.email, NEW_PASSWORD)).status]).toEqual([
      401, 200,
    ]);
    expect((await server.mailTo(shopper.email))[0].subject).toBe('Your password was changed');
  });

  test('an unknown address gets the same replies and no mail', async () => {
    const transcript = async (email) => {
      const { attemptId, ...started } = await ok(post('/auth/reset', { email }));
      const replies = [started, outcome(await post('/auth/reset', { email }))];
      const code = otherThan(await server.lastCode(email));
      for (let tries = 0; tries < 5; tries++)
        replies.push((await post('/auth/reset/verify', { attemptId, code })).body);
      return replies;
    };
    const unknown = newEmail();
    expect(await transcript(unknown)).toEqual(await transcript((await server.signUp()).email));
    expect(await server.mailTo(unknown)).toEqual([]);
  });

  test('its code cannot sign up, and its token expires', async () => {
    const proof = await askToReset((await server.signUp()).email);
    expect(outcome(await verify(proof, proof.code))).toBe('410 code_expired');
    const { resetToken } = await ok(post('/auth/reset/verify', proof));
    await server.advanceClock(900);
    expect(outcome(await post('/auth/reset/complete', { resetToken, password: NEW_PASSWORD }))).toBe(
      '410 code_expired',
    );
  });
});

describe('credentials', () => {
  test('a change of password needs the current one, and keeps only this sign-in', async () => {
    const shopper = await server.signUp();
    const otherDevice = await ok(logIn(shopper.email));
    await deviceSecret(shopper, 'biometric');
    const change = (currentPassword) =>
      shopper.call('POST /account/password', { body: { currentPassword, password: NEW_PASSWORD } });

    expect(outcome(await change('not the password'))).toBe('422 password_wrong');
    expect(outcome(await change(PASSWORD))).toBe('204');
    expect(await hasBiometrics(shopper)).toBe(false);
    expect((await profile(otherDevice)).status).toBe(401);
    expect((await logIn(shopper.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('a change of address needs the password and a code, tells the old address and voids its codes', async () => {
    const [shopper, stranger, email] = [await server.signUp(), await server.signUp(), newEmail()];
    const earlierReset = await askToReset(shopper.email);
    const ask = (password) => shopper.call('POST /account/email', { body: { email, password } });
    expect(outcome(await shopper.call('PATCH /profile', { body: { email } }))).toBe('400 invalid');
    expect(outcome(await ask('not the password'))).toBe('422 password_wrong');

    const body = await withCode(ask(PASSWORD), email);
    expect(outcome(await stranger.call('POST /account/email/verify', { body }))).toBe('410 code_expired');
    expect((await ok(shopper.call('POST /account/email/verify', { body }))).email).toBe(email);
    expect((await server.mailTo(shopper.email))[0].subject).toBe('Your e-mail address was changed');
    expect([(await logIn(shopper.email)).status, (await logIn(email)).status]).toEqual([401, 200]);
    expect(outcome(await post('/auth/reset/verify', earlierReset))).toBe('410 code_expired');
  });

  test("a change to someone else's address looks the same, but no code is sent", async () => {
    const [shopper, { email }] = [await server.signUp(), await server.signUp()];
    const { attemptId, code } = await withCode(
      shopper.call('POST /account/email', { body: { email, password: PASSWORD } }),
      email,
    );
    expect(code).toBeUndefined();
    expect(outcome(await shopper.call('POST /account/email/verify', { body: { attemptId, code: '123456' } }))).toBe(
      '422 code_wrong',
    );
  });

  test('biometrics count as enabled while some sign-in holds their secret', async () => {
    const [shopper, stranger] = [await server.signUp(), await server.signUp()];
    const otherDevice = await ok(logIn(shopper.email));
    await deviceSecret(shopper, 'pin');
    expect(await hasBiometrics(otherDevice)).toBe(false);

    const { id } = await deviceSecret(shopper, 'biometric');
    expect((await stranger.call(`DELETE /account/device-secrets/${id}`)).status).toBe(404);
    expect(await hasBiometrics(otherDevice)).toBe(true);
    await ok(shopper.call(`DELETE /account/device-secrets/${id}`));
    expect(await hasBiometrics(otherDevice)).toBe(false);

    await deviceSecret(shopper, 'biometric');
    await ok(shopper.call('POST /auth/logout'));
    expect(await hasBiometrics(otherDevice)).toBe(false);
  });

  test('an access token gets ten guesses at the password, and is never signed out by them', async () => {
    const shopper = await server.signUp();
    const register = (password) => shopper.call('POST /account/device-secrets', { body: { password, kind: 'pin' } });
    for (let tries = 0; tries < 10; tries++) expect(outcome(await register('a guess'))).toBe('422 password_wrong');
    expect(outcome(await register(PASSWORD))).toBe('429 too_many_requests');
    expect([(await profile(shopper)).status, (await logIn(shopper.email)).status]).toEqual([200, 200]);
  });
});

describe('profile and addresses', () => {
  test('a phone number is read as people type it, and other fields stay', async () => {
    const shopper = await server.signUp();
    const patch = (body) => shopper.call('PATCH /profile', { body });
    for (const phone of ['+31 6 1234 5678', '0031 (0)6-12345678', '(+31) 612345678', '+٣١٦١٢٣٤٥٦٧٨']) {
      expect((await ok(patch({ phone }))).phone).toBe('+31612345678');
    }
    for (const phone of ['0612345678', '+31 6', 'call me']) {
      expect((await patch({ phone })).body.error.fields).toEqual({ phone: 'phone_invalid' });
    }
    expect(await ok(patch({ theme: 'dark', language: 'ar' }))).toMatchObject({ name: 'Ann', phone: '+31612345678' });
    expect(await ok(patch({}))).toMatchObject({ theme: 'dark', language: 'ar' });
    expect((await ok(patch({ phone: '' }))).phone).toBeNull();
  });

  test('exactly one address is the default, and nobody else can touch them', async () => {
    const [shopper, stranger] = [await server.signUp(), await server.signUp()];
    const listed = async () =>
      (await ok(shopper.call('GET /addresses'))).items.map(({ label, isDefault }) => label + (isDefault ? '*' : ''));
    await shopper.addAddress(1, { label: 'Home' });
    const work = await shopper.addAddress(2, { label: 'Work' });
    expect(await listed()).toEqual(['Home*', 'Work']);
    await ok(shopper.call(`PATCH /addresses/${work.id}`, { body: { isDefault: true } }));
    expect(await listed()).toEqual(['Work*', 'Home']);

    expect((await stranger.call(`PATCH /addresses/${work.id}`, { body: { label: 'Mine' } })).status).toBe(404);
    expect((await stranger.call(`DELETE /addresses/${work.id}`)).status).toBe(404);
    await ok(shopper.call(`DELETE /addresses/${work.id}`));
    expect(await listed()).toEqual(['Home*']);

    for (let held = 1; held < ADDRESSES_MAX; held++) await shopper.addAddress(1);
    await expect(shopper.addAddress(1)).rejects.toThrow('limit_reached');
  });
});

test('devices are listed by name, and signed out one by one or all at once', async () => {
  const [shopper, stranger] = [await server.signUp(), await server.signUp()];
  const body = { email: shopper.email, password: shopper.password };
  const headers = { 'user-agent': 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:128.0) Gecko/20100101 Firefox/128.0' };
  const laptop = await ok(server.call('POST /auth/login', { body, headers }));
  await server.advanceClock(1);
  const phone = await ok(server.call('POST /auth/login', { body: { ...body, device: 'iPhone' } }));
  const { items } = await ok(shopper.call('GET /account/sign-ins'));
  expect(items).toMatchObject([
    { current: true },
    { device: 'iPhone', current: false },
    { device: 'Firefox, Windows' },
  ]);
  const statuses = () =>
    Promise.all(
      [shopper, phone, laptop].map(
        async ({ accessToken: token }) => (await server.call('GET /profile', { token })).status,
      ),
    );

  expect((await stranger.call(`DELETE /account/sign-ins/${items[2].id}`)).status).toBe(404);
  await ok(shopper.call(`DELETE /account/sign-ins/${items[1].id}`));
  expect(await statuses()).toEqual([200, 401, 200]);
  await ok(shopper.call('DELETE /account/sign-ins'));
  expect(await statuses()).toEqual([200, 401, 401]);
});

test('the current password is refused as the new one, and nothing is mailed', async () => {
  const { call, email, password } = await server.signUp();
  const { body } = await call('POST /account/password', { body: { currentPassword: password, password } });
  expect(body.error.fields).toEqual({ password: 'password_unchanged' });
  expect(await server.mailTo(email)).toHaveLength(1);
});

test("only the sign-up code stands in its mail's subject", async () => {
  const { email } = await server.signUp();
  expect((await server.mailTo(email))[0].subject).toBe(
    `${await server.lastCode(email)} · Your Test Grocers sign-up code`,
  );
  await ok(server.call('POST /auth/reset', { body: { email } }));
  expect((await server.mailTo(email))[0].subject).toBe('Your code to reset your password');
});
