import { expect, test } from 'vitest';
import { hasPostgres } from '../support/postgres';
import { launchCli, STAFF_KEY } from '../support/server-process';
import { ok } from '../support/shop';
import { everyItem, newDatabase, serverForTest } from './support';

const KILLS = Number(process.env.KILLS ?? 2);
const STOCK = 1_000_000;

test.for(['embedded', 'PostgreSQL'])(
  'kill -9 under load loses no acknowledged order or top-up: %s',
  { timeout: 90_000 + KILLS * 30_000 },
  async (kind, { skip }) => {
    skip(kind === 'PostgreSQL' && !hasPostgres);
    const database = await newDatabase(kind);
    let server = await serverForTest(database);
    const { shop, PORT } = server;
    const [product] = (await shop.openStore([{ costPrice: '1.00', stock: STOCK }])).products;
    const acknowledged: { shopper: any; orders: string[]; topUps: number }[] = [];

    for (let kill = 0; kill < KILLS; kill++) {
      const books = await Promise.all(
        [1, 2].map(async () => ({
          shopper: await shop.signUp({ balance: '500.00' }),
          orders: [] as string[],
          topUps: 1,
        })),
      );
      acknowledged.push(...books);
      // The kill falls straight after an acknowledgement, while other requests are half done.
      let repliesLeft = 20 + ((kill * 7) % 23);
      const load = async (step: () => Promise<void>) => {
        for (;;) {
          await step();
          if (--repliesLeft === 0) void server.stop('SIGKILL');
        }
      };
      const endings = await Promise.allSettled(
        books.flatMap((book) => {
          const buy = async () => void book.orders.push((await ok(book.shopper.order(product))).id);
          const topUp = async () => {
            const [card] = (await ok(book.shopper.call('GET /cards'))).items;
            const reply = await book.shopper.call('POST /wallet/topup', { body: { amount: '1.00', cardId: card.id } });
            if (reply.status === 201) book.topUps++;
          };
          return [buy, buy, topUp].map(load);
        }),
      );
      expect(
        endings.map((ending: any) => String(ending.reason)).filter((reason) => !reason.startsWith('TypeError')),
      ).toEqual([]);
      await server.exit;
      server = await serverForTest({ ...database, PORT });
    }

    await shop.advanceClock(3600);
    let sold = 0;
    for (const { shopper, orders, topUps } of acknowledged) {
      await shopper.refresh();
      const kept = await everyItem(shopper, 'GET /orders');
      const keptTopUps = (await everyItem(shopper, 'GET /wallet')).filter(({ type }) => type === 'topup').length;
      expect(kept.map(({ id }) => id)).toEqual(expect.arrayContaining(orders));
      expect(keptTopUps).toBeGreaterThanOrEqual(topUps);
      expect(Number(await shopper.balance())).toBe(500 + (keptTopUps - 1) - kept.length);
      sold += kept.length;
    }
    expect(sold).toBeGreaterThan(0);
    expect((await ok(shop.call(`GET /products/${product.id}`))).stock).toBe(STOCK - sold);
    expect(await launchCli(['audit'], { PORT, STAFF_KEY }).exit).toMatchObject({ code: 0 });
  },
);
