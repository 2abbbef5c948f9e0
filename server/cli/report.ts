import type { Command } from 'commander';
import { storeId } from './option-values';
import { createStaffClient, print, staffCommand, type StaffOptions } from './staff-client';
import { table } from './terminal';

export function registerReport(program: Command): void {
  staffCommand(program, 'report')
    .description("show a store's sales, refunds, VAT and takings")
    .requiredOption('--store <id>', 'the store', storeId)
    .requiredOption('--from <date>', "the first day, such as 2027-03-01, in the store's time zone")
    .option('--to <date>', 'the last day, if it is not the first')
    .action(async (options: StaffOptions & { store: string; from: string; to?: string }) => {
      const { store: id, from, to = from } = options;
      const report = await createStaffClient(options).call('GET /staff/stores/:id/report', {
        params: { id },
        query: { from, to },
      });
      const { sales, fees, deposits, refunds, takings, vat, byMethod, tillTopUps, topUps, wallets } = report;
      const rates = vat.map((row) => ({
        rate: row.rate === null ? 'not stated' : `${row.rate}%`,
        gross: row.gross,
        vat: row.vat ?? '',
      }));
      const parts = [
        table([{ sales, fees, deposits, refunds, takings }]),
        table([byMethod]),
        table(rates, 'No sales.'),
        `Top-ups at this store's till: ${tillTopUps}`,
        ...(topUps ? [`Top-ups in all stores:\n${table([topUps])}`, `In all wallets now: ${wallets}`] : []),
      ];
      print(options, report, parts.join('\n\n'));
    });
}
