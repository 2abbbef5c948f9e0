// The server gives this sign-in a secret in return for the password. Biometrics or the PIN guard it on the device.
import type { PaymentProof } from '@core/contract/accounts';
import { callSignedIn } from '@/api/client';
import { i18n } from '@/i18n';
import { guardSecret, openGuardedSecret } from '@/platform/biometrics';
import { eraseSecret, readSecret, writeSecret } from '@/platform/secure-store';
import { amendSession, unlockSession, useSession } from '@/state/session';
import { showToast } from '@/state/toast';

const PIN_TRIES = 5;

export interface DeviceSecret {
  id: string;
  deviceSecret: string;
}

interface StoredPin extends DeviceSecret {
  pin: string;
  triesLeft: number;
}

export function requestDeviceSecret(kind: 'biometric' | 'pin', password: string): Promise<DeviceSecret> {
  return callSignedIn('POST /account/device-secrets', { body: { kind, password } });
}

/** The device has the only copy of a secret, so one that it has erased is useless even if this fails. */
function revoke(id: string): void {
  callSignedIn('DELETE /account/device-secrets/:id', { params: { id } }).catch(() => undefined);
}

/** Tells the shopper how it went. Throws if the server does not take the password. */
export async function enableBiometrics(password: string): Promise<boolean> {
  const { id, deviceSecret } = await requestDeviceSecret('biometric', password);
  if (!(await guardSecret(deviceSecret, i18n.t('auth.biometrics.prompt')))) {
    revoke(id);
    showToast(i18n.t('auth.biometrics.notConfirmed'), 'caution');
    return false;
  }
  await amendSession({ biometricSecretId: id });
  showToast(i18n.t('auth.biometrics.on'));
  return true;
}

export async function disableBiometrics(): Promise<void> {
  const { biometricSecretId, status } = useSession.getState();
  await amendSession({ biometricSecretId: null, needsPassword: status === 'locked' });
  await eraseSecret('biometric-secret');
  if (biometricSecretId) revoke(biometricSecretId);
}

export async function unlockWithBiometrics(): Promise<void> {
  const opened = await openGuardedSecret(i18n.t('auth.biometrics.prompt'));
  if (opened === 'changed') await disableBiometrics();
  else if (opened !== 'cancelled') await unlockSession();
}

/** Null when biometrics are off, were cancelled or have changed. The caller then offers another way. */
export async function proveByBiometrics(): Promise<{ deviceSecret: string } | null> {
  if (!useSession.getState().biometricSecretId) return null;
  const opened = await openGuardedSecret(i18n.t('auth.biometrics.prompt'));
  if (opened === 'changed') {
    await disableBiometrics();
    showToast(i18n.t('auth.biometrics.changed'), 'caution');
  }
  return typeof opened === 'string' ? null : { deviceSecret: opened.secret };
}

async function readPin(): Promise<StoredPin | null> {
  return JSON.parse((await readSecret('pin')) ?? 'null') as StoredPin | null;
}

export async function hasPin(): Promise<boolean> {
  return (await readPin()) !== null;
}

async function erasePin(): Promise<void> {
  const stored = await readPin();
  await eraseSecret('pin');
  if (stored) revoke(stored.id);
}

export async function savePin(pin: string, { id, deviceSecret }: DeviceSecret): Promise<void> {
  await erasePin();
  await writeSecret('pin', JSON.stringify({ id, deviceSecret, pin, triesLeft: PIN_TRIES } satisfies StoredPin));
}

/** The count is kept with the PIN, so a restart gives no more tries. The fifth wrong one erases it. */
export async function proveByPin(pin: string): Promise<{ deviceSecret: string } | { triesLeft: number }> {
  const stored = await readPin();
  if (!stored) return { triesLeft: 0 };
  const triesLeft = pin === stored.pin ? PIN_TRIES : stored.triesLeft - 1;
  await (triesLeft > 0 ? writeSecret('pin', JSON.stringify({ ...stored, triesLeft })) : erasePin());
  return pin === stored.pin ? { deviceSecret: stored.deviceSecret } : { triesLeft };
}

/** Call it when the server answers `proof_refused`, so that the same secret is not offered again. */
export async function forgetRefusedProof(proof: PaymentProof): Promise<void> {
  if (!('deviceSecret' in proof)) return;
  await ((await readPin())?.deviceSecret === proof.deviceSecret ? erasePin() : disableBiometrics());
}

export async function forgetDeviceProofs(): Promise<void> {
  await Promise.all([erasePin(), disableBiometrics()]);
}
