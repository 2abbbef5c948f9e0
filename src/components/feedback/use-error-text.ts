import { roundWait } from '@core/rules/wait';
import type { OverLimit } from '@core/contract/orders';
import { toCents } from '@core/rules/money';
import { useTranslation } from 'react-i18next';
import { type RefusalBody, Refused, Unanswered } from '@/api/errors';
import { createFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/use-language';

/** Puts any failure of a request into the shopper's language. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  const language = useLanguage();

  function overLimitText({ reason, limit, left, currency }: OverLimit): string {
    if (reason === 'barred' || toCents(limit) === 0) return t('errors.refusal.over_limit');
    if (toCents(left) === 0) return t('errors.overLimit.unpaidUsedUp');
    return t(`errors.overLimit.${reason}`, { amount: createFormat(language, currency, String).money(left) });
  }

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
    if (code === 'over_limit') return overLimitText(error.details as RefusalBody & OverLimit);
    return t(`errors.refusal.${code}`, { defaultValue: t('errors.server_error') });
  };
}
