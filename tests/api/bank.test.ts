import { beforeEach, describe, expect, test, vi } from 'vitest';
import { accountSteps, outcome, pageVisitor } from '../support/accounts';
import { creditAtTill, importStatement, referenceOf, waitingEntries } from '../support/bank';
import { runCommand } from '../support/command';
import { dumpDatabase } from '../support/dump';
import { askForPayment, brokenRules, payRequest } from '../support/money';
import { useScratchFiles } from '../support/scratch';
import { TEST_DEPLOYMENT, useServer } from '../support/server';
import { ok } from '../support/shop';
import { camt, csv, mt940, SENDER, SHOP_IBAN } from '../support/statement-files';

const server = useServer();
const { deleteAccount, deletionCode } = accountSteps(server);
const writeFile = useScratchFiles();
let ann, reference;

const imported = (text) => ok(importStatement(server, text));
const transfer = (day, amount = '25.00', changes = {}) => ({
  day: `2027-01-${String(day).padStart(2, '0')}`,
  amount,
  text: `Groceries for January ${reference}`,
  ...changes,
});
const assign = ({ id }, to) => server.staff(`POST /staff/bank-entries/${id}/assign`, { body: { reference: to } });
const undo = ({ id }) => server.staff(`POST /staff/wallet-credits/${id}/undo`);
const reasons = async () => (await waitingEntries(server)).map(({ reason }) => reason);
const spend = async (amount) =>
  ok(payRequest(ann, await askForPayment(server, { storeId: (await server.openStore()).id, amount })));
const dump = async () => JSON.stringify(await dumpDatabase(server.db));

beforeEach(async () => {
  ann = await server.signUp();
  reference = await referenceOf(ann);
  return async () => {
    for (const { id } of await waitingEntries(server))
      await ok(server.staff(`POST /staff/bank-entries/${id}/set-aside`));
    expect(await brokenRules(server)).toEqual([]);
  };
});

test('a transfer with the lasting reference tops up the wallet, and a mail says so', async () => {
  expect(await ok(ann.call('GET /wallet/funding'))).toEqual({
    reference,
    iban: SHOP_IBAN,
    holder: 'Test Grocers',
    qr: `BCD\n002\n1\nSCT\n\nTest Grocers\n${SHOP_IBAN}\n\n\n${reference}`,
  });
  const report = await imported(camt([transfer(4), transfer(4, '-9.00', { text: 'Wages of Bo' })]));
  expect(report).toMatchObject({ credits: 1, sum: '25.00', matched: 1, waiting: 0, repeated: 0 });
  expect(await ok(ann.call('GET /wallet'))).toMatchObject({
    balance: '25.00',
    items: [{ type: 'topup', source: 'bank' }],
  });
  expect((await server.mailTo(ann.email))[0].subject).toBe('€25.00 has been added to your wallet');
  expect(await dump()).not.toContain('Wages');
});

