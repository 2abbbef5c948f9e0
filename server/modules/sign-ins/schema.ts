import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../../db/columns';
import { profiles } from '../accounts/schema';
import { shopperData } from '../../db/personal-data';

export const signIns = pgTable(
  'sign_ins',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    /** How often the refresh token has been replaced. The token itself is derived, never stored. */
    rotations: integer().notNull().default(0),
    /** Such as "iPhone" or "Firefox, Windows". Empty when unknown. */
    device: text().notNull().default(''),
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

export const dataRules = [
  shopperData(signIns, {
    exportAs: 'signIns',
    personal: ['device', 'createdAt', 'lastUsedAt'],
    other: ['id', 'userId', 'rotations'],
  }),
  shopperData(deviceSecrets, {
    exportAs: 'deviceSecrets',
    personal: ['kind', 'createdAt'],
    secret: ['secretHash'],
    other: ['id', 'userId', 'signInId'],
  }),
];
