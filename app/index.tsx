import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { openingScreen } from '@/features/auth/opening-screen';

export default function StartScreen(): ReactElement {
  return <Redirect href={openingScreen()} />;
}
