import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../server/db/open';
import { streamBackup, writeWhole } from '../../server/db/backup/write';
import { queueMail } from '../../server/modules/mail';
import { mailOutbox } from '../../server/modules/mail/schema';
import { accountSteps, outcome } from '../support/accounts';
import { creditAtTill, importStatement, referenceOf } from '../support/bank';
import { dumpDatabase } from '../support/dump';
import { brokenRules, byCard, cancel, testCard, topUp } from '../support/money';
import { hasPostgres } from '../support/postgres';
import { startServer } from '../support/server';
import { launchCli } from '../support/server-process';
import { ok } from '../support/shop';
import { camt } from '../support/statement-files';
import { newDatabase, serverForTest, tempFolder } from './support';

test(
  'a backup of a running embedded server restores without the accounts deleted since, and pays nobody twice',
  { timeout: 180_000 },
  async () => {
    const folder = tempFolder();
    const backup = join(folder, 'shop.gz');
    const source = { DATA_DIR: join(folder, 'data'), CURRENCY: 'GBP' };
    const { shop, stop } = await serverForTest(source);
    const [apples] = (await shop.openStore()).products;
    const [ann, ben] = [
      await shop.signUp({ balance: '20.00', name: 'Annunziata' }),
      await shop.signUp({ balance: '5.00' }),
    ];
    const orders = [
      await ok(ann.order(apples)),
      await ok(ann.order(apples, { payment: byCard(await ann.addCard('5555555555554444')) })),
    ];
    await ok(creditAtTill(shop, await referenceOf(ann), '3.00'));
    await ok(topUp(ann, await testCard(ann, 'declinesLate'), '7.00'));
    expect(await launchCli(['backup', backup], source).exit).toMatchObject({
      code: 0,
      output: expect.stringMatching(/Wrote \d+ rows/),
    });

    for (const order of orders) await ok(cancel(ann, order));
    await shop.advanceClock(60);
    await ok(accountSteps(shop).deleteAccount(ann));
    await expect
      .poll(() => readFileSync(join(folder, 'deletions.log'), 'utf8'))
      .toMatch(new RegExp(`^database \\w+\n${ann.id}\n$`));
    await stop();

    // No log lies beside this folder, so only the backup can say where it is.
    const target = { DATA_DIR: join(tempFolder(), 'restored'), ...(hasPostgres && (await newDatabase('PostgreSQL'))) };
    const log = join(folder, 'deletions.log');
    renameSync(log, `${log}.away`);
    expect(await launchCli(['restore', backup], target).exit).toMatchObject({
      code: 1,
      output: expect.stringContaining(`${log} is missing`),
    });
    await (await serverForTest({ DATA_DIR: join(folder, 'new-machine') })).stop();
    expect(await launchCli(['restore', backup], target).exit).toMatchObject({
      code: 1,
      output: expect.stringContaining(`${log} is of another database`),
    });
    const elsewhere = {
      ...target,
      ...(hasPostgres ? await newDatabase('PostgreSQL') : { DATA_DIR: `${target.DATA_DIR}-2` }),
    };
    expect(await launchCli(['restore', backup, '--without-deletion-log'], elsewhere).exit).toMatchObject({ code: 0 });
    renameSync(`${log}.away`, log);

    const { output } = await launchCli(['restore', backup], target).exit;
    expect(output).toContain(
      `${ann.id}  balance 19.00  open orders, now cancelled: ${orders[1].number}, ${orders[0].number}`,
    );
    expect(await launchCli(['demo', '--no-web'], { ...target, PORT: '0' }).exit).toMatchObject({
      code: 1,
      output: expect.stringContaining('are in GBP, but CURRENCY is EUR'),
    });

    const database = await openDatabase({ url: target.DATABASE_URL, dataDir: target.DATA_DIR, mode: 'demo' });
    const server = await startServer({ database });
    onTestFinished(() => server.close().then(database.close));
    const restored = await dumpDatabase(server.db);
    for (const detail of [ann.email, ann.name]) expect(JSON.stringify(restored).includes(detail), detail).toBe(false);

    await server.advanceClock(3600);
    expect((await dumpDatabase(server.db)).test_processor_movements).toEqual([...restored.test_processor_movements]);
    expect((await ok(server.staff('GET /staff/payouts'))).items).toEqual([]);
    expect(await server.mailTo(ann.email)).toEqual([]);
    expect(await brokenRules(server)).toEqual([]);
    const { logIn } = accountSteps(server);
    expect([outcome(await logIn(ann.email)), outcome(await logIn(ben.email))]).toEqual(['401 bad_credentials', '200']);
  },
);

