import { z } from 'zod';
import { product } from './catalogue';
import { id, listOf, replyId } from './common';
import type { RouteTable } from './route';

const productMarks = z.object({ favourite: z.array(replyId), stockAlert: z.array(replyId) });
export type ProductMarks = z.output<typeof productMarks>;
export type MarkKind = keyof ProductMarks;

const params = z.object({ productId: id });

export const productMarkRoutes = {
  'GET /product-marks': {
    summary: 'The ids of the products that are favourites, and of those with a stock alert',
    access: 'shopper',
    reply: productMarks,
  },
  'GET /favourites': {
    summary: 'Favourite products, newest first, all on one page',
    access: 'shopper',
    query: z.object({ storeId: id.optional() }),
    reply: listOf(product),
  },
  'PUT /favourites/:productId': { summary: 'Save a favourite', access: 'shopper', params, refusals: ['limit_reached'] },
  'DELETE /favourites/:productId': { summary: 'Remove a favourite', access: 'shopper', params },
  'PUT /stock-alerts/:productId': {
    summary: 'Ask for one mail when a product can be bought again. Does nothing if it can be bought now',
    access: 'shopper',
    params,
    refusals: ['limit_reached'],
  },
  'DELETE /stock-alerts/:productId': { summary: 'Cancel a stock alert', access: 'shopper', params },
} as const satisfies RouteTable;
