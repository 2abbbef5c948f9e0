import { formatCents } from '../../../../core/rules/money';
import type { Db } from '../../../db/types';
import { findBankEntry, listBankEntries } from '../../../modules/bank/entries';
import { findCredit, listCredits } from '../../wallet/read-credits';
import { markPayoutPaid } from '../../../modules/wallet/payouts';
import {
  assignBankEntry,
  creditAtTill,
  findPayee,
  setBankEntryAside,
  showWalletOwner,
  undoCredit,
} from '../../wallet/credit-wallet';
import { logDeletions } from '../../privacy/deletion-log';
import { importStatements } from '../../wallet/import-statement';
import { listOwed } from '../../wallet/pay-back';
import { findStore } from '../../../modules/catalogue/stores';
import { found } from '../../../refusal';
import type { Actor, StaffActions } from '../action';

const AT_THE_TILL = { role: 'manager', scope: 'ownStores' } as const;
const FOR_ALL_STORES = { role: 'manager', scope: 'allStores' } as const;

async function storeOfTill(db: Db, { storeIds }: Actor, storeId = storeIds?.[0]): Promise<string | undefined> {
  return storeId && found((storeIds?.includes(storeId) ?? true) ? await findStore(db, storeId) : null, 'store').id;
}

/** As a manager would look for it on the statement. */
async function entryInPath({ params }: { params: { id: string } }, db: Db): Promise<string> {
  const { amountCents, bookedOn } = await findBankEntry(db, params.id);
  return `${formatCents(amountCents)} · ${bookedOn}`;
}

export const walletActions = {
  'GET /staff/wallets/:reference': { ...AT_THE_TILL, run: (ctx, { params }) => showWalletOwner(ctx, params.reference) },
  'POST /staff/wallet-credits': {
    ...AT_THE_TILL,
    logAs: 'walletCredited',
    logShopper: ({ body }, db) => findPayee(db, body.reference),
    logDetail: ({ body }) => body.amount,
    logStore: ({ body }, db, actor) => storeOfTill(db, actor, body.storeId),
    run: async (ctx, { body, idempotencyKey, actor }) =>
      creditAtTill(ctx, idempotencyKey, { ...body, storeId: await storeOfTill(ctx.db, actor, body.storeId) }),
  },
  'GET /staff/wallet-credits': {
    ...AT_THE_TILL,
    run: ({ db }, { query, storeIds }) => listCredits(db, { ...query, storeIds }),
  },
  'POST /staff/wallet-credits/:id/undo': {
    role: 'manager',
    async scope(db, { params }) {
      const { storeId, userId, amountCents } = await findCredit(db, params.id);
      return { kind: 'top-up', storeId, userId, label: formatCents(amountCents) };
    },
    logAs: 'creditUndone',
    run: (ctx, { params }) => undoCredit(ctx, params.id),
  },
  'POST /staff/bank-statements': {
    ...FOR_ALL_STORES,
    logAs: 'statementImported',
    logDetail: ({ body }) => (body.format === 'table' ? 'CSV/xlsx' : body.format),
    run: (ctx, { body }) => importStatements(ctx, body),
  },
  'POST /staff/bank-statements/preview': {
    ...FOR_ALL_STORES,
    logAs: 'statementPreviewed',
    run: (ctx, { body }) => importStatements(ctx, { ...body, dryRun: true }),
  },
  'GET /staff/bank-entries': { ...FOR_ALL_STORES, run: ({ db }, { query }) => listBankEntries(db, query) },
  'POST /staff/bank-entries/:id/assign': {
    ...FOR_ALL_STORES,
    logAs: 'bankEntryAssigned',
    logShopper: ({ body }, db) => findPayee(db, body.reference),
    logDetail: entryInPath,
    run: (ctx, { params, body }) => assignBankEntry(ctx, params.id, body.reference),
  },
  'POST /staff/bank-entries/:id/set-aside': {
    ...FOR_ALL_STORES,
    logAs: 'bankEntrySetAside',
    logDetail: entryInPath,
    run: (ctx, { params }) => setBankEntryAside(ctx, params.id),
  },
  'GET /staff/payouts': { ...FOR_ALL_STORES, run: ({ db }, { query }) => listOwed(db, query) },
  'POST /staff/payouts/:reference/paid': {
    ...FOR_ALL_STORES,
    logAs: 'payoutPaid',
    logDetail: ({ params }) => params.reference,
    async run({ db, clock, jobs }, { params }) {
      await markPayoutPaid(db, params.reference, clock.now());
      jobs.wake(logDeletions.name);
    },
  },
} satisfies StaffActions;
