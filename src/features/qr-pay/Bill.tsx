import type { Money } from '@core/rules/money';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/content/Text';
import { useFormat } from '@/domains/formats/use-format';
import { spacing } from '@/theme';

interface BillProps {
  storeName: string;
  amount: Money;
  orderNumber: string | null;
  children?: ReactNode;
}

/** Who is being paid, and how much. */
export function Bill({ storeName, amount, orderNumber, children }: BillProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Card style={styles.card} testID="qr-bill">
      <Text heading={2} weight="bold" align="center">
        {storeName}
      </Text>
      <Text variant="display" align="center">
        {money(amount)}
      </Text>
      {orderNumber && (
        <Text variant="secondary" tone="muted" align="center">
          {t('orders.number', { number: orderNumber })}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spacing.xl } });
