import { useCodeAttempts } from '@/state/code-attempts';
import { usePreferences } from '@/state/preferences';
import { useSession } from '@/state/session';

/** A shopper who left to read their mail comes back to the code. */
export function openingScreen(): '/shop' | '/welcome' | '/verify' | '/reset-password' {
  const { status } = useSession.getState();
  const { signUp, reset } = useCodeAttempts.getState();
  if (status === 'signedIn') return '/shop';
  if (signUp && signUp.expiresAt > (reset?.expiresAt ?? 0)) return '/verify';
  if (reset) return '/reset-password';
  return status === 'guest' && usePreferences.getState().hasSeenWelcome ? '/shop' : '/welcome';
}
