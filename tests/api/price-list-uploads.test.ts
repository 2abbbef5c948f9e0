import { expect, onTestFinished, test } from 'vitest';
import { startServer, useServer } from '../support/server';
import { ok } from '../support/shop';
import { uploadedList } from '../support/staff-samples';

const server = useServer();

const longList = (rows) =>
  ['sku,name,cost', ...Array.from({ length: rows }, (_, at) => `P${at},Product ${at},1.50`)].join('\n');
const apply = ({ id, previewId }, on = server) =>
  on.staff(`POST /staff/price-lists/${id}/apply`, { body: { previewId } });
const previewAgain = ({ id }, body = {}) => ok(server.staff(`POST /staff/price-lists/${id}/preview`, { body }));
const reread = ({ id }) => server.staff(`GET /staff/price-lists/${id}`);
const productsOf = async ({ id }) => (await ok(server.staff(`GET /staff/stores/${id}/products?limit=1000`))).items;

test('another server finishes a list when the one that began it stops, and a repeat does nothing', async () => {
  const store = await server.openStore([{}]);
  const list = await uploadedList({ server, store }, longList(700));
  const other = await startServer({ database: server.ctx.database, changeEdges: () => ({ clock: server.ctx.clock }) });
  onTestFinished(() => other.close());
  await other.ctx.jobs.stop();
  expect(await ok(apply(list, other))).toMatchObject({ state: 'applying', saved: 250 });

  await server.ctx.jobs.runDue();
  expect(await productsOf(store)).toHaveLength(701);
  await ok(
    server.staff(`POST /staff/stores/${store.id}/products`, { body: { items: [{ sku: 'P0', costPrice: '2.00' }] } }),
  );
  expect(await ok(apply(list))).toMatchObject({ state: 'applied', saved: 700, total: 700 });
  expect((await productsOf(store))[0]).toMatchObject({ sku: 'P0', costPrice: '2.00' });
});

test('a list that is applied on two servers at once is saved once', async () => {
  const store = await server.openStore([{}]);
  const list = await uploadedList({ server, store }, longList(900));
  const other = await startServer({ database: server.ctx.database, changeEdges: () => ({ clock: server.ctx.clock }) });
  onTestFinished(() => other.close());
  await Promise.all([server, other].map((each) => ok(apply(list, each)).then(() => each.ctx.jobs.runDue())));
  expect(await ok(reread(list))).toMatchObject({ state: 'applied', saved: 900 });
  expect(await productsOf(store)).toHaveLength(901);
});

test('only the latest preview can be applied, for an hour, and the file is gone after a day', async () => {
  const store = await server.openStore([{}]);
  const seen = await uploadedList({ server, store }, longList(1));
  const latest = await previewAgain(seen, { withdrawMissing: true });
  expect(latest.preview.report).toMatchObject({ added: 1, withdrawn: 1 });
  expect((await apply(seen)).status).toBe(409);
  await server.advanceClock(3601);
  expect((await apply(latest)).status).toBe(409);
  expect(await productsOf(store)).toMatchObject([{ active: true }]);
  await server.advanceClock(86_400);
  expect((await reread(latest)).status).toBe(404);
});

test('a list stops, and can be previewed again, when a product has changed so that its row no longer fits', async () => {
  const store = await server.openStore([{ sku: 'W', costPrice: '4.00' }]);
  const list = await uploadedList({ server, store }, 'sku,cost\nW,1.00');
  await ok(
    server.staff(`POST /staff/stores/${store.id}/products`, { body: { items: [{ sku: 'W', deposit: '3.00' }] } }),
  );
  expect(await ok(apply(list))).toMatchObject({ state: 'failed', saved: 0 });
  expect((await previewAgain(list)).preview.report.refused.first).toMatchObject([
    { reason: { key: 'depositAbovePrice' } },
  ]);
});

test.for([
  ['PK\x03\x04\0\0', { problem: { key: 'notText' } }],
  ['sku,name,cost\nA,Rye,1\0', { report: { refused: { count: 1 } } }],
  ['a;b\n1;2', { problem: { key: 'noKeyColumn' }, columns: ['a', 'b'] }],
])('the file %j gets an explanation, and cannot be applied', async ([content, preview]) => {
  const list = await uploadedList({ server, store: await server.openStore([{}]) }, content);
  expect(list.preview).toMatchObject(preview);
  expect((await apply(list)).status).toBe(400);
});
