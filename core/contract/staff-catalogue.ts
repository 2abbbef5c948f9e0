import { z } from 'zod';
import { lineOfText, paragraphs, readEmail, readStorePhone } from '../rules/fields';
import {
  PRODUCT_BATCH_MAX_ITEMS,
  PRODUCT_MAX_BARCODES,
  PRODUCT_MAX_PICTURES,
  SEARCH_MAX_LENGTH,
  STOCK_MAX,
} from '../rules/limits';
import { CLOSED_DATES_MAX } from '../rules/opening-hours';
import { allergens, dietaryLabels, nutrition, openHours, product, productFacts, slotPlans, store } from './catalogue';
import { amount, field, id, idParams, language, latitude, listOf, longitude, pageQuery, price } from './common';
import type { RouteTable } from './route';

const MEGABYTE = 1024 * 1024;
export const PRODUCTS_FOUND_MAX = 50;
export const PRODUCT_TEXT_LENGTHS = { sku: 100, name: 300, unit: 100, line: 200, paragraphs: 5000 };
const shortText = field(lineOfText(PRODUCT_TEXT_LENGTHS.line));
const longText = field(paragraphs(PRODUCT_TEXT_LENGTHS.paragraphs));
/** A percentage with up to three decimals, such as 5.5 or 8.875. */
const vatRate = z.number().min(0).max(100).multipleOf(0.001);

export const staffStoreInput = z.object({
  name: shortText,
  line1: shortText.nullish(),
  city: shortText,
  postcode: shortText,
  phone: field(readStorePhone).nullish(),
  email: field(readEmail).nullish(),
  mailLanguage: language.optional(),
  /** ISO 3166 code, shown in the place search. */
  country: z.string().length(2).toUpperCase().or(z.literal('')).optional(),
  lat: latitude,
  lng: longitude,
  timeZone: z.string().max(60),
  openHours: openHours.nullish(),
  closedDates: z.array(z.iso.date()).max(CLOSED_DATES_MAX).optional(),
  /** Replaces the slots of both modes. Null, like `{}`, removes them. */
  slots: slotPlans.nullish(),
  paused: z.boolean().optional(),
  pickupEnabled: z.boolean(),
  deliveryRadiusKm: z.number().min(0).max(500),
  baseFee: price,
  perKmFee: price,
  prepMinutes: z.number().int().min(0).max(10_000).optional(),
  minutesPerKm: z.number().min(0).max(1000).optional(),
  unpaidLimit: amount.optional(),
  orderLimit: amount.optional(),
  feeVatRate: vatRate.nullish(),
  depositVatRate: vatRate.nullish(),
});
export type StaffStoreInput = z.output<typeof staffStoreInput>;

/** A field that is left out keeps its value; null clears it. A new product needs `name` and `costPrice`. */
export const staffProductInput = z
  .object({
    name: field(lineOfText(PRODUCT_TEXT_LENGTHS.name)),
    category: shortText,
    unit: z.string().trim().max(PRODUCT_TEXT_LENGTHS.unit),
    costPrice: price,
    vatRate: vatRate.nullable(),
    deposit: price.nullable(),
    /** Needs a `unit` that is a weight. */
    soldByWeight: z.boolean(),
    labels: dietaryLabels,
    stock: z.number().int().min(0).max(STOCK_MAX),
    active: z.boolean(),
    barcode: z.string().max(50).nullable(),
    /** Further barcodes that find the same product. */
    otherBarcodes: z.array(z.string().max(50)).max(PRODUCT_MAX_BARCODES),
    brand: shortText.nullable(),
    supplier: shortText.nullable(),
    description: z.string().trim().max(PRODUCT_TEXT_LENGTHS.paragraphs),
    ingredients: longText.nullable(),
    allergens,
    mayContain: allergens,
    nutrition: nutrition.nullable(),
    origin: shortText.nullable(),
    storage: longText.nullable(),
    imageUrls: z.array(z.string().max(500)).max(PRODUCT_MAX_PICTURES),
  })
  .partial()
  .extend({ sku: field(lineOfText(PRODUCT_TEXT_LENGTHS.sku)) });
export type StaffProductInput = z.output<typeof staffProductInput>;

const staffProduct = product.extend({
  ...productFacts.shape,
  /** Here `stock` is the shelf count, and this is how much of it open orders hold. */
  held: z.number(),
  sku: z.string(),
  category: z.string(),
  otherBarcodes: z.array(z.string()),
});
export type StaffProduct = z.output<typeof staffProduct>;

/** What a price list can say of a product. */
const listedProduct = staffProduct.omit({
  id: true,
  storeId: true,
  storeName: true,
  categoryId: true,
  unitPrice: true,
  imageUrls: true,
  thumbnailUrl: true,
  held: true,
});
export type ListedProduct = z.output<typeof listedProduct>;

const productPageQuery = pageQuery.extend({
  limit: z.coerce.number<number>().int().min(1).max(PRODUCT_BATCH_MAX_ITEMS).default(100),
});

export const staffCatalogueRoutes = {
  'POST /staff/stores': { summary: 'Open a store', access: 'staff', body: staffStoreInput, status: 201, reply: store },
  'PATCH /staff/stores/:id': {
    summary: 'Change a store',
    access: 'staff',
    params: idParams,
    body: staffStoreInput.partial(),
    reply: store,
  },
  'GET /staff/stores/:id/products': {
    summary: "All of a store's products, by SKU. With `q`, at most 50 with that SKU or barcode, or else those words",
    access: 'staff',
    params: idParams,
    query: productPageQuery.extend({ q: field(lineOfText(SEARCH_MAX_LENGTH)).optional() }),
    reply: listOf(staffProduct),
  },
  'GET /staff/stores/:id/price-list': {
    summary: "All of a store's products, by SKU, with only the fields that an import or export holds",
    access: 'staff',
    params: idParams,
    query: productPageQuery,
    reply: listOf(listedProduct),
  },
  'GET /staff/stores/:id/products/:productId': {
    summary: "One of a store's products",
    access: 'staff',
    params: idParams.extend({ productId: id }),
    reply: staffProduct,
  },
  'POST /staff/stores/:id/products': {
    summary: 'Create or update products by SKU, all or none. With `quiet` the reply lists none of them',
    access: 'staff',
    params: idParams,
    body: z.object({
      items: z.array(staffProductInput).min(1).max(PRODUCT_BATCH_MAX_ITEMS),
      quiet: z.boolean().optional(),
      /** Refuses a SKU that the store already has. */
      onlyNew: z.boolean().optional(),
    }),
    bodyLimit: 20 * MEGABYTE,
    reply: listOf(staffProduct),
  },
  'POST /staff/pictures': {
    summary: 'Store a picture, sent as base64. Put the address in the reply in `imageUrls`',
    access: 'staff',
    body: z.object({ base64: z.string().min(1) }),
    bodyLimit: 28 * MEGABYTE,
    status: 201,
    reply: z.object({ url: z.string(), thumbnailUrl: z.string() }),
  },
  'POST /staff/postcodes': {
    summary: 'Add postcodes to the place search',
    access: 'staff',
    body: z.object({
      items: z
        .array(
          z.object({
            country: z.string().length(2).toUpperCase(),
            postcode: shortText,
            name: shortText,
            lat: latitude,
            lng: longitude,
          }),
        )
        .min(1)
        .max(5000),
    }),
    bodyLimit: 4 * MEGABYTE,
    reply: z.object({ saved: z.number() }),
  },
} as const satisfies RouteTable;
