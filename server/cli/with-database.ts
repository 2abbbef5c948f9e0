import { resolve } from 'node:path';
import type { OpenMode } from '../db/migrate';
import { openDatabase } from '../db/open';
import type { Db } from '../db/types';
import { DEFAULT_DATA_DIR } from '../config/defaults';

export function databaseLocation(): { url?: string; dataDir: string } {
  const { DATABASE_URL, DATA_DIR } = process.env;
  return { url: DATABASE_URL?.trim(), dataDir: DATA_DIR?.trim() || DEFAULT_DATA_DIR };
}

/** By default it lies beside DATA_DIR, so that it outlives that folder and a restore into a new one finds it. */
export function deletionLogPath(): string {
  return resolve(process.env.DELETION_LOG?.trim() || resolve(databaseLocation().dataDir, '../deletions.log'));
}

/** For a command that works on the database itself, not through a running server. */
export async function withDatabase<Result>(mode: OpenMode, work: (db: Db) => Promise<Result>): Promise<Result> {
  const database = await openDatabase({ ...databaseLocation(), mode });
  try {
    return await work(database.db);
  } finally {
    await database.close();
  }
}
