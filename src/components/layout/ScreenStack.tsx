import { Stack, type NativeStackNavigationProp } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from './use-reduced-motion';

interface ScreenStackProps {
  /** Kept at the bottom of the stack, so that Back reaches it even when a link opened another. */
  firstScreen?: string;
}

type Navigation = NativeStackNavigationProp<Record<string, object | undefined>>;

/** The router's own `anchor` setting does this, but is not read from layouts that load on demand. */
function keepBeneath(navigation: Navigation, name: string): void {
  const state = navigation.getState();
  if (state.routes.some((route) => route.name === name)) return;
  const routes = [{ name, key: `${name}-${state.key}` }, ...state.routes];
  navigation.reset({ ...state, routes, index: state.index + 1 });
}

/** Every stack in the app. Screens draw their own header. */
export function ScreenStack({ firstScreen }: ScreenStackProps): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack
      initialRouteName={firstScreen}
      screenOptions={{ headerShown: false, animation }}
      screenListeners={({ navigation }) => ({
        state: () => {
          // A change made while the navigators above are still mounting would be overwritten.
          if (firstScreen) queueMicrotask(() => keepBeneath(navigation, firstScreen));
        },
      })}
    />
  );
}
