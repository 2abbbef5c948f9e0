import { doublePrecision, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { keyText } from '../../db/columns';

export const postcodes = pgTable(
  'postcodes',
  {
    key: keyText().notNull(),
    country: text().notNull(),
    name: text().notNull(),
    postcode: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.key, table.country, table.name] })],
);
