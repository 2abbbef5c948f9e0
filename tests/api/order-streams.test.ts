import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { accountSteps } from '../support/accounts';
import { hasPostgres } from '../support/database';
import { openStream } from '../support/event-stream';
import { makePayCode, QR, redeem, shopperAndApples } from '../support/money';
import { startServer, useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
const watch = ({ accessToken }, order = undefined, headers = {}, { url } = server) =>
  openStream(`${url}/api/orders/${order ? `${order.id}/` : ''}events`, accessToken, headers);

async function placedOrder() {
  const { ann, apples } = await shopperAndApples(server, '20.00');
  return { ann, apples, order: await ok(ann.order(apples, { payment: QR })) };
}

test("acceptance 11: an order's stream gives its timeline, live, and resumes after Last-Event-ID", async () => {
  const { ann, apples, order } = await placedOrder();
  const stream = await watch(ann, order, { 'accept-encoding': 'gzip' });
  expect(Object.fromEntries(stream.response.headers)).toMatchObject({
    'content-type': 'text/event-stream; charset=utf-8',
    'x-accel-buffering': 'no',
  });
  expect(stream.response.headers.has('content-encoding')).toBe(false);

  await ok(ann.order(apples));
  const { events } = await ok(server.moveOrder(order, 'ReadyForPickup'));
  await expect.poll(() => stream.events).toEqual(events.map((event) => ({ ...event, sseId: event.id })));

  const resumed = await watch(ann, order, { 'last-event-id': events[1].id });
  await expect.poll(resumed.statuses).toEqual(['ReadyForPickup']);
  const confused = await watch(ann, order, { 'last-event-id': 'nonsense' });
  await expect.poll(confused.statuses).toEqual(['Processing', 'Confirmed', 'ReadyForPickup']);
});

test("a shopper's stream starts now, covers only their orders, and tells of payments", async () => {
  const [{ ann, apples, order }, stranger] = [await placedOrder(), await placedOrder()];
  const stream = await watch(ann);
  await ok(server.moveOrder(stranger.order, 'Confirmed'));
  await ok(redeem(server, (await ok(makePayCode(ann, order))).qr));
  await ok(server.moveOrder(order, 'Confirmed'));
  const second = await ok(ann.order(apples));

  await expect
    .poll(() => stream.events)
    .toMatchObject([{ orderId: order.id, status: 'Confirmed' }, { orderId: second.id }]);
  expect(stream.changed).toEqual([{ orderId: order.id }]);
  const resumed = await watch(ann, undefined, { 'last-event-id': order.events[0].id });
  await expect.poll(resumed.statuses).toEqual(['Confirmed', 'Processing']);
});

test('an idle stream beats, and ends with its sign-in or its token', async () => {
  const ann = await server.signUp();
  const otherDevice = await ok(accountSteps(server).logIn(ann.email));
  const [leaving, staying] = [await watch(ann), await watch(otherDevice)];
  await ok(ann.call('POST /auth/logout', { body: {} }));
  await expect.poll(() => leaving.ended).toBe(true);
  await expect.poll(() => staying.comments).toBeGreaterThan(1);
  expect(staying.ended).toBe(false);

  await server.advanceClock(601);
  await expect.poll(() => staying.ended).toBe(true);
});

test('a shopper has 20 streams at most, and a closed one frees its place', async () => {
  const ann = await server.signUp();
  const [first] = await Promise.all(Array.from({ length: 20 }, () => watch(ann)));
  expect((await watch(ann)).response.status).toBe(429);
  first.close();
  await expect.poll(async () => (await watch(ann)).response.status).toBe(200);
});

test("another server's stream hears the change, and ends when that server stops", async () => {
  const { ann, order } = await placedOrder();
  const other = await startServer({ database: server.ctx.database, changeEdges: () => ({ clock: server.ctx.clock }) });
  const stream = await watch(ann, order, {}, other);
  await ok(server.moveOrder(order, 'Confirmed'));
  await expect.poll(stream.statuses).toEqual(['Processing', 'Confirmed']);
  await other.close();
  await expect.poll(() => stream.ended).toBe(true);
});

test.runIf(hasPostgres)('streams catch up on what happened while LISTEN was down', async () => {
  const { ann, order } = await placedOrder();
  const stream = await watch(ann, order);
  await expect.poll(stream.statuses).toEqual(['Processing']);
  const { rows } = await server.db.execute(sql`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and query like 'listen %'`);
  expect(rows).toHaveLength(1);
  await ok(server.moveOrder(order, 'Confirmed'));
  await expect.poll(stream.statuses).toEqual(['Processing', 'Confirmed']);
});
