import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../scripts/lib/free-port.cjs';
import { findNginx } from '../../scripts/lib/programs.cjs';
import { hasPostgres } from '../support/postgres';
import { launch } from '../support/server-process';
import { newEmail, ok, PASSWORD } from '../support/shop';
import { productionSetUp, SERVE } from './production';
import { followOrder, newDatabase, serverForTest, tempFolder } from './support';

/** Well above the heartbeat of 3 s. A stream that outlasts this outlasts nginx's usual 60 s too. */
const PROXY_TIMEOUT_MS = 8_000;

async function startNginx(ports: string[]) {
  const folder = tempFolder();
  const port = await freePort();
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((use) => `${use}_temp_path ${use};`);
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; error_log stderr; events {}
    http {
      access_log off; ${temporary.join(' ')}
      upstream shop { ${ports.map((upstream) => `server 127.0.0.1:${upstream};`).join(' ')} }
      server {
        listen 127.0.0.1:${port};
        location / {
          proxy_pass http://shop;
          proxy_http_version 1.1;
          proxy_set_header Host $host;
          proxy_set_header X-Forwarded-For $remote_addr;
          proxy_read_timeout ${PROXY_TIMEOUT_MS}ms;
        }
      }
    }`,
  );
  const nginx = launch(findNginx(), ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr']);
  onTestFinished(async () => void (await nginx.stop()));
  const url = `http://127.0.0.1:${port}`;
  await nginx.untilHealthy(url);
  return url;
}

test.skipIf(!hasPostgres || !findNginx())('two servers behind nginx act as one', { timeout: 180_000 }, async () => {
  const { settings, mailTo, shopAt } = await productionSetUp();
  const env = { ...settings, ...(await newDatabase('PostgreSQL')), TRUST_PROXY: '127.0.0.1' };
  // Together, on an empty database: only one of them may migrate it.
  const servers = await Promise.all([serverForTest(env, SERVE), serverForTest(env, SERVE)]);
  const [one, other] = servers.map(({ url }) => shopAt(url));
  const front = await startNginx(servers.map(({ PORT }) => PORT));
  const shop = shopAt(front);

  const [product] = (await shop.openStore()).products;
  const shopper = await shop.signUp();
  const order = await ok(shopper.order(product, { payment: { method: 'qr' } }));
  // nginx takes turns, so each server holds one of these.
  const streams = [await followOrder(front, order, shopper), await followOrder(front, order, shopper)];
  const idle = pause(PROXY_TIMEOUT_MS + 1000);

  const png = await sharp({ create: { width: 40, height: 40, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const picture = await ok(one.staff('POST /staff/pictures', { body: { base64: png.toString('base64') } }));
  for (const { url } of servers) expect((await fetch(url + picture.url)).status).toBe(200);

  const signUp = (via, email) =>
    via.call('POST /auth/signup', { body: { name: 'Bo', email, password: PASSWORD, language: 'en' } });
  const emails = Array.from({ length: 10 }, newEmail);
  const [{ attemptId }] = await Promise.all(emails.map((email, index) => ok(signUp(index % 2 ? one : other, email))));
  expect((await signUp(one, emails[0])).body.error.code).toBe('resend_too_soon');
  const code = (await shop.lastCode(emails[0])) === '000000' ? '111111' : '000000';
  const guesses = await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      (index % 2 ? one : other).call('POST /auth/verify', { body: { attemptId, code } }),
    ),
  );
  expect(guesses.map(({ status }) => status).sort()).toEqual([...Array(4).fill(422), ...Array(6).fill(423)]);

  await idle;
  await expect.poll(() => emails.map((email) => mailTo(email).length)).toEqual(Array(10).fill(1));
  await ok(one.moveOrder(order, 'Confirmed'));
  for (const stream of streams) await expect.poll(() => stream.statuses).toEqual(['Processing', 'Confirmed']);

  await servers[0].stop('SIGKILL');
  await expect.poll(() => streams.filter(({ ended }) => ended).length).toBe(1);
  await ok(shop.moveOrder(order, 'ReadyForPickup'));
  const resumed = await followOrder(front, order, shopper, streams.find(({ ended }) => ended)!.lastEventId);
  await expect.poll(() => resumed.statuses).toEqual(['ReadyForPickup']);
  expect((await ok(shopper.call(`GET /orders/${order.id}`))).events).toHaveLength(3);
});