describe('an entry counts once', () => {
  test('two identical rows count twice, and nothing more comes of any format', async () => {
    const twins = [transfer(4), transfer(4)];
    expect(await imported(csv(twins))).toMatchObject({ matched: 2 });
    for (const write of [csv, camt, mt940]) {
      expect(await imported(write(twins.map((twin, at) => ({ ...twin, id: write.name + at }))))).toMatchObject({
        matched: 0,
        waiting: 0,
        repeated: 2,
      });
    }
    expect(await imported(csv([...twins, transfer(4)]))).toMatchObject({ matched: 1, repeated: 2 });
    expect(await ann.balance()).toBe('75.00');
  });

  test('days 1 to 10 and days 5 to 15, imported at once', async () => {
    const days = Array.from({ length: 15 }, (_, at) => transfer(at + 1, '2.00'));
    await Promise.all([camt(days.slice(0, 10)), mt940(days.slice(4)), csv(days.slice(4)), camt(days)].map(imported));
    expect(await ann.balance()).toBe('30.00');
  });

  test("equal transfers in two files are told apart by the bank's ids, and wait where there are none", async () => {
    await imported(camt([transfer(4, '5.00', { id: 'A' })]));
    expect(await imported(camt([transfer(4, '5.00', { id: 'B' })]))).toMatchObject({ matched: 1 });
    await imported(csv([transfer(5)]));
    const unclear = csv([transfer(5, '25.00', { text: `Again ${reference}` })]);
    expect(await imported(unclear)).toMatchObject({ matched: 0, waiting: 1 });
    expect(await imported(unclear)).toMatchObject({ waiting: 0, repeated: 1 });
    expect(await reasons()).toEqual(['maybe_repeated']);
  });

  test.each([
    ['ends on that day', [[3], [4]], [[4], [5]]],
    ['begins on that day', [[4], [5]], [[3], [4]]],
    ['has another entry of that day', [[4, '6.00'], [4]], [[4], [4, '8.00']]],
  ])('an identical transfer waits when the file before it %s', async (_, ...files) => {
    const [first, second] = files.map((rows) => csv(rows.map(([day, amount]) => transfer(day, amount as string))));
    await imported(first);
    expect(await imported(second)).toMatchObject({ matched: 1, waiting: 1, repeated: 0 });
    for (const again of [first, second]) expect(await imported(again)).toMatchObject({ repeated: 2 });
    expect(await reasons()).toEqual(['maybe_repeated']);
  });

  test('balances or other entries show whether two files hold the same part of a day', async () => {
    await imported(mt940([transfer(3), transfer(4)], { opening: 100 }));
    expect(await imported(mt940([transfer(4)], { opening: 125 }))).toMatchObject({ repeated: 1 });
    expect(await imported(mt940([transfer(4)], { opening: 150 }))).toMatchObject({ waiting: 1 });
    const day = [transfer(14), transfer(14, '6.00')];
    await imported(csv([transfer(13), ...day]));
    expect(await imported(csv([...day, transfer(15)]))).toMatchObject({ matched: 1, repeated: 2 });
  });

  test('a repeat that was set aside stays away, and hides no real second transfer', async () => {
    const second = csv([transfer(4), transfer(5)]);
    for (const file of [csv([transfer(3), transfer(4)]), second]) await imported(file);
    await ok(server.staff(`POST /staff/bank-entries/${(await waitingEntries(server))[0].id}/set-aside`));
    expect(await imported(second)).toMatchObject({ repeated: 2 });
    expect(await imported(csv([3, 4, 4, 5].map((day) => transfer(day))))).toMatchObject({ matched: 1, repeated: 3 });
  });

  test.each([mt940, (entries) => csv(entries).replace(/^Konto.*/, '')])(
    'overlapping downloads that were joined into one file (%#)',
    async (write) => {
      const joined = write([transfer(3), transfer(4)]) + write([transfer(4), transfer(5)]);
      expect(await imported(joined)).toMatchObject({ matched: 3, waiting: 1 });
      expect(await imported(joined)).toMatchObject({ matched: 0, waiting: 0 });
    },
  );

  test('a bank that numbers each download anew', async () => {
    const numbered = (...days) => mt940(days.map((day, at) => transfer(day, '25.00', { id: `N${at}` })));
    await imported(numbered(1, 2, 3));
    expect(await imported(numbered(2, 3, 4))).toMatchObject({ matched: 1, waiting: 2 });
  });

  test('one file gives only booking dates, and another only value dates', async () => {
    await imported(csv([transfer(4)]));
    expect(await imported(mt940([transfer(2), transfer(6, '-1.00')]))).toMatchObject({ matched: 0, waiting: 1 });
  });

  test.each([
    ['its reference', '51.00', {}],
    ['the parts of a batch', '52.00', { parts: ['22.00', '30.00'] }],
  ])('one format leaves out %s', async (_, amount, { parts }: { parts?: string[] }) => {
    const bare = (day) => csv([transfer(day, amount, { text: 'Credit' })]);
    const full = (day) => camt([transfer(day, amount, { parts: parts?.map((part) => transfer(day, part)) })]);
    await imported(bare(10));
    await ok(assign((await waitingEntries(server))[0], reference));
    expect(await imported(full(10))).toMatchObject({ matched: 0 });

    await imported(bare(25));
    expect((await reasons()).at(-1)).toBe('no_reference');
    await imported(full(25));
    expect((await reasons()).at(-1)).toBe('maybe_repeated');
    expect(Number(await ann.balance())).toBe(2 * Number(amount));
  });

  test('a file that gives only the value date does not credit it again', async () => {
    await imported(camt([transfer(4, '5.00', { valued: '2027-01-02' })]));
    expect(await imported(csv([transfer(2, '5.00')]))).toMatchObject({ matched: 0, waiting: 1 });
  });

  test('a batch gives its parts, and its total in another format waits', async () => {
    await imported(camt([transfer(20, '50.00', { parts: [transfer(20, '20.00'), transfer(20, '30.00')] })]));
    expect(await imported(mt940([transfer(20, '50.00')]))).toMatchObject({ matched: 0, waiting: 1 });
    expect((await ok(ann.call('GET /wallet'))).items.map(({ amount }) => amount)).toEqual(['30.00', '20.00']);
  });

  test.each([camt, csv])('a pending entry is credited when it is booked (%#)', async (write) => {
    expect(await imported(write([transfer(4, '25.00', { pending: true })]))).toMatchObject({ credits: 0, waiting: 0 });
    await imported(write([transfer(5)]));
    expect(await ann.balance()).toBe('25.00');
  });
});

