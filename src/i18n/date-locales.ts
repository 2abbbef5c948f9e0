import type { Language } from '@core/rules/languages';

/** Each module registers itself with dayjs as it loads. */
export const DATE_LOCALE_LOADERS: Partial<Record<Language, () => Promise<unknown>>> = {
  es: () => import('dayjs/locale/es'),
  fr: () => import('dayjs/locale/fr'),
  de: () => import('dayjs/locale/de'),
  it: () => import('dayjs/locale/it'),
  pt: () => import('dayjs/locale/pt'),
  nl: () => import('dayjs/locale/nl'),
  pl: () => import('dayjs/locale/pl'),
  tr: () => import('dayjs/locale/tr'),
  uk: () => import('dayjs/locale/uk'),
  ar: () => import('dayjs/locale/ar'),
  hi: () => import('dayjs/locale/hi'),
  zh: () => import('dayjs/locale/zh-cn'),
};
