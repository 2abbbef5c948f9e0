import { getTableName, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { contract } from '../../core/contract';
import { askForPayment, QR } from '../support/money';
import { useServer } from '../support/server';
import { CARD_THAT_PAYS, ok, PASSWORD } from '../support/shop';

const server = useServer();
const RUNS = Number(process.env.FUZZ_RUNS ?? 20);
// Moving the clock would end the sign-in that the other routes use.
const routes = Object.keys(contract).filter((route) => {
  const { access, params, query, body } = contract[route];
  return access !== 'demo' && !route.endsWith('/events') && (params || query || body);
});
const schema = Object.assign({}, ...Object.values(import.meta.glob('../../server/**/schema.ts', { eager: true })));
/** A refusal may count against a limit. It must leave everything else alone. */
const COUNTERS = [schema.limitCounters, schema.codeAttempts];

/** Their requests must get through at times, or the odd values would test nothing but the validator. */
const MUST_SUCCEED = ['POST /orders', 'POST /wallet/topup', 'POST /staff/stores/:id/products', 'POST /cart/edits'];

/** A shopper with one of everything, and the values that name those things. */
async function setScene() {
  const [store, shopper] = await Promise.all([
    server.openStore([{ stock: 100_000 }]),
    server.signUp({ balance: '1000.00' }),
  ]);
  const [product] = store.products;
  const [address, card, order, ticket, request] = await Promise.all([
    shopper.addAddress(1),
    shopper.addCard(),
    ok(shopper.order(product, { payment: QR })),
    ok(shopper.call('POST /support/tickets', { body: { subject: 'Apples', message: 'Bruised' } })),
    askForPayment(server, { storeId: store.id, amount: '1.00' }),
  ]);
  const records = { stores: store, products: product, addresses: address, cards: card, orders: order, tickets: ticket };
  // prettier-ignore
  const believable = {
    storeId: [store.id], productId: [product.id], ids: [product.id], categoryId: [product.categoryId],
    addressId: [address.id], cardId: [card.id], orderId: [order.id], reference: [request.reference],
    password: [PASSWORD], currentPassword: [PASSWORD], code: ['123456', '4006381333931'], phone: ['+31612345678'],
    number: [CARD_THAT_PAYS], cvc: ['737'], expYear: [2099], amount: ['4.00'],
    mode: ['pickup', 'pickup', 'delivery'], qty: [1], priceSnapshot: ['4.00'], expectedTotal: ['4.00'],
    sku: ['SKU-0'], barcode: ['96385074'], otherBarcodes: [[]], imageUrls: [[]], country: ['NL'],
    timeZone: ['Europe/Berlin'], q: ['apples', '%_', '\\', "'):*&|!", '--'],
  };
  return { shopper, records, believable };
}

const asCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
const ODD_VALUES = [
  ...[null, true, [], {}, [[]], nested(500), undefined],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, -1e308, 1e308, 1e-320],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\u202e',
    '1e9',
    '-1.00',
    'NaN',
    '9'.repeat(40),
    'x'.repeat(6000),
    '😀'.repeat(99),
  ],
];
const cursorParts = fc.constantFrom(...ODD_VALUES.slice(0, -1), '00000000-0000-4000-8000-000000000000', 'a', 1, 8e15);
const oddCursor = fc.oneof(cursorParts, fc.array(cursorParts, { maxLength: 4 })).map((key) => asCursor(key ?? null));

function valid(node, name, believable) {
  const inner = (child, childName = '') => valid(child, childName, believable);
  const choices = node.anyOf ?? node.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => inner(choice, name)));
  if (name === 'cursor') return oddCursor;
  if (name === 'email') return fc.uuid().map((word) => `${word}@example.test`);
  if (believable[name]) return fc.constantFrom(...believable[name]);
  if (node.enum || 'const' in node) return fc.constantFrom(...(node.enum ?? [node.const]));
  if (node.format === 'uuid') return fc.uuid({ version: 4 });
  if (node.pattern) return fc.stringMatching(new RegExp(node.pattern));
  if (node.type === 'string') return fc.string({ unit: 'grapheme', minLength: node.minLength ?? 1, maxLength: 12 });
  if (node.type === 'boolean') return fc.boolean();
  if (node.type === 'integer') return fc.integer({ min: node.minimum, max: node.maximum });
  if (node.type === 'number') return fc.double({ min: node.minimum ?? -90, max: node.maximum ?? 90, noNaN: true });
  if (node.prefixItems) return fc.tuple(...node.prefixItems.map((item) => inner(item)));
  if (node.type === 'array') return fc.array(inner(node.items), { minLength: 1, maxLength: 1 });
  if (node.type !== 'object') return fc.constant(null);
  const fields = Object.entries(node.properties ?? {}).map(([key, child]) => [key, inner(child, key)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: node.required ?? [] });
}

