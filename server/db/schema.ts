import { pgTable, text } from 'drizzle-orm/pg-core';
import { noShopperData } from './personal-data';

/** One row, written when the database is made, so that demo money and real money never meet. */
export const installation = pgTable('installation', {
  mode: text({ enum: ['demo', 'production'] }).primaryKey(),
  /** Set by the first start of a server. */
  currency: text(),
  /** Where the server that started last keeps its deletion log, so that a restore can look there. */
  deletionLog: text(),
  /** A random line that this database's servers write into their logs, so that a restore can tell those from others. */
  deletionLogMark: text(),
});

export const dataRules = [noShopperData(installation, ['mode', 'currency', 'deletionLog', 'deletionLogMark'])];
