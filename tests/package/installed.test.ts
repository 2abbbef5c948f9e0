// Installs the package as an operator would, which needs the npm registry. PACKAGE_SOURCE may name a git URL instead.
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { name, version } from '../../package.json';
import { freePort } from '../../scripts/lib/free-port.cjs';
import { remoteShop } from '../support/remote-shop';
import { launch } from '../support/server-process';
import { ok } from '../support/shop';

const { NODE_ENV: _, ...env } = process.env;
const npm = (args: string[], cwd?: string) =>
  promisify(execFile)('npm', args, { cwd, env: env as any, maxBuffer: 1e8 });

test('installed in an empty folder, the demo runs the main job', { timeout: 900_000 }, async () => {
  const folder = fs.mkdtempSync(join(tmpdir(), 'installed-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  if (!process.env.PACKAGE_SOURCE) await npm(['run', 'package', '--', '--pack-destination', folder]);
  fs.writeFileSync(join(folder, 'package.json'), '{}');
  await npm(['install', '--no-audit', process.env.PACKAGE_SOURCE ?? `./${name}-${version}.tgz`], folder);
  expect(fs.readdirSync(join(folder, 'node_modules')).filter((library) => /^(expo|react)/.test(library))).toEqual([]);

  const PORT = String(await freePort());
  const url = `http://localhost:${PORT}`;
  const command = join(folder, 'node_modules/.bin/store-delivery');
  const server = launch(command, ['demo'], { PORT }, folder);
  onTestFinished(async () => void (await server.stop()));
  await server.untilHealthy(url);

  const page = await (await fetch(`${url}/shop`)).text();
  const script = await fetch(url + /src="([^"]*entry-[^"]*)"/.exec(page)![1], { headers: { 'accept-encoding': 'br' } });
  expect(script.headers.get('content-encoding')).toBe('br');
  await script.arrayBuffer();

  const { staffKey } = JSON.parse(fs.readFileSync(join(folder, '.data/demo-keys.json'), 'utf8'));
  const shop = remoteShop(url, staffKey);
  const [apples] = (await ok(shop.call('GET /products?q=gala%20apples'))).items;
  expect((await fetch(url + apples.imageUrls[0])).headers.get('content-type')).toBe('image/webp');
  const shopper = await shop.signUp({ balance: '20.00' });
  const order = await ok(shopper.order((await shop.openStore()).products[0]));
  expect((await ok(shop.moveOrder(order, 'Confirmed'))).status).toBe('Confirmed');
  expect(server.output()).toContain(`Code for ${shopper.email}`);

  const stores = await launch(command, ['stores', 'list'], { PORT }, folder).exit;
  expect(stores).toMatchObject({ code: 0, output: expect.stringContaining('Corner Market') });
});
