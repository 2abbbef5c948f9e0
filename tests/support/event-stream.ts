import { createParser } from 'eventsource-parser';
import { onTestFinished } from 'vitest';

/** Opens a real event stream, and fills in what arrives. It is closed when the test ends. */
export async function openStream(url, token, headers = {}) {
  const abort = new AbortController();
  const response = await fetch(url, {
    headers: { authorization: `Bearer ${token}`, ...headers },
    signal: abort.signal,
  });
  const stream = {
    response,
    events: [],
    changed: [],
    comments: 0,
    ended: false,
    close: () => abort.abort(),
    statuses: () => stream.events.map(({ status }) => status),
  };
  const parser = createParser({
    onComment: () => (stream.comments += 1),
    onEvent({ event, id, data }) {
      if (event === 'changed') stream.changed.push(JSON.parse(data));
      else stream.events.push({ ...JSON.parse(data), sseId: id });
    },
  });
  response.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: parser.feed }))
    .catch(() => {})
    .finally(() => (stream.ended = true));
  onTestFinished(stream.close);
  return stream;
}
