import { roundWait } from '@core/rules/wait';
import { useTranslation } from 'react-i18next';
import { Refused, Unanswered } from '@/api/errors';

/** Puts any failure of a request into the shopper's language. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof Unanswered) return t(`errors.${error.reason}`);
    if (!(error instanceof Refused)) return t('errors.server_error');
    const { code, triesLeft, retryInSeconds, linkMailed } = error.details;
    if (linkMailed) return t('errors.linkMailed');
    if (retryInSeconds && code === 'resend_too_soon') return t('errors.codeTooSoon', { count: retryInSeconds });
    if (retryInSeconds && code === 'too_many_requests') {
      const { unit, count } = roundWait(retryInSeconds);
      return t(`errors.wait.${unit}`, { count });
    }
    if (code === 'code_wrong') return t('errors.refusal.code_wrong', { count: triesLeft ?? 0 });
    return t(`errors.refusal.${code}`, { defaultValue: t('errors.server_error') });
  };
}
