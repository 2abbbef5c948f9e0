import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import type { Reply } from '../../../core/contract';
import type { PageQuery } from '../../../core/contract/common';
import { formatCents } from '../../../core/rules/money';
import { claimDue } from '../../db/due';
import { readCursor, toPage } from '../../db/paging';
import { charges, debts } from './schema';
import type { Db } from '../../db/types';
import type { Charge } from './charges';

export type Debt = typeof debts.$inferSelect;

const isOwed = isNotNull(debts.dueAt);

/** Books money to go back to the card behind a charge. */
export async function owe(tx: Db, kind: Debt['kind'], charge: Charge, amountCents: number, now: Date): Promise<void> {
  await tx
    .insert(debts)
    .values({ kind, userId: charge.userId, chargeId: charge.id, amountCents, createdAt: now, dueAt: now });
}

export function claimDebts(db: Db, now: Date): Promise<Debt[]> {
  return claimDue(db, debts, now);
}

export async function markDebtPaid(tx: Db, id: string, now: Date): Promise<boolean> {
  const paid = await tx
    .update(debts)
    .set({ paidAt: now, dueAt: null })
    .where(and(eq(debts.id, id), isOwed))
    .returning();
  return paid.length > 0;
}

export async function cardsOwedMoney(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ cardId: charges.cardId })
    .from(debts)
    .innerJoin(charges, eq(charges.id, debts.chargeId))
    .where(and(eq(debts.userId, userId), isOwed));
  return rows.map((row) => row.cardId);
}

export function describeDebt(debt: Debt): Reply<'GET /staff/payouts'>['items'][number] {
  const { id, kind, amountCents, tries, createdAt } = debt;
  return { reference: id, kind, amount: formatCents(amountCents), tries, createdAt: createdAt.toISOString() };
}

export async function listOwed(db: Db, query: PageQuery): Promise<Reply<'GET /staff/payouts'>> {
  const rows = await db
    .select()
    .from(debts)
    .where(and(isOwed, gt(debts.position, readCursor(query.cursor, z.int()) ?? 0)))
    .orderBy(debts.position)
    .limit(query.limit + 1);
  const { items, nextCursor } = toPage(rows, query.limit, (last) => last.position);
  return { items: items.map(describeDebt), nextCursor };
}

export function listDebts(db: Db, userId: string): Promise<Debt[]> {
  return db.select().from(debts).where(eq(debts.userId, userId)).orderBy(debts.position);
}

export async function purgeDebts(tx: Db, userId: string): Promise<void> {
  await tx.delete(debts).where(eq(debts.userId, userId));
}
