import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { profiles } from '../accounts/schema';
import { products } from '../catalogue/schema';
import { shopperData } from '../../db/personal-data';

/** A shopper's mark on a product: a favourite, or a wish for one mail when it is back in stock. */
export const productMarks = pgTable(
  'product_marks',
  {
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    kind: text({ enum: ['favourite', 'stockAlert'] }).notNull(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.productId] }),
    index().on(table.kind, table.productId),
  ],
);

export const dataRules = [
  shopperData(productMarks, {
    exportAs: 'productMarks',
    personal: ['kind', 'productId', 'createdAt'],
    other: ['userId'],
  }),
];
