import type { StaffOrder } from '../../../core/contract/staff-orders';
import type { Db } from '../../db/types';
import { readContacts } from '../../modules/accounts/contacts';
import { toOrder } from '../../modules/orders/present-order';
import type { StoredOrder } from '../../modules/orders/read-orders';
import { listBars } from '../../modules/orders/unpaid';

/** Orders as staff see them: with who ordered, as their profile now stands, and the exact place of a delivery. */
export async function toStaffOrders(db: Db, orders: StoredOrder[]): Promise<StaffOrder[]> {
  const userIds = [...new Set(orders.map(({ userId }) => userId))];
  const [contacts, bars] = await Promise.all([readContacts(db, userIds), listBars(db, userIds)]);
  return orders.map((order) => ({
    shopper: contacts.get(order.userId) ?? null,
    shopperBarred: bars.some(({ userId, storeId }) => userId === order.userId && storeId === order.storeId),
    ...toOrder(order),
    address: order.address,
  }));
}

export async function toStaffOrder(db: Db, order: StoredOrder): Promise<StaffOrder> {
  return (await toStaffOrders(db, [order]))[0]!;
}
