import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { beforeAll, expect, test } from 'vitest';
import { weightsOnLabels } from '../../core/rules/scale-label';
import { paymentCodeToType } from '../../core/rules/scanned-code';
import { foldStoredNames } from '../../server/modules/accounts/name-search';
import { profiles } from '../../server/modules/accounts/schema';
import { deskVisitor } from '../support/desk';
import { makePayCode, QR, reload } from '../support/money';
import { countsOf, handOver, line, makeReady, orderLines, tick } from '../support/picking';
import { useServer } from '../support/server';
import { ok } from '../support/shop';
import { addMember } from '../support/staff';

const server = useServer();
let desk;
beforeAll(async () => void (desk = deskVisitor(server, await addMember(server, 'manager'))));

const textOf = ({ body }) =>
  body
    .split('<main>')[1]
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
const stampOf = ({ body }) => /data-stamp="([^"]+)"/.exec(body)[1];
/** Each field that has a problem, with what it holds. */
const refusedFields = ({ body }) =>
  Object.fromEntries(
    [...body.matchAll(/name="([\w.-]+)"[^>]*aria-invalid[^>]*value="([^"]*)"/g)].map((match) => match.slice(1)),
  );

/** An order for two each of apples at 4.00 and cheese at 6.00, which is sold by weight. */
async function setScene({ name = 'Ann', store: settings = {}, ...choices }: any = {}) {
  const store = await server.openStore(
    [
      { allergens: [] },
      { name: 'Cheese', category: 'Dairy', unit: '500 g', costPrice: '6.00', soldByWeight: true },
      { name: 'Toffee apples', allergens: ['milk'] },
    ],
    settings,
  );
  const [apples, cheese] = store.products;
  const ann = await server.signUp({ name, balance: '100.00' });
  const place = () =>
    orderLines(
      ann,
      [
        [apples, 2],
        [cheese, 2],
      ],
      choices,
    );
  const order = await place();
  return {
    store,
    apples,
    cheese,
    ann,
    order,
    place,
    url: `/desk/orders/${order.id}`,
    board: `/desk/stores/${store.id}`,
  };
}

test("finds the store's own orders, open or past, by number or name", async () => {
  const elsewhere = await setScene({ name: 'Zoë Müller' });
  const { order: past, place, board } = await setScene({ name: 'Zoë Müller' });
  await handOver(server, past);
  const open = await place();
  const find = async (q) =>
    textOf(await desk.open(`${board}?${new URLSearchParams({ q })}`)).match(/\d+(?= Zoë)/g) ?? [];
  expect(await find('müller, zo')).toEqual([open.number, past.number]);
  for (const q of ['zoe muller', 'MÜLLER', 'Mu\u0308ller']) expect(await find(q)).toEqual([open.number, past.number]);
  expect(await find(` #${past.number}`)).toEqual([past.number]);
  for (const q of [elsewhere.order.number, '%', '9'.repeat(40), 'x'.repeat(999)]) expect(await find(q)).toEqual([]);
});

test('finds a changed name, and one that was stored before names were folded', async () => {
  const { ann, order, board } = await setScene();
  await ok(ann.call('PATCH /profile', { body: { name: 'Işıl Groß' } }));
  expect(textOf(await desk.open(`${board}?q=ISIL`))).toContain(order.number);
  await server.db.update(profiles).set({ foldedName: null });
  await foldStoredNames(server.db);
  expect(textOf(await desk.open('/desk/shoppers?q=gross'))).toContain(ann.email);
});

test("the board's stamp changes when an order arrives, changes or ends", async () => {
  const { order, place, board } = await setScene();
  const stamps = new Set();
  for (const step of [() => {}, place, () => makeReady(server, order), () => server.moveOrder(order, 'Completed')]) {
    await step();
    stamps.add(stampOf(await desk.open(board)).replace(/^\d+/, ''));
  }
  expect(stamps.size).toBe(4);
});

test('totals add up what is still to pick in a slot', async () => {
  const { order, place, board } = await setScene({ store: { slots: { pickup: { minutes: 60, capacity: 3 } } } });
  await makeReady(server, await place());
  await place();
  const later = await place();
  const totals = async ({ slot }) => textOf(await desk.open(`${board}/totals?period=${slot.start}`));
  expect(await totals(order)).toContain('Fruit Gala apples 1 kg · SKU-0 4 2 48 Dairy');
  expect(await totals(later)).toContain('SKU-0 2 1 48');
});

test('a bad quantity or weight is named on its field and kept, while a colleague ticks on', async () => {
  const { order, url, apples, cheese } = await setScene();
  await ok(tick(server, order, line(apples, 2)));
  const save = (fields) =>
    desk.submit(`${url}/lines/${cheese.id}`, 'save', {
      version: order.version,
      ordered: 2,
      'lines.0.qty': 2,
      shelfEmpty: 'on',
      ...fields,
    });
  const mistakes = [
    ...['3', '', '1.5', 'two'].map((qty) => ({ 'lines.0.qty': qty })),
    ...['0,46', '1.250', '2112345004600'].map((grams) => ({ 'lines.0.grams': grams })),
  ];
  for (const fields of mistakes) expect(refusedFields(await save(fields))).toEqual(fields);

  await save({ 'lines.0.grams': '٩٢٠' });
  expect(textOf(await desk.open(url))).toContain('Weighed: 920 g');
  expect((await countsOf(server, cheese))[0]).toBe(50);
});

