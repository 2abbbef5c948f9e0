import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createParser } from 'eventsource-parser';
import { onTestFinished } from 'vitest';
import { createPostgresDatabase } from '../support/postgres';
import { remoteShop } from '../support/remote-shop';
import { startServer } from '../support/server-process';

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'store-delivery-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** The setting that points a server at a new database of this kind. */
export async function newDatabase(kind: string): Promise<{ DATA_DIR?: string; DATABASE_URL?: string }> {
  if (kind === 'embedded') return { DATA_DIR: tempFolder() };
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(async () => void (await drop()));
  return { DATABASE_URL: url };
}

/** A server process that ends with the test. */
export async function serverForTest(...options: Parameters<typeof startServer>) {
  const server = await startServer(...options);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return { ...server, shop: remoteShop(server.url) };
}

/** Follows an order's stream. `statuses` grows as events arrive, and `ended` says how the stream finished. */
export async function followOrder(url: string, order, shopper, lastEventId?: string) {
  const response = await fetch(`${url}/api/orders/${order.id}/events`, {
    headers: { authorization: `Bearer ${shopper.accessToken}`, ...(lastEventId && { 'last-event-id': lastEventId }) },
  });
  const stream = { statuses: [] as string[], lastEventId, ended: undefined as 'cleanly' | 'cut' | undefined };
  const parser = createParser({
    onEvent({ id, event = 'message', data }) {
      if (event !== 'message') return;
      stream.statuses.push(JSON.parse(data).status);
      stream.lastEventId = id;
    },
  });
  response
    .body!.pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: parser.feed }))
    .then(
      () => (stream.ended = 'cleanly'),
      () => (stream.ended = 'cut'),
    );
  return stream;
}

export async function everyItem(shopper, route: string) {
  const items: any[] = [];
  let cursor = '';
  do {
    const { body } = await shopper.call(`${route}?limit=100${cursor && `&cursor=${encodeURIComponent(cursor)}`}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
