import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Nutrition } from '../../../core/contract/catalogue';
import { ALLERGENS } from '../../../core/rules/allergens';
import { DIETARY_LABELS } from '../../../core/rules/dietary-labels';
import { LANGUAGES } from '../../../core/rules/languages';
import type { OpenHours } from '../../../core/rules/opening-hours';
import type { SlotPlans } from '../../../core/rules/slots';
import { cents, keyText, moment, primaryId } from '../../db/columns';
import { noShopperData } from '../../db/personal-data';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export const stores = pgTable(
  'stores',
  {
    id: primaryId(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    name: text().notNull(),
    line1: text(),
    city: text().notNull(),
    postcode: text().notNull(),
    phone: text(),
    email: text(),
    mailLanguage: text({ enum: LANGUAGES }).notNull().default('en'),
    country: text().notNull().default(''),
    timeZone: text().notNull(),
    openHours: jsonb().$type<OpenHours>(),
    closedDates: jsonb().$type<string[]>().notNull().default([]),
    slots: jsonb().$type<SlotPlans>().notNull().default({}),
    paused: boolean().notNull().default(false),
    pickupEnabled: boolean().notNull(),
    deliveryRadiusKm: doublePrecision().notNull(),
    baseFeeCents: cents().notNull(),
    perKmFeeCents: cents().notNull(),
    prepMinutes: integer().notNull().default(25),
    minutesPerKm: doublePrecision().notNull().default(4),
    unpaidLimitCents: cents().notNull().default(50_000),
    orderLimitCents: cents().notNull().default(250_000),
    feeVatRate: doublePrecision(),
    depositVatRate: doublePrecision(),
    nameKey: keyText().notNull(),
    cityKey: keyText().notNull(),
    postcodeKey: keyText().notNull(),
    /** The ISO 639-3 code of the language that its products' names seem to be in. Null while it has no products. */
    catalogueLanguage: text(),
  },
  (table) => [
    index().on(table.nameKey, table.id),
    index().on(table.cityKey),
    index().on(table.postcodeKey),
    index()
      .on(table.catalogueLanguage)
      .where(sql`catalogue_language is not null`),
    index('stores_position_index').using('gist', sql`point(lng, lat)`),
  ],
);

export const categories = pgTable(
  'categories',
  {
    id: primaryId(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    name: text().notNull(),
    sort: integer().notNull(),
  },
  (table) => [uniqueIndex().on(table.storeId, table.name)],
);

/** Never deleted, so that old links and orders still find theirs. What search ranks by comes first in the row. */
export const products = pgTable(
  'products',
  {
    id: primaryId(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    categoryId: uuid()
      .notNull()
      .references(() => categories.id),
    priceCents: cents().notNull(),
    /** What is on the shelf, as staff count it. Shoppers see `availableStock`. */
    stock: integer().notNull(),
    /** How much of it open orders hold. */
    held: integer().notNull().default(0),
    /** Products are listed in the order in which the store first sent them. */
    position: integer().notNull(),
    nameWordCount: integer().notNull(),
    active: boolean().notNull(),
    searchTerms: tsvector().notNull(),
    /** The folded words of the name, of brand and pack size, and of the category, which search ranks by. */
    searchOutline: text().notNull().default(''),
    /** The same for the same product in every store. */
    twinKey: keyText().notNull().default(''),
    sku: keyText().notNull(),
    name: text().notNull(),
    brand: text(),
    unit: text().notNull(),
    packPer: text({ enum: ['kg', 'l', 'each'] }),
    packMicros: bigint({ mode: 'number' }),
    barcode: text(),
    otherBarcodes: text().array().notNull(),
    /** Every barcode of the product, as 14 digits. */
    gtins: text().array().notNull(),
    imageUrls: text().array().notNull(),
    description: text().notNull(),
    supplier: text(),
    ingredients: text(),
    allergens: text({ enum: ALLERGENS }).array(),
    mayContain: text({ enum: ALLERGENS }).array(),
    nutrition: jsonb().$type<Nutrition>(),
    origin: text(),
    storage: text(),
    /** The percentage of VAT inside the price. Null when the store has not stated it. */
    vatRate: doublePrecision(),
    /** The container deposit inside the price. */
    depositCents: cents().notNull().default(0),
    soldByWeight: boolean().notNull().default(false),
    labels: text({ enum: DIETARY_LABELS }).array().notNull().default([]),
    /** Set while the product has no rows in `price_changes`, so that adding a product takes a single row. */
    firstPriceSince: moment(),
  },
  (table) => [
    uniqueIndex().on(table.storeId, table.sku),
    index().on(table.storeId, table.position),
    index()
      .on(table.categoryId, table.position)
      .where(sql`active`),
    // Every read scans a GIN index's list of pending entries, so that list is kept short or off.
    index('products_search_index').using('gin', table.searchTerms).with({ gin_pending_list_limit: 256 }),
    index().on(table.twinKey),
    index('products_gtins_index').using('gin', table.gtins).with({ fastupdate: 'off' }),
  ],
);

/** What shoppers can buy. */
export const availableStock = sql<number>`greatest(${products.stock} - ${products.held}, 0)`;

export const priceChanges = pgTable(
  'price_changes',
  {
    productId: uuid()
      .notNull()
      .references(() => products.id),
    /** Orders two changes made in the same millisecond. */
    serial: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    priceCents: cents().notNull(),
    at: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.productId, table.serial] })],
);

