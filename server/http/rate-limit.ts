import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { readRefreshToken } from '../modules/sign-ins';
import { readClaims } from '../modules/sign-ins/access-tokens';
import { Refusal } from '../refusal';
import { bearerToken } from './api/access';
import { refreshCookie } from './api/refresh-cookie';
import { ipOf } from './caller';

/** An import is many requests in a row, and a store's staff share one IP. */
const STAFF_RATE_FACTOR = 20;
const STAFF_ROUTE = /^\/(api\/staff|desk)\b/;
/** These are counted by IP whoever calls, so that holding accounts buys no more guesses or mails. */
const SIGN_IN_ROUTE = /^\/(api\/(staff\/)?auth|desk\/sign-in)\b/;
const REFRESH_ROUTE = '/api/auth/refresh';

export async function limitRate(app: FastifyInstance, ctx: Context, perMinute: number): Promise<void> {
  function signInToRefresh(request: FastifyRequest): string | undefined {
    const token = (request.body as { refreshToken?: unknown } | null)?.refreshToken ?? refreshCookie(request);
    return typeof token === 'string' ? readRefreshToken(ctx, token)?.signInId : undefined;
  }

  /** A signed-in shopper is counted on their own, since a whole street or phone network can share an IP. */
  async function shopperOrIp(request: FastifyRequest): Promise<string> {
    if (request.routeOptions.url === REFRESH_ROUTE) return signInToRefresh(request) ?? ipOf(request);
    const token = SIGN_IN_ROUTE.test(request.routeOptions.url ?? '') ? '' : bearerToken(request);
    return (token && (await readClaims(ctx, token))?.sub) || ipOf(request);
  }

  await app.register(rateLimit, { global: false, timeWindow: 60_000, cache: 50_000 });
  const shoppers = app.createRateLimit({ max: perMinute, keyGenerator: shopperOrIp });
  const staff = app.createRateLimit({ max: perMinute * STAFF_RATE_FACTOR });

  async function countRequest(request: FastifyRequest): Promise<void> {
    const route = request.routeOptions.url ?? '';
    // One screen asks for dozens of files and pictures, and a load balancer must always get its answer.
    const isFree = request.method === 'GET' && (!/^\/(api|desk)\b/.test(route) || route === '/api/health');
    if (isFree) return;
    const count = await (STAFF_ROUTE.test(route) && !SIGN_IN_ROUTE.test(route) ? staff : shoppers)(request);
    if (count.isAllowed || !count.isExceeded) return;
    throw new Refusal('too_many_requests', 'Too many requests.', { retryInSeconds: count.ttlInSeconds });
  }

  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.url !== REFRESH_ROUTE) await countRequest(request);
  });
  // A refresh says whose it is in its body, which has been read by this step.
  app.addHook('preValidation', async (request) => {
    if (request.routeOptions.url === REFRESH_ROUTE) await countRequest(request);
  });
}
