import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '@/state/session';
import { leaveAuth } from './leave-auth';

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
