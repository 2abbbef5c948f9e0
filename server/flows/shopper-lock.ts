import type { Context } from '../context';
import type { Db } from '../db/types';
import { lockShopper, type Shopper } from '../modules/accounts';

/** Runs `work` in a transaction that holds the shopper's lock, so it cannot overlap their payments or their deletion. */
export function withShopperLock<Result>(
  { db }: Context,
  userId: string,
  work: (tx: Db, shopper: Shopper) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => work(tx, await lockShopper(tx, userId)));
}
