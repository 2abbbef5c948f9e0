import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';

/** Both parts of the key are keyed hashes, since they stand for e-mail and IP addresses. */
export const limitCounters = pgTable(
  'limit_counters',
  {
    subjectHash: text().notNull(),
    nameHash: text().notNull(),
    count: integer().notNull(),
    endsAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.nameHash] }), index().on(table.endsAt)],
);
