import { useTranslation } from 'react-i18next';
import { Refused, Unanswered } from '@/api/errors';

/** Puts any failure of a request into the shopper's language. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof Unanswered) return t(`errors.${error.reason}`);
    if (!(error instanceof Refused)) return t('errors.server_error');
    const { code, triesLeft } = error.details;
    if (code === 'code_wrong') return t('errors.refusal.code_wrong', { count: triesLeft ?? 0 });
    return t(`errors.refusal.${code}`, { defaultValue: t('errors.server_error') });
  };
}
