import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '@/i18n/format';
import { useServerConfig } from '@/queries/config';
import { useLanguage } from '@/i18n/use-language';

const FormatContext = createContext<Format>(undefined as never);

export function FormatProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const format = createFormat(useLanguage(), currency, (distance) => t('common.kilometres', { distance }));
  return <FormatContext value={format}>{children}</FormatContext>;
}

/** Money, distances, numbers and dates as the language on screen writes them. */
export function useFormat(): Format {
  return useContext(FormatContext);
}
