import { inArray } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { shopperData } from '../../db/personal-data';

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

export const dataRules = [
  shopperData(limitCounters, {
    rowsOf: ({ id, email, hash }) => inArray(limitCounters.subjectHash, [hash('limit', id), hash('limit', email)]),
    secret: ['subjectHash', 'nameHash'],
    other: ['count', 'endsAt'],
  }),
];
