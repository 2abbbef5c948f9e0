import { expect, test } from 'vitest';
import { isDeleteWord } from '../../core/rules/delete-word';
import { accountSteps, otherThan, outcome, pageVisitor } from '../support/accounts';
import { dumpDatabase } from '../support/dump';
import { useServer } from '../support/server';
import { newEmail, ok } from '../support/shop';

const server = useServer();
const { logIn, profile } = accountSteps(server);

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
    return pages.map(({ status, text, token }) => [status, text.replaceAll(token, '').replace(/\d+ seconds/, '')]);
  };
  const forRegistered = await pagesFor((await server.signUp()).email);
  expect(forRegistered.map(([status]) => status)).toEqual([200, 429, 422, 422, 422, 422, 423]);
  expect(await pagesFor(newEmail())).toEqual(forRegistered);
});

test("nothing changes by a GET, another site's form, a skipped step or a wrong word", async () => {
  const shopper = await server.signUp();
  const [visitor, skipper] = [pageVisitor(server), pageVisitor(server)];
  await visitor.reachSummary(shopper);
  const { token: anotherToken } = await skipper.open();
  const before = await dumpDatabase(server.db);
  const confirm = { intent: 'deleteNow', word: 'DELETE' };

  expect((await visitor.open({ url: '/delete-account?intent=deleteNow&word=DELETE' })).status).toBe(200);
  expect((await visitor.submit(confirm, { origin: 'https://elsewhere.example' })).status).toBe(403);
  expect((await visitor.submit({ ...confirm, token: anotherToken })).status).toBe(403);
  expect((await skipper.submit(confirm)).status).toBe(403);
  const wrongWord = await visitor.submit({ ...confirm, word: '"><b>' });
  expect(wrongWord.status).toBe(400);
  expect(wrongWord.text).toContain('value="&quot;&gt;&lt;b&gt;"');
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
  expect((await visitor.submit({ intent: 'deleteNow', word: 'DELETE' })).status).toBe(409);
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
