import { sql } from 'drizzle-orm';
import { type MigrationConfig, type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import { bigint, pgSchema, serial, text } from 'drizzle-orm/pg-core';
import { OperatorError } from '../config/operator-error';
import type { Mode } from '../config/settings';
import { packagePath } from '../paths';
import { installation } from './schema';
import type { Db } from './types';

/**
 * A server's mode migrates the database. The other two change nothing: "as-is" opens an existing shop of either mode,
 * for a backup, and "unmigrated" opens or creates a database that a restore will fill.
 */
export type OpenMode = Mode | 'as-is' | 'unmigrated';

export function isServerMode(mode: OpenMode): mode is Mode {
  return mode === 'demo' || mode === 'production';
}

export const migrationConfig: MigrationConfig = { migrationsFolder: packagePath('server/db/migrations') };

/** The log of applied migrations, where Drizzle's own tools look for it. A migration is known by its time stamp. */
const migrationLog = pgSchema('drizzle').table('__drizzle_migrations', {
  id: serial().primaryKey(),
  hash: text().notNull(),
  createdAt: bigint({ mode: 'number' }).notNull(),
});

/** Checks that a database may be opened in this mode, and brings it up to date for a server. */
export async function prepareDatabase(db: Db, mode: OpenMode): Promise<void> {
  if (mode === 'as-is' && !(await storedMode(db))) {
    throw new OperatorError('This database holds no shop. Check DATABASE_URL or DATA_DIR.');
  }
  if (!isServerMode(mode)) return;
  await db.transaction(async (tx) => {
    await lockForMigration(tx, mode);
    await migrate(tx);
    await storeMode(tx, mode);
  });
}

/** Waits for any other server's migration. Refuses a database of the other mode, or of a newer release. */
export async function lockForMigration(tx: Db, mode: Mode): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('store-delivery migrations'))`);
  const known = knownMigrations();
  if ((await appliedMigrations(tx)).some((stamp) => !known.includes(stamp))) {
    throw new OperatorError(
      'This database has migrations that this release does not know: a newer release made it. Upgrade store-delivery, or restore a backup.',
    );
  }
  const madeIn = await storedMode(tx);
  if (madeIn && madeIn !== mode) {
    throw new OperatorError(
      `This database was made in ${madeIn} mode and cannot be used in ${mode} mode. Set DATABASE_URL or DATA_DIR to another one.`,
    );
  }
}

/** Applies the missing migrations. Drizzle's migrator cannot stop at one, as a restore of an older backup must. */
export async function migrate(tx: Db, through = Infinity): Promise<void> {
  if (!(await tableExists(tx, 'drizzle.__drizzle_migrations'))) {
    await tx.execute(sql`create schema if not exists drizzle`);
    await tx.execute(sql`create table ${migrationLog} (id serial primary key, hash text not null, created_at bigint)`);
  }
  const applied = await appliedMigrations(tx);
  const isMissing = ({ folderMillis: stamp }: MigrationMeta): boolean => stamp <= through && !applied.includes(stamp);
  for (const migration of readMigrationFiles(migrationConfig).filter(isMissing)) {
    for (const statement of migration.sql) await tx.execute(sql.raw(statement));
    await tx.insert(migrationLog).values({ hash: migration.hash, createdAt: migration.folderMillis });
  }
}

export async function storedMode(db: Db): Promise<Mode | undefined> {
  if (!(await tableExists(db, 'installation'))) return undefined;
  return (await db.select({ mode: installation.mode }).from(installation))[0]?.mode;
}

export async function storeMode(tx: Db, mode: Mode): Promise<void> {
  await tx.insert(installation).values({ mode }).onConflictDoNothing();
}

/** The time stamps of the migrations that this release knows, oldest first. */
export function knownMigrations(): number[] {
  return readMigrationFiles(migrationConfig).map((migration) => migration.folderMillis);
}

export async function appliedMigrations(db: Db): Promise<number[]> {
  if (!(await tableExists(db, 'drizzle.__drizzle_migrations'))) return [];
  return (await db.select().from(migrationLog)).map(({ createdAt }) => createdAt);
}

async function tableExists(db: Db, name: string): Promise<boolean> {
  const [row] = await db.select({ found: sql<boolean>`found is not null` }).from(sql`to_regclass(${name}) as found`);
  return row?.found === true;
}
