import type { z } from 'zod';
import type { RefusalCode } from './refusals';

/** Who may call: anyone, a signed-in shopper, the holder of the staff key, or this computer in demo mode. */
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
  refusals?: readonly RefusalCode[];
}

/** Routes by "METHOD /path", below the base /api. */
export type RouteTable = Record<`${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`, RouteSpec>;
