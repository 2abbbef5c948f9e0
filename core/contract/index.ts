import type { z } from 'zod';
import { accountRoutes } from './accounts';
import { addressRoutes } from './addresses';
import { cartRoutes } from './cart';
import { catalogueRoutes } from './catalogue';
import { deletionRoutes } from './deletion';
import { orderRoutes } from './orders';
import { paymentRoutes } from './payments';
import { productMarkRoutes } from './product-marks';
import { serverInfoRoutes } from './server-info';
import { staffRoutes } from './staff';
import { staffCatalogueRoutes } from './staff-catalogue';
import { staffOrderRoutes } from './staff-orders';
import { staffPriceListRoutes } from './staff-price-lists';
import { supportRoutes } from './support';
import { walletRoutes } from './wallet';

export const contract = {
  ...serverInfoRoutes,
  ...accountRoutes,
  ...addressRoutes,
  ...deletionRoutes,
  ...supportRoutes,
  ...catalogueRoutes,
  ...staffRoutes,
  ...staffCatalogueRoutes,
  ...staffPriceListRoutes,
  ...productMarkRoutes,
  ...cartRoutes,
  ...orderRoutes,
  ...staffOrderRoutes,
  ...paymentRoutes,
  ...walletRoutes,
};

export type Contract = typeof contract;
export type Route = keyof Contract;
type Part = 'params' | 'query' | 'body';

/** A part of a request as a client writes it. */
export type Sent<R extends Route, P extends Part> = Contract[R] extends Record<P, infer S> ? z.input<S> : undefined;
/** The same part as the handler receives it. */
export type Received<R extends Route, P extends Part> =
  Contract[R] extends Record<P, infer S> ? z.output<S> : undefined;
export type Reply<R extends Route> = Contract[R] extends { reply: infer S } ? z.output<S> : void;

type PartOfRequest<R extends Route, P extends Part> =
  undefined extends Sent<R, P>
    ? { [Name in P]?: Sent<R, P> }
    : object extends Sent<R, P>
      ? { [Name in P]?: Sent<R, P> }
      : { [Name in P]: Sent<R, P> };

/** Everything a client gives to call a route. */
export type RequestOf<R extends Route> = PartOfRequest<R, 'params'> &
  PartOfRequest<R, 'query'> &
  PartOfRequest<R, 'body'> &
  (Contract[R] extends { keyed: true } ? { idempotencyKey: string } : { idempotencyKey?: undefined });
