import { pgTable, text } from 'drizzle-orm/pg-core';

/** One row, written when the database is made, so that demo money and real money never meet. */
export const installation = pgTable('installation', {
  mode: text({ enum: ['demo', 'production'] }).primaryKey(),
});
