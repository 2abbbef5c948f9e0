import { and, eq, sql } from 'drizzle-orm';
import type { Address } from '../../../core/contract/addresses';
import type { Basket } from '../../../core/contract/orders';
import { perDatabase } from '../../db/prepared';
import type { Db } from '../../db/types';
import { rowVersion } from '../../db/version-cache';
import { found } from '../../refusal';
import { addresses } from '../../modules/addresses/schema';
import { stores } from '../../modules/catalogue/schema';
import { storeAtVersion, type StoreRecord } from '../../modules/catalogue/stores';

export interface Places {
  store: StoreRecord;
  address: Address | null;
}

const { placeholder } = sql;

const storeAndAddress = perDatabase((db) =>
  db
    .select({ storeVersion: rowVersion(stores), address: addresses })
    .from(stores)
    .leftJoin(addresses, and(eq(addresses.id, placeholder('addressId')), eq(addresses.userId, placeholder('userId'))))
    .where(eq(stores.id, placeholder('storeId')))
    .prepare('basket_places'),
);

/** A basket's store and address in one statement. The address is null unless it is this shopper's. */
export async function readPlaces(db: Db, userId: string, { storeId, addressId }: Basket): Promise<Places> {
  const [places] = await storeAndAddress(db).execute({ userId, storeId, addressId: addressId ?? null });
  const { storeVersion, address } = found(places, 'store');
  return { store: await storeAtVersion(db, storeId, storeVersion), address };
}
