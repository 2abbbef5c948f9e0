import { and, desc, eq, gt, type SQL } from 'drizzle-orm';
import type { MarkKind } from '../../../core/contract/product-marks';
import { PRODUCT_MARKS_MAX } from '../../../core/rules/limits';
import type { Db } from '../../db/types';
import { Refusal } from '../../refusal';
import { productMarks } from './schema';

export interface Mark {
  userId: string;
  kind: MarkKind;
  productId: string;
}

const isAlert = eq(productMarks.kind, 'stockAlert');

function ofShopper(userId: string, kind: MarkKind): SQL | undefined {
  return and(eq(productMarks.userId, userId), eq(productMarks.kind, kind));
}

/** Newest first. */
export async function markedProductIds(db: Db, userId: string, kind: MarkKind): Promise<string[]> {
  const rows = await db
    .select({ id: productMarks.productId })
    .from(productMarks)
    .where(ofShopper(userId, kind))
    .orderBy(desc(productMarks.createdAt), productMarks.productId);
  return rows.map(({ id }) => id);
}

/** Hold the shopper's lock. */
export async function addMark(tx: Db, mark: Mark, now: Date): Promise<void> {
  await tx
    .insert(productMarks)
    .values({ ...mark, createdAt: now })
    .onConflictDoNothing();
  if ((await tx.$count(productMarks, ofShopper(mark.userId, mark.kind))) > PRODUCT_MARKS_MAX) {
    throw new Refusal('limit_reached', `At most ${PRODUCT_MARKS_MAX} products`, { max: PRODUCT_MARKS_MAX });
  }
}

/** Says whether there was one. */
export async function removeMark(db: Db, { userId, kind, productId }: Mark): Promise<boolean> {
  const removed = await db
    .delete(productMarks)
    .where(and(ofShopper(userId, kind), eq(productMarks.productId, productId)))
    .returning();
  return removed.length > 0;
}

/** Products that someone has an alert for, in the order of their ids. */
export async function awaitedProductIds(db: Db, after: string | undefined, limit: number): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: productMarks.productId })
    .from(productMarks)
    .where(and(isAlert, after ? gt(productMarks.productId, after) : undefined))
    .orderBy(productMarks.productId)
    .limit(limit);
  return rows.map(({ id }) => id);
}

export function alertsFor(db: Db, productId: string): Promise<Mark[]> {
  return db
    .select()
    .from(productMarks)
    .where(and(isAlert, eq(productMarks.productId, productId)))
    .orderBy(productMarks.createdAt);
}
