import { isRightToLeft, type Language } from '@core/rules/languages';
import { createContext, useContext } from 'react';

export const LanguageContext = createContext<Language>('en');

/** The language on screen. It trails the chosen one until that one's words have loaded. */
export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useDirection(): 'ltr' | 'rtl' {
  return isRightToLeft(useLanguage()) ? 'rtl' : 'ltr';
}
