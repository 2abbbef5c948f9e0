import { type Command, Option } from 'commander';
import type { Member } from '../../core/contract/staff';
import { OperatorError } from '../config/operator-error';
import { storeId } from './option-values';
import { createStaffClient, print, staffCommand, type StaffOptions } from './staff-client';
import { table } from './terminal';

type AddOptions = StaffOptions & Pick<Member, 'name' | 'role'> & { store?: string[] };

function describe(members: Member[]): string {
  const rows = members.map(({ email, name, role, storeIds }) => ({
    email,
    name,
    role,
    stores: storeIds?.join(' ') ?? 'all',
  }));
  return table(rows, 'No staff yet. Add a manager with `staff add`.');
}

export function registerStaff(program: Command): void {
  const staff = program.command('staff').description('add, list and remove the people who use the desk');

  staffCommand(staff, 'add <email>')
    .description('add a member, who can then sign in at /desk')
    .requiredOption('--name <text>', 'their name (required)')
    .addOption(
      new Option('--role <role>', 'what they may do (required)').choices(['picker', 'manager']).makeOptionMandatory(),
    )
    .option('--store <id>', 'limit them to this store; repeat it for several', (text, earlier: string[] = []) => [
      ...earlier,
      storeId(text),
    ])
    .action(async (email: string, options: AddOptions) => {
      const body = { email, name: options.name, role: options.role, storeIds: options.store };
      const member = await createStaffClient(options).call('POST /staff/members', { body });
      print(options, member, describe([member]));
    });

  staffCommand(staff, 'list')
    .description('list the members')
    .action(async (options: StaffOptions) => {
      const { items } = await createStaffClient(options).call('GET /staff/members');
      print(options, items, describe(items));
    });

  staffCommand(staff, 'remove <email-or-id>')
    .description('remove a member, which ends their access at once')
    .action(async (given: string, options: StaffOptions) => {
      const client = createStaffClient(options);
      const { items } = await client.call('GET /staff/members');
      const member = items.find(({ id, email }) => [id, email].includes(given.trim().toLowerCase()));
      if (!member) throw new OperatorError('There is no such member. `staff list` shows them all.');
      await client.call('DELETE /staff/members/:id', { params: { id: member.id } });
      print(options, member, `Removed ${member.name}.`);
    });
}
