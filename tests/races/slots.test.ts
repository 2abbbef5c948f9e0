import { expect, test } from 'vitest';
import { outcome } from '../support/accounts';
import { brokenRules } from '../support/money';
import { useServer } from '../support/server';
import { ok } from '../support/shop';
import { slotsOf } from '../support/slots';

const server = useServer();

test('capacity 2, 20 shoppers at once: exactly two get a named slot, and without a name each slot takes two', async () => {
  // Each buys a different product, so that no product's lock makes them take turns.
  const store = await server.openStore(Array(20).fill({}), { slots: { pickup: { minutes: 480, capacity: 2 } } });
  const buyers = await Promise.all(store.products.map(() => server.signUp({ balance: '10.00' })));
  const allOrder = (basket) => buyers.map((buyer, index) => buyer.order(store.products[index], basket));

  const replies = await Promise.all(allOrder({ slotStart: (await slotsOf(server, store))[20].start }));
  expect(replies.map(outcome).sort()).toEqual(['201', '201', ...Array(18).fill('409 slot_full')]);
  const balances = await Promise.all(buyers.map((buyer) => buyer.balance()));
  expect(balances.filter((balance) => balance !== '10.00')).toEqual(['6.00', '6.00']);

  const starts = (await Promise.all(allOrder({}).map(ok))).map(({ slot }) => slot.start);
  expect(Math.max(...starts.map((start) => starts.filter((other) => other === start).length))).toBe(2);
  expect(await brokenRules(server)).toEqual([]);
});
