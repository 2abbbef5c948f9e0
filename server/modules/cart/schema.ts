import { integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { cents, moment } from '../../db/columns';
import { profiles } from '../accounts/schema';
import { products } from '../catalogue/schema';
import { shopperData } from '../../db/personal-data';

export const cartItems = pgTable(
  'cart_items',
  {
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    position: integer().notNull(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    storeId: uuid().notNull(),
    qty: integer().notNull(),
    priceSnapshotCents: cents().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.productId] })],
);

/** How far each device's edits have been applied. */
export const cartDevices = pgTable(
  'cart_devices',
  {
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    deviceId: uuid().notNull(),
    lastSeq: integer().notNull(),
    syncedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.deviceId] })],
);

export const dataRules = [
  shopperData(cartItems, {
    exportAs: 'cart',
    personal: ['productId', 'storeId', 'qty', 'priceSnapshotCents'],
    other: ['userId', 'position'],
  }),
  shopperData(cartDevices, {
    exportAs: 'cartDevices',
    personal: ['deviceId', 'syncedAt'],
    other: ['userId', 'lastSeq'],
  }),
];
