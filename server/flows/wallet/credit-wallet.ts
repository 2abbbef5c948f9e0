// Top-ups that staff record, and their undoing.
import type { Received, Reply } from '../../../core/contract';
import type { WalletCredit } from '../../../core/contract/wallet';
import { readEmail } from '../../../core/rules/fields';
import { formatCents, toCents } from '../../../core/rules/money';
import { findWalletReferences } from '../../../core/rules/wallet-reference';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { findShopperByEmail, lockShopperEvenIfDeleted, lockShoppers, type Shopper } from '../../modules/accounts';
import { lockBankEntry, updateBankEntry } from '../../modules/bank/entries';
import type { BankEntryRow } from '../../modules/bank/schema';
import { queueMail, sendMail } from '../../modules/mail';
import { addCredits, takeBack } from '../../modules/wallet/credits';
import { readWallet } from '../../modules/wallet/ledger';
import { ensureReference, findReferenceOwners } from '../../modules/wallet/references';
import { Refusal } from '../../refusal';
import { formatMoney } from '../../text/translate';
import { findCredit, findCreditByKey, listCreditsOf, toWalletCredit } from './read-credits';

function tellShopper(
  tx: Db,
  ctx: Context,
  { email, name, language }: Shopper,
  kind: 'transferArrived' | 'topUpUndone',
  cents: number,
): Promise<void> {
  return queueMail(tx, ctx, {
    kind,
    to: email,
    name,
    language,
    values: { amount: formatMoney(ctx.deployment, language, formatCents(cents)) },
  });
}

function alreadySpent(): Refusal {
  return new Refusal('wallet_too_low', 'The wallet holds too little to take this back', { reason: 'empty_wallet' });
}

async function ownerOf(db: Db, typed: string): Promise<string | undefined> {
  const references = findWalletReferences(typed);
  return references.length === 1 ? (await findReferenceOwners(db, references)).get(references[0]!) : undefined;
}

/** The id of the shopper whom a manager has named. */
export async function findPayee(db: Db, referenceOrEmail: string): Promise<string | undefined> {
  const email = readEmail(referenceOrEmail);
  return email.ok ? (await findShopperByEmail(db, email.value))?.id : ownerOf(db, referenceOrEmail);
}

async function lockOwner(tx: Db, userId: string | undefined): Promise<Shopper> {
  const owner = userId && (await lockShoppers(tx, [userId])).get(userId);
  if (!owner) throw new Refusal('not_found', 'No such wallet', { reason: 'no_wallet' });
  return owner;
}

export function showWalletOwner({ db }: Context, typed: string): Promise<Reply<'GET /staff/wallets/:reference'>> {
  return db.transaction(async (tx) => {
    const { id, name } = await lockOwner(tx, await ownerOf(tx, typed));
    return { name, reference: await ensureReference(tx, id) };
  });
}

export function creditAtTill(
  ctx: Context,
  requestKey: string,
  { reference, amount, storeId }: Received<'POST /staff/wallet-credits', 'body'>,
): Promise<WalletCredit> {
  const amountCents = toCents(amount);
  return ctx.db.transaction(async (tx) => {
    const { id: userId } = await lockOwner(tx, await ownerOf(tx, reference));
    const first = await findCreditByKey(tx, requestKey);
    if (first?.userId === userId && first.amountCents === amountCents) return toWalletCredit(first);
    if (first) throw new Refusal('key_reused', 'This key was used for another request');
    const [id] = await addCredits(tx, [
      { userId, source: 'till', storeId, amountCents, requestKey, at: ctx.clock.now() },
    ]);
    return toWalletCredit(await findCredit(tx, id!));
  });
}

