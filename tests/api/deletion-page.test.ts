import { expect, test, vi } from 'vitest';
import { isDeleteWord } from '../../core/rules/delete-word';
import { accountSteps, otherThan, outcome, pageVisitor } from '../support/accounts';
import { runCommand } from '../support/command';
import { dumpDatabase } from '../support/dump';
import { useServer } from '../support/server';
import { newEmail, ok } from '../support/shop';

const server = useServer();
const { deviceSecret, logIn, profile } = accountSteps(server);

async function shopperWithOrder() {
  const shopper = await server.signUp({ balance: '20.00' });
  const [product] = (await server.openStore()).products;
  return { shopper, product, order: await ok(shopper.order(product)) };
}

test('the language comes from ?lang, then from the browser', async () => {
  const htmlTag = async (query, acceptLanguage) => {
    const { text } = await pageVisitor(server).open({
      url: `/delete-account${query}`,
      headers: { 'accept-language': acceptLanguage },
    });
    return /<html (.*)>/.exec(text)[1];
  };
  expect(await htmlTag('?lang=ar', 'de')).toBe('lang="ar" dir="rtl"');
  expect(await htmlTag('?lang=%22%3E', 'sv, fr;q=0.5, de-AT;q=0.8')).toBe('lang="de" dir="ltr"');
  expect(await htmlTag('', 'sv')).toBe('lang="en" dir="ltr"');
});

test('the word is taken in any case, translated or not', () => {
  const typedFor = { SİL: ['sil', 'SIL', 'sıl', 'Delete'], LÖSCHEN: [' löschen '], حذف: ['\u200fحَذف'] };
  for (const [word, texts] of Object.entries(typedFor)) {
    expect(texts.filter((typed) => !isDeleteWord(typed, word))).toEqual([]);
    expect(['', 'DELET', word.slice(1)].filter((typed) => isDeleteWord(typed, word))).toEqual([]);
  }
});

test('an unknown address sees the same pages as a registered one', async () => {
  const pagesFor = async (email) => {
    const visitor = pageVisitor(server);
    await visitor.open();
    const pages = [await visitor.submit({ intent: 'sendCode', email }), await visitor.submit({ intent: 'resend' })];
    const code = otherThan(await server.lastCode(email));
    for (let tries = 0; tries < 5; tries++) pages.push(await visitor.submit({ intent: 'checkCode', code }));
    return pages.map(({ text, token }) =>
      text
        .replaceAll(token, '')
        .replace(email, '')
        .replace(/\d+ seconds|visit=[\w-]+/g, ''),
    );
  };
  const forRegistered = await pagesFor((await server.signUp()).email);
  const told = ['If that address', 'ask for another', '4 tries', '3 tries', '2 tries', '1 try', 'Too many wrong'];
  expect(forRegistered).toEqual(told.map((words) => expect.stringContaining(words)));
  expect(await pagesFor(newEmail())).toEqual(forRegistered);
});

test("nothing changes by a GET, another site's form, a skipped step or a wrong word", async () => {
  const shopper = await server.signUp();
  const [visitor, skipper] = [pageVisitor(server), pageVisitor(server)];
  const { url } = await visitor.reachSummary(shopper);
  const { token: anotherToken } = await skipper.open();
  const before = await dumpDatabase(server.db);
  const confirm = { intent: 'deleteNow', word: 'DELETE' };

  expect((await visitor.open({ url: `${url}&intent=deleteNow&word=DELETE` })).status).toBe(200);
  expect((await visitor.submit(confirm, { origin: 'https://elsewhere.example' })).status).toBe(403);
  expect((await visitor.submit({ ...confirm, token: anotherToken })).status).toBe(403);
  expect((await skipper.submit(confirm)).text).toContain('Send me a code');
  const wrongWord = await visitor.submit({ ...confirm, word: '"><b>' });
  expect(wrongWord.text).toContain('t the word');
  expect((await skipper.submit({ intent: 'sendCode', email: '"><b>' })).text).toContain('value="&quot;&gt;&lt;b&gt;"');
  expect(await dumpDatabase(server.db)).toEqual(before);

  expect((await visitor.submit({ ...confirm, word: ' delete ' })).text).toContain('Your account has been deleted');
  expect(outcome(await logIn(shopper.email))).toBe('401 bad_credentials');
});

