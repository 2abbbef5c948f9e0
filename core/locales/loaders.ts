import type { Language } from '../rules/languages';

type LocaleLoader = () => Promise<{ default: object }>;

/** English ships with the app as the fallback. Every other language loads when it is chosen. */
export const LOCALE_LOADERS: Partial<Record<Language, LocaleLoader>> = {
  es: () => import('./es'),
  fr: () => import('./fr'),
  de: () => import('./de'),
  it: () => import('./it'),
  pt: () => import('./pt'),
  nl: () => import('./nl'),
  pl: () => import('./pl'),
  tr: () => import('./tr'),
  uk: () => import('./uk'),
  ar: () => import('./ar'),
  hi: () => import('./hi'),
  zh: () => import('./zh'),
};
