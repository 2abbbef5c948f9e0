import { execFileSync, spawn } from 'node:child_process';
import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startCluster } from '../../scripts/lib/cluster.mjs';
import { freePort } from '../../scripts/lib/free-port.cjs';
import { findPgBouncer, findPostgres } from '../../scripts/lib/programs.cjs';
import { openDatabase } from '../../server/db/open';
import { requireNotifications } from '../../server/db/postgres';
import { outcome } from '../support/accounts';
import { runSql } from '../support/postgres';
import { ok } from '../support/shop';
import { followOrder, serverForTest } from './support';

async function clusterForTest() {
  const cluster = await startCluster(findPostgres());
  onTestFinished(cluster.remove);
  return cluster;
}

/** Stops the cluster's processes but leaves their connections open, as a paused machine does. */
async function freeze({ url, folder }) {
  const others = await runSql(url, `select pid from pg_stat_activity where application_name = 'store-delivery'`);
  const pids = [parseInt(readFileSync(join(folder, 'data/postmaster.pid'), 'utf8')), ...others.map(({ pid }) => pid)];
  onTestFinished(() => pids.forEach((pid) => process.kill(pid, 'SIGCONT')));
  for (const pid of pids) process.kill(pid, 'SIGSTOP');
}

describe.skipIf(!findPostgres())('PostgreSQL', () => {
  test('while frozen makes requests time out, and SIGTERM still ends the server', { timeout: 180_000 }, async () => {
    const cluster = await clusterForTest();
    const { shop, stop } = await serverForTest({ DATABASE_URL: cluster.url });
    const [product] = (await shop.openStore()).products;
    const shopper = await shop.signUp({ balance: '20.00' });

    await freeze(cluster);
    const replies = Promise.all([shop.call('GET /stores'), shopper.order(product)]);
    expect(outcome(await shop.call('GET /health'))).toBe('503 unavailable');
    const stopped = stop();
    expect((await replies).map(outcome)).toEqual(['503 unavailable', '503 unavailable']);
    expect((await stopped).code).toBe(0);
  });

  test.skipIf(!findPgBouncer())('works behind PgBouncer in session mode only', { timeout: 180_000 }, async () => {
    const { folder, owner, port } = await clusterForTest();
    const [file, poolerPort] = [join(folder, 'pgbouncer.ini'), await freePort()];
    const pools = ['session', 'transaction'].map(
      (mode) => `${mode} = host=127.0.0.1 port=${port} dbname=postgres user=postgres pool_mode=${mode}`,
    );
    const pooler = ['listen_addr = 127.0.0.1', `listen_port = ${poolerPort}`, 'auth_type = any', 'unix_socket_dir ='];
    writeFileSync(file, ['[databases]', ...pools, '[pgbouncer]', ...pooler, ''].join('\n'));
    const child = spawn(findPgBouncer(), [file], { stdio: 'ignore', cwd: folder, ...owner });
    onTestFinished(() => void child.kill('SIGKILL'));
    const urlOf = (mode) => `postgres://postgres@127.0.0.1:${poolerPort}/${mode}`;
    await expect.poll(() => runSql(urlOf('session'), 'select')).toHaveLength(1);

    const { shop, url } = await serverForTest({ DATABASE_URL: urlOf('session') });
    const shopper = await shop.signUp({ balance: '20.00' });
    const order = await ok(shopper.order((await shop.openStore()).products[0]));
    const stream = await followOrder(url, order, shopper);
    await ok(shop.moveOrder(order, 'Confirmed'));
    await expect.poll(() => stream.statuses).toEqual(['Processing', 'Confirmed']);

    const deaf = await openDatabase({ url: urlOf('transaction'), mode: 'demo' });
    await expect(requireNotifications(deaf).finally(deaf.close)).rejects.toThrow('session mode');
  });

  test('with a private certificate is trusted through sslrootcert', async () => {
    const { folder, owner, url, start, stop } = await clusterForTest();
    const request = 'req -x509 -nodes -newkey rsa:2048 -subj /CN=localhost -keyout server.key -out server.crt';
    execFileSync('openssl', request.split(' '), { cwd: join(folder, 'data'), stdio: 'ignore', ...owner });
    appendFileSync(join(folder, 'data/postgresql.conf'), 'ssl = on\n');
    stop();
    start();

    const open = (more) =>
      openDatabase({ url: `${url.replace('127.0.0.1', 'localhost')}?sslmode=verify-full${more}`, mode: 'demo' });
    await expect(open('')).rejects.toThrow('sslrootcert=');
    const database = await open(`&sslrootcert=${join(folder, 'data/server.crt')}`);
    await expect(requireNotifications(database).finally(database.close)).resolves.toBeUndefined();
  });
});
