import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { dependencies } from '../../package.json';
import { asDatabase } from '../../server/db/embedded';
import { migrationConfig } from '../../server/db/migrate';
import { openDatabase } from '../../server/db/open';
import type { Database } from '../../server/db/types';
import { packagePath } from '../../server/paths';
import { createPostgresDatabase, hasPostgres, runSql } from './postgres';

export { hasPostgres };

const snapshotContents = JSON.stringify([dependencies['@electric-sql/pglite'], readMigrationFiles(migrationConfig)]);
const SNAPSHOT_NAME = `migrated_${createHash('sha1').update(snapshotContents).digest('hex')}`;
let template: Promise<string> | undefined;

export async function openEmbeddedTestDatabase(): Promise<Database> {
  return asDatabase(await PGlite.create({ loadDataDir: await migratedSnapshot() }), 'demo');
}

/** A fresh, migrated database: on TEST_DATABASE_URL if that is set, else PGlite in memory. */
export async function openTestDatabase(): Promise<Database> {
  if (!hasPostgres) return openEmbeddedTestDatabase();
  const { url, drop } = await createPostgresDatabase(await (template ??= migratedTemplate()));
  const database = await openDatabase({ url, mode: 'demo' });
  return { ...database, close: () => database.close().finally(drop) };
}

/** Creating a PGlite takes seconds and loading one does not, so a migrated one is kept on disk. */
async function migratedSnapshot() {
  const file = packagePath('node_modules/.cache/store-delivery', SNAPSHOT_NAME);
  if (!existsSync(file)) {
    const pglite = await PGlite.create();
    const database = await asDatabase(pglite, 'demo');
    const draft = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(draft, new Uint8Array(await (await pglite.dumpDataDir('none')).arrayBuffer()));
    await rename(draft, file);
    await database.close();
  }
  return new Blob([await readFile(file)]);
}

/** PostgreSQL copies a migrated database sooner than it migrates a new one. */
async function migratedTemplate() {
  const adminUrl = process.env.TEST_DATABASE_URL!;
  const known = await runSql(adminUrl, `select from pg_database where datname = '${SNAPSHOT_NAME}'`);
  if (known.length > 0) return SNAPSHOT_NAME;
  const draft = await createPostgresDatabase();
  await (await openDatabase({ url: draft.url, mode: 'demo' })).close();
  // Another suite may have made the same template meanwhile.
  await runSql(adminUrl, `alter database ${draft.name} rename to ${SNAPSHOT_NAME}`).catch(draft.drop);
  return SNAPSHOT_NAME;
}
