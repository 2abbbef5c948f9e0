import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { SupportTicket } from '../../../core/contract/support';
import { readCursor, toPage } from '../../db/paging';
import { supportTickets as tickets } from './schema';
import type { Db } from '../../db/types';
import { found } from '../../refusal';

type Row = typeof tickets.$inferSelect;
type NewTicket = Pick<
  typeof tickets.$inferInsert,
  'userId' | 'orderId' | 'storeId' | 'subject' | 'message' | 'createdAt'
>;

function toTicket({ position, createdAt, ...ticket }: Row): SupportTicket {
  return { ...ticket, createdAt: createdAt.toISOString() };
}

export async function addTicket(tx: Db, ticket: NewTicket): Promise<SupportTicket> {
  const [row] = await tx.insert(tickets).values(ticket).returning();
  return toTicket(row!);
}

export async function listTickets(
  db: Db,
  {
    userId,
    storeIds,
    status,
    cursor,
    limit,
  }: PageQuery & { storeIds?: string[] } & Partial<Pick<Row, 'userId' | 'status'>>,
): Promise<Page<SupportTicket>> {
  const before = readCursor(cursor, z.int());
  const rows = await db
    .select()
    .from(tickets)
    .where(
      and(
        userId === undefined ? undefined : eq(tickets.userId, userId),
        storeIds && inArray(tickets.storeId, storeIds),
        status && eq(tickets.status, status),
        before === undefined ? undefined : lt(tickets.position, before),
      ),
    )
    .orderBy(desc(tickets.position))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, (last) => last.position);
  return { items: items.map(toTicket), nextCursor };
}

export async function readTicket(db: Db, id: string): Promise<SupportTicket> {
  const [row] = await db.select().from(tickets).where(eq(tickets.id, id));
  return toTicket(found(row, 'ticket'));
}

export async function changeTicket(
  db: Db,
  id: string,
  changes: { status: Row['status']; answer?: string },
): Promise<SupportTicket> {
  const [row] = await db.update(tickets).set(changes).where(eq(tickets.id, id)).returning();
  return toTicket(found(row, 'ticket'));
}

export function countTickets(db: Db, userId: string): Promise<number> {
  return db.$count(tickets, eq(tickets.userId, userId));
}
