import type { Money } from '@core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/components/feedback/use-announcement';
import { useFormat } from '@/domains/formats/use-format';
import { spacing } from '@/theme';
import { Button } from '@/components/controls/Button';
import { Text } from '@/components/content/Text';

/** What the wallet lacks for a payment, and the way to add it. */
export function Shortfall({ amount, canTopUp }: { amount: Money; canTopUp: boolean }): ReactElement {
  const { t } = useTranslation();
  const message = t('wallet.pay.short', { amount: useFormat().money(amount) });
  useAnnouncement(message);
  return (
    <View style={styles.row} testID="payment-short">
      <Text role="alert" weight="bold" tone="caution" style={styles.message}>
        {message}
      </Text>
      {canTopUp && (
        <Button
          variant="outlined"
          size="small"
          icon="add"
          label={t('wallet.topUp.action')}
          onPress={() => router.push({ pathname: '/top-up', params: { amount } })}
          testID="payment-top-up"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
