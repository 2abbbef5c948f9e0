import type { Received } from '../../../core/contract';
import type { Profile } from '../../../core/contract/accounts';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { type Shopper, updateShopper } from '../../modules/accounts';
import { readPhone } from '../../modules/accounts/phone';
import { listDeviceSecrets } from '../../modules/sign-ins/device-secrets';

export async function profileOf(db: Db, shopper: Shopper): Promise<Profile> {
  const { id, email, name, phone, language, theme, createdAt, deletionRequestedAt } = shopper;
  const secrets = await listDeviceSecrets(db, id);
  return {
    id,
    email,
    name,
    phone,
    language,
    theme,
    biometricEnabled: secrets.some(({ kind }) => kind === 'biometric'),
    createdAt: createdAt.toISOString(),
    deletionRequestedAt: deletionRequestedAt?.toISOString() ?? null,
  };
}

export async function changeProfile(
  { db }: Context,
  userId: string,
  changes: Received<'PATCH /profile', 'body'>,
): Promise<Profile> {
  const phone = changes.phone === undefined ? undefined : readPhone(changes.phone);
  return profileOf(db, await updateShopper(db, userId, { ...changes, phone }));
}
