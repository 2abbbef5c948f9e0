import type { RequestOf } from '@core/contract';
import { isRefusal, Unanswered } from '@/api/errors';
import { refreshDeletionPreview, requestDeletion, requestDeletionCode } from '@/queries/deletion';
import { refreshProfile } from '@/queries/profile';
import { askForCode } from '@/state/code-attempts';
import { forgetRefusedProof, proveByBiometrics } from '@/queries/device-proof';
import { amendSession, endSession, useSession } from '@/state/session';

export async function deleteAccount(proof: RequestOf<'DELETE /account'>['body']): Promise<void> {
  await amendSession({ isDeleting: true });
  try {
    await requestDeletion(proof);
  } catch (error) {
    // Unanswered, it may have gone through. The server's next answer tells, now or once it can be reached.
    const mayBeDeleted = error instanceof Unanswered && useSession.getState().isDeleting;
    await amendSession({ isDeleting: false, ...(mayBeDeleted && { mayBeDeleted }) });
    if (mayBeDeleted) await refreshProfile();
    if (isRefusal(error, 'active_orders', 'payment_in_flight')) await refreshDeletionPreview();
    throw error;
  }
  await endSession('deleted');
}

/** "needsCode" when this device turns out to have no biometric secret that the server knows. */
export async function deleteByBiometrics(): Promise<'deleted' | 'cancelled' | 'needsCode'> {
  const proof = await proveByBiometrics();
  if (!proof) return useSession.getState().biometricSecretId ? 'cancelled' : 'needsCode';
  try {
    await deleteAccount(proof);
    return 'deleted';
  } catch (error) {
    if (!isRefusal(error, 'proof_refused')) throw error;
    await forgetRefusedProof(proof);
    return 'needsCode';
  }
}

export function askForDeletionCode(): Promise<void> {
  const email = useSession.getState().profile?.email ?? '';
  return askForCode('deletion', email, requestDeletionCode);
}
