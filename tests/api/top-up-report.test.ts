import { expect, test } from 'vitest';
import { importStatement, referenceOf } from '../support/bank';
import { askForPayment, brokenRules, payRequest } from '../support/money';
import { useServer } from '../support/server';
import { ok } from '../support/shop';
import { addMember } from '../support/staff';
import { csv } from '../support/statement-files';

const server = useServer();

test("the report shows top-ups by source and the sum of all wallets, and a store's manager only their own till", async () => {
  const ann = await server.signUp();
  const reference = await referenceOf(ann);
  const store = await server.openStore();
  const route = `GET /staff/stores/${store.id}/report?from=2020-01-01&to=2099-01-01`;
  const figures = async () =>
    ok(server.staff(route)).then(({ topUps, wallets }) => [topUps.card, topUps.bank, topUps.till, wallets].map(Number));
  const before = await figures();
  const manager = await addMember(server, 'manager', [store]);
  await server.signUp({ balance: '3.00' });
  await ok(importStatement(server, csv([{ day: '2027-01-04', amount: '25.00', text: reference }])));
  await ok(server.call('POST /staff/wallet-credits', { token: manager.token, body: { reference, amount: '5' } }));
  await ok(payRequest(ann, await askForPayment(server, { storeId: store.id, amount: '4.00' })));
  expect((await figures()).map((figure, at) => Math.round(figure - before[at]))).toEqual([3, 25, 5, 29]);
  const own = await ok(server.call(route, { token: manager.token }));
  expect([own.tillTopUps, own.wallets]).toEqual(['5.00', undefined]);
  expect(await brokenRules(server)).toEqual([]);
});
