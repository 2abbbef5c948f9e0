import { PRODUCT_BATCH_MAX_ITEMS } from '../../../core/rules/limits';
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

// With two under way, the server unpacks one while the database writes the other.
const BATCHES_AT_ONCE = 2;
/** So many products fit one request even with the longest texts. */
const BATCH_OF_LONG_TEXTS = 300;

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
    const { description, ingredients, storage } = report.columns;
    const size = description || ingredients || storage ? BATCH_OF_LONG_TEXTS : PRODUCT_BATCH_MAX_ITEMS;
    await sendInBatches(inputsOf(plan), { size, atOnce: BATCHES_AT_ONCE }, (items) =>
      client.call('POST /staff/stores/:id/products', { params: { id }, body: { items, quiet: true } }),
    );
  }

  const printed = printedReport(report, plan, { written, dryRun });
  print(options, printed, describeReport(printed));
  if (obstacle) throw new OperatorError(`Nothing was written. ${ADVICE[obstacle]}`);
}
