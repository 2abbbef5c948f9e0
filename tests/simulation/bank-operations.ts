// Money that comes from outside the app: transfers, the till, and a bank's 3-D Secure page.
import { randomUUID } from 'node:crypto';
import { toCents } from '../../core/rules/money';
import { findWalletReferences } from '../../core/rules/wallet-reference';
import { fingerprintOf, keyOf } from '../../server/modules/bank/repeats';
import { bankEntries } from '../../server/modules/bank/schema';
import { answerBank, creditAtTill, importStatement } from '../support/bank';
import { camt, csv, mt940 } from '../support/statement-files';

/** Few enough that a day has equal transfers. */
const AMOUNTS = ['5.00', '25.00'];
const TRANSFERS_A_DAY = 8;

const dayOf = (index) =>
  new Date(Date.UTC(2027, 0, 1 + Math.floor(index / TRANSFERS_A_DAY))).toISOString().slice(0, 10);

function transfer({ world, random, shopper }) {
  const { transfers } = world;
  transfers.push({
    day: dayOf(transfers.length),
    amount: random.pick(AMOUNTS),
    text: `Top-up ${shopper.reference}`,
    id: `T${transfers.length}`,
    userId: shopper.id,
  });
}

/** The last few days up to now, in any format, so that statements repeat and overlap. */
async function downloadStatement({ world, random }) {
  const from = dayOf(world.transfers.length - random.between(1, 3 * TRANSFERS_A_DAY));
  const entries = world.transfers.filter(({ day }) => day >= from);
  if (entries.length === 0) return;
  const { status } = await importStatement(world.shop, random.pick([camt, csv, mt940])(entries));
  if (status === 200) for (const entry of entries) entry.imported = true;
}

/** A manager looks up at the bank each entry that may be a repeat, and books it only if it arrived once more. */
export async function decideDoubtfulEntries({ server, transfers }) {
  const rows = await server.db.select().from(bankEntries);
  const unaccounted = transfers.filter(({ imported }) => imported);
  function takeTransferOf(row) {
    const at = unaccounted.findIndex(
      ({ day, amount, text }) =>
        keyOf(row) ===
        keyOf({ bookedOn: day, fingerprint: fingerprintOf(toCents(amount), 'EUR', findWalletReferences(text)) }),
    );
    return at === -1 ? undefined : unaccounted.splice(at, 1)[0];
  }
  rows.filter(({ reason }) => reason !== 'maybe_repeated').forEach(takeTransferOf);
  for (const row of rows.filter(({ reason }) => reason === 'maybe_repeated')) {
    const real = takeTransferOf(row);
    if (real) await server.staff(`POST /staff/bank-entries/${row.id}/assign`, { body: { reference: real.text } });
    else await server.staff(`POST /staff/bank-entries/${row.id}/set-aside`);
  }
}

async function payAtTill({ world, random, shopper }) {
  const [key, amount] = [randomUUID(), random.pick(AMOUNTS)];
  const replies = await Promise.all(
    Array.from({ length: random.between(1, 2) }, () => creditAtTill(world.shop, shopper.reference, amount, key)),
  );
  const credit = replies.find(({ status }) => status === 201)?.body;
  if (credit) world.tillCredits.push(credit);
}

async function undoCredit({ world, random }) {
  const credit = random.pick(world.tillCredits.slice(-5));
  if (credit) await world.shop.staff(`POST /staff/wallet-credits/${credit.id}/undo`);
}

/** The newest challenge is mostly in time and the oldest mostly late. Some are never answered. */
async function answerChallenge({ world, random }) {
  const action = random.chance(0.6) ? world.challenges.pop() : world.challenges.shift();
  if (action) await answerBank(world.server, action, random.chance(0.8) ? 'approve' : 'fail');
}

export const BANK_OPERATIONS = [
  [12, transfer],
  [8, downloadStatement],
  [6, payAtTill],
  [3, undoCredit],
  [5, answerChallenge],
];
