import { type Href, router, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { screenToResume } from '@/domains/identity/code-flow';
import { useSession } from '@/state/session';
import { forgetCodeAttempt } from '@/state/code-attempts';
import { markWelcomeSeen, usePreferences } from '@/state/preferences';
import { forgetSignUpDetails } from './sign-up';

interface RootStack {
  canGoBack: () => boolean;
  goBack: () => void;
}

export function openingScreen(): Href {
  const { status } = useSession.getState();
  const skipsWelcome = status === 'signedIn' || (status === 'guest' && usePreferences.getState().hasSeenWelcome);
  return screenToResume(status === 'signedIn') ?? (skipsWelcome ? '/shop' : '/welcome');
}

/** Closes the sign-in screens: back to the screen that opened them, or else to where the app would open. */
export function leaveAuth(rootStack: RootStack | undefined): void {
  markWelcomeSeen();
  forgetSignUpDetails();
  forgetCodeAttempt('signUp');
  forgetCodeAttempt('reset');
  useSession.setState({ endedBy: null });
  if (rootStack?.canGoBack()) rootStack.goBack();
  else router.replace(openingScreen());
}

/** For the sign-in screens' layout: however a shopper gets in, these screens close. */
export function useLeaveWhenSignedIn(): void {
  const rootStack = useNavigation();
  const signedIn = useSession((session) => session.status === 'signedIn');
  useEffect(() => {
    if (signedIn) leaveAuth(rootStack);
  }, [signedIn, rootStack]);
}

/** For the tabs' layout: when a sign-in ends, every stack goes with it and Welcome says why. */
export function useWelcomeWhenSignedOut(): void {
  const rootStack = useNavigation();
  useEffect(
    () =>
      useSession.subscribe((session, before) => {
        if (before.status !== 'signedIn' || session.status !== 'guest') return;
        const stack = rootStack.getState();
        if (stack && stack.index > 0) rootStack.dispatch({ type: 'POP_TO_TOP', target: stack.key });
        router.replace('/welcome');
      }),
    [rootStack],
  );
}
