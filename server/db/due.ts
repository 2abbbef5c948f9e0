import { asc, getTableName, lte, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { perDatabase, type Prepared } from './prepared';
import type { Db } from './types';

type Queue = PgTable & { id: PgColumn; dueAt: PgColumn; tries: PgColumn };

const BATCH_SIZE = 20;
const FIRST_RETRY_SECONDS = 30;
const LONGEST_RETRY_SECONDS = 3600;

const claims = new Map<Queue, Prepared<Queue['$inferSelect']>>();

function prepareClaim(queue: Queue): Prepared<Queue['$inferSelect']> {
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  const waitSeconds = sql`least(${FIRST_RETRY_SECONDS} * power(2, least(${queue.tries}, 10)), ${LONGEST_RETRY_SECONDS})`;
  return perDatabase((db) => {
    const due = db
      .select({ id: queue.id })
      .from(queue)
      .where(lte(queue.dueAt, now))
      .orderBy(asc(queue.dueAt))
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true });
    return db
      .update(queue)
      .set({ dueAt: sql`${now} + make_interval(secs => ${waitSeconds})`, tries: sql`${queue.tries} + 1` })
      .where(sql`${queue.id} = any(array${due})`)
      .returning()
      .prepare(`claim_${getTableName(queue)}`);
  });
}

/**
 * Takes the rows that are due and postpones each one, for longer with every try. No other server then takes the same
 * row, and work that fails, or dies with its server, is tried again later. Clear a row's `dueAt` when it is done.
 */
export function claimDue<Table extends Queue>(db: Db, table: Table, now: Date): Promise<Table['$inferSelect'][]> {
  const claim = claims.get(table) ?? prepareClaim(table);
  claims.set(table, claim);
  return claim(db).execute({ now });
}
