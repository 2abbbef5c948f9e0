import { randomUUID } from 'node:crypto';
import type { Statement, StatementEntry, StatementFile } from '../../../core/contract/bank-statements';
import type { ImportReport, WaitingReason } from '../../../core/contract/wallet';
import { groupBy } from '../../../core/rules/group-by';
import { TOP_UP_MAX_CENTS, TOP_UP_MIN_CENTS } from '../../../core/rules/limits';
import { formatCents, toCents } from '../../../core/rules/money';
import { findWalletReferences } from '../../../core/rules/wallet-reference';
import type { Context, Deployment } from '../../context';
import type { Db } from '../../db/types';
import { namesAccount } from '../../formats/bank-statements/statement';
import { lockShoppers } from '../../modules/accounts';
import { markDayParts } from '../../modules/bank/day-parts';
import {
  insertBankEntries,
  listBookedAsOther,
  listSimilarEntries,
  lockImports,
  toBankEntry,
} from '../../modules/bank/entries';
import {
  findRepeats,
  fingerprintOf,
  keyOf,
  mayBeBookedAsOther,
  type WholeFile,
  wholeFileOf,
} from '../../modules/bank/repeats';
import type { BankEntryRow } from '../../modules/bank/schema';
import { sendMail } from '../../modules/mail';
import { findReferenceOwners } from '../../modules/wallet/references';
import { Refusal } from '../../refusal';
import { creditTransfers } from './credit-wallet';

/** Each batch is a transaction, so that a long statement holds no shopper's lock for long. */
const BATCH_SIZE = 1000;
const SHOWN_MAX = 100;

type Candidate = BankEntryRow & { references: string[] };

function isOurs({ account, currency }: Statement, { bankAccount, currency: ourCurrency }: Deployment): boolean {
  if (!bankAccount || (currency ?? ourCurrency) !== ourCurrency) return false;
  return account === null || namesAccount(account, bankAccount.iban);
}

function doubtsAbout(statements: Statement[], ambiguousDate: string | null): ImportReport['doubts'] {
  const unbalanced = statements
    .flatMap(({ balances }) => balances ?? [])
    .filter(({ opening, moved, closing }) => toCents(opening) + toCents(moved) !== toCents(closing));
  return [
    ...unbalanced.slice(0, SHOWN_MAX).map((balances) => ({ type: 'balances' as const, ...balances })),
    ...(ambiguousDate ? [{ type: 'dates' as const, date: ambiguousDate }] : []),
  ];
}

/** What keeps an entry from being a top-up, as far as the entry itself shows. */
function reasonToWait(entry: StatementEntry, references: string[], ourCurrency: string): WaitingReason | null {
  const cents = toCents(entry.amount);
  if ((entry.currency ?? ourCurrency) !== ourCurrency) return 'other_currency';
  if (entry.reversal) return 'reversal';
  if (entry.amount === entry.batchAmount) return 'batch';
  if (references.length !== 1) return references.length === 0 ? 'no_reference' : 'several_references';
  return cents < TOP_UP_MIN_CENTS || cents > TOP_UP_MAX_CENTS ? 'out_of_range' : null;
}

function toCandidate(entry: StatementEntry, format: StatementFile['format'], deployment: Deployment): Candidate {
  const { bankAccount, currency: ourCurrency } = deployment;
  const { bookedOn, valuedOn, bankId, senderName, text } = entry;
  // In some tables "IBAN" is the shop's own, and a payout must never go there.
  const senderIban = entry.senderIban === bankAccount?.iban ? null : entry.senderIban;
  const references = findWalletReferences(text);
  const amountCents = toCents(entry.amount);
  const currency = entry.currency ?? ourCurrency;
  return {
    id: randomUUID(),
    fingerprint: fingerprintOf(amountCents, currency, references),
    batchCents: entry.batchAmount === null ? null : toCents(entry.batchAmount),
    dayPart: null,
    state: 'waiting',
    reason: reasonToWait(entry, references, ourCurrency),
    userId: null,
    ...{ format, bankId, bookedOn, valuedOn, amountCents, currency, senderName, senderIban, text, references },
  };
}

/** A file may be several downloads, joined. Within one, each statement opens with the balance that the last closed on. */
function splitIntoDownloads(statements: Statement[]): Statement[][] {
  const downloads: Statement[][] = [];
  for (const [at, statement] of statements.entries()) {
    const followsOn = statement.balances && statement.balances.opening === statements[at - 1]?.balances?.closing;
    if (!followsOn) downloads.push([]);
    downloads.at(-1)!.push(statement);
  }
  return downloads;
}

/** Joined downloads may overlap, so an entry waits if an earlier download has its equal. */
function candidatesOf(statements: Statement[], format: StatementFile['format'], deployment: Deployment): Candidate[] {
  const seen = new Set<string>();
  return splitIntoDownloads(statements).flatMap((download) => {
    const candidates = download
      .flatMap(({ entries }) => entries)
      .filter(({ amount, reversal }) => toCents(amount) > 0 || (reversal && toCents(amount) < 0))
      .map((entry) => toCandidate(entry, format, deployment));
    markDayParts(
      candidates,
      download.flatMap(({ days }) => days),
    );
    for (const candidate of candidates) if (seen.has(keyOf(candidate))) candidate.reason = 'maybe_repeated';
    for (const candidate of candidates) seen.add(keyOf(candidate));
    return candidates;
  });
}

