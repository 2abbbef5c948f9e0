import { SingleBar } from 'cli-progress';
import type { Store } from '../../../core/contract/catalogue';
import type { ListedProduct } from '../../../core/contract/staff-catalogue';
import { PRODUCT_BATCH_MAX_ITEMS } from '../../../core/rules/limits';
import { OperatorError } from '../../config/operator-error';
import { everyPage } from '../pages';
import { type StaffClient, StaffRefusal } from '../staff-client';

export async function requireStore(client: StaffClient, id: string): Promise<Store> {
  return client.call('GET /stores/:id', { params: { id } }).catch((error: unknown) => {
    const isMissing = error instanceof StaffRefusal && error.code === 'not_found';
    throw isMissing ? new OperatorError(`No store has the id ${id}. \`stores list\` shows them all.`) : error;
  });
}

export function storedProducts(client: StaffClient, id: string): AsyncGenerator<ListedProduct[]> {
  return everyPage((cursor) =>
    client.call('GET /staff/stores/:id/price-list', {
      params: { id },
      query: { cursor, limit: PRODUCT_BATCH_MAX_ITEMS },
    }),
  );
}

/** Sends `items` in order, `atOnce` batches at a time, and shows a bar on a terminal. */
export async function sendInBatches<Item>(
  items: Item[],
  { size, atOnce = 1 }: { size: number; atOnce?: number },
  send: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  if (items.length === 0) return;
  const bar = new SingleBar({ format: 'Saving [{bar}] {value}/{total}', clearOnComplete: true, linewrap: true });
  const failures: unknown[] = [];
  let [taken, saved] = [0, 0];

  async function keepSending(): Promise<void> {
    while (taken < items.length && failures.length === 0) {
      const batch = items.slice(taken, taken + size);
      taken += batch.length;
      await send(batch);
      saved += batch.length;
      bar.update(saved);
    }
  }

  bar.start(items.length, 0);
  await Promise.all(Array.from({ length: atOnce }, () => keepSending().catch((error) => failures.push(error))));
  bar.stop();

  const [failure] = failures;
  if (saved > 0 && failure instanceof OperatorError) {
    throw new OperatorError(
      `${failure.message}\n${saved} of ${items.length} were saved. Run the command again to finish.`,
    );
  }
  if (failure) throw failure;
}
