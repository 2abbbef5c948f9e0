import type { Attempt } from '@core/contract/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { isRefusal } from '@/api/errors';
import { onWipe } from './device-storage';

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
}

type CodeAttempts = Partial<Record<CodePurpose, CodeAttempt>>;

const KEPT_AFTER_EXPIRY_MS = 30 * 60_000;

/** On disk, since a phone may kill the app while the shopper reads their mail. */
export const useCodeAttempts = create<CodeAttempts>()(
  persist(() => ({}), {
    name: 'code-attempts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function keepOnly(keeps: (attempt: CodeAttempt, purpose: string) => boolean): void {
  const kept = Object.entries(useCodeAttempts.getState()).filter(([purpose, attempt]) => keeps(attempt, purpose));
  useCodeAttempts.setState(Object.fromEntries(kept), true);
}

export async function restoreCodeAttempts(): Promise<void> {
  await useCodeAttempts.persist.rehydrate();
  keepOnly(({ expiresAt }) => Date.now() < expiresAt + KEPT_AFTER_EXPIRY_MS);
}

export function codeWasMailed(purpose: CodePurpose, reply: Attempt, to: Pick<CodeAttempt, 'email' | 'name'>): void {
  const attempt: CodeAttempt = {
    attemptId: reply.attemptId,
    email: to.email,
    name: to.name,
    resendAt: Date.now() + reply.resendInSeconds * 1000,
    expiresAt: Date.now() + reply.expiresInSeconds * 1000,
  };
  useCodeAttempts.setState({ [purpose]: attempt });
}

/** Kept until a code is known to be mailed, so that asking again after a lost reply mails no second one. */
let requestKey: string | undefined;

/** Asks for a code. Within the minute's wait, carries on with the attempt that this device has, after `onReuse`. */
export async function askForCode(
  purpose: CodePurpose,
  email: string,
  request: (requestKey: string) => Promise<Attempt>,
  onReuse?: (attemptId: string) => Promise<unknown>,
): Promise<void> {
  try {
    requestKey ??= randomUUID();
    codeWasMailed(purpose, await request(requestKey), { email });
    requestKey = undefined;
  } catch (error) {
    const earlier = useCodeAttempts.getState()[purpose];
    if (!isRefusal(error, 'resend_too_soon') || earlier?.email !== email) throw error;
    await onReuse?.(earlier.attemptId);
  }
}

export function amendCodeAttempt(purpose: CodePurpose, changes: Partial<CodeAttempt>): void {
  const attempt = useCodeAttempts.getState()[purpose];
  if (attempt) useCodeAttempts.setState({ [purpose]: { ...attempt, ...changes } });
}

export function forgetCodeAttempt(forgotten: CodePurpose): void {
  keepOnly((_, purpose) => purpose !== forgotten);
}

function forgetCodeAttempts(): void {
  keepOnly(() => false);
}

onWipe(forgetCodeAttempts);
