import { isNotNull } from 'drizzle-orm';
import { bigint, date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { STATEMENT_FORMATS } from '../../../core/contract/bank-statements';
import { BANK_ENTRY_STATES, WAITING_REASONS } from '../../../core/contract/wallet';
import { cents, primaryId } from '../../db/columns';
import { shopperData } from '../../db/personal-data';
import { profiles } from '../accounts/schema';
import type { DayPart } from './day-parts';

/** The incoming entries and reversals of imported statements. A row outlasts its personal columns, so that it never counts twice. */
export const bankEntries = pgTable(
  'bank_entries',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** A hash of what every format says alike: the amount, the currency and the wallet references. */
    fingerprint: text().notNull(),
    format: text({ enum: STATEMENT_FORMATS }).notNull(),
    bankId: text(),
    bookedOn: date().notNull(),
    valuedOn: date().notNull(),
    /** Null when its file held the whole day. */
    dayPart: jsonb().$type<DayPart>(),
    amountCents: cents().notNull(),
    batchCents: cents(),
    currency: text().notNull(),
    state: text({ enum: BANK_ENTRY_STATES }).notNull(),
    reason: text({ enum: WAITING_REASONS }),
    /** The shopper that it names or was assigned to. */
    userId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    senderName: text(),
    senderIban: text(),
    text: text(),
  },
  (table) => [
    index().on(table.fingerprint, table.bookedOn),
    index().on(table.bookedOn).where(isNotNull(table.batchCents)),
    index().on(table.amountCents, table.bookedOn),
    index().on(table.state, table.position),
    index().on(table.userId),
  ],
);

export type BankEntryRow = Omit<typeof bankEntries.$inferSelect, 'position'>;

export const dataRules = [
  shopperData(bankEntries, {
    exportAs: 'bankEntries',
    personal: ['senderName', 'senderIban', 'text'],
    kept: ['id', 'bankId', 'bookedOn', 'valuedOn', 'amountCents', 'currency', 'state', 'reason'],
    other: ['userId', 'position', 'fingerprint', 'format', 'batchCents', 'dayPart'],
  }),
];
