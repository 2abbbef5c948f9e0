import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { InteractionManager } from 'react-native';
import { onDemand, type ScreenModule } from '@/components/layout/on-demand';
import { whenStarted } from './start-up';

// Without a deadline, a list draws its next rows only when the browser is idle, which on a busy one takes seconds.
InteractionManager.setDeadline(50);

// These come with the first script, so that opening the shop or a product waits for no other.
const firstScreens = require.context('../app', true, /\/(_layout|index|welcome|shop|(store|product)\/\[id\])\.tsx$/);
const allScreens = require.context('../app', true, /\.tsx$/, 'lazy');
const NEEDS_LARGE_LIBRARY = /scanner/;
const FETCH_OTHERS_AFTER_MS = 1500;

const others = new Map(
  allScreens
    .keys()
    .filter((file) => !firstScreens.keys().includes(file))
    .map((file) => [file, onDemand(() => allScreens<Promise<ScreenModule>>(file))]),
);
const screens = Object.assign(
  <Module,>(file: string) => (others.get(file) ?? firstScreens(file)) as Module,
  allScreens,
);

/** One at a time, so that they hold up neither pictures nor requests. They then open at once, and offline too. */
async function fetchOthers(): Promise<void> {
  for (const [file, screen] of others) if (!NEEDS_LARGE_LIBRARY.test(file)) await screen.fetch().catch(() => {});
}

function RouterRoot(): ReactElement {
  useEffect(() => {
    const timer = setTimeout(() => void fetchOthers(), FETCH_OTHERS_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return <ExpoRoot context={screens} />;
}

void whenStarted.then(() => registerRootComponent(RouterRoot));
