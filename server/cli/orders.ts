import { randomUUID } from 'node:crypto';
import { Argument, type Command, Option } from 'commander';
import type { Sent } from '../../core/contract';
import type { Order } from '../../core/contract/orders';
import type { OrderSummary, StaffOrder } from '../../core/contract/staff-orders';
import { PAGE_MAX_SIZE } from '../../core/rules/limits';
import { ORDER_STATUSES, type OrderStatus, STAFF_CLOSING_REASONS } from '../../core/rules/order-status';
import { normaliseDigits } from '../../core/rules/digits';
import { OperatorError } from '../config/operator-error';
import { fee, storeId } from './option-values';
import { allItems, everyItem } from './pages';
import { createStaffClient, print, type StaffClient, staffCommand, type StaffOptions } from './staff-client';
import { safe, table } from './terminal';

export const ORDER_ARGUMENT = "the order's number or id";
const PAST_ORDERS_SHOWN = 100;

export function registerOrders(program: Command): void {
  const orders = program.command('orders').description('list, move, cancel, refund and close orders');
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
  staffCommand(orders, 'refund')
    .description('give back some or all of what was paid')
    .argument('<order>', ORDER_ARGUMENT)
    .requiredOption('--amount <amount>', 'such as 4.50', fee)
    .requiredOption('--reason <text>', 'the shopper sees this')
    .option('--key <text>', 'any name for this refund, so that running the command again cannot repeat it')
    .action(refundOrder);
  staffCommand(orders, 'close')
    .description('end an order that will never be handed over, and refund it')
    .argument('<order>', ORDER_ARGUMENT)
    .addOption(new Option('--reason <reason>', 'why').choices(STAFF_CLOSING_REASONS).makeOptionMandatory())
    .option('--no-refund', 'keep what was paid, unless the store cannot supply')
    .option('--restock', 'the packed goods go back on the shelf', false)
    .action(closeOrder);
}

export async function lookUpOrder(client: StaffClient, numberOrId: string): Promise<StaffOrder> {
  const text = normaliseDigits(numberOrId).replace(/^#/, '');
  if (!/^\d+$/.test(text)) return client.call('GET /staff/orders/:id', { params: { id: text } });
  const [order] = (await client.call('GET /staff/orders', { query: { number: Number(text) } })).items;
  if (!order) throw new OperatorError(`No order has the number ${text}.`);
  return order;
}

export function describeOrders(orders: (OrderSummary & Partial<Pick<Order, 'closedReason'>>)[]): string {
  const rows = orders.map((order) => ({
    number: order.number,
    placed: order.createdAt,
    store: order.store.name,
    mode: order.mode,
    status: order.closedReason ? `${order.status} (${order.closedReason})` : order.status,
    total: order.finalTotal,
    payment: `${order.paymentState} (${order.paidWith ?? order.paymentMethod})`,
  }));
  return table(rows, 'No orders.');
}

async function listOrders(options: StaffOptions & { store?: string; past?: boolean }): Promise<void> {
  const client = createStaffClient(options);
  if (!options.past && !options.json) {
    const open = await allItems((cursor) =>
      client.call('GET /staff/open-orders', { query: { storeId: options.store, cursor } }),
    );
    return print(options, open, describeOrders(open));
  }
  const query = { storeId: options.store, segment: options.past ? 'past' : 'current', limit: PAGE_MAX_SIZE } as const;
  const orders: Order[] = [];
  for await (const order of everyItem((cursor) => client.call('GET /staff/orders', { query: { ...query, cursor } }))) {
    if (orders.push(order) === PAST_ORDERS_SHOWN && options.past) break;
  }
  print(options, orders, describeOrders(orders));
}

function describePick({ pickedQty, grams, substitute }: Order['lines'][number]): string {
  const own = grams ? `${grams} g` : String(pickedQty ?? '');
  return substitute ? `${own} + ${substitute.qty} × ${substitute.name}` : own;
}

function describeOrder(order: StaffOrder): string {
  const { shopper, address, note } = order;
  const joined = (...parts: (string | null)[]): string => parts.filter(Boolean).join(', ');
  const lines = order.lines.map((line) => {
    const { qty, name, unit, unitPrice: price, finalAmount: amount } = line;
    return { qty, name, unit, price, picked: describePick(line), amount };
  });
  const facts = [
    shopper && `For ${joined(shopper.name, shopper.phone, shopper.email)}`,
    address && `Deliver to ${joined(address.line1, address.line2, `${address.postcode} ${address.city}`.trim())}`,
    address?.note && `At the door: ${address.note}`,
    note && `Note: ${note}`,
    `Substitutes: ${order.substitutes ? 'yes' : 'no'}`,
    ...order.refunds.map(({ amount, reason, state }) => `Refund of ${amount} (${state}): ${reason}`),
    `Due: ${order.due}`,
  ];
  return [describeOrders([order]), table(lines), facts.flatMap((fact) => (fact ? safe(fact) : [])).join('\n')].join(
    '\n\n',
  );
}

async function showOrder(numberOrId: string, options: StaffOptions): Promise<void> {
  const order = await lookUpOrder(createStaffClient(options), numberOrId);
  print(options, order, describeOrder(order));
}

async function refundOrder(
  numberOrId: string,
  options: StaffOptions & { amount: string; reason: string; key?: string },
): Promise<void> {
  const { amount, reason, key: idempotencyKey = randomUUID() } = options;
  const client = createStaffClient(options);
  const { id } = await lookUpOrder(client, numberOrId);
  const order = await client.call('POST /staff/orders/:id/refunds', {
    params: { id },
    body: { amount, reason },
    idempotencyKey,
  });
  print(options, order, describeOrder(order));
}

async function closeOrder(
  numberOrId: string,
  options: StaffOptions & Sent<'POST /staff/orders/:id/close', 'body'>,
): Promise<void> {
  const { reason, refund, restock } = options;
  const client = createStaffClient(options);
  const { id } = await lookUpOrder(client, numberOrId);
  const order = await client.call('POST /staff/orders/:id/close', {
    params: { id },
    body: { reason, refund, restock },
  });
  print(options, order, describeOrder(order));
}

async function moveOrder(numberOrId: string, status: OrderStatus, options: StaffOptions): Promise<void> {
  const client = createStaffClient(options);
  const { id } = await lookUpOrder(client, numberOrId);
  const order = await client.call('POST /staff/orders/:id/status', { params: { id }, body: { status } });
  print(options, order, describeOrders([order]));
}
