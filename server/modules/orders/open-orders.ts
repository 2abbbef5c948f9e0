import { and, desc, eq, sql } from 'drizzle-orm';
import type { Page } from '../../../core/contract/common';
import { OPEN_ORDERS_PAGE_SIZE, type OrderSummary } from '../../../core/contract/staff-orders';
import { formatCents } from '../../../core/rules/money';
import { valuesAsJson } from '../../db/bulk';
import { toPage } from '../../db/paging';
import type { Db } from '../../db/types';
import { payments } from '../payments/schema';
import { matchesFilter, type OrderFilter } from './read-orders';
import { orders } from './schema';

type SummaryValues = [
  number: number,
  createdAt: string,
  storeName: string,
  mode: OrderSummary['mode'],
  status: OrderSummary['status'],
  finalTotalCents: number,
  paymentMethod: OrderSummary['paymentMethod'],
  paymentState: OrderSummary['paymentState'],
  paidWith: OrderSummary['paidWith'],
];

export async function listOpenOrders(
  db: Db,
  filter: Pick<OrderFilter, 'storeId' | 'storeIds' | 'cursor'>,
): Promise<Page<OrderSummary>> {
  const methodThatPaid = db
    .select({ method: payments.method })
    .from(payments)
    .where(and(eq(payments.orderId, orders.id), eq(payments.status, 'succeeded')));
  const values = valuesAsJson<SummaryValues>([
    orders.number,
    orders.createdAt,
    sql`${orders.store} -> 'name'`,
    orders.mode,
    orders.status,
    orders.finalTotalCents,
    orders.paymentMethod,
    orders.paymentState,
    methodThatPaid,
  ]);
  const rows = await db
    .select({ values })
    .from(orders)
    .where(matchesFilter({ ...filter, segment: 'current' }))
    .orderBy(desc(orders.number))
    .limit(OPEN_ORDERS_PAGE_SIZE + 1);
  const summaries = rows.map((row): OrderSummary => {
    const [number, createdAt, name, mode, status, cents, paymentMethod, paymentState, paidWith] = row.values;
    return {
      number: String(number),
      createdAt,
      store: { name },
      mode,
      status,
      finalTotal: formatCents(cents),
      paymentMethod,
      paymentState,
      paidWith,
    };
  });
  return toPage(summaries, OPEN_ORDERS_PAGE_SIZE, ({ number }) => Number(number));
}
