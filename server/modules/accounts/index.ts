import { and, asc, eq, gt, inArray, isNotNull, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { PAGE_MAX_SIZE } from '../../../core/rules/limits';
import { perDatabase, placeholders, type Prepared } from '../../db/prepared';
import { profiles } from './schema';
import type { Db } from '../../db/types';
import { Refusal } from '../../refusal';
import { foldText } from '../../text/fold-text';
import { foldedWords, hasInName } from './name-search';

type ProfileRow = typeof profiles.$inferSelect;
export type Shopper = ProfileRow & { email: string; passwordHash: string };
type NewShopper = Pick<Shopper, 'email' | 'name' | 'passwordHash' | 'language' | 'createdAt'>;
type ShopperChanges = Partial<Omit<Shopper, 'id' | 'foldedName' | 'createdAt' | 'deletedAt'>>;

const BATCH_SIZE = 100;
const UNIQUE_VIOLATION = '23505';

/** A shopper who is not deleted always has an e-mail address and a password. */
export function isLive(row: ProfileRow | undefined): row is Shopper {
  return row !== undefined && row.deletedAt === null;
}

export function requireLive(row: ProfileRow | undefined): Shopper {
  if (!isLive(row)) throw new Refusal('not_signed_in', 'This account has been deleted');
  return row;
}

function profileBy(key: 'id' | 'email', { lock }: { lock: boolean }): Prepared<ProfileRow> {
  return perDatabase((db) => {
    const query = db
      .select()
      .from(profiles)
      .where(eq(profiles[key], sql.placeholder(key)));
    return lock ? query.for('update').prepare(`lock_profile_by_${key}`) : query.prepare(`profile_by_${key}`);
  });
}

const readById = profileBy('id', { lock: false });
const lockById = profileBy('id', { lock: true });
const readByEmail = profileBy('email', { lock: false });
const lockByEmail = profileBy('email', { lock: true });
const insertProfile = perDatabase((db) =>
  db
    .insert(profiles)
    .values(placeholders('email', 'name', 'foldedName', 'passwordHash', 'language', 'createdAt'))
    .onConflictDoNothing()
    .returning()
    .prepare('insert_profile'),
);

/** For jobs, which also finish the business of deleted shoppers. Undefined once the row has been purged. */
export async function lockShopperEvenIfDeleted(tx: Db, userId: string): Promise<ProfileRow | undefined> {
  const [row] = await lockById(tx).execute({ id: userId });
  return row;
}

/** The first step of every transaction that moves a shopper's money or stores their data, and of their deletion. */
export async function lockShopper(tx: Db, userId: string): Promise<Shopper> {
  return requireLive(await lockShopperEvenIfDeleted(tx, userId));
}

/** Locks those that are not deleted. It goes in order of id, so that two callers cannot deadlock. */
export async function lockShoppers(tx: Db, userIds: string[]): Promise<Map<string, Shopper>> {
  const rows = await tx.select().from(profiles).where(inArray(profiles.id, userIds)).orderBy(profiles.id).for('update');
  return new Map(rows.filter(isLive).map((shopper) => [shopper.id, shopper]));
}

export async function lockShopperByEmail(tx: Db, email: string): Promise<Shopper | undefined> {
  const [row] = await lockByEmail(tx).execute({ email });
  return isLive(row) ? row : undefined;
}

export async function findShopper(db: Db, userId: string): Promise<Shopper | undefined> {
  const [row] = await readById(db).execute({ id: userId });
  return isLive(row) ? row : undefined;
}

export async function readShopper(db: Db, userId: string): Promise<Shopper> {
  return requireLive(await findShopper(db, userId));
}

export async function isDeleted(db: Db, userId: string): Promise<boolean> {
  const [row] = await db.select().from(profiles).where(eq(profiles.id, userId));
  return row !== undefined && !isLive(row);
}

export async function findShopperByEmail(db: Db, email: string): Promise<Shopper | undefined> {
  const [row] = await readByEmail(db).execute({ email });
  return isLive(row) ? row : undefined;
}

/** Every word must be in the name, in any order, since letters are signed "Bakker, Ann" too. */
export async function findShoppersByName(db: Db, name: string): Promise<Shopper[]> {
  const words = foldedWords(name);
  if (words.length === 0) return [];
  const rows = await db
    .select()
    .from(profiles)
    .where(hasInName(words))
    .orderBy(asc(profiles.name))
    .limit(PAGE_MAX_SIZE);
  return rows.filter(isLive);
}

/** Undefined when the e-mail address is taken. */
export async function createShopper(db: Db, shopper: NewShopper): Promise<Shopper | undefined> {
  const [row] = await insertProfile(db).execute({ foldedName: foldText(shopper.name), ...shopper });
  return isLive(row) ? row : undefined;
}

export async function updateShopper(db: Db, userId: string, changes: ShopperChanges): Promise<Shopper> {
  if (Object.values(changes).every((value) => value === undefined)) return readShopper(db, userId);
  const isTheirs = and(eq(profiles.id, userId), isNull(profiles.deletedAt));
  const foldedName = changes.name && foldText(changes.name);
  const [row] = await db
    .update(profiles)
    .set({ ...changes, foldedName })
    .where(isTheirs)
    .returning();
  return requireLive(row);
}

/** Undefined when the e-mail address is taken. The transaction has then failed, and must be rolled back. */
export async function moveToEmail(tx: Db, userId: string, email: string): Promise<Shopper | undefined> {
  return updateShopper(tx, userId, { email }).catch((error: Error) => {
    if ((error.cause as { code?: string } | undefined)?.code !== UNIQUE_VIOLATION) throw error;
    return undefined;
  });
}

export async function markDeleted(tx: Db, userId: string, now: Date): Promise<void> {
  await tx.update(profiles).set({ deletedAt: now }).where(eq(profiles.id, userId));
}

export function awaitingDeletion(db: Db): AsyncGenerator<string> {
  return idsWhere(db, isNotNull(profiles.deletionRequestedAt));
}

export function deletedBefore(db: Db, moment: Date): AsyncGenerator<string> {
  return idsWhere(db, lte(profiles.deletedAt, moment));
}

export async function listDeletedIds(db: Db): Promise<string[]> {
  const rows = await db.select({ id: profiles.id }).from(profiles).where(isNotNull(profiles.deletedAt));
  return rows.map(({ id }) => id);
}

async function* idsWhere(db: Db, condition: SQL): AsyncGenerator<string> {
  let after: string | undefined;
  do {
    const rows = await db
      .select({ id: profiles.id })
      .from(profiles)
      .where(and(condition, after === undefined ? undefined : gt(profiles.id, after)))
      .orderBy(asc(profiles.id))
      .limit(BATCH_SIZE);
    yield* rows.map(({ id }) => id);
    after = rows[BATCH_SIZE - 1]?.id;
  } while (after);
}

export async function purgeShopper(tx: Db, userId: string): Promise<void> {
  await tx.delete(profiles).where(eq(profiles.id, userId));
}
