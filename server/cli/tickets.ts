import { type Command, Option } from 'commander';
import type { SupportTicket } from '../../core/contract/support';
import { PAGE_MAX_SIZE } from '../../core/rules/limits';
import { allItems } from './pages';
import { createStaffClient, print, staffCommand, type StaffOptions } from './staff-client';

type ListOptions = StaffOptions & { status: SupportTicket['status'] | 'all' };

/** Every line that a shopper wrote is marked, so that none can pass for a line of ours. */
function describe({ id, status, createdAt, orderId, subject, message, answer }: SupportTicket): string {
  return [
    `${id}  ${status}  ${createdAt}${orderId ? `  order ${orderId}` : ''}`,
    `Subject: ${subject}`,
    message.replace(/^/gm, '> '),
    ...(answer ? [`Answer: ${answer}`] : []),
  ].join('\n');
}

export function registerTickets(program: Command): void {
  const tickets = program.command('tickets').description('read and answer support tickets');

  staffCommand(tickets, 'list')
    .description('list tickets, newest first')
    .addOption(
      new Option('--status <status>', 'which tickets').choices(['open', 'answered', 'closed', 'all']).default('open'),
    )
    .action(async (options: ListOptions) => {
      const client = createStaffClient(options);
      const filter = { status: options.status === 'all' ? undefined : options.status, limit: PAGE_MAX_SIZE };
      const items = await allItems((cursor) => client.call('GET /staff/tickets', { query: { ...filter, cursor } }));
      print(options, items, items.map(describe).join('\n\n') || 'No tickets.');
    });

  staffCommand(tickets, 'answer <id> <answer>')
    .description('answer a ticket, replacing any earlier answer; the shopper reads it in the app')
    .action(async (id: string, answer: string, options: StaffOptions) => {
      const ticket = await createStaffClient(options).call('POST /staff/tickets/:id/answer', {
        params: { id },
        body: { answer },
      });
      print(options, ticket, describe(ticket));
    });

  staffCommand(tickets, 'close <id>')
    .description('close a ticket')
    .action(async (id: string, options: StaffOptions) => {
      const ticket = await createStaffClient(options).call('POST /staff/tickets/:id/close', { params: { id } });
      print(options, ticket, describe(ticket));
    });
}
