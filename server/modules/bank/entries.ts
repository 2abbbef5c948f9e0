import { and, between, eq, gt, isNotNull, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { BankEntry } from '../../../core/contract/wallet';
import { formatCents } from '../../../core/rules/money';
import { insertRows } from '../../db/bulk';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { bankEntries, type BankEntryRow } from './schema';

/** How far a value date may lie from the booking date. */
const NEARBY_DAYS = 7;

/** Lets one import at a time look for repeats and add what is new. */
export async function lockImports(tx: Db): Promise<void> {
  await tx.select({ locked: sql`1` }).from(sql`pg_advisory_xact_lock(hashtext('store-delivery bank import'))`);
}

/** Every stored entry that one of these could be a repeat of. */
export function listSimilarEntries(db: Db, entries: BankEntryRow[]): Promise<BankEntryRow[]> {
  const days = entries.map(({ bookedOn }) => bookedOn).sort();
  const fingerprints = [...new Set(entries.map(({ fingerprint }) => fingerprint))];
  return db
    .select()
    .from(bankEntries)
    .where(
      and(
        between(
          bankEntries.bookedOn,
          sql`${days[0]}::date - ${NEARBY_DAYS}::int`,
          sql`${days.at(-1)}::date + ${NEARBY_DAYS}::int`,
        ),
        or(sql`${bankEntries.fingerprint} = any(${sql.param(fingerprints)})`, isNotNull(bankEntries.batchCents)),
      ),
    )
    .orderBy(bankEntries.position);
}

export async function insertBankEntries(tx: Db, entries: BankEntryRow[]): Promise<void> {
  await tx.execute(insertRows(bankEntries, entries));
}

export async function lockBankEntry(tx: Db, id: string): Promise<BankEntryRow> {
  const [entry] = await tx.select().from(bankEntries).where(eq(bankEntries.id, id)).for('update');
  return found(entry, 'bank entry');
}

export async function updateBankEntry(tx: Db, id: string, changes: Partial<BankEntryRow>): Promise<void> {
  await tx.update(bankEntries).set(changes).where(eq(bankEntries.id, id));
}

export function toBankEntry(row: BankEntryRow): BankEntry {
  return { ...row, amount: formatCents(row.amountCents) };
}

export async function listBankEntries(
  db: Db,
  { state, cursor, limit }: PageQuery & { state?: BankEntry['state'] },
): Promise<Page<BankEntry>> {
  const rows = await db
    .select()
    .from(bankEntries)
    .where(and(state && eq(bankEntries.state, state), gt(bankEntries.position, readCursor(cursor, z.int()) ?? 0)))
    .orderBy(bankEntries.position)
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, (last) => last.position);
  return { items: items.map(toBankEntry), nextCursor };
}
