import { boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../../db/columns';
import { profiles } from '../accounts/schema';
import { shopperData } from '../../db/personal-data';

export const addresses = pgTable(
  'addresses',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    label: text().notNull(),
    line1: text().notNull(),
    line2: text(),
    city: text().notNull(),
    postcode: text().notNull().default(''),
    note: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    approximate: boolean().notNull().default(false),
    isDefault: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const dataRules = [
  shopperData(addresses, {
    exportAs: 'addresses',
    personal: [
      'id',
      'label',
      'line1',
      'line2',
      'city',
      'postcode',
      'note',
      'lat',
      'lng',
      'approximate',
      'isDefault',
      'createdAt',
    ],
    other: ['userId'],
  }),
];
