import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PRODUCT_MARKS_MAX } from '../../core/rules/limits';
import { mailStockAlerts } from '../../server/flows/catalogue/product-marks';
import { productMarks } from '../../server/modules/product-marks/schema';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();

async function alertsSentTo(shopper) {
  // Twice at once, as two servers would.
  await Promise.all([mailStockAlerts.run(server.ctx), mailStockAlerts.run(server.ctx)]);
  await server.ctx.jobs.runDue();
  return (await server.mailTo(shopper.email)).filter(({ subject }) => subject.startsWith('Back in stock'));
}

test("favourites are one shopper's own, show today's price, and can be asked for by store", async () => {
  const [orchard, field] = [await server.openStore([{ name: 'Plums' }]), await server.openStore([{ name: 'Leeks' }])];
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  const [plums, leeks] = [...orchard.products, ...field.products];
  const listed = async (shopper, query = '') =>
    (await ok(shopper.call(`GET /favourites${query}`))).items
      .map(({ name, costPrice }) => `${name} ${costPrice}`)
      .sort();
  for (const { id } of [plums, leeks, plums]) expect((await ann.call(`PUT /favourites/${id}`)).status).toBe(204);
  await ok(bob.call(`DELETE /favourites/${plums.id}`));
  await orchard.stock([{ sku: 'SKU-0', costPrice: '5.00' }]);

  expect(await listed(ann)).toEqual(['Leeks 4.00', 'Plums 5.00']);
  expect(await listed(ann, `?storeId=${field.id}`)).toEqual(['Leeks 4.00']);
  expect(await listed(bob)).toEqual([]);
  await ok(ann.call(`DELETE /favourites/${leeks.id}`));
  expect(await ok(ann.call('GET /product-marks'))).toEqual({ favourite: [plums.id], stockAlert: [] });
  expect((await ok(ann.call('GET /account/export'))).productMarks).toMatchObject([{ productId: plums.id }]);
  expect((await ann.call(`PUT /favourites/${randomUUID()}`)).status).toBe(404);
});

test('favourites stop at their limit', async () => {
  const [extra, ...rest] = (await server.openStore(Array.from({ length: PRODUCT_MARKS_MAX + 1 }, () => ({})))).products;
  const ann = await server.signUp();
  await server.db
    .insert(productMarks)
    .values(rest.map(({ id }) => ({ userId: ann.id, kind: 'favourite', productId: id, createdAt: new Date() })));
  expect((await ann.call(`PUT /favourites/${extra.id}`)).body.error.code).toBe('limit_reached');
  expect((await ann.call(`PUT /favourites/${rest[0].id}`)).status).toBe(204);
});

test('a stock alert sends one mail, and none once cancelled or for a product in stock', async () => {
  const store = await server.openStore([{ name: 'Figs <b>& dates</b>', stock: 0 }, {}]);
  const [figs, apples] = store.products;
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  for (const shopper of [ann, ann, bob]) await ok(shopper.call(`PUT /stock-alerts/${figs.id}`));
  await ok(bob.call(`DELETE /stock-alerts/${figs.id}`));
  await ok(bob.call(`PUT /stock-alerts/${apples.id}`));
  expect(await alertsSentTo(ann)).toEqual([]);

  for (const stock of [3, 0, 3]) {
    await store.stock([{ sku: figs.sku, stock }]);
    expect(await alertsSentTo(ann)).toHaveLength(1);
  }
  const [mail] = await alertsSentTo(ann);
  expect(mail.text).toContain('Figs <b>& dates</b> is back at Corner Market, for €4.00');
  expect(mail.text).toContain(`/product/${figs.id}`);
  expect(mail.html).toContain('Figs &lt;b&gt;');
  expect(await alertsSentTo(bob)).toEqual([]);
});

test('a stock alert follows when a cancelled order frees the last one', async () => {
  const [figs] = (await server.openStore([{ stock: 1 }])).products;
  const [ann, bob] = [await server.signUp(), await server.signUp({ balance: '10.00' })];
  const order = await ok(bob.order(figs));
  await ok(ann.call(`PUT /stock-alerts/${figs.id}`));
  expect(await alertsSentTo(ann)).toEqual([]);
  await ok(bob.call(`POST /orders/${order.id}/cancel`));
  expect(await alertsSentTo(ann)).toHaveLength(1);
});
