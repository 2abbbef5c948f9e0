import { and, eq, sql } from 'drizzle-orm';
import type { Address } from '../../../core/contract/addresses';
import type { Basket } from '../../../core/contract/orders';
import { batchedRead } from '../../db/batched-read';
import { idList, perDatabase } from '../../db/prepared';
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

interface PlaceIds {
  userId: string;
  storeId: string;
  addressId: string | null;
}

const storesAndAddresses = perDatabase((db) =>
  db
    .select({ storeVersion: sql<string | null>`${rowVersion(stores)}`, address: addresses })
    .from(
      sql`unnest(${idList('userIds')}, ${idList('storeIds')}, ${idList('addressIds')})
        with ordinality as basket(user_id, store_id, address_id, position)`,
    )
    .leftJoin(stores, eq(stores.id, sql`basket.store_id`))
    .leftJoin(addresses, and(eq(addresses.id, sql`basket.address_id`), eq(addresses.userId, sql`basket.user_id`)))
    .orderBy(sql`basket.position`)
    .prepare('basket_places'),
);

const readStoreAndAddress = batchedRead((db, baskets: PlaceIds[]) =>
  storesAndAddresses(db).execute({
    userIds: baskets.map(({ userId }) => userId),
    storeIds: baskets.map(({ storeId }) => storeId),
    addressIds: baskets.map(({ addressId }) => addressId),
  }),
);

/** A basket's store and address in one statement. The address is null unless it is this shopper's. */
export async function readPlaces(db: Db, userId: string, { storeId, addressId }: Basket): Promise<Places> {
  const { storeVersion, address } = await readStoreAndAddress(db, { userId, storeId, addressId: addressId ?? null });
  return { store: await storeAtVersion(db, storeId, found(storeVersion ?? undefined, 'store')), address };
}
