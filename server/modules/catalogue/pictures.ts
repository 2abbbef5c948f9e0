import { createHash } from 'node:crypto';
import { eq, inArray, sql } from 'drizzle-orm';
import { PICTURE_MAX_MEGABYTES } from '../../../core/rules/limits';
import { pictures } from './schema';
import type { Db } from '../../db/types';
import { invalid, Refusal } from '../../refusal';
import { pictureAddress, type PictureRef } from './picture-url';

export type Picture = Pick<typeof pictures.$inferSelect, 'large' | 'small'>;

const LARGE_PIXELS = 1600;
const SMALL_PIXELS = 512;
const UPLOAD_MAX_MEGAPIXELS = 50;
const UPLOAD_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];

function refuseAsUnreadable(): never {
  throw invalid({ base64: 'invalid' }, 'This is not a whole JPEG, PNG, WebP, AVIF, GIF or TIFF picture');
}

/** Turns an upload upright and shrinks it. Metadata, such as where a photograph was taken, is left behind. */
export async function resizePicture(upload: Buffer): Promise<Picture> {
  if (upload.length === 0) refuseAsUnreadable();
  if (upload.length > PICTURE_MAX_MEGABYTES * 1024 * 1024) {
    throw new Refusal('too_large', `A picture may take ${PICTURE_MAX_MEGABYTES} MB at most`);
  }
  // Loaded on first use: most servers never resize a picture.
  const { default: sharp } = await import('sharp');
  const picture = sharp(upload, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await picture.metadata().catch(refuseAsUnreadable);
  if (!UPLOAD_FORMATS.includes(format)) refuseAsUnreadable();
  if (width * height > UPLOAD_MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('too_large', `A picture may have ${UPLOAD_MAX_MEGAPIXELS} megapixels at most`);
  }
  const within = (pixels: number): Promise<Buffer> =>
    picture
      .clone()
      .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer()
      .catch(refuseAsUnreadable);
  const [large, small] = await Promise.all([
    within(LARGE_PIXELS),
    Math.max(width, height) > SMALL_PIXELS ? within(SMALL_PIXELS) : null,
  ]);
  return { large, small };
}

function hashOf(picture: Picture): string {
  return createHash('sha256').update(picture.large).digest('hex').slice(0, 32);
}

/** Where a picture is served once it is stored. */
export function pictureUrl(picture: Picture): string {
  return pictureAddress({ hash: hashOf(picture), small: false });
}

export async function storePictures(db: Db, resized: Picture[], keptUntil: Date | null): Promise<void> {
  const rows = resized.map((picture) => ({ hash: hashOf(picture), ...picture, keptUntil }));
  await db.insert(pictures).values(rows).onConflictDoUpdate({ target: pictures.hash, set: { keptUntil } });
}

export async function readPicture(db: Db, { hash, small }: PictureRef): Promise<Uint8Array | undefined> {
  const content = small ? sql<Uint8Array>`coalesce(${pictures.small}, ${pictures.large})` : pictures.large;
  const [row] = await db.select({ content }).from(pictures).where(eq(pictures.hash, hash));
  return row?.content;
}

/** Those that are stored. They cannot be removed until the transaction ends. */
export async function storedHashes(tx: Db, hashes: string[]): Promise<Set<string>> {
  if (hashes.length === 0) return new Set();
  const rows = await tx
    .select({ hash: pictures.hash })
    .from(pictures)
    .where(inArray(pictures.hash, hashes))
    .for('key share');
  return new Set(rows.map(({ hash }) => hash));
}
