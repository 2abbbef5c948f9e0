import { eq } from 'drizzle-orm';
import type { StaffStoreInput } from '../../../core/contract/staff-catalogue';
import { toCents } from '../../../core/rules/money';
import { stores } from './schema';
import type { Db } from '../../db/types';
import { foldText, placeKey } from '../../text/fold-text';
import { found, invalid } from '../../refusal';
import { type StoreRecord, toStoreRecord } from './stores';

function checkTimeZone(timeZone: string): void {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    throw invalid({ timeZone: 'invalid' }, 'timeZone: expected an IANA name such as Europe/Amsterdam');
  }
}

function toColumns(store: StaffStoreInput): typeof stores.$inferInsert {
  checkTimeZone(store.timeZone);
  return {
    ...store,
    slots: store.slots ?? {},
    closedDates: [...new Set(store.closedDates)].sort(),
    baseFeeCents: toCents(store.baseFee),
    perKmFeeCents: toCents(store.perKmFee),
    unpaidLimitCents: store.unpaidLimit ? toCents(store.unpaidLimit) : undefined,
    orderLimitCents: store.orderLimit ? toCents(store.orderLimit) : undefined,
    nameKey: foldText(store.name),
    cityKey: placeKey(store.city),
    postcodeKey: placeKey(store.postcode),
  };
}

/** Makes changes to one store take turns. Orders are not held up: they only refer to the row. */
export async function lockStore(tx: Db, id: string): Promise<StoreRecord> {
  const [row] = await tx.select().from(stores).where(eq(stores.id, id)).for('no key update');
  return toStoreRecord(found(row, 'store'));
}

export async function createStore(db: Db, store: StaffStoreInput): Promise<StoreRecord> {
  const [row] = await db.insert(stores).values(toColumns(store)).returning();
  return toStoreRecord(found(row, 'store'));
}

export function changeStore(db: Db, id: string, changes: Partial<StaffStoreInput>): Promise<StoreRecord> {
  return db.transaction(async (tx) => {
    const columns = toColumns({ ...(await lockStore(tx, id)), ...changes });
    const [row] = await tx.update(stores).set(columns).where(eq(stores.id, id)).returning();
    return toStoreRecord(found(row, 'store'));
  });
}
