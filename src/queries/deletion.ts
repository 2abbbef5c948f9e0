import type { Reply, RequestOf } from '@core/contract';
import type { DeletionPreview } from '@core/contract/deletion';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { callSignedIn } from '@/api/client';
import { isRefusal, Unanswered } from '@/api/errors';
import { amendCodeAttempt, askForCode, forgetCodeAttempt } from '@/state/code-attempts';
import { amendSession, endSession, useSession } from '@/state/session';
import { queryClient } from './client';
import { forgetRefusedProof, proveByBiometrics } from './device-proof';
import { refreshProfile } from './profile';
import { shopperKey, useShopperScope } from './shopper-scope';

const RECHECK_EVERY_MS = 3000;

export function isBlocked({ activeOrders, paymentInFlight }: DeletionPreview): boolean {
  return activeOrders.length > 0 || paymentInFlight;
}

/** Read afresh whenever its screen comes into view, and again and again while something blocks deletion. */
export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  const { queryKey, enabled } = useShopperScope('deletion');
  const focused = useIsFocused();
  return useQuery({
    queryKey,
    enabled: enabled && focused,
    queryFn: () => callSignedIn('GET /account/deletion'),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data && isBlocked(state.data) ? RECHECK_EVERY_MS : false),
  });
}

type DeletionChoices = Pick<RequestOf<'DELETE /account'>['body'], 'whenOrdersEnd' | 'payoutIban'>;

export async function askForDeletionCode(choices: DeletionChoices): Promise<void> {
  const email = useSession.getState().profile?.email ?? '';
  await askForCode('deletion', email, (requestKey) =>
    callSignedIn('POST /account/deletion/code', { body: { requestKey } }),
  );
  amendCodeAttempt('deletion', choices);
}

/** Ends the sign-in or, if the deletion waits for orders, shows the request in the profile. */
export async function deleteAccount(body: RequestOf<'DELETE /account'>['body']): Promise<void> {
  await amendSession({ isDeleting: true });
  try {
    const postponement = await callSignedIn('DELETE /account', { body });
    if (!postponement) return endSession('deleted');
    await amendSession({ isDeleting: false });
    await refreshProfile();
  } catch (error) {
    // A request with no answer may have gone through. The server's next answer tells, now or once it can be reached.
    const mayBeDeleted = error instanceof Unanswered && useSession.getState().isDeleting;
    await amendSession({ isDeleting: false, ...(mayBeDeleted && { mayBeDeleted }) });
    if (mayBeDeleted) await refreshProfile();
    if (isRefusal(error, 'active_orders', 'payment_in_flight')) {
      await queryClient.invalidateQueries({ queryKey: shopperKey('deletion') });
    }
    const wasPostponed = body.whenOrdersEnd && useSession.getState().profile?.deletionRequestedAt;
    if (!wasPostponed) throw error;
  }
  forgetCodeAttempt('deletion');
}

/** "needsCode" when this device turns out to have no biometric secret that the server knows. */
export async function deleteByBiometrics(choices: DeletionChoices): Promise<'done' | 'cancelled' | 'needsCode'> {
  const proof = await proveByBiometrics();
  if (!proof) return useSession.getState().biometricSecretId ? 'cancelled' : 'needsCode';
  try {
    await deleteAccount({ ...proof, ...choices });
    return 'done';
  } catch (error) {
    if (!isRefusal(error, 'proof_refused')) throw error;
    await forgetRefusedProof(proof);
    return 'needsCode';
  }
}

export async function withdrawDeletion(): Promise<void> {
  await callSignedIn('DELETE /account/deletion');
  await refreshProfile();
}

export function fetchAccountExport(): Promise<Reply<'GET /account/export'>> {
  return callSignedIn('GET /account/export');
}
