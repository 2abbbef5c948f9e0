import { and, between, eq, exists, getTableColumns, gt, inArray, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { BankEntry } from '../../../core/contract/wallet';
import { formatCents } from '../../../core/rules/money';
import { insertRows } from '../../db/bulk';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { NEARBY_DAYS } from './repeats';
import { bankEntries, type BankEntryRow } from './schema';

/** Lets one import at a time look for repeats and add what is new. */
export async function lockImports(tx: Db): Promise<void> {
  await tx.select({ locked: sql`1` }).from(sql`pg_advisory_xact_lock(hashtext('store-delivery bank import'))`);
}

function isNearInTime(entries: BankEntryRow[]): SQL {
  const days = entries.map(({ bookedOn }) => bookedOn).sort();
  return between(
    bankEntries.bookedOn,
    sql`${days[0]}::date - ${NEARBY_DAYS}::int`,
    sql`${days.at(-1)}::date + ${NEARBY_DAYS}::int`,
  );
}

const isAnyOf = (column: PgColumn, values: unknown[]): SQL => sql`${column} = any(${sql.param([...new Set(values)])})`;

/** Every stored entry that one of these could be a repeat of. */
export function listSimilarEntries(db: Db, entries: BankEntryRow[]): Promise<BankEntryRow[]> {
  const fingerprints = entries.map(({ fingerprint }) => fingerprint);
  return db
    .select()
    .from(bankEntries)
    .where(
      and(isNearInTime(entries), or(isAnyOf(bankEntries.fingerprint, fingerprints), isNotNull(bankEntries.batchCents))),
    )
    .orderBy(bankEntries.position);
}

/** What reached these shoppers' wallets around the time of these entries, by a manager's hand or as a batch's total. */
export function listBookedAsOther(db: Db, entries: BankEntryRow[], userIds: string[]): Promise<BankEntryRow[]> {
  const totals = entries.flatMap(({ batchCents }) => batchCents ?? []);
  return db
    .select()
    .from(bankEntries)
    .where(
      and(
        isAnyOf(bankEntries.userId, userIds),
        eq(bankEntries.state, 'booked'),
        isNearInTime(entries),
        or(isNotNull(bankEntries.reason), isAnyOf(bankEntries.amountCents, totals)),
      ),
    );
}

export async function insertBankEntries(tx: Db, entries: BankEntryRow[]): Promise<void> {
  await tx.execute(insertRows(bankEntries, entries));
}

export async function findBankEntry(db: Db, id: string): Promise<BankEntryRow> {
  return found((await db.select().from(bankEntries).where(eq(bankEntries.id, id)))[0], 'bank entry');
}

export async function lockBankEntry(tx: Db, id: string): Promise<BankEntryRow> {
  const [entry] = await tx.select().from(bankEntries).where(eq(bankEntries.id, id)).for('update');
  return found(entry, 'bank entry');
}

export async function updateBankEntry(tx: Db, id: string, changes: Partial<BankEntryRow>): Promise<void> {
  await tx.update(bankEntries).set(changes).where(eq(bankEntries.id, id));
}

/** Money that never reached a departing shopper's wallet keeps its sender until a manager has sent it back. */
export async function detachWaitingEntries(tx: Db, userId: string): Promise<void> {
  await tx
    .update(bankEntries)
    .set({ userId: null })
    .where(and(eq(bankEntries.userId, userId), eq(bankEntries.state, 'waiting'), gt(bankEntries.amountCents, 0)));
}

export function toBankEntry(row: BankEntryRow): BankEntry {
  return { ...row, amount: formatCents(row.amountCents) };
}

/**
 * Another format may have shown the reference that a waiting entry lacks, or the parts of a batch that it is the total
 * of. That file may come later, so this is asked whenever the entry is shown.
 */
function currentReason(db: Db): SQL<BankEntryRow['reason']> {
  const other = alias(bankEntries, 'other');
  const wasBooked = (amount: PgColumn): SQL =>
    exists(
      db
        .select({ id: other.id })
        .from(other)
        .where(
          and(
            eq(amount, bankEntries.amountCents),
            eq(other.bookedOn, bankEntries.bookedOn),
            eq(other.state, 'booked'),
            ne(other.format, bankEntries.format),
            sql`(${other.senderIban} = ${bankEntries.senderIban}) is not false`,
          ),
        ),
    );
  const isInDoubt = and(
    eq(bankEntries.state, 'waiting'),
    inArray(bankEntries.reason, ['no_reference', 'several_references', 'batch']),
    or(wasBooked(other.amountCents), wasBooked(other.batchCents)),
  );
  return sql`case when ${isInDoubt} then 'maybe_repeated' else ${bankEntries.reason} end`;
}

export async function listBankEntries(
  db: Db,
  { state, cursor, limit }: PageQuery & { state?: BankEntry['state'] },
): Promise<Page<BankEntry>> {
  const rows = await db
    .select({ ...getTableColumns(bankEntries), reason: currentReason(db) })
    .from(bankEntries)
    .where(and(state && eq(bankEntries.state, state), gt(bankEntries.position, readCursor(cursor, z.int()) ?? 0)))
    .orderBy(bankEntries.position)
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, (last) => last.position);
  return { items: items.map(toBankEntry), nextCursor };
}
