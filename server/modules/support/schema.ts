import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../../db/columns';
import { profiles } from '../accounts/schema';
import { shopperData } from '../../db/personal-data';

export const supportTickets = pgTable(
  'support_tickets',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).notNull().unique().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    orderId: uuid(),
    /** The store of the order, whose managers may read the ticket. */
    storeId: uuid(),
    subject: text().notNull(),
    message: text().notNull(),
    status: text({ enum: ['open', 'answered', 'closed'] })
      .notNull()
      .default('open'),
    answer: text(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId, table.position), index().on(table.status, table.position)],
);

export const dataRules = [
  shopperData(supportTickets, {
    exportAs: 'supportTickets',
    personal: ['id', 'orderId', 'storeId', 'subject', 'message', 'status', 'answer', 'createdAt'],
    other: ['userId', 'position'],
  }),
];
