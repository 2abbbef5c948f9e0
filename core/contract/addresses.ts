import { z } from 'zod';
import { lineOfText } from '../rules/fields';
import { ADDRESS_TEXT_MAX_LENGTH } from '../rules/limits';
import { field, idParams, latitude, listOf, longitude, replyId } from './common';
import type { RouteTable } from './route';

const text = field(lineOfText(ADDRESS_TEXT_MAX_LENGTH));

const addressInput = z.object({
  label: text,
  line1: text,
  city: text,
  postcode: text,
  lat: latitude,
  lng: longitude,
  /** The position is only the centre of a postcode or city. */
  approximate: z.boolean().optional(),
  isDefault: z.boolean().optional(),
});
export type AddressInput = z.output<typeof addressInput>;

export const address = z.object({
  id: replyId,
  userId: replyId,
  label: z.string(),
  line1: z.string(),
  city: z.string(),
  postcode: z.string(),
  lat: z.number(),
  lng: z.number(),
  approximate: z.boolean(),
  isDefault: z.boolean(),
});
export type Address = z.output<typeof address>;

export const addressRoutes = {
  'GET /addresses': { summary: 'All addresses, the default first', access: 'shopper', reply: listOf(address) },
  'POST /addresses': {
    summary: 'Add an address. The first one is the default',
    access: 'shopper',
    body: addressInput,
    status: 201,
    reply: address,
    refusals: ['limit_reached'],
  },
  'PATCH /addresses/:id': {
    summary: 'Change an address, or make it the default',
    access: 'shopper',
    params: idParams,
    body: addressInput.partial(),
    reply: address,
  },
  'DELETE /addresses/:id': { summary: 'Remove an address', access: 'shopper', params: idParams },
} as const satisfies RouteTable;
