import type { SavedCard } from '../../../core/contract/payments';
import { type CardEntry, inTime } from '../../adapters/card-processor';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import { lockShopperEvenIfDeleted } from '../../modules/accounts';
import {
  type CardRow,
  discardToken,
  insertCard,
  isSameCard,
  listSavedCards,
  markCardForgotten,
  markCardRemoved,
  releaseUnsavedCard,
  renewCardToken,
  requireRoomForCard,
  setDefaultCard,
} from '../../modules/cards/cards';
import { listChargesInFlight } from '../../modules/payments/payments';
import { cardsAwaitingRefund } from '../../modules/payments/refunds';
import { countUse, spendLimits } from '../../modules/limits';
import { Refusal } from '../../refusal';
import { withShopperLock } from '../shopper-lock';
import { cardDeclined, refuseExpiredCard, requireProcessor } from './take-payment';

/** Adding cards is limited, so that nobody can use it to test stolen card numbers. */
const NEW_CARDS = { name: 'new-cards', max: 30, windowSeconds: 3600 };
/** A shopper's first cards of a day do not count against their IP, which they may share with a fraudster. */
const FIRST_CARDS = { name: 'first-cards', max: 2, windowSeconds: 86_400 };
const ASK_AGAIN_AFTER_SECONDS = 3600;

function countNewCard(ctx: Context, userId: string, ip: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await spendLimits(tx, ctx, [{ subject: userId, ...NEW_CARDS }]);
    if (ctx.ipRateLimit === 'off') return;
    const [today] = await countUse(tx, ctx, [{ subject: userId, ...FIRST_CARDS }]);
    if (today!.count > FIRST_CARDS.max) await spendLimits(tx, ctx, [{ subject: ip, ...NEW_CARDS }]);
  });
}

export async function addCard(
  ctx: Context,
  userId: string,
  { save, ...entry }: CardEntry & { save: boolean },
  ip: string,
): Promise<SavedCard> {
  const processor = requireProcessor(ctx);
  refuseExpiredCard(entry, ctx.clock.now());
  const details = { last4: entry.number.slice(-4), expMonth: entry.expMonth, expYear: entry.expYear };
  if (save) requireRoomForCard((await listSavedCards(ctx.db, userId)).filter((card) => !isSameCard(details, card)));
  await countNewCard(ctx, userId, ip);

  const token = await inTime(processor.tokenise(entry)).catch(() => {
    // The error itself is not logged: it may quote the card.
    ctx.log.warn('the card processor failed to tokenise');
    throw new Refusal('unavailable', 'The card processor did not answer');
  });
  if (!token) throw cardDeclined();

  const { tokenRef, brand } = token;
  try {
    return await withShopperLock(ctx, userId, async (tx) => {
      const now = ctx.clock.now();
      const same =
        save && (await listSavedCards(tx, userId)).find((card) => card.brand === brand && isSameCard(details, card));
      if (!same) return insertCard(tx, { userId, tokenRef, brand, ...details }, save, now);
      if (same.tokenRef === tokenRef) return same;
      // A charge in flight may be sent again, and must then have the token that it began with.
      const isCharging = (await listChargesInFlight(tx, userId)).some((charge) => charge.cardId === same.id);
      if (!isCharging) return renewCardToken(tx, same, tokenRef, now);
      await discardToken(tx, userId, tokenRef, now);
      return same;
    });
  } catch (error) {
    if (error instanceof Refusal) await discardToken(ctx.db, userId, tokenRef, ctx.clock.now());
    throw error;
  }
}

export function chooseDefaultCard(ctx: Context, userId: string, cardId: string): Promise<void> {
  return withShopperLock(ctx, userId, (tx) => setDefaultCard(tx, userId, cardId));
}

export async function removeCard(ctx: Context, userId: string, cardId: string): Promise<void> {
  await withShopperLock(ctx, userId, (tx) => markCardRemoved(tx, userId, cardId, ctx.clock.now()));
  ctx.jobs.wake('forget-cards');
}

/** Has the processor forget a card that is not saved, unless a charge on it is in flight or money is owed to it. */
export async function forgetCard(ctx: Context, { id, userId, tokenRef }: CardRow): Promise<void> {
  const isNeeded = await ctx.db.transaction(async (tx) => {
    await lockShopperEvenIfDeleted(tx, userId);
    await releaseUnsavedCard(tx, id, secondsAfter(ctx.clock.now(), ASK_AGAIN_AFTER_SECONDS));
    const isCharging = (await listChargesInFlight(tx, userId)).some((charge) => charge.cardId === id);
    return isCharging || (await cardsAwaitingRefund(tx, userId)).includes(id);
  });
  if (isNeeded) return;
  await inTime(requireProcessor(ctx).forget(tokenRef!));
  await markCardForgotten(ctx.db, id);
}
