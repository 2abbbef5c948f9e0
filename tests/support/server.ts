import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect } from 'vitest';
import { buildApp } from '../../server/app';
import { demoEdges } from '../../server/demo/edges';
import { openTestDatabase } from './database';
import { createShop } from './shop';
import { SHOP_IBAN } from './statement-files';

export const TEST_DEPLOYMENT = {
  secret: 'a-secret-for-tests-0123456789abcdef',
  staffKey: 'a-staff-key-for-tests-0123456789ab',
  publicUrl: 'http://localhost',
  operatorName: 'Test Grocers',
  operatorContact: 'help@example.test',
  retentionYears: 10,
  currency: 'EUR',
  bankAccount: { iban: SHOP_IBAN, holder: 'Test Grocers' },
};

/**
 * The real server on a fresh database, without the demo's data. `changeEdges` returns the edges to replace; pass
 * `database` to start a second server on the first one's data. Jobs run when woken and when the clock is moved.
 */
export async function startServer({ changeEdges = (_edges) => ({}), database = undefined, ...options } = {}) {
  const edges = demoEdges(database ?? (await openTestDatabase()), TEST_DEPLOYMENT);
  const logLines = [];
  const logStream = { write: (line) => logLines.push(line) };
  const { app, ctx } = await buildApp(
    { ...edges, ...changeEdges(edges) },
    { logLevel: 'info', logStream, ipRateLimit: 'off', ...options },
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  /** `call('POST /orders', { body, token, key })` gives `{ status, body, headers }`. `ip` is the caller's address. */
  async function call(route, { body, token, key, headers, ip } = {}) {
    const [method, path] = route.split(' ');
    const response = await app.inject({
      method,
      url: `/api${path}`,
      payload: body,
      remoteAddress: ip,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(method === 'POST' && { 'idempotency-key': key ?? randomUUID() }),
        ...headers,
      },
    });
    return {
      status: response.statusCode,
      headers: response.headers,
      body: response.body ? response.json() : undefined,
    };
  }

  return {
    ...createShop(call, TEST_DEPLOYMENT.staffKey),
    app,
    ctx,
    db: ctx.db,
    url,
    logLines,
    async close() {
      await app.close();
      if (!database) await edges.database.close();
      expect(logLines.filter((line) => line.includes('refusal is not in the contract'))).toEqual([]);
    },
  };
}

/** One server for a test file. Tests keep apart by making their own shoppers and stores. */
export function useServer(options = {}) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.close());
  return server;
}
