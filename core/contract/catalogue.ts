import { z } from 'zod';
import { ALLERGENS } from '../rules/allergens';
import { DIETARY_LABELS } from '../rules/dietary-labels';
import { lineOfText } from '../rules/fields';
import { CART_MAX_LINES, SEARCH_MAX_LENGTH, SEARCH_MIN_LENGTH } from '../rules/limits';
import { WEEKDAYS } from '../rules/opening-hours';
import { ORDER_MODES } from '../rules/order-status';
import { LIST_MAX_ENTRIES, LIST_MAX_LENGTH } from '../rules/shopping-list';
import { SLOT_DAYS, SLOT_MINUTES } from '../rules/slots';
import {
  field,
  id,
  idParams,
  instant,
  language,
  latitude,
  listOf,
  longitude,
  money,
  pageQuery,
  replyId,
} from './common';
import type { RouteTable } from './route';

const clockTime = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);
export const openHours = z.partialRecord(z.enum(WEEKDAYS), z.array(z.tuple([clockTime, clockTime])).max(6));

const slotPlan = z.object({
  minutes: z.number().int().min(SLOT_MINUTES.min).max(SLOT_MINUTES.max),
  capacity: z.number().int().min(1).max(100_000),
  hours: openHours.nullish(),
});
/** A mode that is left out has no slots. */
export const slotPlans = z.strictObject({ pickup: slotPlan.optional(), delivery: slotPlan.optional() });

export const slot = z.object({ start: instant, end: instant });
export type Slot = z.output<typeof slot>;
/** `left` is how many more orders it takes. */
const offeredSlot = slot.extend({ left: z.number() });
export type OfferedSlot = z.output<typeof offeredSlot>;

export const store = z.object({
  id: replyId,
  name: z.string(),
  line1: z.string().nullable(),
  city: z.string(),
  postcode: z.string(),
  /** An ISO 3166 code, or empty if none was given. */
  country: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** The language of the mail that the store's address gets. */
  mailLanguage: language,
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  /** Null when the store is always open. */
  openHours: openHours.nullable(),
  closedDates: z.array(z.string()),
  slots: slotPlans,
  /** A paused store can be browsed, and takes no orders. */
  paused: z.boolean(),
  pickupEnabled: z.boolean(),
  deliveryRadiusKm: z.number(),
  baseFee: money,
  perKmFee: money,
  prepMinutes: z.number(),
  minutesPerKm: z.number(),
  /** The most that one shopper's orders to be paid at handover may add up to. */
  unpaidLimit: money,
  /** The most that an order paid by card may cost. */
  orderLimit: money,
  /** Percentages. Null is "not stated". */
  feeVatRate: z.number().nullable(),
  depositVatRate: z.number().nullable(),
  openNow: z.boolean(),
  closesAt: instant.nullable(),
  opensAt: instant.nullable(),
  /** Null when the request gave no position. */
  distanceKm: z.number().nullable(),
});
export type Store = z.output<typeof store>;

const category = z.object({ id: replyId, storeId: replyId, name: z.string(), sort: z.number() });
export type Category = z.output<typeof category>;

/** Null means "not provided". An empty list means "none declared". */
export const allergens = z.array(z.enum(ALLERGENS)).max(ALLERGENS.length).nullable();

export const dietaryLabels = z.array(z.enum(DIETARY_LABELS)).max(DIETARY_LABELS.length);

/** A product as lists give it. Picture addresses that start with "/" are relative to the server. */
export const product = z.object({
  id: replyId,
  storeId: replyId,
  storeName: z.string(),
  categoryId: replyId,
  name: z.string(),
  brand: z.string().nullable(),
  description: z.string(),
  unit: z.string(),
  costPrice: money,
  /** The percentage of VAT inside `costPrice`. Null means "not stated", which is not 0%. */
  vatRate: z.number().nullable(),
  /** The container deposit inside `costPrice`, if there is one. */
  deposit: money.nullable(),
  /** The price is for the weight in `unit`, and a lighter pick costs less. */
  soldByWeight: z.boolean(),
  /** Leaves out the deposit. */
  unitPrice: z.object({ amount: money, per: z.enum(['kg', 'l', 'each']) }).nullable(),
  stock: z.number(),
  barcode: z.string().nullable(),
  imageUrls: z.array(z.string()),
  thumbnailUrl: z.string().nullable(),
  active: z.boolean(),
  labels: dietaryLabels,
  allergens,
  mayContain: allergens,
});
export type Product = z.output<typeof product>;

const grams = z.number().min(0).max(100);
export const nutrition = z
  .object({
    energyKcal: z.number().min(0).max(1000),
    fat: grams,
    saturates: grams,
    carbohydrate: grams,
    sugars: grams,
    fibre: grams,
    protein: grams,
    salt: grams,
  })
  .partial()
  .extend({ per: z.enum(['100g', '100ml']) });
export type Nutrition = z.output<typeof nutrition>;

export const productFacts = z.object({
  supplier: z.string().nullable(),
  /** Allergens stand between underscores, as in Open Food Facts: "Wholemeal _wheat_ flour". */
  ingredients: z.string().nullable(),
  nutrition: nutrition.nullable(),
  origin: z.string().nullable(),
  storage: z.string().nullable(),
});
export type ProductFacts = z.output<typeof productFacts>;

const productDetail = product.extend({
  ...productFacts.shape,
  store,
  priceSetAt: instant,
  /** Oldest first: the price in force 90 days ago, if the product was sold then, and each change since. */
  priceHistory: z.array(z.object({ costPrice: money, at: instant })),
  /** The same barcode at stores near the position given, or else near this store: in stock first, then nearest. */
  otherStores: z.array(
    z.object({
      productId: replyId,
      storeId: replyId,
      storeName: z.string(),
      lat: z.number(),
      lng: z.number(),
      distanceKm: z.number(),
      costPrice: money,
      stock: z.number(),
    }),
  ),
  /** Products in stock from the same shelf. Given only when this one cannot be bought. */
  similar: z.array(product),
});
export type ProductDetail = z.output<typeof productDetail>;

