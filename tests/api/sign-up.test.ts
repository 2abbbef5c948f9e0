import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { codeAttempts } from '../../server/modules/codes/schema';
import { profiles } from '../../server/modules/accounts/schema';
import { accountSteps, otherThan, outcome } from '../support/accounts';
import { useServer } from '../support/server';
import { newEmail, ok, PASSWORD } from '../support/shop';

const server = useServer();
const { askToSignUp, pendingSignUp, verify, resend, logIn, post } = accountSteps(server);

describe('sign-up', () => {
  test('acceptance 1: the right code makes a profile with the chosen language, and nothing before it does', async () => {
    const before = await server.db.$count(profiles);
    const attempt = await pendingSignUp(newEmail(), { language: 'pl' });
    expect(await server.db.$count(profiles)).toBe(before);
    expect(outcome(await logIn(attempt.email))).toBe('401 bad_credentials');

    const { profile } = await ok(verify(attempt, attempt.code));
    expect(profile).toMatchObject({ email: attempt.email, name: 'Ann', language: 'pl', biometricEnabled: false });
    expect(outcome(await verify(attempt, attempt.code))).toBe('410 code_expired');
  });

  test('acceptance 2: five wrong codes lock it until a new one is sent', async () => {
    const attempt = await pendingSignUp();
    for (const triesLeft of [4, 3, 2, 1]) {
      expect((await verify(attempt, otherThan(attempt.code))).body.error).toMatchObject({
        code: 'code_wrong',
        triesLeft,
      });
    }
    expect(outcome(await verify(attempt, otherThan(attempt.code)))).toBe('423 code_locked');
    expect(outcome(await verify(attempt, attempt.code))).toBe('423 code_locked');

    const tooSoon = await resend(attempt);
    expect(outcome(tooSoon)).toBe('429 resend_too_soon');
    expect(tooSoon.body.error.retryInSeconds).toBeLessThanOrEqual(60);
    await server.advanceClock(60);
    expect(await ok(resend(attempt))).toEqual({
      attemptId: attempt.attemptId,
      resendInSeconds: 60,
      expiresInSeconds: 600,
    });
    expect(outcome(await verify(attempt, await server.lastCode(attempt.email)))).toBe('200');
  });

  test('a request repeated with its key keeps the mailed code, and the key opens no other attempt', async () => {
    const first = { name: 'Ann', email: newEmail(), password: PASSWORD, language: 'en', requestKey: randomUUID() };
    const ask = (changes) => server.call('POST /auth/signup', { body: { ...first, ...changes } });
    const attempt = await ok(ask({}));
    await server.advanceClock(20);
    const repeated = await ok(ask({ name: 'Anna' }));
    expect(repeated.attemptId).toBe(attempt.attemptId);
    expect(repeated.resendInSeconds).toBeLessThanOrEqual(40);
    expect(outcome(await ask({ requestKey: randomUUID() }))).toBe('429 resend_too_soon');
    expect((await ok(ask({ email: newEmail() }))).attemptId).not.toBe(attempt.attemptId);

    expect(await server.mailTo(first.email)).toHaveLength(1);
    expect((await ok(verify(attempt, await server.lastCode(first.email)))).profile.name).toBe('Anna');
  });

  test('a code expires after ten minutes, and its attempt is purged a day later', async () => {
    const attempt = await pendingSignUp();
    await server.advanceClock(600);
    expect(outcome(await verify(attempt, attempt.code))).toBe('410 code_expired');
    await server.advanceClock(86_400);
    expect(await server.db.$count(codeAttempts)).toBe(0);
    expect(outcome(await resend(attempt))).toBe('410 code_expired');
  });

  test.each(['before', 'after'])("a stranger's sign-up %s the owner's gives the stranger nothing", async (when) => {
    const email = newEmail();
    const start = async (password) => {
      await server.advanceClock(60);
      return pendingSignUp(email, { password });
    };
    const passwords = when === 'before' ? ['a stranger chose this', PASSWORD] : [PASSWORD, 'a stranger chose this'];
    const attempts = [await start(passwords[0]), await start(passwords[1])];
    const [owner, stranger] = when === 'before' ? attempts.toReversed() : attempts;

    await ok(verify(owner, owner.code));
    expect(outcome(await verify(stranger, otherThan(stranger.code)))).toBe('422 code_wrong');
    expect(outcome(await verify(stranger, stranger.code))).toBe('410 code_expired');
    expect(outcome(await logIn(email, 'a stranger chose this'))).toBe('401 bad_credentials');
    expect(outcome(await logIn(email))).toBe('200');
  });

  test('a new, a pending and a registered address get the same replies, cooldown and lock', async () => {
    const [pending, registered] = [await pendingSignUp(), await server.signUp()];
    await server.advanceClock(60);
    const transcript = async (email) => {
      const { attemptId, ...started } = await ok(askToSignUp(email));
      const replies = [started, outcome(await askToSignUp(email)), outcome(await resend({ attemptId }))];
      const wrong = otherThan(await server.lastCode(email));
      for (let tries = 0; tries < 6; tries++) replies.push((await verify({ attemptId }, wrong)).body);
      return replies;
    };
    const forNew = await transcript(newEmail());
    expect(forNew.slice(1, 3)).toEqual(['429 resend_too_soon', '429 resend_too_soon']);
    expect(await transcript(pending.email)).toEqual(forNew);
    expect(await transcript(registered.email)).toEqual(forNew);
    expect((await server.mailTo(registered.email))[0].subject).toBe('You already have an account');
    expect(await server.lastCode(registered.email)).toBeUndefined();
  });

  test('a waiting sign-up can be corrected, with no new mail and no new tries, and no other attempt can', async () => {
    const correct = ({ attemptId }, password = 'figs and dates 77') =>
      server.call('PATCH /auth/signup', { body: { attemptId, name: 'Anna', password, language: 'de' } });
    const attempt = await pendingSignUp();
    await verify(attempt, otherThan(attempt.code));
    expect((await correct(attempt, 'Password1')).body.error.fields).toEqual({ password: 'password_common' });
    expect(outcome(await correct(attempt))).toBe('204');
    expect(await server.mailTo(attempt.email)).toHaveLength(1);
    expect((await verify(attempt, otherThan(attempt.code))).body.error.triesLeft).toBe(3);
    expect((await ok(verify(attempt, attempt.code))).profile).toMatchObject({ name: 'Anna', language: 'de' });

    const reset = await ok(post('/auth/reset', { email: attempt.email }));
    for (const other of [attempt, reset]) expect(outcome(await correct(other, PASSWORD))).toBe('410 code_expired');
    expect(outcome(await logIn(attempt.email, 'figs and dates 77'))).toBe('200');
  });

  test('an address is one account however it is spaced or capitalised', async () => {
    const { attemptId } = await ok(askToSignUp(' Ann@X.test '));
    const { profile } = await ok(verify({ attemptId }, await server.lastCode('ann@x.test')));
    expect((await ok(logIn('ann@x.test'))).profile.id).toBe(profile.id);
  });

  test.each([
    ['pasted with a space and a newline', (code) => `${code.slice(0, 3)} ${code.slice(3)}\n`],
    ['in Arabic-Indic digits', (code) => code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])],
  ])('a code %s is right', async (_, write) => {
    const attempt = await pendingSignUp();
    expect(outcome(await verify(attempt, write(attempt.code)))).toBe('200');
  });

  test('five digits cost no try', async () => {
    const attempt = await pendingSignUp();
    expect((await verify(attempt, '12345')).body.error.fields).toEqual({ code: 'code_incomplete' });
    expect((await verify(attempt, otherThan(attempt.code))).body.error.triesLeft).toBe(4);
  });

  test.each([
    ['short', 'password_short'],
    ['ab'.repeat(65), 'password_long'],
    ['Password1', 'password_common'],
    ['aaaaaaaa', 'password_common'],
  ])('the password %s is refused without starting the cooldown', async (password, problem) => {
    const email = newEmail();
    expect((await askToSignUp(email, { password })).body.error.fields).toEqual({ password: problem });
    expect(outcome(await askToSignUp(email))).toBe('202');
  });

  test('a code works for its own purpose only', async () => {
    const attempt = await pendingSignUp();
    expect(outcome(await post('/auth/reset/verify', attempt))).toBe('410 code_expired');
    expect(outcome(await verify(attempt, attempt.code))).toBe('200');
  });
});

