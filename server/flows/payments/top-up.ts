import type { Reply } from '../../../core/contract';
import type { PageQuery } from '../../../core/contract/common';
import { formatCents, type Money, toCents } from '../../../core/rules/money';
import type { Context } from '../../context';
import { listChargesInFlight } from '../../modules/payments/payments';
import type { KeyedRequest } from '../../modules/request-keys/request-keys';
import { balanceAfterEntry, listEntries, readWallet } from '../../modules/wallet/ledger';
import { payOnce } from './keyed-payment';
import { cardDeclined, takePayment } from './take-payment';

export async function topUp(
  ctx: Context,
  request: KeyedRequest,
  { amount, cardId }: { amount: Money; cardId: string },
): Promise<Reply<'POST /wallet/topup'>> {
  const { userId } = request;
  const amountCents = toCents(amount);
  const intent = { kind: 'topup', details: [amountCents, cardId] } as const;
  const { resultId, chargeState } = await payOnce(ctx, request, intent, (tx, id) =>
    takePayment(tx, ctx, { id, userId, purpose: 'topup', amountCents }, { method: 'card', cardId }),
  );
  if (chargeState === 'declined') throw cardDeclined();
  const credited = await balanceAfterEntry(ctx.db, resultId);
  return {
    balance: formatCents(credited ?? (await readWallet(ctx.db, userId)).balanceCents),
    pending: credited === undefined,
  };
}

export async function showWallet(ctx: Context, userId: string, query: PageQuery): Promise<Reply<'GET /wallet'>> {
  // In this order, a top-up that lands between the two reads is never missing from both.
  const unsettled = await listChargesInFlight(ctx.db, userId);
  const wallet = await listEntries(ctx.db, userId, query);
  const pendingTopUps = unsettled
    .filter(({ id, purpose }) => purpose === 'topup' && !wallet.items.some((entry) => entry.id === id))
    .map(({ id, amountCents, createdAt }) => ({ id, amount: formatCents(amountCents), at: createdAt.toISOString() }));
  return { ...wallet, pendingTopUps };
}
