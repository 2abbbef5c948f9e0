import { eq, isNotNull } from 'drizzle-orm';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../../core/rules/languages';
import { moment, primaryId } from '../../db/columns';
import { shopperData } from '../../db/personal-data';

/** A deleted shopper keeps an anonymous row, for the accounting records that refer to it. */
export const profiles = pgTable(
  'profiles',
  {
    id: primaryId(),
    email: text().unique(),
    name: text().notNull(),
    /** The name as staff search for it, without case or accents. */
    foldedName: text(),
    phone: text(),
    passwordHash: text(),
    language: text({ enum: LANGUAGES }).notNull(),
    theme: text({ enum: ['system', 'light', 'dark'] })
      .notNull()
      .default('system'),
    progressMail: boolean().notNull().default(true),
    createdAt: moment().notNull(),
    deletionRequestedAt: moment(),
    deletedAt: moment(),
  },
  (table) => [
    index().on(table.deletionRequestedAt).where(isNotNull(table.deletionRequestedAt)),
    index().on(table.deletedAt).where(isNotNull(table.deletedAt)),
  ],
);

export const dataRules = [
  shopperData(profiles, {
    exportAs: 'profile',
    rowsOf: ({ id }) => eq(profiles.id, id),
    blank: { name: '', language: 'en' },
    personal: ['email', 'name', 'phone', 'language', 'theme', 'progressMail', 'deletionRequestedAt'],
    secret: ['passwordHash', 'foldedName'],
    kept: ['id', 'createdAt', 'deletedAt'],
  }),
];
