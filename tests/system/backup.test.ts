import fs from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { hasPostgres } from '../support/postgres';
import { launchCli } from '../support/server-process';
import { ok } from '../support/shop';
import { newDatabase, serverForTest, tempFolder } from './support';

const run = (args: string[], database) => launchCli(args, database).exit;
const refusal = (text: string) => ({ code: 1, output: expect.stringContaining(text) });
const linesOf = (file: string) => gunzipSync(fs.readFileSync(file)).toString().split('\n').sort();

test.skipIf(!hasPostgres)(
  'a shop moves from the embedded database to PostgreSQL and back, whole',
  { timeout: 180_000 },
  async () => {
    const folder = tempFolder();
    const [first, second, third] = ['first', 'second', 'third'].map((name) => join(folder, `${name}.gz`));
    const embedded = await newDatabase('embedded');
    const { shop, PORT, stop } = await serverForTest(embedded);
    const [product] = (await shop.openStore([{ name: 'Café "Noir", (250 g) \\ شاي 🍵', description: 'a\n\tb' }]))
      .products;
    const shopper = await shop.signUp({ balance: '20.00' });
    const order = await ok(shopper.order(product));
    await stop();
    expect(await run(['backup', first], embedded)).toMatchObject({ code: 0 });
    expect(await run(['backup', first], embedded)).toMatchObject(refusal('exists already'));

    const postgres = await newDatabase('PostgreSQL');
    expect(await run(['restore', first], postgres)).toMatchObject({ code: 0 });
    expect(await run(['restore', first], postgres)).toMatchObject(refusal('not empty'));
    await run(['backup', second], postgres);
    expect(linesOf(second)).toEqual(linesOf(first));

    const moved = await serverForTest({ ...postgres, PORT });
    expect(await ok(shopper.call(`GET /orders/${order.id}`))).toEqual(order);
    const next = await ok(shopper.order(product));
    expect(next.number).not.toBe(order.number);
    expect(await run(['backup', third], postgres)).toMatchObject({ code: 0 });
    await moved.stop();

    const again = await newDatabase('embedded');
    expect(await run(['restore', third], again)).toMatchObject({ code: 0 });
    await serverForTest({ ...again, PORT });
    expect(await ok(shopper.call(`GET /orders/${next.id}`))).toEqual(next);
    expect(await shopper.balance()).toBe('12.00');

    const untouched = await newDatabase('embedded');
    fs.truncateSync(third, fs.statSync(third).size - 5);
    expect(await run(['restore', third], untouched)).toMatchObject(refusal('damaged'));
    expect(await run(['backup', join(folder, 'none.gz')], untouched)).toMatchObject(refusal('no database'));
    expect(fs.readdirSync(untouched.DATA_DIR!)).toEqual([]);
  },
);
