import { and, desc, eq, isNotNull, ne } from 'drizzle-orm';
import type { SavedCard } from '../../../core/contract/payments';
import { SAVED_CARDS_MAX } from '../../../core/rules/limits';
import { secondsAfter } from '../../adapters/clock';
import { claimDue } from '../../db/due';
import { cards } from './schema';
import type { Db } from '../../db/types';
import { found, Refusal } from '../../refusal';

export type CardRow = typeof cards.$inferSelect;
type NewCard = Omit<SavedCard, 'id' | 'isDefault' | 'declined'>;

const ONE_OFF_LIFETIME_SECONDS = 1800;

/** Only for a card that has not been removed, and so still has its token and details. */
function toCard({ id, userId, tokenRef, details, isDefault, declined }: CardRow): SavedCard {
  return { id, userId, tokenRef: tokenRef!, ...details!, isDefault, declined };
}

export async function listSavedCards(db: Db, userId: string): Promise<SavedCard[]> {
  const rows = await db
    .select()
    .from(cards)
    .where(and(eq(cards.userId, userId), eq(cards.state, 'saved')))
    .orderBy(desc(cards.isDefault), cards.declined, desc(cards.createdAt));
  return rows.map(toCard);
}

export async function findUsableCard(db: Db, userId: string, id: string): Promise<SavedCard> {
  const [row] = await db
    .select()
    .from(cards)
    .where(and(eq(cards.id, id), eq(cards.userId, userId), ne(cards.state, 'removed')));
  return toCard(found(row, 'card'));
}

export async function readCard(db: Db, id: string): Promise<CardRow> {
  const [row] = await db.select().from(cards).where(eq(cards.id, id));
  return found(row, 'card');
}

/** Removed cards too. */
export function listEveryCard(db: Db, userId: string): Promise<CardRow[]> {
  return db.select().from(cards).where(eq(cards.userId, userId)).orderBy(cards.createdAt);
}

export function requireRoomForCard(saved: SavedCard[]): void {
  if (saved.length >= SAVED_CARDS_MAX) {
    throw new Refusal('limit_reached', `At most ${SAVED_CARDS_MAX} cards can be saved`, { limit: SAVED_CARDS_MAX });
  }
}

export async function insertCard(tx: Db, card: NewCard, save: boolean, now: Date): Promise<SavedCard> {
  const { userId, tokenRef, ...details } = card;
  const saved = await listSavedCards(tx, userId);
  if (save) requireRoomForCard(saved);
  const keeping = save
    ? { state: 'saved' as const, isDefault: !saved.some((each) => each.isDefault) }
    : { state: 'one_off' as const, dueAt: secondsAfter(now, ONE_OFF_LIFETIME_SECONDS) };
  const [row] = await tx
    .insert(cards)
    .values({ userId, tokenRef, details, createdAt: now, ...keeping })
    .returning();
  return toCard(row!);
}

/** For a card that was tokenised and then could not be kept: only its token is stored, until it has been forgotten. */
export async function discardToken(db: Db, userId: string, tokenRef: string, now: Date): Promise<void> {
  await db.insert(cards).values({ userId, tokenRef, state: 'removed', createdAt: now, dueAt: now });
}

export async function setDefaultCard(tx: Db, userId: string, id: string): Promise<void> {
  const saved = await tx
    .update(cards)
    .set({ isDefault: eq(cards.id, id) })
    .where(and(eq(cards.userId, userId), eq(cards.state, 'saved')))
    .returning({ isDefault: cards.isDefault });
  found(
    saved.find((card) => card.isDefault),
    'card',
  );
}

export async function markCardRemoved(tx: Db, userId: string, id: string, now: Date): Promise<void> {
  const { isDefault } = await findUsableCard(tx, userId, id);
  await tx.update(cards).set({ state: 'removed', isDefault: false, dueAt: now }).where(eq(cards.id, id));
  if (isDefault) await ensureDefaultCard(tx, userId);
}

/** Where no card is the default, the newest that was not declined becomes it. */
async function ensureDefaultCard(tx: Db, userId: string): Promise<void> {
  const [first] = await listSavedCards(tx, userId);
  if (first && !first.isDefault && !first.declined) await setDefaultCard(tx, userId, first.id);
}

/** A declined card stops being the default. */
export async function noteCardOutcome(tx: Db, id: string, outcome: 'paid' | 'declined'): Promise<void> {
  const [changed] = await tx
    .update(cards)
    .set(outcome === 'paid' ? { declined: false } : { declined: true, isDefault: false })
    .where(and(eq(cards.id, id), eq(cards.state, 'saved'), outcome === 'paid' ? eq(cards.declined, true) : undefined))
    .returning();
  if (changed) await ensureDefaultCard(tx, changed.userId);
}

/** The number is never stored, so a card is known by what the shopper sees of it. */
export function isSameCard(one: Omit<NewCard, 'userId' | 'tokenRef' | 'brand'>, other: SavedCard): boolean {
  return one.last4 === other.last4 && one.expMonth === other.expMonth && one.expYear === other.expYear;
}

/** A saved card that is entered again takes the new token, since its security code may have been wrong before. */
export async function renewCardToken(tx: Db, card: SavedCard, tokenRef: string, now: Date): Promise<SavedCard> {
  await tx.update(cards).set({ tokenRef, declined: false }).where(eq(cards.id, card.id));
  await discardToken(tx, card.userId, card.tokenRef, now);
  await ensureDefaultCard(tx, card.userId);
  return findUsableCard(tx, card.userId, card.id);
}

/** Removes a card that was for one payment only, and queues its token to be deleted at the processor. A saved card is left alone. */
export async function releaseUnsavedCard(tx: Db, id: string, dueAt: Date): Promise<void> {
  await tx
    .update(cards)
    .set({ state: 'removed', dueAt })
    .where(and(eq(cards.id, id), ne(cards.state, 'saved'), isNotNull(cards.tokenRef)));
}

/** Call it after a refund. A removed card's token is kept until its last refund is sent, and can then be deleted. */
export async function wakeRemovedCard(tx: Db, id: string, now: Date): Promise<void> {
  await tx
    .update(cards)
    .set({ dueAt: now })
    .where(and(eq(cards.id, id), eq(cards.state, 'removed'), isNotNull(cards.tokenRef)));
}

export function claimCardsToForget(db: Db, now: Date): Promise<CardRow[]> {
  return claimDue(db, cards, now);
}

export async function markCardForgotten(db: Db, id: string): Promise<void> {
  await db.update(cards).set({ tokenRef: null, dueAt: null }).where(eq(cards.id, id));
}

/** The tokens stay until the processor has forgotten them. */
export async function eraseCards(tx: Db, userId: string, now: Date): Promise<void> {
  await tx.update(cards).set({ state: 'removed', details: null, isDefault: false }).where(eq(cards.userId, userId));
  await tx
    .update(cards)
    .set({ dueAt: now })
    .where(and(eq(cards.userId, userId), isNotNull(cards.tokenRef)));
}

export async function purgeCards(tx: Db, userId: string): Promise<void> {
  await tx.delete(cards).where(eq(cards.userId, userId));
}
