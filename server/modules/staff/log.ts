import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { StaffLogEntry } from '../../../core/contract/staff';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/types';
import { staffLog as log } from './schema';

type NewEntry = Omit<typeof log.$inferInsert, 'finished'>;

/** Gives the entry's position. */
export async function beginLogEntry(db: Db, entry: NewEntry): Promise<number> {
  const [row] = await db.insert(log).values(entry).returning({ position: log.position });
  return row!.position;
}

export async function finishLogEntry(db: Db, position: number): Promise<void> {
  await db.update(log).set({ finished: true }).where(eq(log.position, position));
}

export async function dropLogEntry(db: Db, position: number): Promise<void> {
  await db.delete(log).where(eq(log.position, position));
}

export async function listLogEntries(
  db: Db,
  { storeIds, memberId, cursor, limit }: PageQuery & { storeIds?: string[]; memberId?: string },
): Promise<Page<StaffLogEntry>> {
  const before = readCursor(cursor, z.int());
  const rows = await db
    .select()
    .from(log)
    .where(
      and(
        storeIds && inArray(log.storeId, storeIds),
        memberId ? eq(log.memberId, memberId) : undefined,
        before === undefined ? undefined : lt(log.position, before),
      ),
    )
    .orderBy(desc(log.position))
    .limit(limit + 1);
  const entries = rows.map(({ userId, ...row }) => ({
    ...row,
    detail: row.detail || (userId ?? ''),
    at: row.at.toISOString(),
  }));
  return toPage(entries, limit, (last) => last.position);
}

export async function purgeLog(db: Db, before: Date): Promise<void> {
  await db.delete(log).where(lt(log.at, before));
}
