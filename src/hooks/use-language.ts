import { isRightToLeft, type Language } from '@core/rules/languages';
import { useShownLanguage } from '@/i18n';

/** The language on screen. It trails the chosen one until that one's words have loaded. */
export function useLanguage(): Language {
  return useShownLanguage((shown) => shown.language);
}

export function useDirection(): 'ltr' | 'rtl' {
  return isRightToLeft(useLanguage()) ? 'rtl' : 'ltr';
}
