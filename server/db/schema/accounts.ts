import { isNotNull } from 'drizzle-orm';
import { boolean, doublePrecision, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../../core/rules/languages';
import { moment, primaryId } from '../columns';

/** A deleted shopper keeps an anonymous row, for the accounting records that refer to it. */
export const profiles = pgTable(
  'profiles',
  {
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
  },
  (table) => [
    index().on(table.deletionRequestedAt).where(isNotNull(table.deletionRequestedAt)),
    index().on(table.deletedAt).where(isNotNull(table.deletedAt)),
  ],
);

export const signIns = pgTable(
  'sign_ins',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    /** How often the refresh token has been replaced. The token itself is derived, never stored. */
    rotations: integer().notNull().default(0),
    createdAt: moment().notNull(),
    lastUsedAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const deviceSecrets = pgTable(
  'device_secrets',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    kind: text({ enum: ['biometric', 'pin'] }).notNull(),
    secretHash: text().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [unique().on(table.signInId, table.kind), index().on(table.userId)],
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
