import { integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { type PriceListChoices, UPLOAD_STATES } from '../../../core/contract/staff-price-lists';
import { moment, primaryId } from '../../db/columns';
import { noShopperData } from '../../db/personal-data';
import { stores } from '../catalogue/schema';

/** Kept in the database, so that any server can take the next step, and a restart loses none. */
export const priceListUploads = pgTable('price_list_uploads', {
  id: primaryId(),
  storeId: uuid()
    .notNull()
    .references(() => stores.id),
  fileName: text().notNull(),
  state: text({ enum: UPLOAD_STATES }).notNull(),
  choices: jsonb().$type<PriceListChoices>().notNull(),
  previewId: uuid().notNull(),
  /** JSON as text, because it quotes the file, which may hold characters that jsonb refuses. */
  preview: text().notNull(),
  total: integer().notNull(),
  saved: integer().notNull(),
  /** When it was last previewed, or else applied. */
  changedAt: moment().notNull(),
});

/** An upload's file and its planned changes, cut small so that no query holds up the embedded database for long. */
export const priceListParts = pgTable(
  'price_list_parts',
  {
    uploadId: uuid()
      .notNull()
      .references(() => priceListUploads.id, { onDelete: 'cascade' }),
    /** The upload's id for a piece of its file, in base64. A preview's id for a batch of products, in JSON. */
    partOf: uuid().notNull(),
    position: integer().notNull(),
    content: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.uploadId, table.partOf, table.position] })],
);

export const dataRules = [
  noShopperData(priceListUploads, [
    'id',
    'storeId',
    'fileName',
    'state',
    'choices',
    'previewId',
    'preview',
    'total',
    'saved',
    'changedAt',
  ]),
  noShopperData(priceListParts, ['uploadId', 'partOf', 'position', 'content']),
];
