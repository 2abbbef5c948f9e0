import type { ServerResponse } from 'node:http';
import type { Context } from '../../context';
import { EVENTS_PER_READ, ORDER_NEWS, readEventsAfter, readNews } from '../../modules/orders/order-news';
import { SIGN_INS_ENDED } from '../../modules/sign-ins';
import { findSignIn } from '../../modules/sign-ins/access-tokens';
import { Refusal } from '../../refusal';

interface Watch {
  userId: string;
  signInId: string;
  /** Left out for all of the shopper's orders. */
  orderId?: string;
  /** The position of the last event that the client has. */
  after: number;
  tokenExpiresAt: Date;
}

interface Stream extends Watch {
  response: ServerResponse;
  reading: Promise<void>;
}

interface OrderStreams {
  /** `begin` sends the headers. It is not called when the stream is refused. */
  open(watch: Watch, begin: () => ServerResponse): void;
  closeAll(): void;
}

const HEARTBEAT_MS = 3000;
const STREAMS_PER_SHOPPER = 20;
const UNSENT_BYTES_MAX = 256 * 1024;

/** An open stream costs a socket and a small record: one LISTEN and one timer serve them all. */
export async function createOrderStreams(ctx: Context): Promise<OrderStreams> {
  const byShopper = new Map<string, Set<Stream>>();
  const everyStream = (): Stream[] => [...byShopper.values()].flatMap((streams) => [...streams]);
  let draining = false;

  function close(stream: Stream): void {
    const streams = byShopper.get(stream.userId);
    streams?.delete(stream);
    if (streams?.size === 0) byShopper.delete(stream.userId);
    stream.response.end();
  }

  function write({ response }: Stream, text: string): void {
    // A client that has stopped reading resumes from its last event when it reconnects.
    if (response.writableLength > UNSENT_BYTES_MAX) response.destroy();
    else if (!response.writableEnded) response.write(text);
  }

  /** A stream's reads run one after another, so that events keep their order. */
  function enqueue(stream: Stream, work: (stream: Stream) => Promise<void>): void {
    stream.reading = stream.reading
      .then(() => (stream.response.writableEnded ? undefined : work(stream)))
      .catch((error: unknown) => {
        ctx.log.warn({ err: error }, 'an order stream was closed after a failed read');
        close(stream);
      });
  }

  async function sendNewEvents(stream: Stream): Promise<void> {
    const events = await readEventsAfter(ctx.db, { userId: stream.userId, orderId: stream.orderId }, stream.after);
    for (const { position, event } of events) {
      write(stream, `id: ${event.id}\ndata: ${JSON.stringify(event)}\n\n`);
      stream.after = position;
    }
    if (events.length === EVENTS_PER_READ) enqueue(stream, sendNewEvents);
  }

  function sendChanged(stream: Stream, orderId: string): void {
    write(stream, `event: changed\ndata: ${JSON.stringify({ orderId })}\n\n`);
  }

  async function closeIfSignedOut(stream: Stream): Promise<void> {
    if (!(await findSignIn(ctx.db, stream.signInId))) close(stream);
  }

  function onNews(payload: string): void {
    const { userId, orderId, kind } = readNews(payload);
    for (const stream of byShopper.get(userId) ?? []) {
      if (stream.orderId && stream.orderId !== orderId) continue;
      if (kind === 'status') enqueue(stream, sendNewEvents);
      else sendChanged(stream, orderId);
    }
  }

  function catchUp(): void {
    for (const stream of everyStream()) {
      enqueue(stream, sendNewEvents);
      if (stream.orderId) sendChanged(stream, stream.orderId);
    }
  }

  await ctx.database.listen(ORDER_NEWS, onNews, catchUp);
  await ctx.database.listen(
    SIGN_INS_ENDED,
    (userId) => byShopper.get(userId)?.forEach((stream) => enqueue(stream, closeIfSignedOut)),
    () => everyStream().forEach((stream) => enqueue(stream, closeIfSignedOut)),
  );
  const heartbeat = setInterval(() => {
    const now = ctx.clock.now();
    for (const stream of everyStream()) {
      if (stream.tokenExpiresAt <= now) close(stream);
      else write(stream, ':\n\n');
    }
  }, HEARTBEAT_MS).unref();

  return {
    open(watch, begin) {
      if (draining) throw new Refusal('unavailable', 'The server is stopping');
      const streams = byShopper.get(watch.userId) ?? new Set();
      if (streams.size >= STREAMS_PER_SHOPPER) {
        throw new Refusal('too_many_requests', `At most ${STREAMS_PER_SHOPPER} streams at once`, {
          retryInSeconds: 30,
        });
      }
      const stream: Stream = { response: begin(), reading: Promise.resolve(), ...watch };
      if (stream.response.destroyed) return;
      byShopper.set(watch.userId, streams.add(stream));
      stream.response.once('close', () => close(stream));
      write(stream, ': open\n\n');
      // Either may have happened while the request was being checked.
      enqueue(stream, closeIfSignedOut);
      enqueue(stream, sendNewEvents);
    },
    closeAll() {
      draining = true;
      clearInterval(heartbeat);
      everyStream().forEach(close);
    },
  };
}
