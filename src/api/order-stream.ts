import type { OrderEvent } from '@core/contract/orders';
import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { onConnectivityChange } from './connectivity';
import { Refused, Unanswered } from './errors';
import { onServer } from './server-url';
import { withAccessToken } from './tokens';

const POLL_MS = 5000;
/** A stream that stays silent for this many polls is dropped and opened again. */
const SILENT_POLLS_MAX = 3;
const RECONNECT_MS = 1000;
const RECONNECT_MAX_MS = 15_000;

interface OrderStream {
  /** Opens it, or resumes it after the last event that it gave. */
  open: () => void;
  close: () => void;
}

interface Listeners {
  onEvent: (event: OrderEvent) => void;
  /** Orders may have changed: after any news, on connecting, and every 5 s while the stream is down or silent. */
  onStale: () => void;
}

async function request(token: string, lastEventId: string | undefined, signal: AbortSignal): Promise<ReadableStream> {
  const headers = { authorization: `Bearer ${token}`, ...(lastEventId && { 'last-event-id': lastEventId }) };
  const response = await fetch(onServer('/api/orders/events'), { headers, signal });
  if (response.status === 401) throw new Refused({ code: 'not_signed_in', message: 'The stream was refused' });
  if (!response.ok || !response.body) throw new Unanswered('server_error');
  return response.body;
}

/** Follows all of the shopper's orders over one connection, since a browser allows only six to a host. */
export function createOrderStream({ onEvent, onStale }: Listeners): OrderStream {
  let lastEventId: string | undefined;
  let connection: AbortController | undefined;
  let stopWatchingNetwork: (() => void) | undefined;
  let poll: ReturnType<typeof setInterval> | undefined;
  let reconnect: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  /** Each heartbeat starts the wait again, so a healthy stream never polls. */
  function pollWhileSilent(): void {
    let silentPolls = 0;
    clearInterval(poll);
    poll = setInterval(() => {
      onStale();
      if (++silentPolls % SILENT_POLLS_MAX === 0) connection?.abort();
    }, POLL_MS);
  }

  function receive({ id, event = 'message', data }: EventSourceMessage): void {
    if (event === 'message') onEvent(JSON.parse(data) as OrderEvent);
    lastEventId = id ?? lastEventId;
    onStale();
  }

  async function read(signal: AbortSignal): Promise<void> {
    const reader = (await withAccessToken((token) => request(token, lastEventId, signal))).getReader();
    const parser = createParser({ onEvent: receive });
    const decoder = new TextDecoder();
    for (let chunks = 0; ; chunks++) {
      const { done, value } = await reader.read();
      if (done || signal.aborted) return;
      // The server does not replay every change, so orders are loaded again on each new connection.
      if (chunks === 0) onStale();
      else failures = 0;
      pollWhileSilent();
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  async function connect(): Promise<void> {
    clearTimeout(reconnect);
    connection?.abort();
    const mine = (connection = new AbortController());
    // However it ends (an expired token, a proxy, the network), polling covers the gap.
    await read(mine.signal).catch(() => mine.abort());
    if (connection !== mine) return;
    reconnect = setTimeout(() => void connect(), Math.min(RECONNECT_MS * 2 ** failures++, RECONNECT_MAX_MS));
  }

  return {
    open() {
      if (connection) return;
      stopWatchingNetwork = onConnectivityChange((online) => online && void connect());
      pollWhileSilent();
      void connect();
    },
    close() {
      stopWatchingNetwork?.();
      clearInterval(poll);
      clearTimeout(reconnect);
      connection?.abort();
      connection = undefined;
    },
  };
}