test('a substitute that adds an allergen is not offered, and the page says why', async () => {
  const { url, apples } = await setScene({ substitutes: true });
  const page = await desk.open(`${url}/lines/${apples.id}?q=toffee`);
  expect(textOf(page)).toMatch(/Not offered.*Toffee apples/);
  expect(page.body).not.toContain('type="radio"');
});

test.for([
  [['2112345004600'], [{ grams: 460 }, { cents: 460, grams: 383 }]],
  [
    ['2112345004600', '2112345004600'],
    [{ grams: 920 }, { cents: 920, grams: 767 }],
  ],
  [['2112345704609'], [{ grams: 460 }, { cents: 460, grams: 383 }]],
  [['2112345000008'], []],
  [['2112345004600', '4006381333931'], []],
  [['SKU-1'], []],
])('the scale labels %j read as %j', ([labels, readings]: any) => {
  expect(weightsOnLabels(labels, { qty: 2, packGrams: 500, unitPriceCents: 600 })).toEqual(readings);
});

test("a typed pay-code pays its order, and another order's is refused", async () => {
  const { ann, order, place, url } = await setScene({ payment: QR });
  const typedCode = async (which) => paymentCodeToType((await ok(makePayCode(ann, which))).reference);
  await makeReady(server, order);
  expect(textOf(await desk.submit(url, 'redeem', { code: await typedCode(await place()) }))).toContain('another order');
  expect(textOf(await desk.submit(url, 'redeem', { code: 'abc' }))).toContain('not a pay-code');
  expect(refusedFields(await desk.submit(url, 'redeem', { code: '' }))).toEqual({ code: '' });
  expect(await ann.balance()).toBe('100.00');
  await desk.submit(url, 'redeem', { code: await typedCode(order) });
  expect(await ann.balance()).toBe('80.00');
});

test.for(['', '0', 'ten', '1.000'])('a request for "%s" is refused on its field', async (amount) => {
  const { id } = await server.openStore();
  expect(refusedFields(await desk.submit(`/desk/stores/${id}/pay`, 'request', { amount }))).toEqual({ amount });
});

test('a refund names its wrong field, and one that is posted twice is made once', async () => {
  const { order, url, apples } = await setScene();
  await handOver(server, order);
  const send = (fields) => desk.submit(`${url}/refund`, 'refund', { reason: 'Bruised', ...fields });
  for (const fields of [
    { amount: '' },
    { amount: '20,01' },
    { amount: '0' },
    { [apples.id]: '3' },
    { [apples.id]: 'x' },
  ]) {
    expect(refusedFields(await send(fields))).toEqual(fields);
  }
  expect(refusedFields(await send({ amount: '2', [apples.id]: '1' }))).toEqual({ amount: '2' });
  expect(refusedFields(await send({ amount: '2', reason: '' }))).toEqual({ reason: '' });
  const twice = { [apples.id]: '1', _key: randomUUID() };
  await Promise.all([send(twice), send(twice)]);
  expect((await reload(server, order)).refundable).toBe('16.00');
});

test('a period that ends before it starts is named on its field', async () => {
  const { id } = await server.openStore();
  const page = await desk.open(`/desk/stores/${id}/report?from=2027-02-02&to=2027-02-01`);
  expect(refusedFields(page)).toEqual({ to: '2027-02-01' });
});

test('names and notes stay text in pages and in the CSV', async () => {
  const markup = '"><img src=x>';
  const { store, order, url, board, apples } = await setScene({
    name: markup,
    note: markup,
    store: { name: `=1+1;${markup}` },
  });
  await store.stock([{ sku: 'SKU-0', category: markup, brand: markup }]);
  async function expectText(...pages) {
    for (const page of pages) {
      const main = (await desk.open(page)).body.split('<main>')[1];
      expect(main, page).toContain('&lt;img src=x');
      expect(main, page).not.toContain('<img src=x');
    }
  }
  await expectText(board, `${board}?q=img`, `${board}/totals`, url, `${url}/lines/${apples.id}`);
  await handOver(server, order);
  await expectText(`${url}/receipt`, `${board}/report`);

  const { body } = await desk.open(`${board}/report.csv?from=2020-01-01&to=2099-01-01`);
  expect(Papa.parse(body, { header: true }).data[0]).toMatchObject({
    Store: `'${store.name}`,
    Item: 'Sales',
    Amount: '20.00',
  });
});

test('a form that is posted after its sign-in has ended is held, to be sent again', async () => {
  const { order, url } = await setScene();
  await handOver(server, order);
  const signedOut = deskVisitor(server);
  const held = await signedOut.submit(`${url}/refund`, 'refund', { amount: '2', reason: 'A long story' });
  expect(held).toMatchObject({ status: 401, body: expect.stringContaining('name="reason" value="A long story"') });
  expect((await signedOut.submit(`${url}/refund`, 'refund', { _token: 'of another site' })).status).toBe(303);
  expect((await reload(server, order)).refunds).toEqual([]);
});

test('a request is no longer shown once its order has been paid another way', async () => {
  const { products } = await server.openStore();
  const order = await orderLines(await server.signUp(), [[products[0]]], { payment: QR });
  await makeReady(server, order);
  const { location } = (await desk.submit(`/desk/orders/${order.id}`, 'request')).headers;
  expect(textOf(await desk.open(location))).toContain('Scan this with the app');
  await desk.submit(`/desk/orders/${order.id}`, 'till');
  expect(textOf(await desk.open(location))).toContain('has run out');
});
