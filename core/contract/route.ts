import type { z } from 'zod';
import type { RefusalCode } from './refusals';

/** Who may call: anyone, a signed-in shopper, staff (see server/flows/staff), or this computer in demo mode. */
export type Access = 'public' | 'shopper' | 'staff' | 'demo';

export interface RouteSpec {
  summary: string;
  access: Access;
  /** The route moves money, and needs an Idempotency-Key header. */
  keyed?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Largest body in bytes, where the usual limit is too small. */
  bodyLimit?: number;
  /** The status of a success. 200 when there is a reply, 204 when there is none. */
  status?: 200 | 201 | 202;
  reply?: z.ZodType;
  /** Beyond those that `refusalsOf` gives every route of its kind. Sending any other fails the tests. */
  refusals?: readonly RefusalCode[];
}

/** Routes by "METHOD /path", below the base /api. */
export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, RouteSpec>;

const ANY_ROUTE: RefusalCode[] = ['invalid', 'too_large', 'too_many_requests', 'server_error', 'unavailable'];
const BY_ACCESS: Record<Access, RefusalCode[]> = {
  public: [],
  shopper: ['not_signed_in'],
  staff: ['bad_staff_key', 'forbidden', 'not_found'],
  demo: ['forbidden'],
};

/** Every refusal that a route may send. */
export function refusalsOf({ access, params, keyed, refusals = [] }: RouteSpec): RefusalCode[] {
  const codes = new Set([...refusals, ...BY_ACCESS[access], ...ANY_ROUTE]);
  if (params) codes.add('not_found');
  if (keyed) codes.add('key_reused');
  return [...codes];
}
