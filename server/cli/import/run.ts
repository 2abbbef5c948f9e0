import { OperatorError } from '../../config/operator-error';
import { readMapping } from '../../formats/price-lists/mapping';
import { inputsOf, planImport } from '../../formats/price-lists/plan';
import { readPriceList } from '../../formats/price-lists/read-price-list';
import { buildReport, type Obstacle, obstacleTo } from '../../formats/price-lists/report';
import { readNamedFile } from '../read-file';
import { createStaffClient, print } from '../staff-client';
import { requireStore, sendInBatches, storedProducts } from './batches';
import type { ImportOptions } from './command';
import { describeReport, printedReport } from './report';

// Small enough that a batch with the longest descriptions fits a request, and holds its row locks only briefly.
// With two under way, the server unpacks one while the database writes the other.
const BATCHES = { size: 400, atOnce: 2 };

const ADVICE: Record<Obstacle, string> = {
  noProducts: 'No row could be read.',
  badRows: 'Mend the refused rows, or pass --skip-bad-rows.',
  otherCurrency: 'The prices are marked with another currency. If the figures are right as they stand, pass --yes.',
  hundredfold:
    'Some prices would change about a hundredfold, as when a decimal mark is lost. If they are right, pass --yes.',
};

export async function runImport(file: string, options: ImportOptions): Promise<void> {
  const mapping = readMapping(options.map ?? []);
  const client = createStaffClient(options);
  const { id, timeZone } = await requireStore(client, options.store);
  const { currency } = await client.call('GET /config');

  const list = await readPriceList(await readNamedFile(file), {
    ...options,
    mapping,
    currency,
    timeZone,
    now: new Date(),
  });
  const plan = await planImport(list, storedProducts(client, id), options);
  const report = buildReport(list, plan);

  const dryRun = options.dryRun === true;
  const obstacle = obstacleTo(report, options);
  const written = !dryRun && !obstacle;
  if (written) {
    await sendInBatches(inputsOf(plan), BATCHES, (items) =>
      client.call('POST /staff/stores/:id/products', { params: { id }, body: { items, quiet: true } }),
    );
  }

  const printed = printedReport(report, plan, { written, dryRun });
  print(options, printed, describeReport(printed));
  if (obstacle) throw new OperatorError(`Nothing was written. ${ADVICE[obstacle]}`);
}
