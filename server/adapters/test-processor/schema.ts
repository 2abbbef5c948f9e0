import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { cents } from '../../db/columns';
import { noShopperData } from '../../db/personal-data';

// The test card processor's own books. Nothing else writes them, and in production they stay empty.

export const testTokens = pgTable('test_processor_tokens', {
  tokenRef: text().primaryKey(),
  behaviour: text().notNull(),
});

export const testMovements = pgTable(
  'test_processor_movements',
  {
    key: text().primaryKey(),
    kind: text({ enum: ['charge', 'refund'] }).notNull(),
    reference: text().notNull(),
    behaviour: text().notNull(),
    amountCents: cents().notNull(),
    status: text({ enum: ['lost', 'challenged', 'succeeded', 'declined'] }).notNull(),
    tries: integer().notNull(),
    returnUrl: text(),
  },
  (table) => [index().on(table.reference)],
);

export const dataRules = [
  noShopperData(testTokens, ['tokenRef', 'behaviour']),
  noShopperData(testMovements, [
    'key',
    'kind',
    'reference',
    'behaviour',
    'amountCents',
    'status',
    'tries',
    'returnUrl',
  ]),
];
