import type { ListedProduct } from '../../../core/contract/staff-catalogue';
import { readInThread } from '../read-in-thread';
import { FileError } from '../tables/reasons';
import { type PreviewResult, type PreviewTask, unreadableFile } from './preview';

export function previewInThread(
  task: PreviewTask,
  stored: AsyncGenerator<ListedProduct[], void>,
): Promise<PreviewResult> {
  const options = { workerData: task, transferList: [task.bytes] };
  return readInThread('dist/price-list-worker.cjs', options, async ({ receive, send }) => {
    for (;;) {
      const message = await receive();
      if (message !== 'next page') return message as PreviewResult;
      send((await stored.next()).value);
    }
  }).catch((error: unknown) => {
    if (error instanceof FileError) return unreadableFile(error);
    throw error;
  });
}
