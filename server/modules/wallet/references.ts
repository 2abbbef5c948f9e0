import { randomInt } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { makeWalletReference, WALLET_REFERENCE_DIGITS } from '../../../core/rules/wallet-reference';
import type { Db } from '../../db/types';
import { wallets } from './schema';

type WalletRow = typeof wallets.$inferSelect;

export async function findWalletDetails(db: Db, userId: string): Promise<WalletRow | undefined> {
  const [wallet] = await db.select().from(wallets).where(eq(wallets.userId, userId));
  return wallet;
}

/** A reference is made when it is first needed. The caller holds the shopper's lock. */
export async function ensureReference(tx: Db, userId: string): Promise<string> {
  for (;;) {
    const known = await findWalletDetails(tx, userId);
    if (known) return known.reference;
    // No leading zero, since some banks drop those.
    const digits = String(randomInt(10 ** (WALLET_REFERENCE_DIGITS - 1), 10 ** WALLET_REFERENCE_DIGITS));
    await tx
      .insert(wallets)
      .values({ userId, reference: makeWalletReference(digits) })
      .onConflictDoNothing();
  }
}

/** The shopper's id for each of these references that names one. */
export async function findReferenceOwners(db: Db, references: string[]): Promise<Map<string, string>> {
  const rows = await db
    .select()
    .from(wallets)
    .where(sql`${wallets.reference} = any(${sql.param(references)})`);
  return new Map(rows.map(({ reference, userId }) => [reference, userId]));
}

/** The caller holds the shopper's lock. */
export async function setPayoutIban(tx: Db, userId: string, payoutIban: string | null): Promise<void> {
  if (payoutIban) await ensureReference(tx, userId);
  await tx.update(wallets).set({ payoutIban }).where(eq(wallets.userId, userId));
}
