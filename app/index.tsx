import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { usePreferences } from '@/state/preferences';
import { useSession } from '@/state/session';

export default function StartScreen(): ReactElement {
  const status = useSession((session) => session.status);
  const hasSeenWelcome = usePreferences((preferences) => preferences.hasSeenWelcome);
  const opensOnWelcome = status === 'locked' || (status === 'guest' && !hasSeenWelcome);
  return <Redirect href={opensOnWelcome ? '/welcome' : '/shop'} />;
}
