import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { startCluster } from '../../scripts/lib/cluster.mjs';
import { findPostgres } from '../../scripts/lib/programs.cjs';
import { openDatabase } from '../../server/db/open';
import { hasPostgres, runSql } from '../support/postgres';
import { ok } from '../support/shop';
import { followOrder, newDatabase, serverForTest } from './support';

test.skipIf(!findPostgres())('the server rides out a PostgreSQL restart, and its streams resume', async () => {
  const cluster = await startCluster(findPostgres());
  onTestFinished(cluster.remove);
  const { shop, url } = await serverForTest({ DATABASE_URL: cluster.url });
  const [product] = (await shop.openStore()).products;
  const shopper = await shop.signUp({ balance: '20.00' });
  const order = await ok(shopper.order(product));
  const stream = await followOrder(url, order, shopper);
  await expect.poll(() => stream.statuses).toEqual(['Processing']);

  cluster.stop();
  for (const reply of [await shop.call('GET /health'), await shopper.order(product), await shop.call('GET /stores')]) {
    expect(reply).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
  }

  cluster.start();
  await expect.poll(async () => (await shop.call('GET /health')).status).toBe(200);
  await ok(shop.moveOrder(order, 'Confirmed'));
  await expect.poll(() => stream.statuses).toEqual(['Processing', 'Confirmed']);
  await ok(shop.moveOrder(order, 'ReadyForPickup'));
  await expect.poll(() => stream.statuses.at(-1)).toBe('ReadyForPickup');
  await ok(shopper.order(product));
  expect(await shopper.balance()).toBe('12.00');
});

test.skipIf(!hasPostgres)('a database that cannot be used is refused with the cause', async () => {
  const open = (url) => openDatabase({ url, mode: 'production' });
  const { DATABASE_URL } = await newDatabase('PostgreSQL');
  await runSql(DATABASE_URL, 'create table orders ()');
  await expect(open(DATABASE_URL)).rejects.toThrow(/^Cannot set up.*"orders" already exists/);
  await runSql(DATABASE_URL, `update pg_database set encoding = 8 where datname = current_database()`);
  await expect(open(DATABASE_URL)).rejects.toThrow('stores LATIN1');
  await expect(open('postgres://shop:a#b/c@127.0.0.1/shop')).rejects.toThrow('Percent-encode');
});

test.skipIf(!hasPostgres)('connections that die under a transaction all return to the pool', async () => {
  const { db, close } = await openDatabase({ url: (await newDatabase('PostgreSQL')).DATABASE_URL, mode: 'demo' });
  const killAll = sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database()`;
  await Promise.allSettled(Array.from({ length: 100 }, () => db.transaction((tx) => tx.execute(killAll))));
  await expect.poll(() => db.$count(sql`installation`)).toBe(1);
  // This waits for every connection that is still lent.
  await close();
});
