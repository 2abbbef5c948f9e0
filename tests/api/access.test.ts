import { describe, expect, test } from 'vitest';
import { contract } from '../../core/contract';
import { useServer } from '../support/server';

const server = useServer();
const ANY_ID = '00000000-0000-4000-8000-000000000000';
const routesFor = (access) =>
  Object.keys(contract)
    .filter((route) => contract[route].access === access)
    .map((route) => route.replace(/:\w+/g, ANY_ID));

test('every route of the contract has a handler', () => {
  const missing = Object.keys(contract).filter((route) => {
    const [method, path] = route.split(' ');
    return !server.app.hasRoute({ method, url: `/api${path}` });
  });
  expect(missing).toEqual([]);
});

test("a shopper's routes refuse a guest and the staff key", async () => {
  for (const route of routesFor('shopper')) {
    expect((await server.call(route)).body.error.code, route).toBe('not_signed_in');
    expect((await server.staff(route)).body.error.code, route).toBe('not_signed_in');
  }
});

test('staff routes refuse a guest and a shopper', async () => {
  const shopper = await server.signUp();
  for (const route of routesFor('staff')) {
    expect((await server.call(route)).body.error.code, route).toBe('bad_staff_key');
    expect((await shopper.call(route)).body.error.code, route).toBe('bad_staff_key');
  }
});

describe('demo routes', () => {
  test('answer this computer', async () => {
    const headers = { host: 'localhost:8080', origin: 'http://localhost:8080' };
    expect((await server.call('GET /demo/mail', { headers })).status).toBe(200);
  });

  test.each([
    ['another computer', { ip: '192.0.2.7' }],
    ['another host name', { headers: { host: 'localhost.example.test' } }],
    ["another site's page", { headers: { origin: 'https://example.test' } }],
    ['a forwarded request', { headers: { 'x-forwarded-for': '127.0.0.1' } }],
  ])('refuse %s', async (_, options) => {
    for (const route of routesFor('demo')) expect((await server.call(route, options)).status, route).toBe(403);
  });
});
