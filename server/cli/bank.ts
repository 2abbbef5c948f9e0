import { createInterface } from 'node:readline/promises';
import { type Command, Option } from 'commander';
import type { ImportReport } from '../../core/contract/wallet';
import { PAGE_MAX_SIZE } from '../../core/rules/limits';
import { OperatorError } from '../config/operator-error';
import type { StatementOptions } from '../formats/bank-statements';
import { allItems } from './pages';
import { createStaffClient, print, staffCommand, type StaffOptions, StaffRefusal } from './staff-client';
import { safeLines, table } from './terminal';

interface ImportOptions extends StaffOptions, StatementOptions {
  dryRun?: boolean;
  yes?: boolean;
}

export function registerBank(program: Command): void {
  const bank = program.command('bank').description('top up wallets from bank statements');
  staffCommand(bank, 'import')
    .description('credit the transfers in a statement. An entry that was imported before is passed over')
    .argument('<file>', 'camt.053, camt.052, MT940, CSV or xlsx')
    .option('--dry-run', 'show what would happen, and change nothing')
    .option('--yes', 'import even if the balances do not add up or the dates are ambiguous')
    .option('--encoding <name>', 'such as windows-1252', 'utf-8')
    .addOption(new Option('--dates <order>', 'whether a CSV writes the day or the month first').choices(['dmy', 'mdy']))
    .action(importFile);
  staffCommand(bank, 'waiting').description('list the entries that wait for a manager').action(listWaiting);
  staffCommand(bank, 'assign')
    .description('book a waiting entry on a wallet')
    .argument('<entry>', "the entry's id")
    .argument('<wallet>', "the wallet's reference, or the shopper's e-mail address")
    .action(async (id: string, reference: string, options: StaffOptions) => {
      const owner = await createStaffClient(options).call('POST /staff/bank-entries/:id/assign', {
        params: { id },
        body: { reference },
      });
      print(options, owner, `Booked on the wallet of ${owner.name}.`);
    });
  staffCommand(bank, 'set-aside')
    .description('leave a waiting entry out of every wallet')
    .argument('<entry>', "the entry's id")
    .action(async (id: string, options: StaffOptions) => {
      await createStaffClient(options).call('POST /staff/bank-entries/:id/set-aside', { params: { id } });
      print(options, { id }, 'Set aside.');
    });
}

function describeDoubts({ doubts }: ImportReport): string[] {
  return doubts.map((doubt) =>
    doubt.type === 'dates'
      ? `The date ${doubt.date} is ambiguous, and is read day first. Give the order with --dates.`
      : `The balances do not add up: the statement opens at ${doubt.opening} and closes at ${doubt.closing}, but its entries come to ${doubt.moved}.`,
  );
}

async function requireYes(doubts: string): Promise<void> {
  if (!process.stdin.isTTY) throw new OperatorError(`${doubts}\nNothing was imported. To import it anyway, add --yes.`);
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  const answer = await terminal
    .question(`${safeLines(doubts)}\nImport it anyway? [y/N] `)
    .finally(() => terminal.close());
  if (!/^y(es)?$/i.test(answer.trim())) throw new OperatorError('Nothing was imported.');
}

async function importFile(path: string, options: ImportOptions): Promise<void> {
  const client = createStaffClient(options);
  const [{ readNamedFile }, { readStatementFile }] = await Promise.all([
    import('./read-file'),
    import('../formats/bank-statements'),
  ]);
  const file = await readStatementFile(await readNamedFile(path), options);
  const preview = (): Promise<ImportReport> => client.call('POST /staff/bank-statements/preview', { body: file });
  const send = (confirmed = false): Promise<ImportReport> =>
    client.call('POST /staff/bank-statements', { body: { ...file, confirmed } }).catch(async (error: unknown) => {
      if (!(error instanceof StaffRefusal) || error.code !== 'statement_in_doubt') throw error;
      await requireYes(describeDoubts(await preview()).join('\n'));
      return send(true);
    });

  const report = await (options.dryRun ? preview() : send(options.yes));
  const { credits, sum, matched, waiting, repeated, otherAccounts, importable } = report;
  const lines = [
    table([{ credits, sum, matched, waiting, repeated }]),
    ...describeDoubts(report),
    importable && otherAccounts.length > 0 && `Left out, as not the shop's account: ${otherAccounts.join(', ')}.`,
    !importable && 'An import would be refused: the account is not BANK_IBAN, or the currency is not CURRENCY.',
    options.dryRun
      ? 'This was a dry run: nothing changed.'
      : waiting > 0 && 'See what waits with "bank waiting", or at the desk.',
  ];
  print(options, report, lines.filter(Boolean).join('\n'));
}

async function listWaiting(options: StaffOptions): Promise<void> {
  const client = createStaffClient(options);
  const entries = await allItems((cursor) =>
    client.call('GET /staff/bank-entries', { query: { state: 'waiting', cursor, limit: PAGE_MAX_SIZE } }),
  );
  const rows = entries.map(({ id, bookedOn, amount, reason, senderName, text }) => ({
    id,
    date: bookedOn,
    amount,
    reason,
    sender: senderName,
    text,
  }));
  print(options, entries, table(rows, 'Nothing waits.'));
}
