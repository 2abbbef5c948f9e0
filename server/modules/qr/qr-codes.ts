import { randomBytes } from 'node:crypto';
import { and, between, eq, gt, lt, type SQL } from 'drizzle-orm';
import type { QrCode } from '../../../core/contract/payments';
import { QR_LIFETIME_SECONDS } from '../../../core/rules/limits';
import { formatCents } from '../../../core/rules/money';
import { paymentQrText, TYPED_REFERENCE_LENGTH } from '../../../core/rules/scanned-code';
import { secondsAfter } from '../../adapters/clock';
import { qrCodes } from './schema';
import type { Db } from '../../db/types';
import { Refusal } from '../../refusal';

type QrRow = typeof qrCodes.$inferSelect;
type NewQrCode = Omit<typeof qrCodes.$inferInsert, 'reference' | 'expiresAt' | 'paymentId'>;

/** For this long an old code is called "expired" or "used" rather than "unknown". */
const KEPT_SECONDS = 86_400;

export async function issueQrCode(db: Db, qrCode: NewQrCode, now: Date): Promise<QrCode> {
  // Hexadecimal, so that a reference never looks like an option on a command line.
  const reference = randomBytes(16).toString('hex');
  const expiresAt = secondsAfter(now, QR_LIFETIME_SECONDS);
  await db.insert(qrCodes).values({ ...qrCode, reference, expiresAt });
  return {
    reference,
    qr: paymentQrText(reference),
    amount: formatCents(qrCode.amountCents),
    expiresAt: expiresAt.toISOString(),
  };
}

/** A person types only the first half of a reference. */
function isNamedBy(reference: string): SQL {
  return reference.length === TYPED_REFERENCE_LENGTH
    ? between(qrCodes.reference, reference, `${reference}g`)
    : eq(qrCodes.reference, reference);
}

/** With a `shopperId`, the QR code of another shopper's order is refused as if it did not exist. */
export async function findQrCode(db: Db, kind: QrRow['kind'], reference: string, shopperId?: string): Promise<QrRow> {
  const [qrCode] = await db
    .select()
    .from(qrCodes)
    .where(and(isNamedBy(reference.toLowerCase()), eq(qrCodes.kind, kind)));
  if (!qrCode || (shopperId && qrCode.orderId && qrCode.userId !== shopperId)) {
    throw new Refusal('qr_unknown', 'This is not a code that can be paid here');
  }
  return qrCode;
}

export function requireFresh(qrCode: QrRow, now: Date): void {
  if (qrCode.paymentId) throw new Refusal('qr_used', 'This code has been used');
  if (qrCode.expiresAt <= now) throw new Refusal('qr_expired', 'This code has expired');
}

/** Locks the code, since two shoppers may scan one request, and gives it to one payment. */
export async function spendQrCode(
  tx: Db,
  reference: string,
  payment: { userId: string; paymentId: string },
  now: Date,
): Promise<void> {
  const [qrCode] = await tx.select().from(qrCodes).where(eq(qrCodes.reference, reference)).for('update');
  if (!qrCode) throw new Refusal('qr_expired', 'This code has expired');
  requireFresh(qrCode, now);
  await tx.update(qrCodes).set(payment).where(eq(qrCodes.reference, reference));
}

/** After a declined card, the store's request can be paid another way. */
export async function reopenRequest(tx: Db, paymentId: string): Promise<void> {
  await tx
    .update(qrCodes)
    .set({ paymentId: null })
    .where(and(eq(qrCodes.paymentId, paymentId), eq(qrCodes.kind, 'request')));
}

export async function expirePayCodes(tx: Db, userId: string, orderId: string, now: Date): Promise<void> {
  await tx
    .update(qrCodes)
    .set({ expiresAt: now })
    .where(and(eq(qrCodes.userId, userId), eq(qrCodes.orderId, orderId), eq(qrCodes.kind, 'pay_code')));
}

/** An order's codes follow its total down. One that was made for less than the new total expires. */
export async function repriceQrCodes(
  tx: Db,
  order: { id: string; userId: string },
  amountCents: number,
  now: Date,
): Promise<void> {
  const isOfOrder = and(eq(qrCodes.userId, order.userId), eq(qrCodes.orderId, order.id));
  await tx
    .update(qrCodes)
    .set({ expiresAt: now })
    .where(and(isOfOrder, lt(qrCodes.amountCents, amountCents)));
  await tx
    .update(qrCodes)
    .set({ amountCents })
    .where(and(isOfOrder, gt(qrCodes.amountCents, amountCents)));
}

export async function endPayCode(db: Db, reference: string, now: Date, failure?: string): Promise<void> {
  await db.update(qrCodes).set({ expiresAt: now, failure }).where(eq(qrCodes.reference, reference));
}

export async function dropOldQrCodes(db: Db, now: Date): Promise<void> {
  await db.delete(qrCodes).where(lt(qrCodes.expiresAt, secondsAfter(now, -KEPT_SECONDS)));
}
