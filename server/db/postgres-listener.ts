import pg from 'pg';
import type { Database } from './types';

const RECONNECT_AFTER_MS = 500;

interface Subscription {
  channel: string;
  onMessage: (payload: string) => void;
  onReconnect: () => void;
}

/** One connection for every LISTEN. When it drops it is made again, and subscribers are told to catch up. */
export function createListener(connection: pg.ClientConfig): Pick<Database, 'listen' | 'close'> {
  const subscriptions: Subscription[] = [];
  let current: Promise<pg.Client> | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client(connection);
    client.on('error', () => void client.end());
    client.once('end', () => {
      if (!closed) retry = setTimeout(reconnect, RECONNECT_AFTER_MS);
    });
    client.on('notification', ({ channel, payload = '' }) => {
      for (const subscription of subscriptions) if (subscription.channel === channel) subscription.onMessage(payload);
    });
    await client.connect().catch((error: unknown) => {
      void client.end();
      throw error;
    });
    return client;
  }

  async function subscribe(channel: string): Promise<void> {
    const client = await (current ??= connect());
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  async function reconnect(): Promise<void> {
    current = undefined;
    try {
      for (const { channel } of subscriptions) await subscribe(channel);
    } catch {
      return; // The connection's end schedules the next try.
    }
    for (const { onReconnect } of subscriptions) onReconnect();
  }

  return {
    listen(channel, onMessage, onReconnect) {
      subscriptions.push({ channel, onMessage, onReconnect });
      return subscribe(channel);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await current?.then(
        (client) => client.end(),
        () => {},
      );
    },
  };
}
