// A phone may kill the app while the shopper reads their mail. Each flow's step follows from its stored attempt, and
// the app reopens on the flow's screen unless the shopper left it themselves.
import { type Href, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { abandonCodeAttempt, type CodeAttempt, type CodePurpose, useCodeAttempts } from '@/state/code-attempts';

const FLOWS = [
  { purpose: 'signUp', screen: '/verify', signedIn: false },
  { purpose: 'reset', screen: '/reset-password', signedIn: false },
  { purpose: 'email', screen: '/change-email', signedIn: true },
  { purpose: 'deletion', screen: '/account-deletion', signedIn: true },
] as const;

/** The screen of the newest flow that was interrupted. */
export function screenToResume(signedIn: boolean): Href | undefined {
  const interrupted = FLOWS.flatMap((flow) => {
    const attempt = useCodeAttempts.getState()[flow.purpose];
    return attempt && !attempt.abandoned && flow.signedIn === signedIn ? { ...flow, ...attempt } : [];
  });
  return interrupted.sort((a, b) => b.resendAt - a.resendAt)[0]?.screen;
}

/** For the screen that takes a flow's code: gives the attempt, and abandons it when the shopper leaves. */
export function useCodeFlow(purpose: CodePurpose): CodeAttempt | undefined {
  const navigator = useNavigationContainerRef();
  useEffect(
    () => () => {
      // When the system tears down the whole app, the navigator has gone too, and the shopper has left nothing.
      if (navigator.isReady()) abandonCodeAttempt(purpose);
    },
    [navigator, purpose],
  );
  return useCodeAttempts((attempts) => attempts[purpose]);
}
