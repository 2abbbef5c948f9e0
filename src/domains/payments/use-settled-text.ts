import { useTranslation } from 'react-i18next';
import type { Settled } from '@/queries/money-request';
import { useFormat } from '@/domains/formats/use-format';

interface SettledText {
  text: string;
  tone: 'good' | 'info' | 'danger';
}

/** Says what became of a request that moves money. */
export function useSettledText(): (settled: Settled) => SettledText {
  const { t } = useTranslation();
  const { money } = useFormat();
  return ({ outcome, purpose, paymentAction }) => {
    if (outcome === 'not_received') return { tone: 'danger', text: t('wallet.pay.notReceived') };
    if (outcome === 'declined')
      return {
        tone: 'danger',
        text:
          purpose.kind === 'topUp'
            ? t('wallet.topUp.failed', { amount: money(purpose.amount) })
            : t('wallet.pay.failed'),
      };
    if (paymentAction) return { tone: 'info', text: t('wallet.pay.confirmLead') };
    if (outcome === 'pending') return { tone: 'info', text: t('wallet.pay.pending') };
    if (purpose.kind !== 'topUp') return { tone: 'good', text: t('wallet.pay.done') };
    return { tone: 'good', text: t('wallet.topUp.done', { amount: money(purpose.amount) }) };
  };
}