describe('daily caps', () => {
  test('one IP gets 10 codes for an address and all get 40, which never blocks the password', async () => {
    const { email } = await server.signUp();
    const ask = async (ip) => {
      await server.advanceClock(60);
      return outcome(await post('/auth/reset', { email }, { ip }));
    };
    for (const network of [1, 2, 3, 4]) {
      // One subscriber's IPv6 addresses count as one.
      for (let sent = 1; sent <= 10; sent++) expect(await ask(`2001:db8:${network}::${sent}`)).toBe('202');
      expect(await ask(`2001:db8:${network}::ff`)).toBe('429 too_many_requests');
    }
    expect(await ask('192.0.2.9')).toBe('429 too_many_requests');
    expect(outcome(await logIn(email))).toBe('200');
    await server.advanceClock(86_400);
    expect(await ask('2001:db8:1::1')).toBe('202');
  });

  test('one IP gets 20 wrong tries for an address and all get 60', async () => {
    const attempt = await pendingSignUp();
    let { code } = attempt;
    for (const ip of ['192.0.2.1', '192.0.2.2', '192.0.2.3']) {
      for (let codes = 0; codes < 4; codes++) {
        for (let tries = 0; tries < 5; tries++) {
          expect((await verify(attempt, otherThan(code), { ip })).status).toBe(tries < 4 ? 422 : 423);
        }
        await server.advanceClock(60);
        await ok(resend(attempt, { ip }));
        code = await server.lastCode(attempt.email);
      }
      expect(outcome(await verify(attempt, code, { ip }))).toBe('429 too_many_requests');
    }
    expect(outcome(await verify(attempt, code, { ip: '192.0.2.4' }))).toBe('429 too_many_requests');
  });
});