test('a summary left open expires', async () => {
  const [shopper, visitor] = [await server.signUp(), pageVisitor(server)];
  await visitor.reachSummary(shopper);
  await server.advanceClock(900);
  const { text } = await visitor.submit({ intent: 'deleteNow', word: 'DELETE' });
  expect(text).toContain('This page has expired');
  expect(text).not.toContain(shopper.email);
  expect(outcome(await logIn(shopper.email))).toBe('200');
});

test('with an active order it bars new ones, and deletes by itself once that order ends', async () => {
  const { shopper, product, order } = await shopperWithOrder();
  const visitor = pageVisitor(server);
  expect((await visitor.reachSummary(shopper)).text).toContain(`Order ${order.number}`);
  expect((await visitor.submit({ intent: 'deleteNow', word: 'DELETE' })).text).toContain('nothing was deleted');
  expect((await visitor.submit({ intent: 'deleteLater', word: 'DELETE' })).text).toContain('will be deleted');

  await server.advanceClock(15);
  expect((await ok(profile(shopper))).deletionRequestedAt).not.toBeNull();
  expect(outcome(await shopper.order(product))).toBe('409 deletion_requested');

  for (const status of ['ReadyForPickup', 'Completed']) await ok(server.moveOrder(order, status));
  await server.advanceClock(15);
  expect((await profile(shopper)).status).toBe(401);
  expect((await server.mailTo(shopper.email))[0].text).toContain('€16.00 from your wallet');
});

test('"Keep my account" on a later visit withdraws the request, and ends that visit', async () => {
  const [{ shopper }, visitor] = [await shopperWithOrder(), pageVisitor(server)];
  await visitor.reachSummary(shopper);
  await visitor.submit({ intent: 'deleteLater', word: 'DELETE' });
  await server.advanceClock(60);
  expect((await visitor.reachSummary(shopper)).text).toContain('Your account will be deleted');
  expect((await visitor.submit({ intent: 'keep' })).text).toContain('will not be deleted');
  const mails = await server.mailTo(shopper.email);
  expect(mails[0].subject).toBe('Your account will not be deleted');
  for (const { html } of mails.slice(0, 4)) expect(html).toContain('href="http://localhost/delete-account?lang=en"');
  expect(await ok(shopper.call('GET /account/export'))).toMatchObject({
    profile: { deletionRequestedAt: null },
    confirmedCodes: [],
  });
});

test('a request to be deleted later can be withdrawn in the app', async () => {
  const { shopper, product, order } = await shopperWithOrder();
  const visitor = pageVisitor(server);
  await visitor.reachSummary(shopper);
  await visitor.submit({ intent: 'deleteLater', word: 'DELETE' });
  expect((await ok(shopper.call('GET /account/deletion'))).requestedAt).not.toBeNull();

  await ok(shopper.call('DELETE /account/deletion'));
  await ok(shopper.call(`POST /orders/${order.id}/cancel`));
  await server.advanceClock(15);
  expect(outcome(await shopper.order(product))).toBe('201');
});

test('each tab deletes the account that it shows', async () => {
  const [ann, bo, cookies] = [await server.signUp(), await server.signUp(), {}];
  const [annsTab, bosTab] = [pageVisitor(server, cookies), pageVisitor(server, cookies)];
  await annsTab.reachSummary(ann);
  await bosTab.reachSummary(bo);
  await annsTab.submit({ intent: 'deleteNow', word: 'DELETE' });
  expect([(await profile(ann)).status, (await profile(bo)).status]).toEqual([401, 200]);
  expect((await bosTab.open()).text).toContain(`deleting the account of ${bo.email}`);
});

