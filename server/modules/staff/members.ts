import { and, eq, getTableColumns, gt, lte, sql } from 'drizzle-orm';
import type { Member } from '../../../core/contract/staff';
import { secondsAfter } from '../../adapters/clock';
import { keyedHash } from '../../config/secrets';
import type { Context } from '../../context';
import { perDatabase } from '../../db/prepared';
import type { Db } from '../../db/types';
import { found, Refusal } from '../../refusal';
import { staffMembers as members, staffSignIns as signIns } from './schema';

type NewMember = Omit<typeof members.$inferInsert, 'id'>;

export const STAFF_SIGN_IN_SECONDS = 30 * 86_400;

export async function insertMember(db: Db, member: NewMember): Promise<Member> {
  const [added] = await db.insert(members).values(member).onConflictDoNothing().returning();
  if (!added) throw new Refusal('member_exists', 'A member already has this e-mail address');
  return added;
}

export async function updateMember(db: Db, id: string, changes: Partial<NewMember>): Promise<Member> {
  // The id is set too, because Drizzle refuses an update with no columns.
  const [changed] = await db
    .update(members)
    .set({ ...changes, id })
    .where(eq(members.id, id))
    .returning();
  return found(changed, 'member');
}

/** Their sign-ins go with them. */
export async function deleteMember(db: Db, id: string): Promise<void> {
  await db.delete(members).where(eq(members.id, id));
}

export function listMembers(db: Db): Promise<Member[]> {
  return db.select().from(members).orderBy(members.name, members.email);
}

export async function readMember(db: Db, id: string): Promise<Member> {
  const [member] = await db.select().from(members).where(eq(members.id, id));
  return found(member, 'member');
}

export async function findMemberByEmail(db: Db, email: string): Promise<Member | undefined> {
  const [member] = await db.select().from(members).where(eq(members.email, email));
  return member;
}

const hashOf = (ctx: Context, token: string): string => keyedHash(ctx, 'staff-sign-in', token);

const memberByToken = perDatabase((db) =>
  db
    .select(getTableColumns(members))
    .from(signIns)
    .innerJoin(members, eq(members.id, signIns.memberId))
    .where(and(eq(signIns.tokenHash, sql.placeholder('tokenHash')), gt(signIns.expiresAt, sql.placeholder('now'))))
    .prepare('member_by_token'),
);

export async function findMemberByToken(ctx: Context, token: string): Promise<Member | undefined> {
  const [member] = await memberByToken(ctx.db).execute({ tokenHash: hashOf(ctx, token), now: ctx.clock.now() });
  return member;
}

export async function startStaffSignIn(db: Db, ctx: Context, memberId: string, token: string): Promise<void> {
  const expiresAt = secondsAfter(ctx.clock.now(), STAFF_SIGN_IN_SECONDS);
  await db.insert(signIns).values({ tokenHash: hashOf(ctx, token), memberId, expiresAt });
}

export async function endStaffSignIn(ctx: Context, token: string): Promise<void> {
  await ctx.db.delete(signIns).where(eq(signIns.tokenHash, hashOf(ctx, token)));
}

export async function purgeStaffSignIns(db: Db, now: Date): Promise<void> {
  await db.delete(signIns).where(lte(signIns.expiresAt, now));
}
