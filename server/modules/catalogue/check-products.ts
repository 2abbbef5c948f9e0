import type { StaffProductInput } from '../../../core/contract/staff-catalogue';
import { readGtin } from '../../../core/rules/barcode';
import type { FieldProblem } from '../../../core/rules/fields';
import type { Db } from '../../db/types';
import { invalid } from '../../refusal';
import { readPictureUrl } from './picture-url';
import { storedHashes } from './pictures';
import type { StaffRow } from './staff-products';

type Fault = [field: keyof StaffProductInput, problem: FieldProblem, cause: string];

const FAULTS_NAMED = 20;

function* barcodeFaults(field: 'barcode' | 'otherBarcodes', barcodes: string[]): Generator<Fault> {
  for (const barcode of barcodes) {
    const reading = readGtin(barcode);
    if ('gtins' in reading) continue;
    const cause = reading.problem === 'check_digit' ? 'has a wrong check digit' : 'is not an EAN, UPC or GTIN';
    yield [field, 'invalid', `${JSON.stringify(barcode)} ${cause}`];
  }
}

function* pictureFaults(addresses: string[], stored: Set<string>): Generator<Fault> {
  for (const address of addresses) {
    const own = readPictureUrl(address);
    if (own ? stored.has(own.hash) : /^https:\/\/\S+$/.test(address) && URL.canParse(address)) continue;
    yield ['imageUrls', 'invalid', `${JSON.stringify(address)} is neither an uploaded picture nor an https address`];
  }
}

/** Refuses the whole batch if any item is wrong, naming each by its index and SKU. `rows` are the items' results. */
export async function checkProducts(
  db: Db,
  items: StaffProductInput[],
  rows: StaffRow[],
  { knownSkus, onlyNew }: { knownSkus: Set<string>; onlyNew?: boolean },
): Promise<void> {
  const hashes = items.flatMap(({ imageUrls = [] }) => imageUrls.flatMap((url) => readPictureUrl(url)?.hash ?? []));
  const storedPictures = await storedHashes(db, [...new Set(hashes)]);
  const seenSkus = new Set<string>();

  function* faultsOf(item: StaffProductInput, row: StaffRow): Generator<Fault> {
    if (seenSkus.has(item.sku)) yield ['sku', 'invalid', 'is in this batch twice'];
    if (onlyNew && knownSkus.has(item.sku)) yield ['sku', 'invalid', 'is taken'];
    seenSkus.add(item.sku);
    for (const field of ['name', 'costPrice'] as const) {
      if (item[field] === undefined && !knownSkus.has(item.sku)) yield [field, 'required', 'a new product needs one'];
    }
    if (row.depositCents > row.priceCents) yield ['deposit', 'invalid', 'is more than the price, which includes it'];
    if (row.soldByWeight && row.packPer !== 'kg') yield ['soldByWeight', 'invalid', 'needs a weight as the unit'];
    yield* barcodeFaults('barcode', item.barcode ? [item.barcode] : []);
    yield* barcodeFaults('otherBarcodes', item.otherBarcodes ?? []);
    yield* pictureFaults(item.imageUrls ?? [], storedPictures);
  }

  const faults = items
    .flatMap((item, index) =>
      [...faultsOf(item, rows[index]!)].map(([field, problem, cause]) => ({
        path: `items.${index}.${field}`,
        problem,
        cause,
        item,
      })),
    )
    .slice(0, FAULTS_NAMED);
  if (faults.length === 0) return;
  throw invalid(
    Object.fromEntries(faults.map(({ path, problem }) => [path, problem])),
    faults.map(({ path, item, cause }) => `${path} (SKU ${item.sku}): ${cause}`).join('; '),
  );
}
