import '@/platform/plural-rules';
import english from '@core/locales/en/app.json';
import { LOCALE_LOADERS } from '@core/locales/loaders';
import type { Language } from '@core/rules/languages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { create } from 'zustand';
import { DATE_LOCALE_LOADERS } from './date-locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

export const useShownLanguage = create<{ language: Language }>(() => ({ language: 'en' }));

let wanted: Language = 'en';

/** Loads a language's words and dates, then switches to it, unless another was asked for since. */
export async function showLanguage(language: Language): Promise<void> {
  wanted = language;
  if (useShownLanguage.getState().language === language) return;
  const [words] = await Promise.all([LOCALE_LOADERS[language]?.(), DATE_LOCALE_LOADERS[language]?.()]);
  if (wanted !== language) return;
  if (words) i18n.addResourceBundle(language, 'translation', words.default);
  useShownLanguage.setState({ language });
  await i18n.changeLanguage(language);
}
