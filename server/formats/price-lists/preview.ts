import type { ListedProduct } from '../../../core/contract/staff-catalogue';
import type { PriceListChoices, PriceListPreview, PriceListReport } from '../../../core/contract/staff-price-lists';
import { FileError } from '../tables/reasons';
import type { RowNote } from '../tables/table';
import { inputsOf, type Plan, planImport } from './plan';
import { readPriceList, type StoreFacts } from './read-price-list';
import { buildReport, type Report } from './report';

// The embedded database answers nobody else while it saves a batch, so batches are smaller than the command's.
const BATCH_SIZE = 250;
const PRODUCTS_SHOWN = 10;
const ROWS_SHOWN = 100;

export interface PreviewTask {
  fileName: string;
  /** Handed over to the thread, not copied. */
  bytes: ArrayBuffer;
  choices: PriceListChoices;
  store: StoreFacts;
}

export interface PreviewResult {
  preview: PriceListPreview;
  /** The products to save, each batch as JSON in UTF-8, which a thread hands over without a copy. */
  batches: ArrayBuffer[];
  total: number;
}

export function unreadableFile({ key, values, choices: { columns = [], sheets = [] } }: FileError): PreviewResult {
  return { preview: { columns, sheets, problem: { key, values }, report: null }, batches: [], total: 0 };
}

/** Works out what an uploaded file would do, as the command's dry run does. */
export async function previewPriceList(
  { fileName, bytes, choices, store }: PreviewTask,
  stored: AsyncIterable<ListedProduct[]>,
): Promise<PreviewResult> {
  try {
    const list = await readPriceList({ name: fileName, bytes: Buffer.from(bytes) }, { ...choices, ...store });
    const plan = await planImport(list, stored, choices);
    const inputs = inputsOf(plan);
    const batches = Array.from(
      { length: Math.ceil(inputs.length / BATCH_SIZE) },
      (_, index) =>
        new TextEncoder().encode(JSON.stringify(inputs.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE))).buffer,
    );
    const { columnLabels: columns, ...report } = buildReport(list, plan);
    return {
      preview: { columns, sheets: [], problem: null, report: shorten(report, plan) },
      batches,
      total: inputs.length,
    };
  } catch (error) {
    if (error instanceof FileError) return unreadableFile(error);
    throw error;
  }
}

function shorten(report: Omit<Report, 'columnLabels'>, { added, changed, withdrawn }: Plan): PriceListReport {
  const firstOf = (notes: RowNote[]): PriceListReport['refused'] => ({
    count: notes.length,
    first: notes.slice(0, ROWS_SHOWN),
  });
  return {
    ...report,
    firstAdded: added
      .slice(0, PRODUCTS_SHOWN)
      .map(({ sku, name = '', unit = '', costPrice = '', stock = 0, active = true }) => ({
        sku,
        name,
        unit,
        costPrice,
        stock,
        active,
      })),
    firstChanged: changed
      .slice(0, PRODUCTS_SHOWN)
      .map(({ to, name, from }) => ({ sku: to.sku, name, fields: Object.keys(from) })),
    firstWithdrawn: withdrawn.slice(0, ROWS_SHOWN),
    refused: firstOf(report.refused),
    skipped: firstOf(report.skipped),
    warnings: firstOf(report.warnings),
  };
}