const place = z.object({
  name: z.string(),
  country: z.string(),
  postcode: z.string().optional(),
  small: z.boolean().optional(), // A city of under about 100,000 people.
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.output<typeof place>;

const positionQuery = {
  lat: z.coerce.number<number>().pipe(latitude).optional(),
  lng: z.coerce.number<number>().pipe(longitude).optional(),
};
const productFilters = z.object({
  /** The cheapest first. Unit prices go by kilogram, then by litre, then by piece, and products without one come last. */
  sort: z.enum(['price', 'unitPrice']).optional(),
  inStock: z.union([z.boolean(), z.stringbool()]).optional(),
  /** Products must have every one. Separate several by commas, or repeat the parameter. */
  label: z
    .union([z.string(), z.array(z.string())])
    .transform((labels) => String(labels).split(','))
    .pipe(dietaryLabels)
    .optional(),
});
export type ProductFilters = z.output<typeof productFilters>;
export type ProductSort = NonNullable<ProductFilters['sort']>;

const foundProduct = product.extend({
  /** Null unless all stores were searched from a position. */
  distanceKm: z.number().nullable(),
  /** How many other stores have it in stock. Zero when one store was searched. */
  otherStoreCount: z.number(),
});
export type FoundProduct = z.output<typeof foundProduct>;

const searchPage = listOf(foundProduct).extend({
  /** What was searched for instead, because the text as typed found nothing. */
  correctedTo: z.string().nullable(),
  /** The common spelling that was searched for as well, because few products have the typed one. */
  alsoSearched: z.string().nullable(),
});
export type SearchPage = z.output<typeof searchPage>;

const listMatch = z.object({
  /** The entry without its bullet, count and amount. */
  text: z.string(),
  /** How many of the first product make up the entry. `packsFor` in core/rules gives it for the others. */
  qty: z.number(),
  /** The best match first. Empty when nothing was found. */
  products: z.array(product),
  count: z.number(),
  amount: z.object({ per: z.enum(['kg', 'l', 'each']), micros: z.number() }).nullable(),
  correctedTo: z.string().nullable(),
});
export type ListMatch = z.output<typeof listMatch>;

const usual = product.extend({ usualQty: z.number() });
export type Usual = z.output<typeof usual>;

const searchText = field(lineOfText(SEARCH_MAX_LENGTH)).pipe(z.string().min(SEARCH_MIN_LENGTH));

export const catalogueRoutes = {
  'GET /stores': {
    summary: 'Stores, nearest first, or by name without a position',
    access: 'public',
    query: pageQuery.extend(positionQuery),
    reply: listOf(store),
  },
  'GET /stores/:id': { summary: 'One store', access: 'public', params: idParams, reply: store },
  'GET /stores/:id/slots': {
    summary: `A store's time slots for the next ${SLOT_DAYS} days, full ones included`,
    access: 'public',
    params: idParams,
    query: z.object({ mode: z.enum(ORDER_MODES) }),
    reply: listOf(offeredSlot),
  },
  'GET /stores/:id/categories': {
    summary: "A store's categories",
    access: 'public',
    params: idParams,
    reply: listOf(category),
  },
  'GET /stores/:id/products': {
    summary: "A store's products",
    access: 'public',
    params: idParams,
    query: pageQuery.extend({ categoryId: id.optional(), ...productFilters.shape }),
    reply: listOf(product),
  },
  'GET /products': {
    summary: 'Search products, best match first',
    access: 'public',
    query: pageQuery.extend({ q: searchText, storeId: id.optional(), ...positionQuery, ...productFilters.shape }),
    reply: searchPage,
  },
  'POST /stores/:id/match-list': {
    summary: `Products for each of up to ${LIST_MAX_ENTRIES} entries of a shopping list. With a shopper's token, those bought before come first`,
    access: 'public',
    params: idParams,
    body: z.object({ text: z.string().max(LIST_MAX_LENGTH) }),
    reply: listOf(listMatch),
    refusals: ['not_signed_in'],
  },
  'GET /usuals': {
    summary: "What is in the shopper's latest orders and still sold, most often bought first, all on one page",
    access: 'shopper',
    query: z.object({ storeId: id.optional() }),
    reply: listOf(usual),
  },
  'GET /products/lookup': {
    summary: 'The products with a barcode or QR content. Only the one at `storeId`, if that store sells it',
    access: 'public',
    query: z.object({ code: z.string().min(1).max(2000), storeId: id.optional() }),
    reply: listOf(product),
    refusals: ['barcode_check_digit', 'code_unknown'],
  },
  'GET /products/batch': {
    summary: "Today's price and stock of several products. `ids` is separated by commas",
    access: 'public',
    query: z.object({
      ids: z
        .string()
        .transform((ids) => ids.split(','))
        .pipe(z.array(id).max(CART_MAX_LINES)),
    }),
    reply: listOf(product),
  },
  'GET /products/:id': {
    summary: 'Everything on the product page, for a product that is no longer sold too',
    access: 'public',
    params: idParams,
    query: z.object(positionQuery),
    reply: productDetail,
  },
  'GET /products/:id/similar': {
    summary: 'A few products in stock from the same category, those of the same kind first',
    access: 'public',
    params: idParams,
    reply: listOf(product),
  },
  'GET /geo/search': {
    summary: 'Cities and postcodes',
    access: 'public',
    query: z.object({ q: searchText }),
    reply: listOf(place),
  },
} as const satisfies RouteTable;
