import { isNull } from 'drizzle-orm';
import { OperatorError } from '../config/operator-error';
import { installation } from './schema';
import type { Db } from './types';

/** Amounts are stored as bare cents, so the first start fixes the currency. Another would relabel every balance. */
export async function requireCurrency(db: Db, currency: string): Promise<void> {
  await db.update(installation).set({ currency }).where(isNull(installation.currency));
  const stored = (await db.select().from(installation))[0]!.currency;
  if (stored === currency) return;
  throw new OperatorError(
    `This shop's prices and balances are in ${stored}, but CURRENCY is ${currency}. Set CURRENCY=${stored}, or start a new shop with another DATABASE_URL or DATA_DIR.`,
  );
}