/** Puts entries into their shoppers' wallets. The caller holds those shoppers' locks, and wakes `sendMail`. */
export async function creditTransfers(
  tx: Db,
  ctx: Context,
  entries: BankEntryRow[],
  shoppers: Map<string, Shopper>,
): Promise<void> {
  const at = ctx.clock.now();
  await addCredits(
    tx,
    entries.map(({ id, userId, amountCents }) => ({
      userId: userId!,
      source: 'bank',
      bankEntryId: id,
      amountCents,
      at,
    })),
  );
  const sums = new Map<string, number>();
  for (const { userId, amountCents } of entries) sums.set(userId!, (sums.get(userId!) ?? 0) + amountCents);
  for (const [userId, cents] of sums) await tellShopper(tx, ctx, shoppers.get(userId)!, 'transferArrived', cents);
}

/** A transfer that is undone in full waits again, to be given to the right wallet. */
export async function undoCredit(ctx: Context, id: string): Promise<WalletCredit> {
  const { userId } = await findCredit(ctx.db, id);
  await ctx.db.transaction(async (tx) => {
    await lockShopperEvenIfDeleted(tx, userId);
    const credit = await findCredit(tx, id);
    const leftCents = credit.amountCents - credit.undoneCents;
    if (leftCents === 0) return;
    const cents = Math.min(leftCents, (await readWallet(tx, userId)).balanceCents);
    if (cents === 0) throw alreadySpent();
    await takeBack(tx, credit, cents, ctx.clock.now());
    if (credit.bankEntryId && cents === leftCents)
      await updateBankEntry(tx, credit.bankEntryId, { state: 'waiting', reason: 'undone', userId: null });
    await tellShopper(tx, ctx, await lockOwner(tx, userId), 'topUpUndone', cents);
  });
  ctx.jobs.wake(sendMail.name);
  return toWalletCredit(await findCredit(ctx.db, id));
}

/** The money comes off a transfer of the same amount if there is one, so that no payout can go back to that transfer. */
async function bookReversal(tx: Db, ctx: Context, shopper: Shopper, cents: number): Promise<void> {
  const transfers = (await listCreditsOf(tx, shopper.id)).filter(
    ({ source, amountCents, undoneCents }) => source === 'bank' && amountCents - undoneCents >= cents,
  );
  const transfer = transfers.find(({ amountCents }) => amountCents === cents) ?? transfers[0];
  if (!transfer)
    throw new Refusal('not_assignable', 'This wallet got no transfer that could be taken back', {
      reason: 'no_transfer',
    });
  if ((await readWallet(tx, shopper.id)).balanceCents < cents) throw alreadySpent();
  await takeBack(tx, transfer, cents, ctx.clock.now());
  await tellShopper(tx, ctx, shopper, 'topUpUndone', cents);
}

export async function assignBankEntry(ctx: Context, id: string, referenceOrEmail: string): Promise<{ name: string }> {
  const userId = await findPayee(ctx.db, referenceOrEmail);
  const { name } = await ctx.db.transaction(async (tx) => {
    const shopper = await lockOwner(tx, userId);
    const entry = await lockBankEntry(tx, id);
    if (entry.state === 'booked' && entry.userId === shopper.id) return shopper;
    if (entry.state !== 'waiting') throw new Refusal('not_assignable', 'This entry no longer waits');
    if (entry.currency !== ctx.deployment.currency)
      throw new Refusal('not_assignable', 'This entry is in another currency');

    await updateBankEntry(tx, id, { state: 'booked', userId: shopper.id });
    if (entry.amountCents < 0) await bookReversal(tx, ctx, shopper, -entry.amountCents);
    else await creditTransfers(tx, ctx, [{ ...entry, userId: shopper.id }], new Map([[shopper.id, shopper]]));
    return shopper;
  });
  ctx.jobs.wake(sendMail.name);
  return { name };
}

export function setBankEntryAside({ db }: Context, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    if ((await lockBankEntry(tx, id)).state === 'booked')
      throw new Refusal('not_assignable', 'This entry no longer waits');
    await updateBankEntry(tx, id, { state: 'set_aside', userId: null, senderName: null, senderIban: null, text: null });
  });
}
