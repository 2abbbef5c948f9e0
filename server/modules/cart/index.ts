import { and, desc, eq, notInArray, sql } from 'drizzle-orm';
import type { CartLine } from '../../../core/rules/cart';
import { insertRows } from '../../db/bulk';
import { cartDevices, cartItems } from './schema';
import type { Db } from '../../db/types';

export type StoredLine = CartLine & { priceSnapshotCents: number };

const DEVICES_REMEMBERED = 50;

/** Oldest line first. */
export function readCart(db: Db, userId: string): Promise<StoredLine[]> {
  const { productId, storeId, qty, priceSnapshotCents } = cartItems;
  return db
    .select({ productId, storeId, qty, priceSnapshotCents })
    .from(cartItems)
    .where(eq(cartItems.userId, userId))
    .orderBy(cartItems.position)
    .prepare('read_cart')
    .execute();
}

/** Hold the shopper's lock. */
export async function writeCart(tx: Db, userId: string, lines: StoredLine[]): Promise<void> {
  await tx.delete(cartItems).where(eq(cartItems.userId, userId));
  const rows = lines.map((line, position) => ({ ...line, userId, position }));
  if (rows.length > 0) await tx.execute(insertRows(cartItems, rows));
}

/** Notes that a device's edits up to `lastSeq` are applied, and gives the number noted before. Hold the shopper's lock. */
export async function advanceDevice(
  tx: Db,
  device: { userId: string; deviceId: string; lastSeq: number; syncedAt: Date },
): Promise<number> {
  const ofShopper = eq(cartDevices.userId, device.userId);
  const [known] = await tx
    .select({ lastSeq: cartDevices.lastSeq })
    .from(cartDevices)
    .where(and(ofShopper, eq(cartDevices.deviceId, device.deviceId)));
  if (!known) {
    const recent = tx
      .select({ deviceId: cartDevices.deviceId })
      .from(cartDevices)
      .where(ofShopper)
      .orderBy(desc(cartDevices.syncedAt))
      .limit(DEVICES_REMEMBERED - 1);
    await tx.delete(cartDevices).where(and(ofShopper, notInArray(cartDevices.deviceId, recent)));
  }
  await tx
    .insert(cartDevices)
    .values(device)
    .onConflictDoUpdate({
      target: [cartDevices.userId, cartDevices.deviceId],
      set: { lastSeq: sql`greatest(${cartDevices.lastSeq}, excluded.last_seq)`, syncedAt: device.syncedAt },
    });
  return known?.lastSeq ?? 0;
}
