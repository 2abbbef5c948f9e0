import type { Command } from 'commander';
import { createStaffClient, print, staffCommand, type StaffOptions } from './staff-client';

export function registerAudit(program: Command): void {
  staffCommand(program, 'audit')
    .description('check that wallets, charges, refunds and orders add up. Exits with 1 if not')
    .action(async (options: StaffOptions) => {
      const audit = await createStaffClient(options).call('GET /staff/audit');
      const lines = audit.rules.map(({ rule, brokenBy }) =>
        brokenBy.length === 0 ? `ok      ${rule}` : [`BROKEN  ${rule}`, ...brokenBy].join('\n        '),
      );
      print(options, audit, lines.join('\n'));
      if (!audit.ok) process.exitCode = 1;
    });
}