/** Every place in a value, as the object that holds it and its key there. */
function placesIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [[value, key], ...placesIn(value[key])]);
}

/** What the contract asks for, mostly with one value made odd, so that it gets as deep into the server as it can. */
function requestsTo(route, { records, believable }) {
  const id = [records[/(\w+)\/:id/.exec(route)?.[1]]?.id ?? records.orders.id];
  const part = (name) =>
    contract[route][name] && valid(z.toJSONSchema(contract[route][name], { io: 'input' }), '', { ...believable, id });
  const parts = ['params', 'query', 'body'].map((name) => part(name) ?? fc.constant(undefined));
  const damage = fc.option(fc.noBias(fc.tuple(fc.nat(), fc.constantFrom(...ODD_VALUES))), { freq: 3 });
  return fc.tuple(fc.tuple(...parts), damage).map(([sound, damaged]) => {
    const request = structuredClone(sound);
    if (!damaged) return request;
    const places = placesIn(request).filter(([holder, key]) => holder[key] !== undefined);
    const [holder, key] = places[damaged[0] % places.length] ?? [request, 2];
    holder[key] = damaged[1];
    return request;
  });
}

/** A digest of each table's contents. */
async function storedRows() {
  const tables = Object.values(schema).filter((table) => is(table, PgTable) && !COUNTERS.includes(table));
  const digests = tables.map(getTableName).map((name) => `(select sum(hashtext(t::text)) from ${name} t) as ${name}`);
  await server.ctx.jobs.idle();
  return (await server.db.execute(`select ${digests.join()}`)).rows[0];
}

let scene;

test.each(routes)('%s never fails on odd input, and writes nothing when it refuses', async (route) => {
  const { shopper, ...names } = (scene ??= await setScene());
  const escape = (value) => encodeURIComponent(String(value).toWellFormed());
  const call = contract[route].access === 'staff' ? server.staff : shopper.call;
  let before = await storedRows();
  let successes = 0;

  const property = fc.asyncProperty(requestsTo(route, names), async ([params, query, body]) => {
    const given = Object.entries(query ?? {}).filter(([, value]) => value !== undefined);
    const search = given.map(([name, value]) => `${name}=${escape(value)}`).join('&');
    const address = `${route.replace(/:(\w+)/g, (_, name) => escape(params?.[name]) || '-')}?${search}`;
    const json =
      body === undefined ? {} : { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
    const reply = await call(address, json);

    expect(reply.status, server.logLines.at(-2)).toBeLessThan(500);
    const after = await storedRows();
    if (reply.status >= 400) {
      expect(reply.body.error.code).toBeTypeOf('string');
      expect(after).toEqual(before);
    } else successes += 1;
    before = after;
  });
  await fc.assert(property, { seed: routes.indexOf(route), numRuns: RUNS, endOnFailure: true });
  if (MUST_SUCCEED.includes(route)) expect(successes).toBeGreaterThan(0);
  // These can end or use up what the later routes need.
  if (successes > 0 && /^DELETE|logout|password|cancel|status|^PATCH .staff|pay$|products$/.test(route))
    scene = undefined;
});

test.each([
  ['malformed JSON', { body: '{"email":', headers: { 'content-type': 'application/json' } }, 'invalid'],
  ['an unknown content type', { body: '<a/>', headers: { 'content-type': 'text/xml' } }, 'invalid'],
  [
    'a poisoned prototype',
    { body: '{"__proto__":{"a":1}}', headers: { 'content-type': 'application/json' } },
    'invalid',
  ],
  ['an oversized body', { body: { email: 'x'.repeat(1_000_000) } }, 'too_large'],
])('%s is refused', async (_, options, code) => {
  expect((await server.call('POST /auth/login', options)).body.error.code).toBe(code);
});

test('a refusal names each bad field', async () => {
  const { status, body } = await server.call('POST /auth/signup', {
    body: { email: 'ann', password: 'x', language: 'xx' },
  });
  expect(status).toBe(400);
  expect(body.error.fields).toEqual({
    name: 'required',
    email: 'email_invalid',
    password: 'password_short',
    language: 'invalid',
  });
});