test("a visit's URL is of no use in another browser", async () => {
  const [shopper, stranger] = [await server.signUp(), pageVisitor(server)];
  const { url } = await pageVisitor(server).reachSummary(shopper);
  await stranger.open({ url });
  for (const intent of ['download', 'deleteNow']) {
    expect((await stranger.submit({ intent, word: 'DELETE' })).text).toContain('This page has expired');
  }
  await ok(profile(shopper));
});

test('every form may be posted twice at once and then again, and each earlier URL shows the end', async () => {
  const [{ email }, tab, urls] = [await server.signUp(), pageVisitor(server), []];
  async function postThrice(fields, words) {
    const post = tab.fill(fields);
    for (const page of [...(await Promise.all([post(), post()])), await post()]) {
      expect(page.text).toContain(words);
      urls.push(page.url);
    }
  }
  await tab.open();
  await postThrice({ intent: 'sendCode', email }, 'a 6-digit code');
  await server.advanceClock(60);
  await postThrice({ intent: 'resend' }, 'a 6-digit code');
  const code = await server.lastCode(email);
  await postThrice({ intent: 'checkCode', code: otherThan(code) }, '4 tries left');
  await postThrice({ intent: 'checkCode', code }, 'You are deleting');
  expect(JSON.parse((await tab.submit({ intent: 'download' })).text).profile.email).toBe(email);
  await postThrice({ intent: 'deleteNow', word: 'DELETE' }, 'has been deleted');
  for (const url of new Set(urls)) expect((await tab.open({ url })).text).toContain('has been deleted');
  expect(await server.mailTo(email), 'sign-up, two codes and the confirmation').toHaveLength(4);
});

test('the app too can ask to wait for orders, and hears once of each change', async () => {
  const { shopper, order } = await shopperWithOrder();
  const body = { ...(await deviceSecret(shopper, 'biometric')), whenOrdersEnd: true };
  const ask = async () => (await shopper.call('DELETE /account', { body })).status;
  const withdraw = () => ok(shopper.call('DELETE /account/deletion'));
  expect([await ask(), await ask()]).toEqual([202, 202]);
  await Promise.all([withdraw(), withdraw()]);
  const subjects = (await server.mailTo(shopper.email)).map(({ subject }) => subject);
  expect(subjects.filter((subject) => subject.includes('deleted'))).toEqual([
    'Your account will not be deleted',
    'Your account will be deleted',
  ]);
  await ok(shopper.call(`POST /orders/${order.id}/cancel`));
  expect(await ask()).toBe(204);
});

test('a request by letter is found, exported and deleted by command, under the same rules', async () => {
  const { shopper, order } = await shopperWithOrder();
  await ok(shopper.call('PATCH /profile', { body: { name: 'Wilhelmina Quist' } }));
  vi.stubEnv('STAFF_KEY', server.ctx.deployment.staffKey);
  const run = (...args) => runCommand('shoppers', ...args, '--url', server.url);

  expect((await run('find', 'quist, wilhelmina')).text).toContain(shopper.email);
  expect((await run('find', '%')).text).toBe('No shoppers match.');
  expect(JSON.parse((await run('export', shopper.email.toUpperCase())).text).wallet.balance).toBe('16.00');
  expect((await run('delete', shopper.id, '--dry-run')).text).toContain(`Active orders: ${order.number}`);
  expect((await run('delete', shopper.id)).error).toContain('active_orders');
  expect((await run('delete', shopper.id, '--when-orders-end')).text).toContain('will be deleted');

  await ok(shopper.call('DELETE /account/deletion'));
  await ok(shopper.call(`POST /orders/${order.id}/cancel`));
  expect((await run('delete', shopper.email)).text).toBe('The account has been deleted.');
  expect((await server.mailTo(shopper.email))[0].text).toContain('€20.00 from your wallet');
  expect((await run('export', shopper.id)).error).toContain('not_found');
});
