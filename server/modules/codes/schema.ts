import { eq, or } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../../core/rules/languages';
import { moment, primaryId } from '../../db/columns';
import { profiles } from '../accounts/schema';
import { shopperData } from '../../db/personal-data';

const PURPOSES = [
  'signUp',
  'reset',
  'emailChange',
  'deletion',
  'deletionPage',
  'staff',
  'passwordLink',
  'deletionLink',
] as const;

export const codeAttempts = pgTable(
  'code_attempts',
  {
    id: primaryId(),
    purpose: text({ enum: PURPOSES }).notNull(),
    email: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    /** The account that the right code acts on. */
    userId: uuid().references(() => profiles.id),
    /** The account that a sign-up will make. */
    name: text(),
    passwordHash: text(),
    /** Null when no code was sent: the attempt then behaves as any other, but no code is right. */
    codeHash: text(),
    wrongTries: integer().notNull().default(0),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.email), index().on(table.userId), index().on(table.expiresAt)],
);

/** Proof that a one-time code was right, for a later step such as choosing a new password. */
export const codePasses = pgTable(
  'code_passes',
  {
    tokenHash: text().primaryKey(),
    purpose: text({ enum: PURPOSES }).notNull(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** How far one browser has come with one e-mail address on the deletion page. It outlives the deletion by a day, to report it. */
export const deletionVisits = pgTable(
  'deletion_visits',
  {
    keyHash: text().primaryKey(),
    attemptId: uuid(),
    /** Tells a wrong code that is posted again from a new try. */
    lastTryHash: text(),
    /** Set by the right code. */
    userId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    decided: boolean().notNull().default(false),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const dataRules = [
  shopperData(codeAttempts, {
    exportAs: 'openCodes',
    rowsOf: ({ id, email }) => or(eq(codeAttempts.userId, id), eq(codeAttempts.email, email)),
    personal: ['purpose', 'email', 'wrongTries', 'expiresAt'],
    // A sign-up's details may be those of a stranger who typed this address.
    secret: ['id', 'language', 'name', 'passwordHash', 'codeHash'],
    other: ['userId'],
  }),
  shopperData(codePasses, {
    exportAs: 'confirmedCodes',
    personal: ['purpose', 'expiresAt'],
    secret: ['tokenHash'],
    other: ['userId'],
  }),
  shopperData(deletionVisits, {
    exportAs: 'deletionPageVisits',
    secret: ['attemptId', 'lastTryHash'],
    kept: ['decided', 'expiresAt'],
    other: ['keyHash', 'userId'],
  }),
];
