import { and, desc, eq, gte, inArray, lt, sum } from 'drizzle-orm';
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { WalletTotals, WalletTxn } from '../../../core/contract/wallet';
import { formatCents } from '../../../core/rules/money';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/types';
import { stores } from '../../modules/catalogue/schema';
import { orders } from '../../modules/orders/schema';
import { readWallet } from '../../modules/wallet/ledger';
import { walletCredits, walletEntries } from '../../modules/wallet/schema';

/** The first page and its balance come from one read, so they always agree. */
export async function listEntries(
  db: Db,
  userId: string,
  query: PageQuery,
): Promise<Page<WalletTxn> & { balance: string }> {
  const before = readCursor(query.cursor, z.int32());
  const rows = await db
    .select({ entry: walletEntries, orderNumber: orders.number, storeName: stores.name, source: walletCredits.source })
    .from(walletEntries)
    .leftJoin(orders, eq(orders.id, walletEntries.orderId))
    .leftJoin(stores, eq(stores.id, walletEntries.storeId))
    .leftJoin(walletCredits, eq(walletCredits.id, walletEntries.id))
    .where(and(eq(walletEntries.userId, userId), before === undefined ? undefined : lt(walletEntries.position, before)))
    .orderBy(desc(walletEntries.position))
    .limit(query.limit + 1);
  const page = toPage(rows, query.limit, (last) => last.entry.position);
  const items = page.items.map(({ entry, orderNumber, storeName, source }): WalletTxn => ({
    ...entry,
    amount: formatCents(entry.amountCents),
    orderNumber: orderNumber === null ? null : String(orderNumber),
    storeName,
    source: source ?? (entry.type === 'topup' ? 'card' : null),
    at: entry.at.toISOString(),
  }));
  const newest = before === undefined ? rows[0]?.entry : await readWallet(db, userId);
  return { items, nextCursor: page.nextCursor, balance: formatCents(newest?.balanceCents ?? 0) };
}

/** Top-ups from `from` until before `to`, less what was taken back in that time, and what all wallets hold now. */
export async function sumWallets(db: Db, from: Date, to: Date): Promise<WalletTotals> {
  const cents = sum(walletEntries.amountCents).mapWith(Number);
  const bySource = await db
    .select({ source: walletCredits.source, cents })
    .from(walletEntries)
    .leftJoin(walletCredits, eq(walletCredits.id, walletEntries.id))
    .where(
      and(inArray(walletEntries.type, ['topup', 'correction']), gte(walletEntries.at, from), lt(walletEntries.at, to)),
    )
    .groupBy(walletCredits.source);
  const [held] = await db.select({ cents }).from(walletEntries);
  const sumOf = (source: string | null): string =>
    formatCents(bySource.find((row) => row.source === source)?.cents ?? 0);
  return {
    topUps: { card: sumOf(null), bank: sumOf('bank'), till: sumOf('till') },
    wallets: formatCents(held?.cents ?? 0),
  };
}
