import pLimit from 'p-limit';
import { formatCents } from '../../../core/rules/money';
import type { Context } from '../../context';
import { type PresentColumn, readPersonalData } from '../../db/personal-data';
import type { Db } from '../../db/types';
import { readShopper } from '../../modules/accounts';
import { readProducts } from '../../modules/catalogue/product-lists';
import { spendLimits } from '../../modules/limits';
import { readWallet } from '../../modules/wallet/ledger';
import { DATA_RULES, personOf } from './data-rules';

type Row = Record<string, unknown>;

const EXPORTS_AN_HOUR = { name: 'exports', max: 10, windowSeconds: 3600 };
/** An export holds a database connection, and a whole history in memory. */
const oneAtATime = pLimit(1);

/** `totalCents: 400` becomes `total: "4.00"`, as in every other reply. */
const withDecimalMoney: PresentColumn = (name) =>
  name.endsWith('Cents')
    ? { name: name.replace(/Cents$/, ''), show: (cents) => (cents === null ? null : formatCents(cents as number)) }
    : { name };

/** A product's id alone tells a reader nothing. */
async function addProductNames(db: Db, rows: Row[]): Promise<void> {
  const unnamed = rows.filter((row) => row.productId && !row.name);
  const products = await readProducts(
    db,
    unnamed.map((row) => row.productId as string),
  );
  const names = new Map<unknown, string>(products.map(({ id, name }) => [id, name]));
  for (const row of unnamed) row.name = names.get(row.productId);
}

/** Everything held about a shopper at one moment, except the columns that the data rules call secret. */
function readAccount(ctx: Context, userId: string): Promise<Row> {
  const { operatorName: operator, currency } = ctx.deployment;
  return ctx.db.transaction(
    async (tx) => {
      const person = personOf(ctx, await readShopper(tx, userId));
      const { profile, walletEntries, ...lists } = await readPersonalData(tx, DATA_RULES, person, withDecimalMoney);
      await addProductNames(tx, Object.values(lists).flat());
      const wallet = { balance: formatCents((await readWallet(tx, userId)).balanceCents), entries: walletEntries };
      return { exportedAt: ctx.clock.now(), operator, currency, profile: profile?.[0], wallet, ...lists };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

export async function exportAccount(ctx: Context, userId: string): Promise<Row> {
  await spendLimits(ctx.db, ctx, [{ subject: userId, ...EXPORTS_AN_HOUR }]);
  return oneAtATime(() => readAccount(ctx, userId));
}
