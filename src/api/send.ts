import { routePath } from '@core/rules/route-path';
import { hasSecureStore } from '@/platform/secure-store';
import { reportReachable } from './connectivity';
import { type RefusalBody, Refused, Unanswered } from './errors';
import { onServer } from './server-url';

export interface AnyRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  idempotencyKey?: string;
}

const READ_TIMEOUT_MS = 8000;
/** Longer than the server waits for the card processor. */
const WRITE_TIMEOUT_MS = 30_000;

/** One request. Throws `Refused` or `Unanswered`, and tells the Offline banner what it saw. */
export async function send(route: string, request: AnyRequest = {}, accessToken?: string): Promise<unknown> {
  const { method, path } = routePath(route, request.params, request.query);
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS);
  let status: number;
  let reply: { error?: RefusalBody } | undefined;
  try {
    const response = await fetch(onServer(path), {
      method,
      signal: controller.signal,
      body: JSON.stringify(request.body),
      headers: {
        ...(request.body !== undefined && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(request.idempotencyKey && { 'idempotency-key': request.idempotencyKey }),
        ...(!hasSecureStore && path.startsWith('/api/auth/') && { 'session-transport': 'cookie' }),
      },
    });
    status = response.status;
    // A page from a proxy or a captive portal is not JSON, and counts as unreachable.
    reply = status === 204 ? undefined : await response.json();
  } catch {
    reportReachable(false);
    throw new Unanswered('unreachable');
  } finally {
    clearTimeout(timeout);
  }

  reportReachable(status <= 500);
  if (status < 300) return reply;
  if (status < 500 && reply?.error?.code) throw new Refused(reply.error);
  throw new Unanswered(status > 500 ? 'unreachable' : 'server_error');
}
