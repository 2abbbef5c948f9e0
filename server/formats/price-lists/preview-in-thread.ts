import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import type { ListedProduct } from '../../../core/contract/staff-catalogue';
import { packagePath } from '../../paths';
import { FileError } from '../tables/reasons';
import { type PreviewResult, type PreviewTask, unreadableFile } from './preview';

// Nearly all that the thread makes is kept, so a large space for short-lived objects would only add to its memory.
const HEAP = { maxOldGenerationSizeMb: 700, maxYoungGenerationSizeMb: 6 };
// Within the minute after which a proxy usually gives up.
const TIME_LIMIT_MS = 50_000;
const oneAtATime = pLimit(1);

/** Reading a long list takes seconds of unbroken work, so it has a thread of its own, and shoppers are not kept waiting. */
export function previewInThread(
  task: PreviewTask,
  stored: AsyncGenerator<ListedProduct[], void>,
): Promise<PreviewResult> {
  return oneAtATime(async () => {
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const worker = new Worker(packagePath('dist/price-list-worker.cjs'), {
      workerData: task,
      transferList: [task.bytes],
      resourceLimits: HEAP,
    });
    // An error with no listener would end the server, so this one listens for the thread's whole life.
    const failure = new Promise<never>((_, reject) => worker.on('error', reject));
    try {
      for (;;) {
        const [message] = await Promise.race([failure, once(worker, 'message', { signal })]);
        if (message !== 'next page') return message as PreviewResult;
        worker.postMessage((await stored.next()).value);
      }
    } catch (error) {
      const isPastLimit = signal.aborted || (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
      if (isPastLimit) return unreadableFile(new FileError('tooMuchWork'));
      throw error;
    } finally {
      await worker.terminate();
    }
  });
}
