import { randomUUID } from 'node:crypto';
import { STAFF_KEY } from './server-process';
import { createShop } from './shop';

// Taken now, so that a test's own calls still work while it has the app offline.
const send = globalThis.fetch;

/** Sets scenes on a server that runs as a process of its own. */
export function remoteShop(url: string, staffKey = STAFF_KEY) {
  async function call(route: string, { body, token, key, headers }: any = {}) {
    const [method, path] = route.split(' ');
    const response = await send(`${url}/api${path}`, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(method === 'POST' && { 'idempotency-key': key ?? randomUUID() }),
        ...headers,
      },
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: text ? JSON.parse(text) : undefined,
    };
  }
  return { url, ...createShop(call, staffKey) };
}

export type RemoteShop = ReturnType<typeof remoteShop>;
