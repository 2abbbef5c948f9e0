import { boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../../core/rules/languages';
import { moment, primaryId } from '../columns';

/** A deleted shopper keeps an anonymous row, for the accounting records that refer to it. */
export const profiles = pgTable('profiles', {
  id: primaryId(),
  email: text().unique(),
  name: text().notNull(),
  phone: text(),
  passwordHash: text(),
  language: text({ enum: LANGUAGES }).notNull(),
  theme: text({ enum: ['system', 'light', 'dark'] })
    .notNull()
    .default('system'),
  createdAt: moment().notNull(),
  deletionRequestedAt: moment(),
  deletedAt: moment(),
});

export const signIns = pgTable(
  'sign_ins',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    createdAt: moment().notNull(),
    lastUsedAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const addresses = pgTable(
  'addresses',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    label: text().notNull(),
    line1: text().notNull(),
    city: text().notNull(),
    postcode: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    approximate: boolean().notNull().default(false),
    isDefault: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);