describe('entries that wait', () => {
  test('each says why, and is assigned or set aside', async () => {
    const gone = await server.signUp();
    const goneReference = await referenceOf(gone);
    await ok(deleteAccount(gone));
    const mistyped = reference.replace(/\d$/, (digit) => (Number(digit) + 1) % 10);
    const texts = [`Ann ${mistyped}`, goneReference, `${reference} ${goneReference}`, 'A private gift'];
    const statement = camt([...texts.map((text, at) => transfer(at + 1, '7.00', { text })), transfer(4, '1000.01')]);
    await imported(statement);
    expect((await reasons()).sort()).toEqual([
      'no_reference',
      'no_reference',
      'out_of_range',
      'several_references',
      'unknown_reference',
    ]);
    expect(await ann.balance()).toBe('0.00');

    const [first, gift] = (await waitingEntries(server)).filter(({ reason }) => reason === 'no_reference');
    await Promise.all([ok(assign(first, ann.email)), ok(assign(first, reference))]);
    expect(await ann.balance()).toBe('7.00');
    await ok(server.staff(`POST /staff/bank-entries/${gift.id}/set-aside`));
    expect(outcome(await assign(gift, reference))).toBe('409 not_assignable');
    expect(await imported(statement)).toMatchObject({ repeated: 5 });
    expect(await dump()).not.toContain('A private gift');

    await ok(undo((await ok(ann.call('GET /wallet'))).items[0]));
    const bo = await server.signUp();
    await ok(assign(first, bo.email));
    expect([await ann.balance(), await bo.balance()]).toEqual(['0.00', '7.00']);
  });

  test('a transfer that is taken back after it was spent never overdraws the wallet', async () => {
    await imported(mt940([transfer(4)]));
    await spend('10.00');
    await imported(mt940([transfer(6, '-25.00', { reversal: true })]));
    const [reversal] = await waitingEntries(server);
    expect(reversal).toMatchObject({ amount: '-25.00', reason: 'reversal' });
    expect(outcome(await assign(reversal, reference))).toBe('402 wallet_too_low');
    await ok(creditAtTill(server, reference, '11.00'));
    await ok(assign(reversal, reference));
    expect(await ann.balance()).toBe('1.00');
  });
});

test('the command previews, refuses what is damaged or not ours, and needs a yes for wrong balances', async () => {
  vi.stubEnv('STAFF_KEY', TEST_DEPLOYMENT.staffKey);
  const run = (text, ...options) =>
    runCommand('bank', 'import', writeFile(text), '--url', server.url, '--json', ...options);
  const foreign = camt([transfer(4)], { iban: SENDER.iban });
  expect((await run(foreign)).error).toContain('other_account');
  expect((await run(camt([transfer(4)], { currency: 'CHF' }))).error).toContain('other_account');
  expect((await run(foreign, '--dry-run')).json).toMatchObject({ credits: 1, sum: '25.00', importable: false });
  expect((await run(csv([transfer(4), transfer(5, '2?.00')]))).error).toContain('Row 5');
  const unbalanced = camt([transfer(4)], { closing: '1.00' });
  expect((await run(unbalanced)).error).toMatch(/do not add up.*--yes/s);
  expect(await ann.balance()).toBe('0.00');
  expect(await server.mailTo(ann.email)).toHaveLength(1);
  expect((await run(unbalanced, '--yes')).json).toMatchObject({ matched: 1 });
});

test("a batch that shows only its first part waits, and does not all go to that part's sender", async () => {
  const text = camt([transfer(4, '50.00', { parts: [transfer(4, '20.00')] })]);
  await imported(text.replace('<NtryDtls>', '<NtryDtls><Btch><NbOfTxs>2</NbOfTxs></Btch>'));
  expect([await ann.balance(), await reasons()]).toEqual(['0.00', ['batch']]);
});

test("the shop's own IBAN in a table is not taken for the sender's", async () => {
  await imported(`IBAN;Booked At;Text;Amount\n${SHOP_IBAN};2027-01-04;${reference};25`);
  expect(await ok(ann.call('GET /account/deletion'))).toMatchObject({ bankPayouts: [], tillPayout: '25.00' });
});

