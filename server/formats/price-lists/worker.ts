// The thread that `previewInThread` starts. It is bundled on its own, as dist/price-list-worker.cjs.
import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import type { ListedProduct } from '../../../core/contract/staff-catalogue';
import { previewPriceList, type PreviewTask } from './preview';

const server = parentPort!;

async function* storedProducts(): AsyncGenerator<ListedProduct[]> {
  for (;;) {
    server.postMessage('next page');
    const [page] = (await once(server, 'message')) as [ListedProduct[] | undefined];
    if (!page) return;
    yield page;
  }
}

void previewPriceList(workerData as PreviewTask, storedProducts()).then((result) =>
  server.postMessage(result, result.batches),
);
