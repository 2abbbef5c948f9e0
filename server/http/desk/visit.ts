import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { contract } from '../../../core/contract';
import type { Store } from '../../../core/contract/catalogue';
import { id, keyOfRequest, language as languageCode } from '../../../core/contract/common';
import type { RouteSpec } from '../../../core/contract/route';
import type { Member } from '../../../core/contract/staff';
import type { Context } from '../../context';
import type { StaffRequest, StaffRoute } from '../../flows/staff/action';
import { mayPerform, perform, worksAt } from '../../flows/staff/perform';
import { findStore, presentStore } from '../../modules/catalogue/stores';
import { findOrderHeader } from '../../modules/orders/read-orders';
import { findMemberByToken } from '../../modules/staff/members';
import { found, Refusal } from '../../refusal';
import { translator } from '../../text/translate';
import { parseOrRefuse } from '../errors';
import { formToken } from '../pages/form-guard';
import { readerOf } from '../pages/public-page';
import { deskCookie, setDeskCookie } from './cookies';
import { formatsFor } from './formats';
import { stampShown } from './live';
import { DESK_PATH, type Guest, type Visit } from './page';
import { readTyped } from './typed';

export function meetGuest(ctx: Context, request: FastifyRequest, reply: FastifyReply): Guest {
  const query = Object.fromEntries(
    Object.entries(request.query as object).map(([name, value]) => [name, String(value)]),
  );
  const chosen = languageCode.safeParse(query.lang).data;
  if (chosen) setDeskCookie(ctx, reply, 'language', chosen);
  const language =
    chosen ?? languageCode.safeParse(deskCookie(request, 'language')).data ?? readerOf(ctx, request).language;
  return {
    ctx,
    request,
    query,
    param: (name) => (request.params as Record<string, string>)[name] ?? '',
    language,
    deployment: ctx.deployment,
    t: translator(ctx.deployment, language),
    formToken: formToken(ctx, request, reply, DESK_PATH),
  };
}

async function findOwnStore({ db, clock }: Context, member: Member, given?: string): Promise<Store | undefined> {
  const storeId = id.safeParse(given).data;
  const store = storeId && worksAt(member, storeId) ? await findStore(db, storeId) : undefined;
  return store && presentStore(store, clock.now());
}

async function storeInPath({ ctx, param }: Guest): Promise<string> {
  if (!param('orderId')) return param('storeId');
  return (await findOrderHeader(ctx.db, found(id.safeParse(param('orderId')).data, 'order'))).storeId;
}

function checkRequest<R extends StaffRoute>(route: R, sent: Record<string, unknown>, formKey: string): StaffRequest<R> {
  const { params, query, body, keyed }: RouteSpec = contract[route];
  const check = (schema: z.ZodType | undefined, value: unknown): unknown => schema && parseOrRefuse(schema, value);
  return {
    params: params && found(params.safeParse(sent.params).data, 'record'),
    query: check(query, sent.query ?? {}),
    body: check(body, sent.body),
    idempotencyKey: check(keyed && keyOfRequest, formKey),
  } as StaffRequest<R>;
}

export async function admitMember(guest: Guest, reply: FastifyReply): Promise<Visit> {
  const { ctx, request } = guest;
  const member = await findMemberByToken(ctx, deskCookie(request, 'token') ?? '');
  if (!member) throw new Refusal('not_signed_in', 'Nobody is signed in to the desk');
  const call: Visit['call'] = async (route, sent) =>
    perform(ctx, member, route, checkRequest(route, sent ?? {}, readTyped(request.body).text('_key')));

  const [inPath, lastOpened] = [await storeInPath(guest), deskCookie(request, 'store')];
  const store = inPath
    ? found(await findOwnStore(ctx, member, inPath), 'store')
    : ((await findOwnStore(ctx, member, lastOpened)) ??
      (await call('GET /staff/stores', { query: { limit: 1 } })).items[0]);
  if (inPath && inPath !== lastOpened && !stampShown(request)) setDeskCookie(ctx, reply, 'store', inPath);

  return {
    ...guest,
    member,
    store,
    call,
    may: (route) => mayPerform(member, route),
    ...formatsFor(guest, store?.timeZone ?? 'UTC'),
  };
}
