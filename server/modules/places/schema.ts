import { doublePrecision, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { keyText } from '../../db/columns';
import { noShopperData } from '../../db/personal-data';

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

export const dataRules = [noShopperData(postcodes, ['key', 'country', 'name', 'postcode', 'lat', 'lng'])];
