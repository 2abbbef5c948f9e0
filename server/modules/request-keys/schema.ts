import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { profiles } from '../accounts/schema';
import { shopperData } from '../../db/personal-data';

/** Idempotency keys. A key points at what its request made, and holds nothing of the request but a keyed hash. */
export const requestKeys = pgTable(
  'request_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    key: text().notNull(),
    kind: text({ enum: ['order', 'retry', 'topup', 'store_request', 'withdrawn'] }).notNull(),
    orderId: uuid(),
    fingerprint: text().notNull(),
    resultId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

export const dataRules = [
  shopperData(requestKeys, {
    exportAs: 'requestKeys',
    personal: ['key', 'kind', 'orderId', 'resultId'],
    secret: ['fingerprint'],
    other: ['userId'],
  }),
];
