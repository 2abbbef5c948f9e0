import { expect, test } from 'vitest';
import { accountSteps, otherThan, outcome, pageVisitor } from '../support/accounts';
import { useServer } from '../support/server';
import { newEmail, ok, PASSWORD } from '../support/shop';

const server = useServer();
const { askToSignUp, logIn, post, profile, pendingSignUp, resend, verify } = accountSteps(server);
const CHOSEN = 'figs and dates 77';

async function linksTo(email) {
  return (await server.mailTo(email)).flatMap(({ text }) => /\/choose-password\S+/.exec(text) ?? []);
}

/** Gives the first refusal. */
async function useUpCodes(ask) {
  for (let asked = 0; asked < 10; asked++) {
    await ok(ask(asked));
    await server.advanceClock(60);
  }
  return (await ask(10)).body.error;
}

test('past the daily cap, a reset mails one link an hour, which sets one password', async () => {
  const shopper = await server.signUp();
  const { email } = shopper;
  const ask = () => post('/auth/reset', { email });
  expect(await useUpCodes(ask)).toMatchObject({ code: 'too_many_requests', linkMailed: true });
  await Promise.all([ask(), ask()]);
  expect(await linksTo(email)).toHaveLength(1);
  await server.advanceClock(3600);
  await ask();
  const [newer, url] = await linksTo(email);
  await shopper.refresh();

  const tab = pageVisitor(server);
  expect((await tab.open({ url: `${url}x` })).text).toContain('has expired');
  await tab.open({ url });
  expect((await tab.submit({ password: 'password123' })).text).toContain('too easy to guess');
  expect((await tab.submit({ password: PASSWORD })).text).toContain('your current password');
  const save = tab.fill({ password: CHOSEN });
  for (const { text } of await Promise.all([save(), save()])) expect(text).toContain('Your password is saved');
  await tab.submit({ password: 'a second choice 88' });
  expect(outcome(await logIn(email, CHOSEN))).toBe('200');
  expect((await profile(shopper)).status).toBe(401);
  expect((await tab.open({ url: newer })).text).toContain('has expired');
});

test("a sign-up by link takes the owner's name and password, never the stranger's", async () => {
  const [email, tab] = [newEmail(), pageVisitor(server)];
  await useUpCodes(() => askToSignUp(email, { name: 'Stranger' }));
  await tab.open({ url: (await linksTo(email))[0] });
  await tab.submit({ name: 'Owner', password: CHOSEN });
  expect((await ok(logIn(email, CHOSEN))).profile.name).toBe('Owner');
  expect(outcome(await logIn(email, PASSWORD))).toBe('401 bad_credentials');
});

test('a reset for an unknown address gets the same refusal, and no mail', async () => {
  const email = newEmail();
  expect(await useUpCodes(() => post('/auth/reset', { email }))).toMatchObject({ linkMailed: true });
  expect(await server.mailTo(email)).toEqual([]);
});

test('the +tags of one inbox share one link an hour', async () => {
  const email = newEmail();
  const tagged = (tag) => email.replace('@', `+${tag}@`);
  await useUpCodes((tag) => askToSignUp(tagged(tag)));
  await askToSignUp(tagged(11));
  expect([(await linksTo(tagged(10))).length, (await linksTo(tagged(11))).length]).toEqual([1, 0]);
});

test('used-up wrong tries lead to a link too, which lasts two hours', async () => {
  const attempt = await pendingSignUp();
  for (let codes = 0; codes < 4; codes++) {
    const wrong = otherThan(await server.lastCode(attempt.email));
    for (let tries = 0; tries < 5; tries++) await verify(attempt, wrong);
    await server.advanceClock(60);
    await ok(resend(attempt));
  }
  expect((await verify(attempt, await server.lastCode(attempt.email))).body.error.linkMailed).toBe(true);
  const [url] = await linksTo(attempt.email);
  expect((await pageVisitor(server).open({ url })).text).toContain('This creates an account');
  await server.advanceClock(7200);
  expect((await pageVisitor(server).open({ url })).text).toContain('has expired');
});

test("past the deletion page's daily cap, a link opens its summary once, in any browser", async () => {
  async function useUpPage(email) {
    let page;
    for (let asked = 0; asked <= 11; asked++) {
      const stranger = pageVisitor(server);
      await stranger.open();
      page = await stranger.submit({ intent: 'sendCode', email });
      await server.advanceClock(60);
    }
    expect(page.text).toContain('a link instead');
    return (await server.mailTo(email)).flatMap(({ text }) => /\/delete-account\S+link=\S+/.exec(text) ?? []);
  }
  expect(await useUpPage(newEmail())).toEqual([]);
  const { email } = await server.signUp();
  const [url, ...others] = await useUpPage(email);
  expect(others).toEqual([]);

  const [tab, elsewhere] = [pageVisitor(server), pageVisitor(server)];
  for (const wrong of [`${url}x`, url.replace('delete-account', 'choose-password')]) {
    expect((await elsewhere.open({ url: wrong })).text).toContain('link has expired');
  }
  expect((await resend({ attemptId: /link=([^.]+)/.exec(url)[1] })).body.error.code).toBe('code_expired');
  for (const each of [tab, elsewhere]) await each.open({ url });
  const follow = tab.fill({ intent: 'followLink' });
  for (const { text } of await Promise.all([follow(), follow()])) expect(text).toContain('You are deleting');
  expect((await elsewhere.submit({ intent: 'followLink' })).text).toContain('has expired');
  expect((await tab.submit({ intent: 'deleteNow', word: 'DELETE' })).text).toContain('has been deleted');
  expect(outcome(await logIn(email))).toBe('401 bad_credentials');
});
