import type { Command } from 'commander';
import type { DeletionPreview, FoundShopper } from '../../core/contract/deletion';
import { OperatorError } from '../config/operator-error';
import { createStaffClient, print, type StaffClient, staffCommand, type StaffOptions } from './staff-client';

type DeleteOptions = StaffOptions & { dryRun?: boolean; whenOrdersEnd?: boolean };

function describeShopper({ id, name, email, phone, createdAt, deletionRequestedAt }: FoundShopper): string {
  const facts = [id, email, name, phone, `since ${createdAt.slice(0, 10)}`, deletionRequestedAt && 'due to be deleted'];
  return facts.filter(Boolean).join('  ');
}

function describePreview({ activeOrders, erased, kept, balance }: DeletionPreview): string {
  return [
    `Active orders: ${activeOrders.map(({ number }) => number).join(', ') || 'none'}`,
    `To erase: the profile, addresses (${erased.addresses}), cards (${erased.cards}) and tickets (${erased.tickets})`,
    `To keep for accounting: orders (${kept.orders}) and wallet entries (${kept.walletEntries})`,
    `To pay back: ${balance}`,
  ].join('\n');
}

async function idOf(client: StaffClient, emailOrId: string): Promise<string> {
  if (!emailOrId.includes('@')) return emailOrId;
  const [shopper] = (await client.call('GET /staff/shoppers', { query: { email: emailOrId } })).items;
  if (!shopper) throw new OperatorError('No account has that e-mail address. Try "shoppers find" with the name.');
  return shopper.id;
}

export function registerShoppers(program: Command): void {
  const shoppers = program
    .command('shoppers')
    .description('answer a request for data or deletion that came by letter or phone');

  staffCommand(shoppers, 'find <email-or-name>')
    .description('find accounts by their e-mail address, or by words of their name')
    .action(async (text: string, options: StaffOptions) => {
      const query = text.includes('@') ? { email: text } : { name: text };
      const { items } = await createStaffClient(options).call('GET /staff/shoppers', { query });
      print(options, items, items.map(describeShopper).join('\n') || 'No shoppers match.');
    });

  staffCommand(shoppers, 'export <email-or-id>')
    .description('print everything held about a shopper, as JSON')
    .action(async (emailOrId: string, options: StaffOptions) => {
      const client = createStaffClient(options);
      const params = { id: await idOf(client, emailOrId) };
      print({ ...options, json: true }, await client.call('GET /staff/shoppers/:id/export', { params }), '');
    });

  staffCommand(shoppers, 'delete <email-or-id>')
    .description('delete an account for good, pay back its balance, and tell the shopper by mail')
    .option('--dry-run', 'show what would happen, and change nothing')
    .option('--when-orders-end', 'if orders are active, delete once they have ended')
    .action(async (emailOrId: string, { dryRun, whenOrdersEnd, ...options }: DeleteOptions) => {
      const client = createStaffClient(options);
      const params = { id: await idOf(client, emailOrId) };
      if (dryRun) {
        const preview = await client.call('GET /staff/shoppers/:id/deletion', { params });
        return print(options, preview, describePreview(preview));
      }
      const waits = await client.call('DELETE /staff/shoppers/:id', { params, body: { whenOrdersEnd } });
      const text = waits ? 'The account will be deleted when its orders end.' : 'The account has been deleted.';
      print(options, { ...params, deleted: !waits }, text);
    });
}
