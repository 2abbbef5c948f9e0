import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { and, eq, gte, lt, ne, type SQL } from 'drizzle-orm';
import type { PriceListPreview, PriceListUpload } from '../../../core/contract/staff-price-lists';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { priceListParts as parts, priceListUploads as uploads } from './schema';

export type UploadRow = typeof uploads.$inferSelect;
type Part = typeof parts.$inferSelect;
/** Names the parts that make up one file, or one preview's changes. */
type PartSet = Pick<Part, 'uploadId' | 'partOf'>;

export function presentUpload(row: UploadRow): PriceListUpload {
  return { ...row, preview: JSON.parse(row.preview) as PriceListPreview };
}

export async function insertUpload(db: Db, row: UploadRow): Promise<void> {
  await db.insert(uploads).values(row);
}

export async function readUpload(db: Db, id: string): Promise<UploadRow> {
  const [row] = await db.select().from(uploads).where(eq(uploads.id, id));
  return found(row, 'price list');
}

/** Changes nothing if someone else has previewed or applied the upload since `seen` was read. */
export async function changeUpload(db: Db, seen: UploadRow, changes: Partial<UploadRow>): Promise<void> {
  await db
    .update(uploads)
    .set(changes)
    .where(and(eq(uploads.id, seen.id), eq(uploads.state, seen.state), eq(uploads.previewId, seen.previewId)));
}

/** The upload that was applied first goes first, so that a later list has the last word. */
export async function lockNextToApply(tx: Db): Promise<UploadRow | undefined> {
  const [row] = await tx
    .select()
    .from(uploads)
    .where(eq(uploads.state, 'applying'))
    .orderBy(uploads.changedAt, uploads.id)
    .limit(1)
    .for('no key update');
  return row;
}

export async function deleteUploadsBefore(db: Db, moment: Date): Promise<void> {
  await db.delete(uploads).where(and(lt(uploads.changedAt, moment), ne(uploads.state, 'applying')));
}

const inSet = ({ uploadId, partOf }: PartSet): SQL | undefined =>
  and(eq(parts.uploadId, uploadId), eq(parts.partOf, partOf));

export async function writeParts(db: Db, set: PartSet, contents: string[]): Promise<void> {
  for (const [position, content] of contents.entries()) {
    await db.insert(parts).values({ ...set, position, content });
    await letRequestsIn();
  }
}

async function firstPart(db: Db, set: PartSet, from = 0): Promise<Part | undefined> {
  const [part] = await db
    .select()
    .from(parts)
    .where(and(inSet(set), gte(parts.position, from)))
    .orderBy(parts.position)
    .limit(1);
  return part;
}

export async function readParts(db: Db, set: PartSet): Promise<string[]> {
  const contents: string[] = [];
  for (let part = await firstPart(db, set); part; part = await firstPart(db, set, part.position + 1)) {
    contents.push(part.content);
    await letRequestsIn();
  }
  return contents;
}

/** Removes the first part that is left, and gives it. */
export async function takePart(tx: Db, set: PartSet): Promise<string | undefined> {
  const part = await firstPart(tx, set);
  if (part) await tx.delete(parts).where(and(inSet(set), eq(parts.position, part.position)));
  return part?.content;
}

export async function deleteParts(db: Db, set: PartSet): Promise<void> {
  await db.delete(parts).where(inSet(set));
}
