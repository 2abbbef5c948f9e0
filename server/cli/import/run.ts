import { OperatorError } from '../../config/operator-error';
import { readNamedFile } from '../read-file';
import { createStaffClient, print } from '../staff-client';
import { requireStore, sendInBatches, storedProducts } from './batches';
import type { ImportOptions } from './command';
import { readMapping } from '../../formats/price-lists/map-columns';
import { inputsOf, planImport } from '../../formats/price-lists/plan';
import { readPriceList } from '../../formats/price-lists/read-price-list';
import { buildReport, describeReport, stopAtBadRows } from './report';

// Small enough that a batch with the longest descriptions fits a request, and holds its row locks only briefly.
// With two under way, the server unpacks one while the database writes the other.
const BATCHES = { size: 400, atOnce: 2 };

export async function runImport(file: string, options: ImportOptions): Promise<void> {
  const mapping = readMapping(options.map ?? []);
  const client = createStaffClient(options);
  await requireStore(client, options.store);
  const params = { id: options.store };

  const { currency } = await client.call('GET /config');
  const list = await readPriceList(await readNamedFile(file), { ...options, mapping, currency });
  const plan = await planImport(list, storedProducts(client, options.store));

  const dryRun = options.dryRun === true;
  const everyRowIsBad = plan.added.length + plan.changed.length + plan.unchanged === 0;
  const stopped = everyRowIsBad || (plan.refused.length > 0 && !options.skipBadRows);
  const written = !dryRun && !stopped;
  if (written) {
    await sendInBatches(inputsOf(plan), BATCHES, (items) =>
      client.call('POST /staff/stores/:id/products', { params, body: { items, quiet: true } }),
    );
  }

  const report = buildReport(list, plan, { written, dryRun });
  print(options, report, describeReport(report));
  if (everyRowIsBad) throw new OperatorError('Nothing was written: no row could be read.');
  if (stopped) stopAtBadRows();
}
