import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { CardPayment } from '../../../core/contract/payments';
import { formatCents } from '../../../core/rules/money';
import { outcomeOf, paymentActionOf } from '../../../core/rules/payment-state';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/types';
import { cards } from '../../modules/cards/schema';
import { stores } from '../../modules/catalogue/schema';
import { orders } from '../../modules/orders/schema';
import { payments } from '../../modules/payments/schema';

export async function listCardPayments(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<CardPayment>> {
  const before = readCursor(cursor, z.int());
  const rows = await db
    .select({ payment: payments, card: cards.details, storeName: stores.name, orderNumber: orders.number })
    .from(payments)
    .innerJoin(cards, eq(cards.id, payments.cardId))
    .leftJoin(stores, eq(stores.id, payments.storeId))
    .leftJoin(orders, eq(orders.id, payments.orderId))
    .where(and(eq(payments.userId, userId), before === undefined ? undefined : lt(payments.position, before)))
    .orderBy(desc(payments.position))
    .limit(limit + 1);
  const page = toPage(rows, limit, (last) => last.payment.position);
  const items = page.items.map(({ payment, card, storeName, orderNumber }): CardPayment => ({
    ...payment,
    outcome: payment.status === 'succeeded_late' ? 'returned' : outcomeOf(payment.status),
    amount: formatCents(payment.amountCents),
    card,
    storeName,
    orderNumber: orderNumber === null ? null : String(orderNumber),
    paymentAction: paymentActionOf(payment),
    at: payment.createdAt.toISOString(),
  }));
  return { items, nextCursor: page.nextCursor };
}
