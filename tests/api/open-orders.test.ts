import { expect, test } from 'vitest';
import { cancel, QR, shopperAndApples } from '../support/money';
import { useServer } from '../support/server';
import { ok } from '../support/shop';
import { addMember } from '../support/staff';

const server = useServer();

test('open orders in brief agree with the whole orders, and a member sees only their own stores', async () => {
  const { ann, apples } = await shopperAndApples(server, '20.00');
  const [paid, unpaid] = [await ok(ann.order(apples)), await ok(ann.order(apples, { payment: QR }))];
  await ok(cancel(ann, await ok(ann.order(apples))));
  await ok(ann.order((await server.openStore()).products[0]));
  const picker = await addMember(server, 'picker', [{ id: apples.storeId }]);
  const { items } = await ok(picker.call('GET /staff/open-orders'));
  expect([unpaid, paid]).toMatchObject(items);
});
