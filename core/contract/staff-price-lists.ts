import { z } from 'zod';
import { lineOfText } from '../rules/fields';
import { STOCK_MAX } from '../rules/limits';
import { field, id, idParams, money, replyId } from './common';
import type { RouteTable } from './route';
import { staffProductInput } from './staff-catalogue';

export const PRICE_LIST_MAX_MEGABYTES = 30;

const inclusion = z.enum(['included', 'excluded']);

/** How to read a price list. Each means what the flag of the same name does for the `import` command. */
const choices = z.object({
  encoding: z.string().max(40).default('utf-8'),
  sheet: z.string().max(200).optional(),
  /** Headings, or positions such as "#2", by field. An empty list leaves the field out. */
  mapping: z.record(z.string().max(40), z.array(z.string().max(200)).max(5)).default({}),
  decimal: z.enum(['.', ',']).optional(),
  stock: z.number().int().min(0).max(STOCK_MAX).optional(),
  tax: inclusion.optional(),
  vatRate: staffProductInput.shape.vatRate.unwrap().unwrap().optional(),
  deposit: inclusion.optional(),
  withdrawMissing: z.boolean().optional(),
});
export type PriceListChoices = z.output<typeof choices>;

/** The words for each key are under `reasons` in core/locales/en/desk/priceLists.json. */
const reason = z.object({
  key: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
/** How many rows there are of one kind, and the first of them. */
const rowNotes = z.object({
  count: z.number(),
  first: z.array(z.object({ row: z.number(), column: z.string().nullable(), reason })),
});
const named = z.object({ sku: z.string(), name: z.string() });

const report = z.object({
  platform: z.string().nullable(),
  columns: z.record(z.string(), z.string()),
  unusedColumns: z.array(z.string()),
  notes: z.array(reason),
  added: z.number(),
  changed: z.number(),
  unchanged: z.number(),
  withdrawn: z.number(),
  backOnSale: z.number(),
  repeats: z.number(),
  withoutStock: z.number(),
  hundredfold: z.number(),
  otherCurrency: z.boolean(),
  largestPriceChanges: z.array(named.extend({ from: money, to: money })),
  firstAdded: z.array(named.extend({ unit: z.string(), costPrice: money, stock: z.number(), active: z.boolean() })),
  firstChanged: z.array(named.extend({ fields: z.array(z.string()) })),
  firstWithdrawn: z.array(named),
  refused: rowNotes,
  skipped: rowNotes,
  warnings: rowNotes,
});
export type PriceListReport = z.output<typeof report>;

const preview = z.object({
  /** What there is to choose from. A column without a heading is named by its first value. */
  columns: z.array(z.string()),
  sheets: z.array(z.string()),
  /** Either why the file cannot be read with these choices, or what it would do. */
  problem: reason.nullable(),
  report: report.nullable(),
});
export type PriceListPreview = z.output<typeof preview>;

export const UPLOAD_STATES = ['preview', 'applying', 'applied', 'failed'] as const;

const upload = z.object({
  id: replyId,
  storeId: replyId,
  fileName: z.string(),
  state: z.enum(UPLOAD_STATES),
  choices,
  /** Changes whenever the list is previewed again. */
  previewId: replyId,
  preview,
  /** How many products are to be saved, and how many have been. */
  total: z.number(),
  saved: z.number(),
});
export type PriceListUpload = z.output<typeof upload>;

export const staffPriceListRoutes = {
  'POST /staff/stores/:id/price-lists': {
    summary: 'Upload a price list, sent as base64, and preview it. No product changes yet. It is kept for a day',
    access: 'staff',
    params: idParams,
    body: z.object({ fileName: field(lineOfText(255)), base64: z.string().min(1) }),
    bodyLimit: Math.ceil(PRICE_LIST_MAX_MEGABYTES * 1.34) * 1024 * 1024,
    status: 201,
    reply: upload,
  },
  'GET /staff/price-lists/:id': {
    summary: "An uploaded price list's preview and progress",
    access: 'staff',
    params: idParams,
    reply: upload,
  },
  'POST /staff/price-lists/:id/preview': {
    summary: 'Preview an uploaded price list again, with these choices',
    access: 'staff',
    params: idParams,
    body: choices,
    reply: upload,
    refusals: ['preview_outdated'],
  },
  'POST /staff/price-lists/:id/apply': {
    summary: 'Start saving what a preview showed, within an hour of it. Sending this twice does no harm',
    access: 'staff',
    params: idParams,
    body: z.object({ previewId: id, skipBadRows: z.boolean().optional(), yes: z.boolean().optional() }),
    status: 202,
    reply: upload,
    refusals: ['preview_outdated'],
  },
} as const satisfies RouteTable;
