import type { Command } from 'commander';
import type { Sent } from '../../core/contract';
import { PAGE_MAX_SIZE } from '../../core/rules/limits';
import { OperatorError } from '../config/operator-error';
import { fee, storeId } from './option-values';
import { describeOrders, lookUpOrder, ORDER_ARGUMENT } from './orders';
import { allItems } from './pages';
import { createStaffClient, print, type StaffClient, staffCommand, type StaffOptions } from './staff-client';
import { table } from './terminal';
import { paymentCodeToType } from '../../core/rules/scanned-code';

interface RequestOptions extends StaffOptions {
  order?: string;
  store?: string;
  amount?: string;
}

export function registerPayments(program: Command): void {
  const payments = program.command('payments').description('take payment at handover, and see what is owed');
  staffCommand(payments, 'request')
    .description('show a QR code for a shopper to scan: for an order, or for an amount on its own')
    .option('--order <order>', ORDER_ARGUMENT)
    .option('--store <id>', 'the store that asks, with --amount', storeId)
    .option('--amount <amount>', 'such as 4.50, with --store', fee)
    .action(requestPayment);
  staffCommand(payments, 'check')
    .description('see whether a request has been paid')
    .argument('<reference>', "the request's reference")
    .action(checkRequest);
  staffCommand(payments, 'redeem')
    .description("take the payment that a shopper's pay-code allows")
    .argument('<code>', "the QR code's text")
    .action(redeem);
  staffCommand(payments, 'till')
    .description('record that an order was paid at your own till')
    .argument('<order>', ORDER_ARGUMENT)
    .action(payAtTill);
  staffCommand(payments, 'owed')
    .description('list the refunds and payouts that have not reached the shopper')
    .action(listOwed);
  staffCommand(payments, 'paid')
    .description('record that you transferred a payout, or handed it over at the till')
    .argument('<reference>', "the payout's reference")
    .action(async (reference: string, options: StaffOptions) => {
      await createStaffClient(options).call('POST /staff/payouts/:reference/paid', { params: { reference } });
      print(options, { reference }, 'Marked as paid.');
    });
}

async function readRequest(
  client: StaffClient,
  { order, store, amount }: RequestOptions,
): Promise<Sent<'POST /staff/payment-requests', 'body'>> {
  if (order && !store && !amount) return { orderId: (await lookUpOrder(client, order)).id };
  if (!order && store && amount) return { storeId: store, amount };
  throw new OperatorError('Give either --order, or both --store and --amount.');
}

async function requestPayment(options: RequestOptions): Promise<void> {
  const client = createStaffClient(options);
  const code = await client.call('POST /staff/payment-requests', { body: await readRequest(client, options) });
  const { renderUnicodeCompact } = await import('uqr');
  const facts = table([
    {
      amount: code.amount,
      reference: code.reference,
      'code to type': paymentCodeToType(code.reference),
      expires: code.expiresAt,
    },
  ]);
  print(options, code, [renderUnicodeCompact(code.qr, { border: 2 }), code.qr, facts].join('\n\n'));
}

async function checkRequest(reference: string, options: StaffOptions): Promise<void> {
  const request = await createStaffClient(options).call('GET /staff/payment-requests/:reference', {
    params: { reference },
  });
  print(options, request, table([request]));
}

async function redeem(code: string, options: StaffOptions): Promise<void> {
  const order = await createStaffClient(options).call('POST /staff/pay-codes/redeem', { body: { code } });
  print(options, order, describeOrders([order]));
}

async function payAtTill(numberOrId: string, options: StaffOptions): Promise<void> {
  const client = createStaffClient(options);
  const { id } = await lookUpOrder(client, numberOrId);
  const order = await client.call('POST /staff/orders/:id/till-payment', { params: { id } });
  print(options, order, describeOrders([order]));
}

async function listOwed(options: StaffOptions): Promise<void> {
  const client = createStaffClient(options);
  const owed = await allItems((cursor) =>
    client.call('GET /staff/payouts', { query: { cursor, limit: PAGE_MAX_SIZE } }),
  );
  print(options, owed, table(owed, 'Nothing is owed.'));
}
