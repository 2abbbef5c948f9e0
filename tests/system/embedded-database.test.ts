import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';
import { tidy } from '../../server/db/embedded';
import { openDatabase } from '../../server/db/open';

const dataDir = fs.mkdtempSync(join(tmpdir(), 'embedded-'));
const open = (mode: 'demo' | 'production' = 'demo') => openDatabase({ dataDir, mode });
afterAll(() => fs.rmSync(dataDir, { recursive: true }));

test('starts over after a kill during the first start, syncs every commit and admits one process', async () => {
  fs.mkdirSync(join(dataDir, 'database.new'));
  fs.writeFileSync(join(dataDir, 'database.new/PG_VERSION'), 'half written');
  const { db, close } = await open();
  await db.execute(sql`create table notes (n int)`);

  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 5; n++) {
    fsync.mockClear();
    await db.execute(sql`insert into notes values (${n})`);
    expect(fsync).toHaveBeenCalled();
  }
  fsync.mockRestore();

  await expect(open()).rejects.toThrow('Another process is using');
  await close();
});

test('the page cache starts small, and fits the data after a restart', async () => {
  const cache = async (db) => parseInt((await db.execute(sql`show shared_buffers`)).rows[0].shared_buffers);
  const first = await open();
  expect(await cache(first.db)).toBe(16);
  await first.db.execute(sql`create table filler as select repeat('x', 1000) from generate_series(1, 20000)`);
  await first.close();
  const second = await open();
  expect(await cache(second.db)).toBeGreaterThan(20);
  await second.close();
});

test('production refuses what the demo made, and a newer database is refused', async () => {
  await expect(open('production')).rejects.toThrow('made in demo mode');
  const { db, close } = await open();
  expect(await db.$count(sql`notes`)).toBe(5);
  await db.execute(sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9999999999999)`);
  await close();
  await expect(open()).rejects.toThrow('a newer release made it');
});

test('upkeep vacuums and analyses a table that changed, and checkpoints', async () => {
  const pglite = await PGlite.create({ dataDir: join(dataDir, 'database') });
  const state = async () =>
    (
      await pglite.query<{ rows: number; at: string }>(
        `select reltuples as rows, checkpoint_lsn::text as at from pg_class, pg_control_checkpoint() where relname = 'notes'`,
      )
    ).rows[0]!;
  await pglite.exec('insert into notes select generate_series(1, 995)');
  const before = await state();
  await tidy(pglite);
  const after = await state();
  await pglite.close();
  expect(after.rows).toBe(1000);
  expect(after.at).not.toBe(before.at);
});
