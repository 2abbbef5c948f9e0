import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

/** Every stack in the app. Screens draw their own header. */
export function ScreenStack(): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return <Stack screenOptions={{ headerShown: false, animation }} />;
}
