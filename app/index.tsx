import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { openingScreen } from '@/features/auth/auth-boundary';

export default function StartScreen(): ReactElement {
  return <Redirect href={openingScreen()} />;
}
