import { z } from 'zod';
import { ADDRESS_RULES } from '../rules/address';
import { field, idParams, latitude, listOf, longitude, replyId } from './common';
import type { RouteTable } from './route';

const nullIfEmpty = (text: string | null): string | null => text || null;

const addressInput = z.object({
  label: field(ADDRESS_RULES.label),
  line1: field(ADDRESS_RULES.line1),
  line2: field(ADDRESS_RULES.line2).nullable().transform(nullIfEmpty).optional(),
  city: field(ADDRESS_RULES.city),
  postcode: field(ADDRESS_RULES.postcode).optional(),
  note: field(ADDRESS_RULES.note).nullable().transform(nullIfEmpty).optional(),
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
  line2: z.string().nullable(),
  city: z.string(),
  /** Empty when the address has none. */
  postcode: z.string(),
  note: z.string().nullable(),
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
