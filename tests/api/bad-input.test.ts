import { getTableName, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { contract } from '../../core/contract';
import * as schema from '../../server/db/schema';
import { useServer } from '../support/server';
import { CARD_THAT_PAYS, newEmail, ok, PASSWORD } from '../support/shop';

const server = useServer();
const RUNS = Number(process.env.FUZZ_RUNS ?? 25);
// Moving the clock would end the sign-in that the other routes use.
const routes = Object.keys(contract).filter((route) => {
  const { access, params, query, body } = contract[route];
  return access !== 'demo' && !route.endsWith('/events') && (params || query || body);
});
/** A refusal may count against a limit. It must leave everything else alone. */
const COUNTERS = /limit|counter|code|attempt|idempotency/;

let shopper;
let believable;

beforeAll(async () => {
  const store = await server.openStore([{ stock: 100_000 }]);
  const [product] = store.products;
  shopper = await server.signUp({ balance: '1000.00' });
  const [address, card, order] = [
    await shopper.addAddress(1),
    await shopper.addCard(),
    await ok(shopper.order(product)),
  ];
  const ids = { storeId: store.id, productId: product.id, addressId: address.id, cardId: card.id, orderId: order.id };
  believable = {
    ...Object.fromEntries(Object.entries(ids).map(([name, id]) => [name, [id]])),
    id: Object.values(ids),
    ids: [product.id],
    categoryId: [product.categoryId],
    email: [newEmail()],
    password: [`not ${PASSWORD}`],
    code: ['123456', '4006381333931'],
    number: [CARD_THAT_PAYS],
    cvc: ['737'],
    expYear: [2099],
    timeZone: ['Europe/Berlin'],
    amount: ['4.00'],
    q: ['apples', '%_', '\\', "'):*&|!", '--'],
    cursor: [undefined],
  };
});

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

/** Mostly what the contract asks for, so that an odd value gets as deep into the server as it can. */
function nearlyValid(node, name = '') {
  if (name === 'cursor') return fc.option(oddCursor, { nil: undefined, freq: 3 });
  return fc.oneof(
    { arbitrary: valid(node, name), weight: 9 },
    { arbitrary: fc.constantFrom(...ODD_VALUES), weight: 1 },
  );
}

function valid(node, name) {
  const choices = node.anyOf ?? node.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => valid(choice, name)));
  if (believable[name]) return fc.constantFrom(...believable[name]);
  if (node.enum || 'const' in node) return fc.constantFrom(...(node.enum ?? [node.const]));
  if (node.format === 'uuid') return fc.uuid({ version: 4 });
  if (node.pattern) return fc.stringMatching(new RegExp(node.pattern));
  if (node.type === 'string') return fc.string({ unit: 'grapheme', minLength: node.minLength ?? 1, maxLength: 12 });
  if (node.type === 'boolean') return fc.boolean();
  if (node.type === 'integer') return fc.integer({ min: node.minimum, max: node.maximum });
  if (node.type === 'number') return fc.double({ min: node.minimum ?? -90, max: node.maximum ?? 90, noNaN: true });
  if (node.prefixItems) return fc.tuple(...node.prefixItems.map((item) => nearlyValid(item)));
  if (node.type === 'array') return fc.array(nearlyValid(node.items), { minLength: 1, maxLength: 2 });
  if (node.type !== 'object') return fc.constant(null);
  const fields = Object.entries(node.properties ?? {}).map(([key, child]) => [key, nearlyValid(child, key)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: node.required ?? [] });
}

function requestsTo(route) {
  const part = (name) => contract[route][name] && z.toJSONSchema(contract[route][name], { io: 'input' });
  const [params, query, body] = ['params', 'query', 'body'].map(part);
  const inAddress = (node) => (node ? valid(node) : fc.constant({}));
  return fc.tuple(inAddress(params), inAddress(query), body ? nearlyValid(body) : fc.constant(undefined));
}

async function storedRows() {
  const tables = Object.values(schema).filter((table) => is(table, PgTable) && !COUNTERS.test(getTableName(table)));
  await server.ctx.jobs.idle();
  return Promise.all(tables.map(async (table) => [getTableName(table), await server.db.$count(table)]));
}

test.each(routes)('%s never fails on odd input, and writes nothing when it refuses', async (route) => {
  const escape = (value) => encodeURIComponent(String(value).toWellFormed());
  const call = contract[route].access === 'staff' ? server.staff : shopper.call;
  let before = await storedRows();

  const property = fc.asyncProperty(requestsTo(route), async ([params, query, body]) => {
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    const search = given.map(([name, value]) => `${name}=${escape(value)}`).join('&');
    const address = `${route.replace(/:(\w+)/g, (_, name) => escape(params[name]) || '-')}?${search}`;
    const json =
      body === undefined ? {} : { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
    const reply = await call(address, json);

    expect(reply.status, server.logLines.at(-2)).toBeLessThan(500);
    const after = await storedRows();
    if (reply.status >= 400) {
      expect(reply.body.error.code).toBeTypeOf('string');
      expect(after).toEqual(before);
    }
    before = after;
  });
  await fc.assert(property, { seed: 20270106, numRuns: RUNS, endOnFailure: true });
  // A route that signs out must not turn the later routes into a row of 401s.
  if ((await shopper.call('GET /profile')).status !== 200) {
    Object.assign(
      shopper,
      await ok(server.call('POST /auth/login', { body: { email: shopper.email, password: PASSWORD } })),
    );
  }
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
