import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/api/connectivity';
import type { PayerState } from './use-payer';
import { useMoneyRequest } from '@/queries/money-request';
import { Button, type ButtonProps } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Shortfall } from './Shortfall';
import { Text } from '@/components/content/Text';

interface PayButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'disabled' | 'testID'> {
  payer: PayerState;
  /** Why it is disabled, when the screen has a reason of its own. */
  hint?: string;
  offlineHint?: string;
}

/** A footer's paying button, under whatever stands in its way. */
export function PayButton({ payer, hint, offlineHint, disabled, ...button }: PayButtonProps): ReactElement {
  const { t } = useTranslation();
  const replyLost = useMoneyRequest((request) => request.replyLost);
  const reason = useOnline() ? hint : (offlineHint ?? t('wallet.pay.offline'));
  return (
    <>
      {replyLost && <Notice announced icon="time" message={t('wallet.pay.checking')} testID="payment-checking" />}
      {!replyLost && payer.failure && <Notice tone="danger" message={payer.failure} testID="payment-failure" />}
      {!payer.busy && reason && (
        <Text variant="secondary" tone="muted" align="center">
          {reason}
        </Text>
      )}
      {!payer.busy && !reason && payer.shortfall && (
        <Shortfall amount={payer.shortfall} canTopUp={payer.methods.includes('card')} />
      )}
      <Button guarded busy={payer.busy} disabled={disabled || !payer.ready} {...button} />
    </>
  );
}
