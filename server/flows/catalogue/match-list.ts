import type { ListMatch } from '../../../core/contract/catalogue';
import { LIST_MAX_ENTRIES, readShoppingList } from '../../../core/rules/shopping-list';
import type { Db } from '../../db/types';
import { matchEntries } from '../../modules/catalogue/search/match-list';
import { findStore } from '../../modules/catalogue/stores';
import { readUsualQuantities } from '../../modules/orders/bought-products';
import { found, invalid } from '../../refusal';

/** Turns a pasted shopping list into a store's products. `userId` is missing for a guest. */
export async function matchList(db: Db, storeId: string, text: string, userId?: string): Promise<ListMatch[]> {
  const entries = readShoppingList(text);
  if (entries.length > LIST_MAX_ENTRIES) {
    throw invalid({ text: 'too_long' }, `text: a list has at most ${LIST_MAX_ENTRIES} entries`);
  }
  found(await findStore(db, storeId), 'store');
  const boughtIds = userId ? [...(await readUsualQuantities(db, userId, storeId)).keys()] : [];
  return matchEntries(db, storeId, entries, boughtIds);
}