/** Every word that a product has had. `batch` numbers the saves that brought new words. */
export const catalogueWords = pgTable(
  'catalogue_words',
  { word: keyText().primaryKey(), batch: integer().notNull() },
  (table) => [index().on(table.batch)],
);

/** Stores whose search columns a migration has made stale. A server rewrites them before it serves. */
export const searchRebuilds = pgTable('search_rebuilds', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  afterPosition: integer().notNull().default(0),
});

/** Named by their content. `small` is null when the picture is small already. */
export const pictures = pgTable('pictures', {
  hash: keyText().primaryKey(),
  large: bytes().notNull(),
  small: bytes(),
  /** From then on it is removed when no product has it. Null keeps it for good. */
  keptUntil: moment(),
});

export const dataRules = [
  noShopperData(stores, [
    'id',
    'lat',
    'lng',
    'name',
    'line1',
    'city',
    'postcode',
    'phone',
    'email',
    'mailLanguage',
    'country',
    'timeZone',
    'openHours',
    'closedDates',
    'slots',
    'paused',
    'pickupEnabled',
    'deliveryRadiusKm',
    'baseFeeCents',
    'perKmFeeCents',
    'prepMinutes',
    'minutesPerKm',
    'unpaidLimitCents',
    'orderLimitCents',
    'feeVatRate',
    'depositVatRate',
    'nameKey',
    'cityKey',
    'postcodeKey',
    'catalogueLanguage',
  ]),
  noShopperData(categories, ['id', 'storeId', 'name', 'sort']),
  noShopperData(products, [
    'id',
    'storeId',
    'categoryId',
    'priceCents',
    'stock',
    'held',
    'position',
    'nameWordCount',
    'active',
    'searchTerms',
    'searchOutline',
    'twinKey',
    'vatRate',
    'depositCents',
    'soldByWeight',
    'labels',
    'firstPriceSince',
    'sku',
    'name',
    'brand',
    'unit',
    'packPer',
    'packMicros',
    'barcode',
    'otherBarcodes',
    'gtins',
    'imageUrls',
    'description',
    'supplier',
    'ingredients',
    'allergens',
    'mayContain',
    'nutrition',
    'origin',
    'storage',
  ]),
  noShopperData(priceChanges, ['productId', 'serial', 'priceCents', 'at']),
  noShopperData(catalogueWords, ['word', 'batch']),
  noShopperData(searchRebuilds, ['storeId', 'afterPosition']),
  noShopperData(pictures, ['hash', 'large', 'small', 'keptUntil']),
];
