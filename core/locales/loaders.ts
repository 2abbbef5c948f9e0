import type { Language } from '../rules/languages';

type LocaleLoader = () => Promise<{ default: object }>;

/** English ships with the app as the fallback. Every other language loads when it is chosen. */
export const LOCALE_LOADERS: Partial<Record<Language, LocaleLoader>> = {
  de: () => import('./de'),
  nl: () => import('./nl'),
  pl: () => import('./pl'),
  ar: () => import('./ar'),
  hi: () => import('./hi'),
};
