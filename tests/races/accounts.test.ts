import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { accountSteps, otherThan, outcome } from '../support/accounts';
import { hasPostgres } from '../support/database';
import { dumpDatabase } from '../support/dump';
import { basketOf, byCard } from '../support/money';
import { useServer } from '../support/server';
import { newEmail, ok, STORE_POSITION } from '../support/shop';

const ROUNDS = 6;
const atOnce = (count, request) => Promise.all(Array.from({ length: count }, (_, index) => request(index)));
const outcomes = (replies) => replies.map(outcome).sort();

describe.runIf(hasPostgres)('accounts under parallel requests', () => {
  const server = useServer();
  const { askToSignUp, pendingSignUp, verify, refresh, profile, logIn, post, withCode, deletionCode } =
    accountSteps(server);

  test('of 20 wrong codes, five are judged and the code is then locked', async () => {
    const attempt = await pendingSignUp();
    const replies = await atOnce(20, () => verify(attempt, otherThan(attempt.code)));
    expect(replies.flatMap(({ body }) => body.error.triesLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
    expect(replies.filter(({ status }) => status === 423)).toHaveLength(16);
    expect(outcome(await verify(attempt, attempt.code))).toBe('423 code_locked');
    expect((await dumpDatabase(server.db)).code_attempts).toMatchObject([{ wrong_tries: 5 }]);
  });

  test('the right code twice, or the right codes of two attempts, make one account', async () => {
    const first = await pendingSignUp();
    await server.advanceClock(60);
    const second = await pendingSignUp(first.email);
    const replies = await Promise.all([first, first, second, second].map((attempt) => verify(attempt, attempt.code)));
    expect(outcomes(replies)).toEqual(['200', '410 code_expired', '410 code_expired', '410 code_expired']);
  });

  test('five sign-ups for one address send one mail', async () => {
    const email = newEmail();
    expect(outcomes(await atOnce(5, () => askToSignUp(email)))).toEqual([
      '202',
      ...Array(4).fill('429 resend_too_soon'),
    ]);
    expect(await server.mailTo(email)).toHaveLength(1);
  });

  test('five refreshes get one successor and leave the shopper signed in', async () => {
    const shopper = await server.signUp();
    const replies = await atOnce(5, () => ok(refresh(shopper)));
    expect(new Set(replies.map(({ refreshToken }) => refreshToken)).size).toBe(1);
    expect(outcome(await profile(await ok(refresh(replies[0]))))).toBe('200');
  });

  test('a burst of wrong passwords is cut off, and a burst of right ones is not', async () => {
    const { email } = await server.signUp();
    expect(outcomes(await atOnce(15, () => logIn(email)))).toEqual(Array(15).fill('200'));
    const judged = (await atOnce(30, () => logIn(email, 'a guess'))).filter(({ status }) => status === 401);
    // On a large machine two hashes run side by side, so the tenth guess can have company.
    expect(judged.length).toBeOneOf([10, 11]);
  });

  test('a reset token sets one password, and no sign-in with the old one outlives it', async () => {
    const { email } = await server.signUp();
    const { resetToken } = await ok(post('/auth/reset/verify', await withCode(post('/auth/reset', { email }), email)));
    const [resets, signIns] = await Promise.all([
      atOnce(2, (index) => post('/auth/reset/complete', { resetToken, password: `new phrase ${index}` })),
      atOnce(5, () => logIn(email)),
    ]);
    expect(outcomes(resets)).toEqual(['200', '410 code_expired']);
    for (const { body } of signIns) expect((await profile(body)).status).toBe(401);
  });

  test('two shoppers who move to one address cannot both have it', async () => {
    const email = newEmail();
    const moves = [];
    for (const shopper of [await server.signUp(), await server.signUp()]) {
      await server.advanceClock(60);
      const body = await withCode(
        shopper.call('POST /account/email', { body: { email, password: shopper.password } }),
        email,
      );
      moves.push(() => shopper.call('POST /account/email/verify', { body }));
    }
    expect(outcomes(await Promise.all(moves.map((move) => move())))).toEqual(['200', '410 code_expired']);
  });

  const rivals = {
    'a wallet checkout': ({ shopper, product }) => shopper.order(product),
    'a card checkout': ({ shopper, product, card }) => shopper.order(product, { payment: byCard(card) }),
    'a top-up': ({ shopper, card }) =>
      shopper.call('POST /wallet/topup', { body: { amount: '5.00', cardId: card.id } }),
    'an address': ({ shopper }) =>
      shopper.call('POST /addresses', {
        body: { label: 'a', line1: 'b', city: 'c', postcode: 'd', ...STORE_POSITION },
      }),
    'a ticket': ({ shopper }) => shopper.call('POST /support/tickets', { body: { subject: 'a', message: 'b' } }),
    'a cart edit': ({ shopper, product }) =>
      shopper.call('POST /cart/edits', {
        body: { deviceId: randomUUID(), edits: [{ seq: 1, type: 'set', ...basketOf(product).lines[0] }] },
      }),
  };

  test.each(Object.keys(rivals))('deletion racing %s leaves no live order, money or data behind', async (rival) => {
    const [product] = (await server.openStore()).products;
    for (let round = 0; round < ROUNDS; round++) {
      const shopper = await server.signUp({ balance: '20.00' });
      const [card] = (await ok(shopper.call('GET /cards'))).items;
      const body = await deletionCode(shopper);
      // Each round lets the deletion get a little further before its rival starts.
      const lateRival = async () => {
        for (let queries = 0; queries < round; queries++) await server.call('GET /health');
        return rivals[rival]({ shopper, product, card });
      };
      const [deletion, other] = await Promise.all([shopper.call('DELETE /account', { body }), lateRival()]);
      expect(other.status).toBeOneOf([200, 201, 401]);
      if (deletion.status !== 204) {
        expect([deletion.status, other.status]).toEqual([409, 201]);
        continue;
      }

      await server.ctx.jobs.runDue();
      const dump = await dumpDatabase(server.db);
      const theirs = (table) => dump[table].filter((row) => row.user_id === shopper.id);
      const cents = (rows) => rows.reduce((sum, row) => sum + row.amount_cents, 0);
      expect(['orders', 'addresses', 'support_tickets', 'cart_items'].flatMap(theirs)).toEqual([]);
      expect(cents(theirs('wallet_entries'))).toBe(0);
      expect(cents(theirs('refunds').filter((refund) => refund.paid_at))).toBe(cents(theirs('payments')));
    }
  });
});
