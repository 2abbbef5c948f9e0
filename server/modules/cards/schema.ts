import { isNotNull } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { dueColumns, moment, primaryId } from '../../db/columns';
import { profiles } from '../accounts/schema';
import { shopperData } from '../../db/personal-data';

/** `dueAt` is set on a card that is no longer saved, so that a job deletes its token at the processor. */
export const cards = pgTable(
  'cards',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    state: text({ enum: ['saved', 'one_off', 'removed'] }).notNull(),
    tokenRef: text(),
    details: jsonb().$type<{ brand: string; last4: string; expMonth: number; expYear: number }>(),
    isDefault: boolean().notNull().default(false),
    /** Its latest payment was declined. */
    declined: boolean().notNull().default(false),
    createdAt: moment().notNull(),
    ...dueColumns(),
  },
  (table) => [index().on(table.userId), index().on(table.dueAt).where(isNotNull(table.dueAt))],
);

export const dataRules = [
  shopperData(cards, {
    exportAs: 'cards',
    personal: ['details', 'isDefault', 'declined'],
    kept: ['id', 'state', 'tokenRef', 'createdAt'],
    other: ['userId', 'dueAt', 'tries'],
  }),
];
