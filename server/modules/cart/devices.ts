import { eq } from 'drizzle-orm';
import { cartDevices } from '../../db/schema/cart';
import type { Db } from '../../db/types';

export function listCartDevices(db: Db, userId: string): Promise<{ deviceId: string; syncedAt: Date }[]> {
  const { deviceId, syncedAt } = cartDevices;
  return db.select({ deviceId, syncedAt }).from(cartDevices).where(eq(cartDevices.userId, userId));
}
