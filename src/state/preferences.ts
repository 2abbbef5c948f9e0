import { closestLanguage, type Language } from '@core/rules/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type ThemeChoice = 'system' | 'light' | 'dark';

interface Preferences {
  language: Language;
  theme: ThemeChoice;
  hasSeenWelcome: boolean;
}

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: closestLanguage(getLocales().map((locale) => locale.languageTag)),
      theme: 'system',
      hasSeenWelcome: false,
    }),
    {
      // public/first-paint.js reads this entry too.
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export function setLanguage(language: Language): void {
  usePreferences.setState({ language });
}

export function setTheme(theme: ThemeChoice): void {
  usePreferences.setState({ theme });
}

export function markWelcomeSeen(): void {
  usePreferences.setState({ hasSeenWelcome: true });
}