test('a till credit is made once for its key, and is undone as far as the wallet allows', async () => {
  expect(await ok(server.staff(`GET /staff/wallets/${reference.toLowerCase()}`))).toEqual({ reference, name: 'Ann' });
  const [credit] = await Promise.all([1, 2].map(() => ok(creditAtTill(server, reference, '20.00', reference))));
  expect(outcome(await creditAtTill(server, reference, '21.00', reference))).toBe('422 key_reused');
  expect(outcome(await creditAtTill(server, reference, '1000.01'))).toBe('400 invalid');
  await spend('4.00');
  expect(await ok(undo(credit))).toMatchObject({ amount: '20.00', undone: '16.00' });
  expect(outcome(await undo(credit))).toBe('402 wallet_too_low');
  await ok(creditAtTill(server, reference, '10.00'));
  await Promise.all([ok(undo(credit)), ok(undo(credit))]);
  expect(await ann.balance()).toBe('6.00');
});

describe('deletion', () => {
  const owed = async () => (await ok(server.staff('GET /staff/payouts'))).items.filter(({ to }) => to !== 'card');
  const markAllPaid = async () =>
    Promise.all((await owed()).map((each) => ok(server.staff(`POST /staff/payouts/${each.reference}/paid`))));

  test('sends each part of the balance back the way that it came, and keeps an IBAN only until it is paid', async () => {
    const [sender, given] = ['BE68539007547034', 'GB82WEST12345698765432'];
    await ok(ann.call('POST /wallet/topup', { body: { amount: '10.00', cardId: (await ann.addCard()).id } }));
    await imported(camt([transfer(4), transfer(5)]).replaceAll(SENDER.iban, sender));
    await ok(creditAtTill(server, reference, '5.00'));
    await spend('4.00');
    expect(await ok(ann.call('GET /account/deletion'))).toMatchObject({
      payouts: [{ last4: '4242', amount: '6.00' }],
      bankPayouts: [{ last4: '7034', amount: '50.00' }],
      tillPayout: '5.00',
    });

    const proof = await deletionCode(ann);
    expect(
      outcome(await ann.call('DELETE /account', { body: { ...proof, payoutIban: 'GB83WEST12345698765432' } })),
    ).toBe('400 invalid');
    await ok(ann.call('DELETE /account', { body: { ...proof, payoutIban: 'gb82 west 1234 5698 7654 32' } }));
    expect(await owed()).toMatchObject([
      { iban: sender, holder: SENDER.name, amount: '50.00' },
      { iban: given, holder: 'Ann', amount: '5.00' },
    ]);
    expect((await server.mailTo(ann.email))[0].text).toContain(
      '€50.00 from your wallet will be transferred to the account ending 7034',
    );
    await markAllPaid();
    expect(await dump()).not.toMatch(new RegExp([sender, given, reference].join('|')));
  });

  test('the request page names the till money, and takes an IBAN for it', async () => {
    await ok(creditAtTill(server, reference, '5.00'));
    const visitor = pageVisitor(server);
    expect((await visitor.reachSummary(ann)).text).toContain('IBAN for €5.00');
    const decide = (payoutIban) => visitor.submit({ intent: 'deleteNow', word: 'DELETE', payoutIban });
    expect((await decide('DE00 1234')).text).toContain('not a valid IBAN');
    await decide(SENDER.iban);
    expect(await owed()).toMatchObject([{ iban: SENDER.iban, amount: '5.00' }]);
    await markAllPaid();
  });

  test('a transfer that still waits keeps its sender until it is set aside', async () => {
    const sender = 'AT611904300234573201';
    await imported(camt([transfer(4, '1500.00')]).replaceAll(SENDER.iban, sender));
    await ok(deleteAccount(ann));
    const [entry] = await waitingEntries(server);
    expect(entry).toMatchObject({ amount: '1500.00', senderIban: sender, senderName: SENDER.name });
    await ok(server.staff(`POST /staff/bank-entries/${entry.id}/set-aside`));
    expect(await dump()).not.toMatch(new RegExp(`${sender}|${reference}`));
  });

  test('without an IBAN, till money is claimed with a mailed code', async () => {
    await ok(creditAtTill(server, reference, '5.00'));
    await ok(deleteAccount(ann));
    const [payout] = await owed();
    expect(payout).toMatchObject({ to: 'till', amount: '5.00', iban: null, holder: null });
    expect((await server.mailTo(ann.email))[0].text).toContain(`claim code ${payout.claimCode}`);
    await markAllPaid();
    expect(await owed()).toEqual([]);
  });
});
