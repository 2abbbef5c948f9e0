import { eq, or } from 'drizzle-orm';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { dueColumns, moment } from '../../db/columns';
import { codeAttempts } from '../codes/schema';
import { shopperData } from '../../db/personal-data';

export const mailOutbox = pgTable(
  'mail_outbox',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    recipientHash: text().notNull(),
    /** The shopper whose details it holds, whoever it is addressed to. */
    userId: uuid(),
    /** Encrypted, since it holds the recipient and perhaps a code. */
    sealedLetter: text().notNull(),
    attemptId: uuid().references(() => codeAttempts.id, { onDelete: 'cascade' }),
    expiresAt: moment().notNull(),
    ...dueColumns(),
  },
  (table) => [index().on(table.dueAt), index().on(table.attemptId)],
);

export const dataRules = [
  shopperData(mailOutbox, {
    exportAs: 'unsentMail',
    rowsOf: ({ id, email, hash }) =>
      or(eq(mailOutbox.userId, id), eq(mailOutbox.recipientHash, hash('recipient', email))),
    personal: ['dueAt', 'expiresAt'],
    secret: ['recipientHash', 'sealedLetter'],
    other: ['id', 'userId', 'attemptId', 'tries'],
  }),
];
