import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/api/connectivity';
import type { PayerState } from './use-payer';
import { useMoneyRequest } from '@/queries/money-request';
import { Button, type ButtonProps } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import type { Money } from '@core/rules/money';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/components/feedback/use-announcement';
import { useFormat } from '@/domains/formats/use-format';
import { spacing } from '@/theme';
import { Text } from '@/components/content/Text';

interface PayButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'disabled' | 'testID'> {
  payer: PayerState;
  /** Why it is disabled, when the screen has a reason of its own. */
  hint?: string;
  offlineHint?: string;
}

/** What the wallet lacks for a payment, and the way to add it. */
function Shortfall({ amount }: { amount: Money }): ReactElement {
  const { t } = useTranslation();
  const message = t('wallet.pay.short', { amount: useFormat().money(amount) });
  useAnnouncement(message);
  return (
    <View style={styles.row} testID="payment-short">
      <Text role="alert" weight="bold" tone="caution" style={styles.message}>
        {message}
      </Text>

      <Button
        variant="outlined"
        size="small"
        icon="add"
        label={t('wallet.topUp.action')}
        onPress={() => router.push({ pathname: '/top-up', params: { amount } })}
        testID="payment-top-up"
      />
    </View>
  );
}

/** The button that pays. Above it stands the reason why it is disabled, or why the last try failed. */
export function PayButton({ payer, hint, offlineHint, disabled, ...button }: PayButtonProps): ReactElement {
  const { t } = useTranslation();
  const replyLost = useMoneyRequest((request) => request.replyLost);
  const reason = useOnline() ? hint : (offlineHint ?? t('wallet.pay.offline'));
  return (
    <>
      {replyLost && <Notice announced icon="time" message={t('wallet.pay.checking')} testID="payment-checking" />}
      {!replyLost && payer.failure && <Notice tone="danger" message={payer.failure} testID="payment-failure" />}
      {payer.choiceLost && <Notice tone="caution" message={t('wallet.pay.choiceLost')} testID="payment-choice-lost" />}
      {!payer.busy && reason && (
        <Text variant="secondary" tone="muted" align="center">
          {reason}
        </Text>
      )}
      {!payer.busy && !reason && payer.shortfall && <Shortfall amount={payer.shortfall} />}
      <Button guarded busy={payer.busy} disabled={disabled || !payer.ready} {...button} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
