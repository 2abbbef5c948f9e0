import type { WalletTxn } from '@core/contract/wallet';
import { toCents } from '@core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/lists/Row';
import { Text } from '@/components/content/Text';
import { useFormat } from '@/domains/formats/use-format';
import { spacing } from '@/theme';

const ICONS = {
  topup: 'arrow-down-circle-outline',
  payment: 'basket-outline',
  refund: 'refresh-circle-outline',
  correction: 'arrow-undo-outline',
  payout: 'card-outline',
} as const;

/** One that belongs to an order opens it. */
export function Transaction({ entry }: { entry: WalletTxn }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, amount, at, orderId } = entry;
  return (
    <Card style={styles.card} testID="wallet-transaction">
      <Row
        icon={ICONS[type]}
        label={t(`wallet.transaction.${type}`)}
        detail={format.dateTime(at)}
        onPress={orderId ? () => router.push(`/order/${orderId}`) : undefined}
        trailing={
          <Text weight="heavy" tone={toCents(amount) > 0 ? 'good' : 'text'}>
            {format.money(amount)}
          </Text>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
