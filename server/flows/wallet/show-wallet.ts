import type { Reply } from '../../../core/contract';
import type { PageQuery } from '../../../core/contract/common';
import type { Funding } from '../../../core/contract/wallet';
import { formatCents } from '../../../core/rules/money';
import { paymentActionOf } from '../../../core/rules/payment-state';
import type { Context } from '../../context';
import { transferQrText } from '../../formats/transfer-qr';
import { listChargesInFlight } from '../../modules/payments/payments';
import { listEntries } from './history';
import { ensureReference } from '../../modules/wallet/references';
import { withShopperLock } from '../shopper-lock';

export async function showWallet(ctx: Context, userId: string, query: PageQuery): Promise<Reply<'GET /wallet'>> {
  // In this order, a top-up that lands between the two reads is never missing from both.
  const unsettled = await listChargesInFlight(ctx.db, userId);
  const wallet = await listEntries(ctx.db, userId, query);
  const pendingTopUps = unsettled
    .filter(({ id, purpose }) => purpose === 'topup' && !wallet.items.some((entry) => entry.id === id))
    .map((charge) => ({
      id: charge.id,
      amount: formatCents(charge.amountCents),
      at: charge.createdAt.toISOString(),
      paymentAction: paymentActionOf(charge),
    }));
  return { ...wallet, pendingTopUps };
}

export async function showFunding(ctx: Context, userId: string): Promise<Funding> {
  const { bankAccount, currency } = ctx.deployment;
  const reference = await withShopperLock(ctx, userId, (tx) => ensureReference(tx, userId));
  const qr = bankAccount && currency === 'EUR' ? transferQrText(bankAccount, reference) : undefined;
  return { reference, ...bankAccount, qr };
}
