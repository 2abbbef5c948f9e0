// A device keeps its secret behind biometrics or a PIN. It counts only with its own sign-in, and ends with it.
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { perDatabase } from '../../db/prepared';
import { deviceSecrets } from './schema';
import type { Db } from '../../db/types';
import { found, Refusal } from '../../refusal';
import { keyedHash, randomToken } from '../../config/secrets';
import type { SignIn } from './access-tokens';

type Row = typeof deviceSecrets.$inferSelect;
type DeviceSecretKind = Row['kind'];

/** Replaces the sign-in's earlier secret of that kind. */
export async function createDeviceSecret(
  tx: Db,
  ctx: Context,
  { userId, signInId }: SignIn,
  kind: DeviceSecretKind,
): Promise<{ id: string; deviceSecret: string }> {
  const deviceSecret = randomToken();
  await tx.delete(deviceSecrets).where(and(eq(deviceSecrets.signInId, signInId), eq(deviceSecrets.kind, kind)));
  const secretHash = keyedHash(ctx, 'device-secret', deviceSecret);
  const [row] = await tx
    .insert(deviceSecrets)
    .values({ userId, signInId, kind, secretHash, createdAt: ctx.clock.now() })
    .returning();
  return { id: row!.id, deviceSecret };
}

export async function requireDeviceSecret(
  db: Db,
  ctx: Context,
  signInId: string,
  deviceSecret: string,
  kinds: DeviceSecretKind[],
): Promise<void> {
  const secretHash = keyedHash(ctx, 'device-secret', deviceSecret);
  const [row] = await db
    .select()
    .from(deviceSecrets)
    .where(and(eq(deviceSecrets.signInId, signInId), eq(deviceSecrets.secretHash, secretHash)));
  if (!row || !kinds.includes(row.kind)) throw new Refusal('proof_refused', 'The device secret is not valid for this');
}

const secretsOfShopper = perDatabase((db) =>
  db
    .select({ kind: deviceSecrets.kind, createdAt: deviceSecrets.createdAt })
    .from(deviceSecrets)
    .where(eq(deviceSecrets.userId, sql.placeholder('userId')))
    .prepare('device_secrets_of_shopper'),
);

export function listDeviceSecrets(db: Db, userId: string): Promise<Pick<Row, 'kind' | 'createdAt'>[]> {
  return secretsOfShopper(db).execute({ userId });
}

export async function revokeDeviceSecret(db: Db, userId: string, id: string): Promise<void> {
  const [row] = await db
    .delete(deviceSecrets)
    .where(and(eq(deviceSecrets.userId, userId), eq(deviceSecrets.id, id)))
    .returning();
  found(row, 'device secret');
}

export async function revokeAllDeviceSecrets(tx: Db, userId: string): Promise<void> {
  await tx.delete(deviceSecrets).where(eq(deviceSecrets.userId, userId));
}
