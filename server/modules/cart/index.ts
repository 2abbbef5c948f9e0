import { and, desc, eq, notInArray } from 'drizzle-orm';
import type { CartLine } from '../../../core/rules/cart';
import { insertRows } from '../../db/bulk';
import { cartDevices, cartItems } from './schema';
import type { Db } from '../../db/types';

export type StoredCartLine = CartLine & { priceSnapshotCents: number };

const DEVICES_REMEMBERED = 50;

/** Oldest line first. */
export function readCart(db: Db, userId: string): Promise<StoredCartLine[]> {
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
export async function writeCart(tx: Db, userId: string, lines: StoredCartLine[]): Promise<void> {
  await tx.delete(cartItems).where(eq(cartItems.userId, userId));
  const rows = lines.map((line, position) => ({ ...line, userId, position }));
  if (rows.length > 0) await tx.execute(insertRows(cartItems, rows));
}

function isDevice(userId: string, deviceId: string): ReturnType<typeof and> {
  return and(eq(cartDevices.userId, userId), eq(cartDevices.deviceId, deviceId));
}

/** The number of the last edit applied from a device, or 0. */
export async function lastSeqOf(db: Db, userId: string, deviceId: string): Promise<number> {
  const [device] = await db
    .select({ lastSeq: cartDevices.lastSeq })
    .from(cartDevices)
    .where(isDevice(userId, deviceId));
  return device?.lastSeq ?? 0;
}

/** Notes that a device's edits up to `lastSeq` are applied. Hold the shopper's lock. */
export async function advanceDevice(tx: Db, device: typeof cartDevices.$inferInsert): Promise<void> {
  const [known] = await tx.update(cartDevices).set(device).where(isDevice(device.userId, device.deviceId)).returning();
  if (known) return;
  const ofShopper = eq(cartDevices.userId, device.userId);
  const recent = tx
    .select({ deviceId: cartDevices.deviceId })
    .from(cartDevices)
    .where(ofShopper)
    .orderBy(desc(cartDevices.syncedAt))
    .limit(DEVICES_REMEMBERED - 1);
  await tx.delete(cartDevices).where(and(ofShopper, notInArray(cartDevices.deviceId, recent)));
  await tx.insert(cartDevices).values(device);
}
