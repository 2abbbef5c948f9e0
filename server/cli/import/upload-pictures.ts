import { readdir, stat } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { PICTURE_MAX_MEGABYTES, PRODUCT_MAX_PICTURES } from '../../../core/rules/limits';
import { OperatorError } from '../../config/operator-error';
import type { PictureOptions } from '../pictures';
import { createStaffClient, print, type StaffClient, StaffRefusal } from '../staff-client';
import { requireStore, sendInBatches, storedProducts } from './batches';
import { shortestForm } from '../../formats/price-lists/read-codes';
import { readNamedFile } from '../read-file';

const PICTURE_FILE = /^[^.].*\.(jpe?g|png|webp|avif|gif|tiff?)$/i;

interface Gallery {
  sku: string;
  files: string[];
}

export async function uploadPictures(paths: string[], options: PictureOptions): Promise<void> {
  const client = createStaffClient(options);
  await requireStore(client, options.store);
  const files = (await Promise.all(paths.map(picturesAt))).flat();
  if (files.length === 0) throw new OperatorError('No JPEG, PNG, WebP, AVIF, GIF or TIFF files are there.');

  const { galleries, unmatched } = await matchToProducts(files, client, options);
  const crowded = galleries.find((gallery) => gallery.files.length > PRODUCT_MAX_PICTURES);
  if (crowded) throw new OperatorError(`${crowded.sku} would have more than ${PRODUCT_MAX_PICTURES} pictures.`);

  const products: { sku: string; imageUrls: string[] }[] = [];
  await sendInBatches(galleries, { size: 1 }, async ([gallery]) => {
    const product = { sku: gallery!.sku, imageUrls: [] as string[] };
    for (const file of gallery!.files) product.imageUrls.push(await upload(file, client));
    await client.call('POST /staff/stores/:id/products', { params: { id: options.store }, body: { items: [product] } });
    products.push(product);
  });

  const lines = unmatched.map((file) => `No product has the SKU or barcode of ${file}`);
  print(options, { products, unmatched }, [...lines, `Products with new pictures: ${products.length}.`].join('\n'));
  if (unmatched.length > 0) process.exitCode = 1;
}

async function picturesAt(path: string): Promise<string[]> {
  if (!(await stat(path)).isDirectory()) return [path];
  return (await readdir(path)).filter((name) => PICTURE_FILE.test(name)).map((name) => join(path, name));
}

async function matchToProducts(
  files: string[],
  client: StaffClient,
  { store, sku: chosenSku }: PictureOptions,
): Promise<{ galleries: Gallery[]; unmatched: string[] }> {
  const skus = new Set<string>();
  const skuByBarcode = new Map<string, string>();
  for await (const page of storedProducts(client, store)) {
    for (const { sku, barcode, otherBarcodes } of page) {
      skus.add(sku);
      for (const code of barcode ? [barcode, ...otherBarcodes] : otherBarcodes)
        skuByBarcode.set(shortestForm(code), sku);
    }
  }
  if (chosenSku !== undefined) {
    if (!skus.has(chosenSku)) throw new OperatorError(`The store has no product with the SKU "${chosenSku}".`);
    return { galleries: [{ sku: chosenSku, files }], unmatched: [] };
  }

  const find = (name: string): string | undefined => (skus.has(name) ? name : skuByBarcode.get(shortestForm(name)));
  const byName = new Intl.Collator('en', { numeric: true });
  const galleries = new Map<string, Gallery>();
  const unmatched: string[] = [];
  for (const file of files.toSorted((one, other) => byName.compare(parse(one).name, parse(other).name))) {
    const name = parse(file).name.normalize('NFC');
    const sku = find(name) ?? find(name.replace(/_\d{1,2}$/, ''));
    if (sku) galleries.set(sku, { sku, files: [...(galleries.get(sku)?.files ?? []), file] });
    else unmatched.push(file);
  }
  return { galleries: [...galleries.values()], unmatched };
}

async function upload(file: string, client: StaffClient): Promise<string> {
  const base64 = (await readNamedFile(file, PICTURE_MAX_MEGABYTES)).bytes.toString('base64');
  const { url } = await client.call('POST /staff/pictures', { body: { base64 } }).catch((error: unknown) => {
    throw error instanceof StaffRefusal ? new OperatorError(`${file}: ${error.message}`) : error;
  });
  return url;
}
