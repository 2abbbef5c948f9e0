import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { writeCart } from '../../server/modules/cart';
import { hasPostgres } from '../support/database';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();

// A cart refers to products in its own order, so a save that waited for it could deadlock with it.
test.runIf(hasPostgres)('saving a product does not wait for a cart that is being written', async () => {
  const store = await server.openStore();
  const shopper = await server.signUp();
  const line = { productId: store.products[0].id, storeId: store.id, qty: 1, priceSnapshotCents: 400 };
  await server.db.transaction(async (tx) => {
    await tx.execute(sql`set local idle_in_transaction_session_timeout = '20s'`);
    await writeCart(tx, shopper.id, [line]);
    expect(await store.stock([{ sku: 'SKU-0', costPrice: '5.00' }])).toMatchObject([{ costPrice: '5.00' }]);
  });
});

test.runIf(hasPostgres)('a price list saved during checkouts keeps what they hold', async () => {
  const store = await server.openStore(Array.from({ length: 20 }, () => ({ costPrice: '0.10' })));
  const lines = store.products.map(({ id }) => ({ productId: id, qty: 1, priceSnapshot: '0.10' }));
  const buy = (shopper) => ok(shopper.order(store.products[0], { lines, expectedTotal: '2.00' }));
  const describe = (description) => store.stock(store.products.map(({ sku }) => ({ sku, description })).reverse());
  const shoppers = await Promise.all([1, 2, 3].map(() => server.signUp({ balance: '20.00' })));
  await Promise.all([...shoppers, ...shoppers].flatMap((shopper, round) => [buy(shopper), describe(`Take ${round}`)]));
  expect((await describe('Last')).map(({ stock, held }) => [stock, held])).toEqual(Array(20).fill([50, 6]));
});
