import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../../core/rules/languages';
import { moment, primaryId } from '../../db/columns';
import { profiles } from '../accounts/schema';

const PURPOSES = ['signUp', 'reset', 'emailChange', 'deletion', 'deletionPage'] as const;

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

/** What a right code earns when one more step follows it. */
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
