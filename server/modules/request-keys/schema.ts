import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { profiles } from '../accounts/schema';
import { noShopperData, shopperData } from '../../db/personal-data';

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

/** The same for requests from staff, whose keys belong to no shopper. */
export const staffRequestKeys = pgTable('staff_request_keys', {
  keyHash: text().primaryKey(),
  fingerprint: text().notNull(),
  resultId: uuid().notNull(),
});

export const dataRules = [
  noShopperData(staffRequestKeys, ['keyHash', 'fingerprint', 'resultId']),
  shopperData(requestKeys, {
    exportAs: 'requestKeys',
    personal: ['key', 'kind', 'orderId', 'resultId'],
    secret: ['fingerprint'],
    other: ['userId'],
  }),
];