/** Equal entries of one day stay together, since repeats are found by counting them. So do a shopper's, for one mail. */
function inBatches(candidates: Candidate[]): Candidate[][] {
  const batches: Candidate[][][] = [];
  let size = BATCH_SIZE;
  for (const related of groupBy(candidates, ({ references, fingerprint }) => references[0] ?? fingerprint).values()) {
    for (const equals of groupBy(related, keyOf).values()) {
      if (size >= BATCH_SIZE) {
        batches.push([]);
        size = 0;
      }
      batches.at(-1)!.push(equals);
      size += equals.length;
    }
  }
  return batches.map((groups) => groups.flat());
}

/** Gives the entries that are not repeats, each booked or waiting. */
async function importBatch(
  tx: Db,
  ctx: Context,
  batch: Candidate[],
  file: WholeFile,
  dryRun = false,
): Promise<BankEntryRow[]> {
  await lockImports(tx);
  const repeats = findRepeats(batch, await listSimilarEntries(tx, batch), file);
  const fresh = batch.filter((candidate) => repeats.get(candidate) !== 'certain');
  if (fresh.length === 0) return [];
  const owners = await findReferenceOwners(
    tx,
    fresh.flatMap(({ references }) => references),
  );
  const shoppers = await lockShoppers(tx, [...owners.values()]);
  const booked = groupBy(await listBookedAsOther(tx, fresh, [...shoppers.keys()]), ({ userId }) => userId);

  const entries = fresh.map((candidate): BankEntryRow => {
    const { references, ...entry } = candidate;
    const shopper = references.length === 1 ? shoppers.get(owners.get(references[0]!) ?? '') : undefined;
    const isInDoubt =
      repeats.has(candidate) || (shopper && mayBeBookedAsOther(entry, booked.get(shopper.id) ?? [], file));
    const reason = isInDoubt ? 'maybe_repeated' : (entry.reason ?? (shopper ? null : 'unknown_reference'));
    return { ...entry, reason, state: reason ? 'waiting' : 'booked', userId: shopper?.id ?? null };
  });
  if (dryRun) return entries;
  await insertBankEntries(tx, entries);
  await creditTransfers(
    tx,
    ctx,
    entries.filter(({ state }) => state === 'booked'),
    shoppers,
  );
  return entries;
}

/** Joined downloads may hold one statement twice. Equal balances show that, where equal entries alone would not. */
function withoutCopies(statements: Statement[]): Statement[] {
  if (statements.length === 1) return statements;
  return [...new Map(statements.map((each, at) => [each.balances ? JSON.stringify(each) : at, each])).values()];
}

/** An import that stops halfway is finished by importing the file again. */
export async function importStatements(
  ctx: Context,
  file: StatementFile & { dryRun?: boolean; confirmed?: boolean },
): Promise<ImportReport> {
  const { bankAccount, currency } = ctx.deployment;
  const statements = withoutCopies(file.statements);
  const ours = statements.filter((statement) => isOurs(statement, ctx.deployment));
  const others = statements.filter((statement) => !isOurs(statement, ctx.deployment));
  const otherAccounts = [...new Set(others.map((other) => [other.account, other.currency].join(' ').trim()))];
  const importable = ours.length > 0;
  // A dry run shows how any file is read, so that an operator can try their bank's format first.
  const chosen = importable ? ours : statements;
  const doubts = doubtsAbout(chosen, file.ambiguousDate);

  if (!file.dryRun) {
    if (!bankAccount) throw new Refusal('other_account', 'The server has no account for transfers: set BANK_IBAN');
    if (!importable)
      throw new Refusal(
        'other_account',
        `This statement is of ${otherAccounts.join(', ')}, and the shop's account is ${bankAccount.iban} in ${currency}`,
      );
    if (doubts.length > 0 && !file.confirmed)
      throw new Refusal('statement_in_doubt', 'The balances do not add up, or the dates are ambiguous', { doubts });
  }

  const candidates = candidatesOf(chosen, file.format, ctx.deployment);
  const wholeFile = wholeFileOf(
    candidates,
    chosen.flatMap(({ days }) => days.map(({ day }) => day)),
  );
  const results = [];
  for (const batch of inBatches(candidates))
    results.push(await ctx.db.transaction((tx) => importBatch(tx, ctx, batch, wholeFile, file.dryRun)));
  ctx.jobs.wake(sendMail.name);

  const added = results.flat();
  const matched = added.filter(({ state }) => state === 'booked').length;
  const payments = statements.flatMap(({ entries }) => entries.filter(({ reversal }) => !reversal));
  return {
    credits: payments.length,
    sum: formatCents(payments.reduce((sum, { amount }) => sum + toCents(amount), 0)),
    matched,
    waiting: added.length - matched,
    repeated: candidates.length - added.length,
    doubts,
    otherAccounts,
    importable,
    entries: added.slice(0, SHOWN_MAX).map(toBankEntry),
  };
}
