import { once } from 'node:events';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import pLimit from 'p-limit';
import { packagePath } from '../paths';
import { FileError } from './tables/reasons';

// Nearly all that the thread makes is kept, so a large space for short-lived objects would only add to its memory.
const HEAP = { maxOldGenerationSizeMb: 700, maxYoungGenerationSizeMb: 6 };
// Within the minute after which a proxy usually gives up.
const TIME_LIMIT_MS = 50_000;
const oneAtATime = pLimit(1);

interface Thread {
  receive: () => Promise<unknown>;
  send: (message: unknown) => void;
}

/**
 * Reading a long upload takes seconds of unbroken work, so it has a thread of its own, and shoppers are not kept
 * waiting. Throws a FileError when the thread needs too much time or memory.
 */
export function readInThread<Result>(
  bundle: string,
  task: Pick<WorkerOptions, 'workerData' | 'transferList'>,
  talk: (thread: Thread) => Promise<Result>,
): Promise<Result> {
  return oneAtATime(async () => {
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const worker = new Worker(packagePath(bundle), { ...task, resourceLimits: HEAP });
    // An error with no listener would end the server, so this one listens for the thread's whole life.
    const failure = new Promise<never>((_, reject) => worker.on('error', reject));
    try {
      return await talk({
        receive: async () => (await Promise.race([failure, once(worker, 'message', { signal })]))[0],
        send: (message) => worker.postMessage(message),
      });
    } catch (error) {
      const isPastLimit = signal.aborted || (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
      throw isPastLimit ? new FileError('tooMuchWork') : error;
    } finally {
      await worker.terminate();
    }
  });
}
