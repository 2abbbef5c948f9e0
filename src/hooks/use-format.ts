import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '@/i18n/format';
import { useServerConfig } from '@/queries/config';
import { useLanguage } from './use-language';

/** Money, distances, numbers and dates as the language on screen writes them. */
export function useFormat(): Format {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  return createFormat(useLanguage(), currency, (distance) => t('common.kilometres', { distance }));
}
