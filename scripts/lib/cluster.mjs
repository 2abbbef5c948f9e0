import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './free-port.cjs';

/** A throwaway PostgreSQL server on loopback, from the programs in the folder `bin`. */
export async function startCluster(bin) {
  const port = await freePort();
  const folder = mkdtempSync(join(tmpdir(), 'store-delivery-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const owner = process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program, ...args) =>
    execFileSync(join(bin, program), ['-D', join(folder, 'data'), ...args], { cwd: folder, stdio: 'pipe', ...owner });

  // The machine itself never goes down in these tests, so PostgreSQL need not wait for the disk.
  const settings = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c fsync=off -c max_connections=300`;
  const start = () => run('pg_ctl', 'start', '--wait', '-l', join(folder, 'log'), '-o', settings);
  const stop = () => run('pg_ctl', 'stop', '--wait', '--mode=immediate');
  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C.UTF-8', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    port,
    folder,
    owner,
    start,
    stop,
    remove() {
      if (existsSync(join(folder, 'data/postmaster.pid'))) stop();
      rmSync(folder, { recursive: true });
    },
  };
}
