import { router } from 'expo-router';
import { forgetCodeAttempt } from '@/state/code-attempts';
import { markWelcomeSeen } from '@/state/preferences';
import { useSession } from '@/state/session';
import { forgetSignUpDetails } from './sign-up';

interface RootStack {
  canGoBack: () => boolean;
  goBack: () => void;
}

/** Closes the sign-in screens: back to the screen that opened them, or else to Shop. */
export function leaveAuth(rootStack: RootStack | undefined): void {
  markWelcomeSeen();
  forgetSignUpDetails();
  forgetCodeAttempt('signUp');
  forgetCodeAttempt('reset');
  useSession.setState({ endedBy: null });
  if (rootStack?.canGoBack()) rootStack.goBack();
  else router.replace('/shop');
}
