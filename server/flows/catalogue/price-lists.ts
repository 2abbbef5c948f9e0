// An uploaded price list is previewed, perhaps again with other choices, and then exactly what it showed is saved.
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { Received } from '../../../core/contract';
import type { StaffProductInput } from '../../../core/contract/staff-catalogue';
import type { PriceListChoices, PriceListUpload } from '../../../core/contract/staff-price-lists';
import { secondsAfter } from '../../adapters/clock';
import type { Context, Job } from '../../context';
import { obstacleTo } from '../../formats/price-lists/report';
import { saveProducts } from '../../modules/catalogue/save-products';
import { pagesOfListedProducts } from '../../modules/catalogue/listed-products';
import { findStore } from '../../modules/catalogue/stores';
import {
  changeUpload,
  deleteParts,
  deleteUploadsBefore,
  insertUpload,
  lockNextToApply,
  presentUpload,
  readParts,
  readUpload,
  takePart,
  type UploadRow,
  writeParts,
} from '../../modules/price-lists/uploads';
import { found, invalid, Refusal } from '../../refusal';

const PIECE_OF_FILE = /.{1,250000}/gs;
/** After this, prices and stock may have moved too far from what the preview was compared with. */
const PREVIEW_VALID_SECONDS = 3600;
const UPLOAD_KEPT_SECONDS = 86_400;
/** Lets the requests that waited for one batch finish before the next. */
const PAUSE_BETWEEN_BATCHES_MS = 10;

const outdated = (): Refusal => new Refusal('preview_outdated', 'This preview is no longer the current one');

async function makePreview(
  { db, clock, deployment: { currency } }: Context,
  storeId: string,
  { base64, ...task }: { fileName: string; base64: string; choices: PriceListChoices },
): Promise<{
  batches: string[];
  columns: Pick<UploadRow, 'choices' | 'previewId' | 'preview' | 'total' | 'changedAt'>;
}> {
  const { timeZone } = found(await findStore(db, storeId), 'store');
  const now = clock.now();
  const { previewInThread } = await import('../../formats/price-lists/preview-in-thread');
  const { preview, batches, total } = await previewInThread(
    { ...task, bytes: new Uint8Array(Buffer.from(base64, 'base64')).buffer, store: { currency, timeZone, now } },
    pagesOfListedProducts(db, storeId),
  );
  return {
    batches: batches.map((batch) => Buffer.from(batch).toString()),
    columns: {
      choices: task.choices,
      previewId: randomUUID(),
      preview: JSON.stringify(preview),
      total,
      changedAt: now,
    },
  };
}

export async function uploadPriceList(
  ctx: Context,
  storeId: string,
  { fileName, base64 }: Received<'POST /staff/stores/:id/price-lists', 'body'>,
): Promise<PriceListUpload> {
  const pieces = base64.match(PIECE_OF_FILE) ?? [];
  const { columns, batches } = await makePreview(ctx, storeId, {
    fileName,
    base64,
    choices: { encoding: 'utf-8', mapping: {} },
  });
  const upload: UploadRow = { id: randomUUID(), storeId, fileName, state: 'preview', saved: 0, ...columns };
  await insertUpload(ctx.db, upload);
  await writeParts(ctx.db, { uploadId: upload.id, partOf: upload.id }, pieces);
  await writeParts(ctx.db, { uploadId: upload.id, partOf: upload.previewId }, batches);
  return presentUpload(upload);
}

export async function previewAgain(
  ctx: Context,
  uploadId: string,
  choices: PriceListChoices,
): Promise<PriceListUpload> {
  const { db } = ctx;
  const before = await readUpload(db, uploadId);
  if (before.state === 'applying') throw outdated();
  const pieces = await readParts(db, { uploadId, partOf: uploadId });
  const { columns, batches } = await makePreview(ctx, before.storeId, {
    fileName: before.fileName,
    base64: pieces.join(''),
    choices,
  });
  // The batches are all stored before the preview names them, so half of them can never be applied.
  await writeParts(db, { uploadId, partOf: columns.previewId }, batches);
  await changeUpload(db, before, { ...columns, state: 'preview', saved: 0 });

  const after = await readUpload(db, uploadId);
  if (after.previewId !== columns.previewId) throw outdated();
  await deleteParts(db, { uploadId, partOf: before.previewId });
  return presentUpload(after);
}

export async function applyPriceList(
  ctx: Context,
  uploadId: string,
  { previewId, ...consent }: Received<'POST /staff/price-lists/:id/apply', 'body'>,
): Promise<PriceListUpload> {
  const { db, clock } = ctx;
  const upload = await readUpload(db, uploadId);
  if (upload.previewId === previewId && upload.state === 'preview') {
    if (clock.now() > secondsAfter(upload.changedAt, PREVIEW_VALID_SECONDS)) throw outdated();
    const { report } = presentUpload(upload).preview;
    const obstacle = report ? obstacleTo({ ...report, refused: report.refused.first }, consent) : 'noProducts';
    if (obstacle === 'noProducts') throw invalid({ previewId: 'invalid' }, 'No row of the file could be read');
    if (obstacle === 'badRows') throw invalid({ skipBadRows: 'invalid' }, 'Some rows are refused');
    if (obstacle === 'otherCurrency') throw invalid({ yes: 'invalid' }, 'The prices are marked with another currency');
    if (obstacle === 'hundredfold') throw invalid({ yes: 'invalid' }, 'Some prices change about a hundredfold');
    await changeUpload(db, upload, { state: 'applying', changedAt: clock.now() });
    // A short list is then done by the time of the reply.
    if (await applyNextBatch(ctx)) ctx.jobs.wake(applyPriceLists.name);
  }
  const after = await readUpload(db, uploadId);
  if (after.previewId !== previewId) throw outdated();
  return presentUpload(after);
}

/** A batch is saved and removed in one transaction, so it counts once however many servers run, or stop. */
function applyNextBatch({ db, clock, log }: Context): Promise<boolean> {
  return db.transaction(async (tx) => {
    const upload = await lockNextToApply(tx);
    if (!upload) return false;
    const batch = await takePart(tx, { uploadId: upload.id, partOf: upload.previewId });
    const items = JSON.parse(batch ?? '[]') as StaffProductInput[];
    const saved = upload.saved + items.length;
    try {
      if (batch) await saveProducts(tx, upload.storeId, items, { now: clock.now() });
      await changeUpload(tx, upload, { saved, state: batch && saved < upload.total ? 'applying' : 'applied' });
    } catch (error) {
      // A product was edited after the preview, so that its row no longer fits. Any other failure is tried again.
      if (!(error instanceof Refusal)) throw error;
      log.warn({ err: error, upload: upload.id }, 'price list stopped');
      await changeUpload(tx, upload, { state: 'failed' });
    }
    return true;
  });
}

export const applyPriceLists: Job = {
  name: 'apply-price-lists',
  everySeconds: 10,
  run: async (ctx) => (await applyNextBatch(ctx)) && pause(PAUSE_BETWEEN_BATCHES_MS, true),
};

export const purgePriceLists: Job = {
  name: 'purge-price-lists',
  everySeconds: 3600,
  run: ({ db, clock }) => deleteUploadsBefore(db, secondsAfter(clock.now(), -UPLOAD_KEPT_SECONDS)),
};
