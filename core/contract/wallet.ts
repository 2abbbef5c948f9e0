import { z } from 'zod';
import { readTopUpAmount } from '../rules/fields';
import { statementFile } from './bank-statements';
import { field, id, idParams, instant, listOf, money, pageQuery, paymentAction, replyId } from './common';
import type { RouteTable } from './route';

export const TOP_UP_SOURCES = ['card', 'bank', 'till'] as const;

const walletTxn = z.object({
  id: replyId,
  userId: replyId,
  /** A "correction" takes back a top-up that was a mistake, or that the bank reversed. */
  type: z.enum(['topup', 'payment', 'refund', 'payout', 'correction']),
  /** Negative for money that leaves the wallet, so that the balance is the sum. */
  amount: money,
  orderId: replyId.nullable(),
  orderNumber: z.string().nullable(),
  storeName: z.string().nullable(),
  /** Where the money of a top-up or a correction came from. */
  source: z.enum(TOP_UP_SOURCES).nullable(),
  at: instant,
});
export type WalletTxn = z.output<typeof walletTxn>;

const funding = z.object({
  reference: z.string(),
  iban: z.string().optional(),
  holder: z.string().optional(),
  /** The text of an EPC069-12 QR code, which exists only for euros. */
  qr: z.string().optional(),
});
export type Funding = z.output<typeof funding>;

/** A wallet can be spent in any store, so these are the figures of all stores together. */
export const walletTotals = z.object({ topUps: z.record(z.enum(TOP_UP_SOURCES), money), wallets: money });
export type WalletTotals = z.output<typeof walletTotals>;

const walletCredit = z.object({
  id: replyId,
  source: z.enum(['bank', 'till']),
  /** Null once the account is deleted. */
  name: z.string().nullable(),
  amount: money,
  /** How much of it has been taken back. */
  undone: money,
  at: instant,
});
export type WalletCredit = z.output<typeof walletCredit>;

export const BANK_ENTRY_STATES = ['waiting', 'booked', 'set_aside'] as const;
export const WAITING_REASONS = [
  'no_reference',
  'several_references',
  'unknown_reference',
  'out_of_range',
  'other_currency',
  'reversal',
  'batch',
  'maybe_repeated',
  'undone',
] as const;
export type WaitingReason = (typeof WAITING_REASONS)[number];

const entryFacts = z.object({
  bookedOn: z.string(),
  amount: money,
  currency: z.string(),
  /** Why it waits, or waited, for a manager. */
  reason: z.enum(WAITING_REASONS).nullable(),
  senderName: z.string().nullable(),
  senderIban: z.string().nullable(),
  text: z.string().nullable(),
});
export type BankEntryFacts = z.output<typeof entryFacts>;
const bankEntry = entryFacts.extend({ id: replyId, state: z.enum(BANK_ENTRY_STATES) });
export type BankEntry = z.output<typeof bankEntry>;

const importReport = z.object({
  /** The file's booked incoming payments, without reversals. */
  credits: z.number(),
  sum: money,
  matched: z.number(),
  waiting: z.number(),
  repeated: z.number(),
  /** What the import needs a yes for. */
  doubts: z.array(
    z.discriminatedUnion('type', [
      z.object({ type: z.literal('balances'), opening: money, moved: money, closing: money }),
      z.object({ type: z.literal('dates'), date: z.string() }),
    ]),
  ),
  /** Accounts in the file that are not ours, or not in our currency. Their entries are left out. */
  otherAccounts: z.array(z.string()),
  /** False, in a dry run, when the file has only such accounts. */
  importable: z.boolean(),
  /** The first of the new entries. */
  entries: z.array(entryFacts),
});
export type ImportReport = z.output<typeof importReport>;

/** A refund or a payout that has not reached the shopper. */
const owedItem = z.object({
  reference: z.string(),
  kind: z.enum(['refund', 'payout']),
  /** The server sends what goes to a card. Staff pay the rest, to `iban` or to whoever shows `claimCode`. */
  to: z.enum(TOP_UP_SOURCES),
  amount: money,
  iban: z.string().nullable(),
  holder: z.string().nullable(),
  claimCode: z.string().nullable(),
  tries: z.number(),
  createdAt: instant,
});
export type OwedItem = z.output<typeof owedItem>;

