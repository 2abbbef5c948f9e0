import { sql } from 'drizzle-orm';
import type { Db } from '../../db/types';

/** Those of `addresses` that a line of any order shows. It reads every order, so it is for jobs only. */
export async function thumbnailsInOrders(db: Db, addresses: string[]): Promise<Set<string>> {
  const address = sql<string>`line->>'thumbnailUrl'`;
  const rows = await db
    .selectDistinct({ address })
    .from(sql`orders, jsonb_array_elements(lines) line`)
    .where(sql`${address} in (select unnest(${sql.param(addresses)}::text[]))`);
  return new Set(rows.map((row) => row.address));
}
