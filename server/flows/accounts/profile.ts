import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Received } from '../../../core/contract';
import type { Profile } from '../../../core/contract/accounts';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { type Shopper, updateShopper } from '../../modules/accounts';
import { normaliseDigits } from '../../../core/rules/digits';
import { invalid } from '../../refusal';
import { listDeviceSecrets } from '../../modules/sign-ins/device-secrets';

export async function profileOf(db: Db, shopper: Shopper): Promise<Profile> {
  const { id, email, name, phone, language, theme, progressMail, createdAt, deletionRequestedAt } = shopper;
  const secrets = await listDeviceSecrets(db, id);
  return {
    id,
    email,
    name,
    phone,
    language,
    theme,
    progressMail,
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

/** A number with its country code, as "+31 6…" or "0031 6…", in E.164. Nothing typed gives null. */
function readPhone(text: string | null): string | null {
  const typed = normaliseDigits(text ?? '').replace(/^(00|\uff0b)/, '+');
  if (typed === '') return null;
  const phone = parsePhoneNumberFromString(typed.replace(/^\(\+/, '+('), { extract: false });
  if (!phone?.isValid()) throw invalid({ phone: 'phone_invalid' }, 'Give the phone number with its country code');
  return phone.number;
}
