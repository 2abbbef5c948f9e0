import { isNotNull } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { STAFF_ROLES } from '../../../core/contract/staff';
import { moment, primaryId } from '../../db/columns';
import { noShopperData, shopperData } from '../../db/personal-data';

export const staffMembers = pgTable('staff_members', {
  id: primaryId(),
  email: text().notNull().unique(),
  name: text().notNull(),
  role: text({ enum: STAFF_ROLES }).notNull(),
  /** Null for every store. */
  storeIds: uuid().array(),
});

export const staffSignIns = pgTable(
  'staff_sign_ins',
  {
    tokenHash: text().primaryKey(),
    memberId: uuid()
      .notNull()
      .references(() => staffMembers.id, { onDelete: 'cascade' }),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.memberId)],
);

/** An entry copies the member's name, so that it outlasts their removal. */
export const staffLog = pgTable(
  'staff_log',
  {
    position: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: moment().notNull(),
    memberId: uuid(),
    memberName: text(),
    action: text().notNull(),
    storeId: uuid(),
    /** The shopper whose order, ticket, wallet or account was acted on. */
    userId: uuid(),
    detail: text().notNull(),
    finished: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.storeId, table.position),
    index().on(table.memberId, table.position),
    index().on(table.at),
    index().on(table.userId).where(isNotNull(table.userId)),
  ],
);

export const dataRules = [
  noShopperData(staffMembers, ['id', 'email', 'name', 'role', 'storeIds']),
  noShopperData(staffSignIns, ['tokenHash', 'memberId', 'expiresAt']),
  // Staff must still answer for a refund after its shopper has left, so an entry stays and loses its tie to them.
  shopperData(staffLog, {
    exportAs: 'staffActions',
    personal: ['userId'],
    kept: ['at', 'action', 'storeId', 'detail', 'finished'],
    other: ['position', 'memberId', 'memberName'],
  }),
];
