import { create } from 'zustand';

// react-native-web's own hook reads the query at every render, and Chromium then sometimes skips its change event.
const query = matchMedia('(prefers-color-scheme: dark)');
const useSystem = create(() => ({ dark: query.matches }));
query.addEventListener('change', ({ matches }) => useSystem.setState({ dark: matches }));

export function useSystemIsDark(): boolean {
  return useSystem((system) => system.dark);
}
