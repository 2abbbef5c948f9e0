import { SingleBar } from 'cli-progress';
import type { StaffProduct } from '../../../core/contract/staff-catalogue';
import { PRODUCT_BATCH_MAX_ITEMS } from '../../../core/rules/limits';
import { OperatorError } from '../../operator-error';
import { everyItem } from '../pages';
import { type StaffClient, StaffRefusal } from '../staff-client';

export async function requireStore(client: StaffClient, id: string): Promise<void> {
  await client.call('GET /stores/:id', { params: { id } }).catch((error: unknown) => {
    const isMissing = error instanceof StaffRefusal && error.code === 'not_found';
    throw isMissing ? new OperatorError(`No store has the id ${id}. \`stores list\` shows them all.`) : error;
  });
}

export function storedProducts(client: StaffClient, id: string): AsyncGenerator<StaffProduct> {
  return everyItem((cursor) =>
    client.call('GET /staff/stores/:id/products', {
      params: { id },
      query: { cursor, limit: PRODUCT_BATCH_MAX_ITEMS },
    }),
  );
}

/** Sends one batch at a time, which leaves the server free for shoppers, and shows a bar on a terminal. */
export async function sendInBatches<Item>(
  items: Item[],
  batchSize: number,
  send: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  if (items.length === 0) return;
  const bar = new SingleBar({ format: 'Saving [{bar}] {value}/{total}', clearOnComplete: true, linewrap: true });
  bar.start(items.length, 0);
  let saved = 0;
  try {
    while (saved < items.length) {
      const batch = items.slice(saved, saved + batchSize);
      await send(batch);
      saved += batch.length;
      bar.update(saved);
    }
  } catch (error) {
    if (saved === 0 || !(error instanceof OperatorError)) throw error;
    throw new OperatorError(
      `${error.message}\n${saved} of ${items.length} were saved. Run the command again to finish.`,
    );
  } finally {
    bar.stop();
  }
}
