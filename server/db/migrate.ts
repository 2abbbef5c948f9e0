import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationConfig } from 'drizzle-orm/migrator';
import type { Mode } from '../config/settings';
import { OperatorError } from '../config/operator-error';
import { packagePath } from '../paths';
import { installation } from './schema';
import type { Db } from './types';

/** "as-is" opens an existing database of either mode and changes nothing, as a backup must. */
export type OpenMode = Mode | 'as-is';

export const migrationConfig: MigrationConfig = { migrationsFolder: packagePath('server/db/migrations') };

/** Brings a database up to date, after checking that it is ours to touch. The caller holds the lock. */
export async function migrateDatabase(
  db: Db,
  mode: OpenMode,
  apply: (config: MigrationConfig) => Promise<void>,
): Promise<void> {
  const [marked] = (await tableExists(db, 'installation')) ? await db.select().from(installation) : [];
  if (mode === 'as-is') {
    if (!marked) throw new OperatorError('This database holds no shop. Check DATABASE_URL or DATA_DIR.');
    return;
  }
  await refuseNewerDatabase(db);
  if (marked && marked.mode !== mode) {
    throw new OperatorError(
      `This database was made in ${marked.mode} mode and cannot be used in ${mode} mode. Set DATABASE_URL or DATA_DIR to another one.`,
    );
  }
  await apply(migrationConfig);
  if (!marked) await db.insert(installation).values({ mode });
}

/** The time stamps of the migrations that this release knows, oldest first. */
export function knownMigrations(): number[] {
  return readMigrationFiles(migrationConfig).map((migration) => migration.folderMillis);
}

export async function appliedMigrations(db: Db): Promise<number[]> {
  if (!(await tableExists(db, 'drizzle.__drizzle_migrations'))) return [];
  const applied = await db.select({ at: sql`created_at`.mapWith(Number) }).from(sql`drizzle.__drizzle_migrations`);
  return applied.map(({ at }) => at);
}

async function refuseNewerDatabase(db: Db): Promise<void> {
  const known = knownMigrations();
  if ((await appliedMigrations(db)).some((at) => !known.includes(at))) {
    throw new OperatorError(
      'This database has migrations that this release does not know: a newer release made it. Upgrade store-delivery, or restore a backup.',
    );
  }
}

async function tableExists(db: Db, name: string): Promise<boolean> {
  const [row] = await db.select({ found: sql<boolean>`found is not null` }).from(sql`to_regclass(${name}) as found`);
  return row?.found === true;
}
