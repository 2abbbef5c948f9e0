import type { Language } from '../rules/languages';

type LocaleLoader = () => Promise<{ default: object }>;

/** English ships with the app as the fallback. Every other language loads when it is chosen. */
export const LOCALE_LOADERS: Partial<Record<Language, LocaleLoader>> = {
  es: () => import('./es/app.json'),
  fr: () => import('./fr/app.json'),
  de: () => import('./de/app.json'),
  it: () => import('./it/app.json'),
  pt: () => import('./pt/app.json'),
  nl: () => import('./nl/app.json'),
  pl: () => import('./pl/app.json'),
  tr: () => import('./tr/app.json'),
  uk: () => import('./uk/app.json'),
  ar: () => import('./ar/app.json'),
  hi: () => import('./hi/app.json'),
  zh: () => import('./zh/app.json'),
};
