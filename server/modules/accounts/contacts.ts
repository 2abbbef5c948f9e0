import { inArray, sql } from 'drizzle-orm';
import type { StaffOrder } from '../../../core/contract/staff-orders';
import { perDatabase } from '../../db/prepared';
import type { Db } from '../../db/types';
import { profiles } from './schema';

/** How staff can reach each of these shoppers. Null for one who has been deleted. */
export async function readContacts(db: Db, userIds: string[]): Promise<Map<string, StaffOrder['shopper']>> {
  const rows = await db
    .select({ id: profiles.id, name: profiles.name, email: profiles.email, phone: profiles.phone })
    .from(profiles)
    .where(inArray(profiles.id, userIds));
  return new Map(rows.map(({ id, name, email, phone }) => [id, email === null ? null : { name, email, phone }]));
}

const names = perDatabase((db) =>
  db
    .select({ id: profiles.id, name: profiles.name })
    .from(profiles)
    .where(sql`${profiles.id} = any(${sql.placeholder('userIds')}::uuid[])`)
    .prepare('shopper_names'),
);

export async function readNames(db: Db, userIds: string[]): Promise<Map<string, string>> {
  return new Map((await names(db).execute({ userIds })).map(({ id, name }) => [id, name]));
}
