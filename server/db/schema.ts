import { pgTable, text } from 'drizzle-orm/pg-core';
import { noShopperData } from './personal-data';

/** One row, written when the database is made, so that demo money and real money never meet. */
export const installation = pgTable('installation', {
  mode: text({ enum: ['demo', 'production'] }).primaryKey(),
});

export const dataRules = [noShopperData(installation, ['mode'])];
