import type { Contract, Reply, RequestOf, Route } from '@core/contract';
import { type AnyRequest, send } from './send';
import { heldAccessToken, withAccessToken } from './tokens';

type RoutesFor<Access> = { [R in Route]: Contract[R]['access'] extends Access ? R : never }[Route];
/** A public route may give a shopper a better answer than a guest. */
type ShopperRoute = RoutesFor<'shopper' | 'public'>;
type Arguments<R extends Route> = object extends RequestOf<R> ? [request?: RequestOf<R>] : [request: RequestOf<R>];

export function callPublic<R extends RoutesFor<'public'>>(route: R, ...[request]: Arguments<R>): Promise<Reply<R>> {
  // With a token, the server counts a read against this shopper and not against everyone at their IP.
  const token = route.startsWith('GET') ? heldAccessToken() : undefined;
  return send(route, request as AnyRequest, token) as Promise<Reply<R>>;
}

export function callSignedIn<R extends ShopperRoute>(route: R, ...[request]: Arguments<R>): Promise<Reply<R>> {
  return withAccessToken((token) => send(route, request as AnyRequest, token)) as Promise<Reply<R>>;
}
