import type { Reply } from '../../../core/contract';
import { outcomeOf, paymentActionOf } from '../../../core/rules/payment-state';
import { formatCents, type Money, toCents } from '../../../core/rules/money';
import type { Context } from '../../context';
import type { KeyedRequest } from '../../modules/request-keys/request-keys';
import { balanceAfterEntry, readWallet } from '../../modules/wallet/ledger';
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
  const { resultId, charge } = await payOnce(ctx, request, intent, (tx, id) =>
    takePayment(tx, ctx, { id, userId, purpose: 'topup', amountCents }, { method: 'card', cardId }),
  );
  if (charge && outcomeOf(charge.status) === 'declined') throw cardDeclined();
  const credited = await balanceAfterEntry(ctx.db, resultId);
  return {
    balance: formatCents(credited ?? (await readWallet(ctx.db, userId)).balanceCents),
    pending: credited === undefined,
    paymentAction: paymentActionOf(charge),
  };
}
