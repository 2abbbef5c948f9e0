import { isRefusal, Unanswered } from './errors';

const unanswered = new Set<string>();

/**
 * For a change that would be doubled or refused if it were sent twice. When its reply is lost, `findResult` looks for
 * what it did: at once, and again before the next try under that name.
 */
export async function sendOnce<Result>(
  name: string,
  send: () => Promise<Result>,
  findResult: () => Promise<Result | undefined>,
): Promise<Result> {
  async function lookAfter(error: unknown): Promise<Result> {
    if (!(error instanceof Unanswered)) throw error;
    unanswered.add(name);
    const found = await findResult();
    if (found === undefined) throw error;
    return found;
  }

  const earlier = unanswered.has(name) ? await findResult() : undefined;
  const result = earlier ?? (await send().catch(lookAfter));
  unanswered.delete(name);
  return result;
}

/** Treats "not found" as success, since a removal has then nothing left to do. */
export function ignoreMissing(error: unknown): void {
  if (!isRefusal(error, 'not_found')) throw error;
}