const STATEMENT_MAX_BYTES = 100 * 1024 * 1024;
const reference = z.string().min(1).max(200);

export const walletRoutes = {
  'GET /wallet': {
    summary: 'The balance and its entries, newest first',
    access: 'shopper',
    query: pageQuery,
    reply: listOf(walletTxn).extend({
      balance: money,
      pendingTopUps: z.array(z.object({ id: replyId, amount: money, at: instant, paymentAction })),
    }),
  },
  'POST /wallet/topup': {
    summary: 'Top up by card. The status is 202, and `pending` true, while the outcome is unknown',
    access: 'shopper',
    keyed: true,
    body: z.object({ amount: field(readTopUpAmount), cardId: id }),
    status: 201,
    reply: z.object({ balance: money, pending: z.boolean(), paymentAction }),
    refusals: ['card_declined', 'card_expired', 'cards_unavailable', 'not_found'],
  },
  'GET /wallet/funding': {
    summary: "The wallet's reference, for the till and for transfers, and the account that takes transfers",
    access: 'shopper',
    reply: funding,
  },
  'GET /staff/wallets/:reference': {
    summary: 'Whose wallet a reference names',
    access: 'staff',
    params: z.object({ reference }),
    reply: z.object({ reference: z.string(), name: z.string() }),
  },
  'POST /staff/wallet-credits': {
    summary: 'Put money that was paid at the till into a wallet',
    access: 'staff',
    keyed: true,
    body: z.object({ reference, amount: field(readTopUpAmount), storeId: id.optional() }),
    status: 201,
    reply: walletCredit,
  },
  'GET /staff/wallet-credits': {
    summary: 'Top-ups at the till and by transfer, newest first',
    access: 'staff',
    query: pageQuery.extend({ source: walletCredit.shape.source.optional() }),
    reply: listOf(walletCredit),
  },
  'POST /staff/wallet-credits/:id/undo': {
    summary: 'Take back a mistaken top-up, or as much of it as the wallet still holds',
    access: 'staff',
    params: idParams,
    reply: walletCredit,
    refusals: ['wallet_too_low'],
  },
  'POST /staff/bank-statements': {
    summary: "Import what was read from a bank's file. `confirmed` is the yes to its doubts",
    access: 'staff',
    bodyLimit: STATEMENT_MAX_BYTES,
    body: statementFile.extend({ confirmed: z.boolean().default(false) }),
    reply: importReport,
    refusals: ['other_account', 'statement_in_doubt'],
  },
  'POST /staff/bank-statements/preview': {
    summary: 'What an import would do. It changes nothing, and reads the statement of any account',
    access: 'staff',
    bodyLimit: STATEMENT_MAX_BYTES,
    body: statementFile,
    reply: importReport,
  },
  'GET /staff/bank-entries': {
    summary: 'Incoming bank entries and reversals, oldest first',
    access: 'staff',
    query: pageQuery.extend({ state: z.enum(BANK_ENTRY_STATES).optional() }),
    reply: listOf(bankEntry),
  },
  'POST /staff/bank-entries/:id/assign': {
    summary: "Book a waiting entry on a wallet. `reference` may also be the shopper's e-mail address",
    access: 'staff',
    params: idParams,
    body: z.object({ reference }),
    reply: z.object({ name: z.string() }),
    refusals: ['not_assignable', 'wallet_too_low'],
  },
  'POST /staff/bank-entries/:id/set-aside': {
    summary: 'Leave a waiting entry out of every wallet, and erase its sender and text',
    access: 'staff',
    params: idParams,
    refusals: ['not_assignable'],
  },
  'GET /staff/payouts': {
    summary: 'Refunds and payouts that are still owed',
    access: 'staff',
    query: pageQuery,
    reply: listOf(owedItem),
  },
  'POST /staff/payouts/:reference/paid': {
    summary: 'Record that a payout was transferred or handed over, and erase its IBAN',
    access: 'staff',
    params: z.object({ reference: id }),
  },
} as const satisfies RouteTable;
