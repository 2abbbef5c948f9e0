import { expect, test } from 'vitest';
import { z } from 'zod';
import { contract } from '../../core/contract';
import { accountSteps } from '../support/accounts';
import { dumpDatabase } from '../support/dump';
import { askForPayment, basketOf, byCard, makePayCode, QR, testCard, WALLET } from '../support/money';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
const shopperRoutes = Object.entries(contract).filter(([, { access }]) => access === 'shopper');

function namesARecord([route, { params, body, query }]) {
  // Each shopper has keys of their own.
  if (route === 'POST /request-keys/:key/settle') return false;
  // Products belong to no shopper.
  if (route.endsWith('/:productId')) return false;
  const inputs = [body, query].filter(Boolean).map((schema) => z.toJSONSchema(schema, { io: 'input' }));
  return params !== undefined || /"(order|card|address|ticket|user)Id"/.test(JSON.stringify(inputs));
}

async function shopperWithEverything(apples) {
  const shopper = await server.signUp({ balance: '50.00' });
  const order = await ok(shopper.order(apples, { payment: QR }));
  return {
    shopper,
    order,
    failed: await ok(shopper.order(apples, { payment: byCard(await testCard(shopper, 'declines')) })),
    card: await shopper.addCard(),
    address: await shopper.addAddress(1),
    ticket: await ok(shopper.call('POST /support/tickets', { body: { subject: 'Late', message: 'Where is it?' } })),
    signIn: (await ok(shopper.call('GET /account/sign-ins'))).items[0],
    secret: await accountSteps(server).deviceSecret(shopper, 'pin'),
    payCode: await ok(makePayCode(shopper, order)),
    request: await askForPayment(server, { orderId: order.id }),
  };
}

/** By route, the requests of `mine` that name one record of `theirs`, as [path parameter, body]. */
function attempts(apples, mine, theirs) {
  const proof = { password: mine.shopper.password };
  const payment = byCard(theirs.card);
  const delivery = basketOf(apples, { mode: 'delivery', addressId: theirs.address.id });
  return {
    'PATCH /addresses/:id': [[theirs.address.id, { label: 'Mine' }]],
    'DELETE /addresses/:id': [[theirs.address.id]],
    'DELETE /account/sign-ins/:id': [[theirs.signIn.id]],
    'DELETE /account/device-secrets/:id': [[theirs.secret.id]],
    'POST /support/tickets': [['', { subject: 'Late', message: 'Where is it?', orderId: theirs.order.id }]],
    'POST /orders/quote': [['', delivery]],
    'POST /orders': [
      ['', { ...delivery, expectedTotal: '6.50', payment: WALLET }],
      ['', { ...basketOf(apples), expectedTotal: '4.00', payment }],
    ],
    'GET /orders/:id': [[theirs.order.id]],
    'GET /orders/:id/receipt': [[theirs.order.id]],
    'GET /orders/:id/events': [[theirs.order.id]],
    'POST /orders/:id/cancel': [[theirs.order.id]],
    'POST /orders/:id/pay': [
      [theirs.failed.id, { payment: WALLET }],
      [mine.failed.id, { payment }],
    ],
    'POST /orders/:id/pay-code': [
      [theirs.order.id, { payment: WALLET, proof }],
      [mine.order.id, { payment, proof }],
    ],
    'GET /pay-codes/:reference': [[theirs.payCode.reference]],
    'DELETE /pay-codes/:reference': [[theirs.payCode.reference]],
    'POST /cards/:id/default': [[theirs.card.id]],
    'DELETE /cards/:id': [[theirs.card.id]],
    'POST /wallet/topup': [['', { amount: '5.00', cardId: theirs.card.id }]],
    'GET /payment-requests/:reference': [[theirs.request.reference], [theirs.payCode.reference]],
    'POST /payment-requests/:reference/pay': [
      [theirs.request.reference, { payment: WALLET, proof }],
      [theirs.payCode.reference, { payment: WALLET, proof }],
      [mine.request.reference, { payment, proof }],
    ],
  };
}

test("a shopper can never read or act on another's order, card, address, ticket, stream or pay-code", async () => {
  const [apples] = (await server.openStore()).products;
  const [mine, theirs] = [await shopperWithEverything(apples), await shopperWithEverything(apples)];
  const theirRows = async () =>
    Object.values(await dumpDatabase(server.db))
      .flat()
      .map((row) => JSON.stringify(row))
      .filter((row) => row.includes(theirs.shopper.id))
      .sort();
  await server.ctx.jobs.idle();
  const before = await theirRows();

  const tried = attempts(apples, mine, theirs);
  expect(Object.keys(tried).sort()).toEqual(
    shopperRoutes
      .filter(namesARecord)
      .map(([route]) => route)
      .sort(),
  );
  for (const [route, requests] of Object.entries(tried)) {
    for (const [parameter, body] of requests) {
      expect((await mine.shopper.call(route.replace(/:\w+/, parameter), { body })).status, route).toBe(404);
    }
  }
  expect(await theirRows()).toEqual(before);

  const { shopper, order, failed, card, address, ticket } = theirs;
  const theirIds = new RegExp([shopper, order, failed, card, address, ticket].map(({ id }) => id).join('|'));
  for (const [route] of shopperRoutes.filter(([name, spec]) => name.startsWith('GET') && spec.reply && !spec.params)) {
    expect(JSON.stringify(await ok(mine.shopper.call(`${route}?userId=${shopper.id}`))), route).not.toMatch(theirIds);
  }
});
