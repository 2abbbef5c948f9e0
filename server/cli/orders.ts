import { Argument, type Command } from 'commander';
import type { Order } from '../../core/contract/orders';
import { PAGE_MAX_SIZE } from '../../core/rules/limits';
import { ORDER_STATUSES, type OrderStatus } from '../../core/rules/order-status';
import { normaliseDigits } from '../../core/rules/digits';
import { OperatorError } from '../config/operator-error';
import { storeId } from './option-values';
import { everyItem } from './pages';
import { createStaffClient, print, type StaffClient, staffCommand, type StaffOptions } from './staff-client';
import { safe, table } from './terminal';

export const ORDER_ARGUMENT = "the order's number or id";
const PAST_ORDERS_SHOWN = 100;

export function registerOrders(program: Command): void {
  const orders = program.command('orders').description('list, move and cancel orders');
  staffCommand(orders, 'list')
    .description('list every open order, newest first')
    .option('--store <id>', 'of one store', storeId)
    .option('--past', `list the newest ${PAST_ORDERS_SHOWN} that have ended instead`)
    .action(listOrders);
  staffCommand(orders, 'show')
    .description('show what to pack, and where it goes')
    .argument('<order>', ORDER_ARGUMENT)
    .action(showOrder);
  staffCommand(orders, 'move')
    .description('set the next status')
    .argument('<order>', ORDER_ARGUMENT)
    .addArgument(new Argument('<status>', 'the new status').choices(ORDER_STATUSES))
    .action(moveOrder);
  staffCommand(orders, 'cancel')
    .description('cancel a Processing order, refund it and return its stock')
    .argument('<order>', ORDER_ARGUMENT)
    .action((order: string, options: StaffOptions) => moveOrder(order, 'Cancelled', options));
}

export async function lookUpOrder(client: StaffClient, numberOrId: string): Promise<Order> {
  const text = normaliseDigits(numberOrId).replace(/^#/, '');
  if (!/^\d+$/.test(text)) return client.call('GET /staff/orders/:id', { params: { id: text } });
  const [order] = (await client.call('GET /staff/orders', { query: { number: Number(text) } })).items;
  if (!order) throw new OperatorError(`No order has the number ${text}.`);
  return order;
}

export function describeOrders(orders: Order[]): string {
  const rows = orders.map((order) => ({
    number: order.number,
    placed: order.createdAt,
    store: order.store.name,
    mode: order.mode,
    status: order.status,
    total: order.total,
    payment: `${order.paymentState} (${order.paidWith ?? order.paymentMethod})`,
  }));
  return table(rows, 'No orders.');
}

async function listOrders(options: StaffOptions & { store?: string; past?: boolean }): Promise<void> {
  const client = createStaffClient(options);
  const query = { storeId: options.store, segment: options.past ? 'past' : 'current', limit: PAGE_MAX_SIZE } as const;
  const orders: Order[] = [];
  for await (const order of everyItem((cursor) => client.call('GET /staff/orders', { query: { ...query, cursor } }))) {
    if (orders.push(order) === PAST_ORDERS_SHOWN && options.past) break;
  }
  print(options, orders, describeOrders(orders));
}

async function showOrder(numberOrId: string, options: StaffOptions): Promise<void> {
  const order = await lookUpOrder(createStaffClient(options), numberOrId);
  const { address, lines } = order;
  const parts = [
    describeOrders([order]),
    table(lines.map(({ qty, name, unit, unitPrice }) => ({ qty, name, unit, price: unitPrice }))),
    ...(address ? [safe(`Deliver to ${address.line1}, ${address.postcode} ${address.city}`)] : []),
  ];
  print(options, order, parts.join('\n\n'));
}

async function moveOrder(numberOrId: string, status: OrderStatus, options: StaffOptions): Promise<void> {
  const client = createStaffClient(options);
  const { id } = await lookUpOrder(client, numberOrId);
  const order = await client.call('POST /staff/orders/:id/status', { params: { id }, body: { status } });
  print(options, order, describeOrders([order]));
}
