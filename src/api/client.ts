import type { Contract, Reply, RequestOf, Route } from '@core/contract';
import { isRefusal } from './errors';
import { type AnyRequest, send } from './send';
import { hasKeyring, heldAccessToken, withAccessToken } from './tokens';

type RoutesFor<Access> = { [R in Route]: Contract[R]['access'] extends Access ? R : never }[Route];
/** A public route may give a shopper a better answer than a guest. */
type ShopperRoute = RoutesFor<'shopper' | 'public'>;
type Arguments<R extends Route> = object extends RequestOf<R> ? [request?: RequestOf<R>] : [request: RequestOf<R>];

/** With a token, the server counts a read against this shopper and not against everyone at their IP. */
async function readPublic(route: string, request?: AnyRequest): Promise<unknown> {
  // The catalogue never waits for a refresh, unless the IP's requests turn out to be used up.
  const held = heldAccessToken();
  try {
    return await send(route, request, held);
  } catch (error) {
    if (!isRefusal(error, 'too_many_requests') || !hasKeyring()) throw error;
    return withAccessToken(async (token) => {
      if (token === held) throw error;
      return send(route, request, token);
    });
  }
}

export function callPublic<R extends RoutesFor<'public'>>(route: R, ...[request]: Arguments<R>): Promise<Reply<R>> {
  return (route.startsWith('GET') ? readPublic : send)(route, request as AnyRequest) as Promise<Reply<R>>;
}

export function callSignedIn<R extends ShopperRoute>(route: R, ...[request]: Arguments<R>): Promise<Reply<R>> {
  return withAccessToken((token) => send(route, request as AnyRequest, token)) as Promise<Reply<R>>;
}
