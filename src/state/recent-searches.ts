import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onWipe } from './device-storage';

const SEARCHES_KEPT = 8;

/** The latest first. */
export const useRecentSearches = create<{ texts: string[] }>()(
  persist(() => ({ texts: [] as string[] }), {
    name: 'recent-searches',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Results come while the shopper types or deletes, so of "mil" and "milk" in a row only the longer is kept. */
export function rememberSearch(text: string): void {
  const { texts } = useRecentSearches.getState();
  const [typed, latest = ''] = [text.toLowerCase(), texts[0]?.toLowerCase()];
  if (latest.startsWith(typed)) return;
  const earlier = texts.slice(typed.startsWith(latest) ? 1 : 0).filter((other) => other.toLowerCase() !== typed);
  useRecentSearches.setState({ texts: [text, ...earlier].slice(0, SEARCHES_KEPT) });
}

export function forgetSearches(): void {
  useRecentSearches.setState({ texts: [] });
}

onWipe(forgetSearches);
