import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Funds } from '../../../core/contract/orders';
import { cents, moment } from '../../db/columns';
import { profiles } from '../accounts/schema';
import { shopperData } from '../../db/personal-data';

export const qrCodes = pgTable(
  'qr_codes',
  {
    reference: text().primaryKey(),
    kind: text({ enum: ['request', 'pay_code'] }).notNull(),
    storeId: uuid().notNull(),
    orderId: uuid(),
    /** Null for a store's request that anyone may pay, until someone does. */
    userId: uuid().references(() => profiles.id),
    amountCents: cents().notNull(),
    /** What a pay-code lets staff take the money from. */
    funds: jsonb().$type<Funds>(),
    expiresAt: moment().notNull(),
    /** The payment that used the code. */
    paymentId: uuid().unique(),
    /** The refusal that ended a pay-code when staff tried it. */
    failure: text(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const dataRules = [
  shopperData(qrCodes, {
    exportAs: 'qrCodes',
    personal: ['kind', 'storeId', 'orderId', 'amountCents', 'funds', 'expiresAt', 'paymentId', 'failure'],
    secret: ['reference'],
    other: ['userId'],
  }),
];
