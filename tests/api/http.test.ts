import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { contract } from '../../core/contract';
import { startServer, useServer } from '../support/server';
import { ok } from '../support/shop';

const SCRIPT = `/_expo/entry-${'0a'.repeat(16)}.js`;
const webDir = mkdtempSync(join(tmpdir(), 'web-'));
mkdirSync(join(webDir, '_expo'));
writeFileSync(join(webDir, 'index.html'), '<title>App</title>');
writeFileSync(join(webDir, SCRIPT), 'start()');
writeFileSync(join(webDir, `${SCRIPT}.br`), brotliCompressSync('start()'));
afterAll(() => rmSync(webDir, { recursive: true }));

const server = useServer({ webDir });
const get = (path: string, headers = {}) => server.app.inject({ url: path, headers });

test('any screen gets the app, while a missing file or route is a 404', async () => {
  for (const path of ['/', '/product/12?from=a.b']) {
    expect(await get(path)).toMatchObject({ body: '<title>App</title>', headers: { 'cache-control': 'no-cache' } });
  }
  for (const path of ['/api/nothing', SCRIPT.replace('0a', '1b'), '/robots.txt']) {
    const reply = await get(path);
    expect([reply.json().error.code, reply.headers['cache-control']]).toEqual(['not_found', 'no-store']);
  }
  expect((await get(SCRIPT, { 'accept-encoding': 'gzip, br' })).headers).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
});

test('a page of products is compressed and revalidated, and a new price is never hidden', async () => {
  const store = await server.openStore(Array(10).fill({}));
  const path = `/api/stores/${store.id}/products`;
  const { headers } = await get(path, { 'accept-encoding': 'gzip' });
  expect(headers).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-cache' });
  expect((await get(path, { 'if-none-match': headers.etag })).statusCode).toBe(304);
  await store.stock([{ sku: 'SKU-0', costPrice: '4.01' }]);
  expect((await get(path, { 'if-none-match': headers.etag })).body).toContain('4.01');
});

test("another site's page cannot read replies", async () => {
  const allowed = async (origin) => (await get('/api/config', { origin })).headers['access-control-allow-origin'];
  expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowed('https://elsewhere.example')).toBeUndefined();
  expect(await allowed('http://localhost.elsewhere.example')).toBeUndefined();
});

test('a request with no body may still call itself JSON', async () => {
  const send = (path) =>
    fetch(`${server.url}/api${path}`, { method: 'POST', headers: { 'content-type': 'application/json' } });
  expect([(await send('/auth/logout')).status, (await send('/auth/login')).status]).toEqual([204, 400]);
});

test.for([
  { trustProxy: undefined, otherShopper: 200 },
  { trustProxy: undefined, ip: '192.0.2.9', otherShopper: 429 },
  { trustProxy: 0, otherShopper: 429 },
  { trustProxy: 1, otherShopper: 200 },
])('the rate limit with trustProxy $trustProxy and peer $ip', async ({ trustProxy, ip, otherShopper }) => {
  const limited = await startServer({ database: server.ctx.database, ipRateLimit: 2, trustProxy });
  onTestFinished(limited.close);
  const from = (addresses, route = 'GET /config') =>
    limited.call(route, { ip, headers: { 'x-forwarded-for': addresses } });
  await ok(from('203.0.113.1'));
  await ok(from('203.0.113.1'));
  expect(await from('198.51.100.9, 203.0.113.1')).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    body: { error: { code: 'too_many_requests' } },
  });
  expect((await from('203.0.113.1', 'GET /health')).status).toBe(200);
  expect((await from('203.0.113.2')).status).toBe(otherShopper);
});

test("logs hold a request's id and route, and none of its values", async () => {
  const { headers } = await get('/api/products?q=nappies');
  const failure = await server.db.execute(sql`select ${'Lindenweg 4'}::int`).catch((error) => error);
  server.ctx.log.error({ err: failure }, 'query failed');
  server.ctx.log.error({ err: new Error('550 <ann@example.test> rejected') });
  const log = server.logLines.join('');
  expect(log).toContain(`"reqId":"${headers['x-request-id']}","method":"GET","route":"/api/products"`);
  expect(log).toContain('22P02');
  expect(log).not.toMatch(/nappies|Lindenweg|ann@/);
});

test('the OpenAPI description holds every route of the contract', async () => {
  const { paths } = await ok(server.call('GET /openapi.json'));
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.slice(4).replace(/{(\w+)}/g, ':$1')}`),
  );
  expect(described.sort()).toEqual(Object.keys(contract).sort());
});
