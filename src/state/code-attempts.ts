import type { Attempt } from '@core/contract/accounts';
import { CODE_LIFETIME_SECONDS, PASS_LIFETIME_SECONDS } from '@core/rules/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { isRefusal } from '@/api/errors';
import { i18n } from '@/i18n';
import { eraseSecret, hasSecureStore, readSecret, writeSecret } from '@/platform/secure-store';
import { onWipe } from './device-storage';
import { showToast } from './toast';

export type CodePurpose = 'signUp' | 'reset' | 'email' | 'deletion';

/** A mailed code that waits to be entered. Its times are deadlines, so they hold while the app is asleep. */
export interface CodeAttempt {
  attemptId: string;
  email: string;
  /** Refills the sign-up form after a restart. */
  name?: string;
  resendAt: number;
  expiresAt: number;
  spent?: 'locked' | 'expired';
  /** Earned by a reset's right code. The flow is then at its last step, the new password. */
  resetToken?: string;
  /** A deletion that the shopper chose to put off until their orders end. */
  whenOrdersEnd?: boolean;
  /** Where a deletion sends the money that was paid in at a till. */
  payoutIban?: string;
  /** The shopper walked away from the code's screen, so a restart does not reopen it. */
  abandoned?: boolean;
}

type CodeAttempts = Partial<Record<CodePurpose, CodeAttempt>>;

const KEPT_AFTER_EXPIRY_MS = 30 * 60_000;
const REQUEST_KEY = 'code-request-key';
/** Stands for a reset token in app storage. The token opens the account, so a phone keeps it in the secure store. */
const IN_SECURE_STORE = 'in-secure-store';

function withoutResetToken(attempts: CodeAttempts): CodeAttempts {
  const { reset } = attempts;
  return hasSecureStore && reset?.resetToken
    ? { ...attempts, reset: { ...reset, resetToken: IN_SECURE_STORE } }
    : attempts;
}

/** On disk, since a phone may kill the app while the shopper reads their mail. */
export const useCodeAttempts = create<CodeAttempts>()(
  persist(() => ({}), {
    name: 'code-attempts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: withoutResetToken,
    skipHydration: true,
  }),
);

function keepOnly(keeps: (attempt: CodeAttempt, purpose: string) => boolean): void {
  const kept = Object.entries(useCodeAttempts.getState()).filter(([purpose, attempt]) => keeps(attempt, purpose));
  useCodeAttempts.setState(Object.fromEntries(kept), true);
}

export async function restoreCodeAttempts(): Promise<void> {
  await useCodeAttempts.persist.rehydrate();
  if (useCodeAttempts.getState().reset?.resetToken === IN_SECURE_STORE) {
    const resetToken = await readSecret('reset-token').catch(() => null);
    if (resetToken) amendCodeAttempt('reset', { resetToken });
    else forgetCodeAttempt('reset');
  }
  // An expired code can be sent again from its screen. An expired reset token cannot.
  keepOnly(({ expiresAt, resetToken }) => Date.now() < expiresAt + (resetToken ? 0 : KEPT_AFTER_EXPIRY_MS));
}

export function codeWasMailed(
  purpose: CodePurpose,
  reply: Attempt,
  to: Pick<CodeAttempt, 'email' | 'name' | 'whenOrdersEnd' | 'payoutIban'>,
): void {
  const attempt: CodeAttempt = {
    attemptId: reply.attemptId,
    email: to.email,
    name: to.name,
    whenOrdersEnd: to.whenOrdersEnd,
    payoutIban: to.payoutIban,
    resendAt: Date.now() + reply.resendInSeconds * 1000,
    expiresAt: Date.now() + reply.expiresInSeconds * 1000,
  };
  useCodeAttempts.setState({ [purpose]: attempt });
}

/**
 * Given the same key and e-mail address, the server answers with the code that is still good. So the key is kept for
 * a code's lifetime, through a lost reply, a restart or a detour to another address.
 */
export async function currentRequestKey(): Promise<string> {
  const stored = JSON.parse((await AsyncStorage.getItem(REQUEST_KEY)) ?? 'null') as {
    key: string;
    until: number;
  } | null;
  const key = stored && Date.now() < stored.until ? stored.key : randomUUID();
  await AsyncStorage.setItem(REQUEST_KEY, JSON.stringify({ key, until: Date.now() + CODE_LIFETIME_SECONDS * 1000 }));
  return key;
}

/** Asks for a code. Within the minute's wait, carries on with the attempt that this device has, after `onReuse`. */
export async function askForCode(
  purpose: CodePurpose,
  email: string,
  request: (requestKey: string) => Promise<Attempt>,
  onReuse?: (attemptId: string) => Promise<unknown>,
): Promise<void> {
  try {
    const reply = await request(await currentRequestKey());
    codeWasMailed(purpose, reply, { email });
    if (reply.expiresInSeconds < CODE_LIFETIME_SECONDS) showToast(i18n.t('auth.code.notSentAgain'), 'info');
  } catch (error) {
    const earlier = useCodeAttempts.getState()[purpose];
    if (!isRefusal(error, 'resend_too_soon') || earlier?.email !== email) throw error;
    await onReuse?.(earlier.attemptId);
    amendCodeAttempt(purpose, { abandoned: false });
  }
}

export function amendCodeAttempt(purpose: CodePurpose, changes: Partial<CodeAttempt>): void {
  const attempt = useCodeAttempts.getState()[purpose];
  if (attempt) useCodeAttempts.setState({ [purpose]: { ...attempt, ...changes } });
}

export async function keepResetToken(resetToken: string): Promise<void> {
  if (hasSecureStore) await writeSecret('reset-token', resetToken);
  amendCodeAttempt('reset', { resetToken, expiresAt: Date.now() + PASS_LIFETIME_SECONDS * 1000 });
}

export function forgetCodeAttempt(forgotten: CodePurpose): void {
  keepOnly((_, purpose) => purpose !== forgotten);
}

/** Keeps what refills the form, but no token. */
export function abandonCodeAttempt(purpose: CodePurpose): void {
  if (useCodeAttempts.getState()[purpose]?.resetToken) forgetCodeAttempt(purpose);
  else amendCodeAttempt(purpose, { abandoned: true });
}

onWipe(() => keepOnly(() => false));
useCodeAttempts.subscribe(({ reset }, before) => {
  if (before.reset?.resetToken && !reset?.resetToken) void eraseSecret('reset-token');
});