test(
  'after a restore, a payout made since is not owed again, and each transfer counts once',
  { timeout: 180_000 },
  async () => {
    const folder = tempFolder();
    const [backup, source] = [join(folder, 'shop.gz'), { DATA_DIR: join(folder, 'data') }];
    const { shop, stop } = await serverForTest(source);
    const [ann, ben] = [await shop.signUp(), await shop.signUp()];
    const transfer = async (day, shopper) => ({ day, amount: '25.00', text: await referenceOf(shopper) });
    const early = [await transfer('2027-01-04', ann), await transfer('2027-01-04', ben)];
    const all = camt([...early, await transfer('2027-01-05', ben)]);
    await ok(importStatement(shop, camt(early)));
    await ok(creditAtTill(shop, await referenceOf(ann), '3.00'));
    await ok(accountSteps(shop).deleteAccount(ann));
    const [toBank, atTill] = (await ok(shop.staff('GET /staff/payouts'))).items;
    await launchCli(['backup', backup], source).exit;

    await ok(importStatement(shop, all));
    await ok(shop.staff(`POST /staff/payouts/${toBank.reference}/paid`));
    await expect.poll(() => readFileSync(join(folder, 'deletions.log'), 'utf8')).toContain(`paid ${toBank.reference}`);
    await stop();

    const target = { DATA_DIR: join(folder, 'restored') };
    expect((await launchCli(['restore', backup], target).exit).output).toMatch(/log: 1\.\n.*marked as paid again: 1/);
    const { shop: restored } = await serverForTest(target);
    expect((await ok(restored.staff('GET /staff/payouts'))).items).toEqual([atTill]);
    expect(await ok(importStatement(restored, all))).toMatchObject({ matched: 1, waiting: 0, repeated: 2 });
  },
);

test.skipIf(!hasPostgres)(
  'an older backup restores into a database that a newer server has only started on',
  async () => {
    const target = await newDatabase('PostgreSQL');
    await (await openDatabase({ url: target.DATABASE_URL, mode: 'demo' })).close();
    const backup = 'tests/fixtures/releases/1.0.0-every-order-state/backup.gz';
    const { code, output } = await launchCli(['restore', backup], {
      ...target,
      DELETION_LOG: join(tempFolder(), 'none'),
    }).exit;
    expect([code, output]).toEqual([0, expect.stringContaining('There is no deletion log')]);
  },
);

test.skipIf(!hasPostgres)(
  "a deleted shopper's unsent mail never comes back, and with SECRET everyone else's does",
  async () => {
    async function open({ DATABASE_URL }) {
      const database = await openDatabase({ url: DATABASE_URL, mode: 'demo' });
      onTestFinished(database.close);
      return database;
    }
    const server = await startServer({ database: await open(await newDatabase('PostgreSQL')) });
    const { db, ctx } = server;
    const [ann, ben] = [await server.signUp(), await server.signUp()];
    const [apples] = (await server.openStore([{}], { email: 'store@example.test' })).products;
    await ok(ann.order(apples, { payment: { method: 'qr' } }));
    await ctx.jobs.idle();
    await server.close();
    for (const { email } of [ann, ben])
      await queueMail(db, ctx, { kind: 'passwordChanged', to: email, language: 'en' });
    const [, mailToBen] = await db.select().from(mailOutbox).orderBy(mailOutbox.id);
    const [backup, DELETION_LOG] = ['shop.gz', 'deletions.log'].map((name) => join(tempFolder(), name));
    await writeWhole(backup, (output) => streamBackup(db, output, () => {}));
    writeFileSync(DELETION_LOG, `${ann.id}\r\n`);

    for (const [SECRET, kept] of [
      [ctx.deployment.secret, [mailToBen]],
      [undefined, []],
    ]) {
      const target = await newDatabase('PostgreSQL');
      const { output } = await launchCli(['restore', backup], { ...target, DELETION_LOG, SECRET }).exit;
      expect(output.includes('Unsent mails left out: 2'), output).toBe(!SECRET);
      expect(await (await open(target)).db.select().from(mailOutbox)).toEqual(kept);
    }
  },
);
