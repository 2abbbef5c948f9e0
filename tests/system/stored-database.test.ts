import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../server/db/open';
import { startServer } from '../support/server';
import { ok } from '../support/shop';
import { tempFolder } from './support';

// Each folder holds a DATA_DIR as that release left it, and what the release answered from it. Never regenerate one.
const RELEASES = 'tests/fixtures/releases';

test.each(readdirSync(RELEASES))('the database of release %s opens whole', async (release) => {
  const recorded = JSON.parse(readFileSync(`${RELEASES}/${release}/database.json`, 'utf8'));
  const dataDir = tempFolder();
  const archive = brotliDecompressSync(readFileSync(`${RELEASES}/${release}/database.tar.br`));
  execFileSync('tar', ['-xf', '-', '-C', dataDir], { input: archive });

  const database = await openDatabase({ dataDir, mode: 'demo' });
  const server = await startServer({ database, changeEdges: () => ({ clock: { now: () => new Date(recorded.at) } }) });
  onTestFinished(() => server.close().then(database.close));

  const { email, password, refreshToken } = recorded;
  await ok(server.call('POST /auth/login', { body: { email, password } }));
  const { accessToken: token } = await ok(server.call('POST /auth/refresh', { body: { refreshToken } }));
  for (const [route, reply] of Object.entries(recorded.replies)) {
    expect(await ok(server.call(route, { token })), route).toMatchObject(reply);
  }
  expect((await server.app.inject(recorded.picture)).headers['content-type']).toBe('image/webp');

  await ok(server.call(`POST /orders/${recorded.openOrderId}/cancel`, { token }));
  expect((await ok(server.call('GET /wallet', { token }))).balance).toBe('24.71');
  expect((await ok(server.staff('GET /staff/audit'))).ok).toBe(true);
});
