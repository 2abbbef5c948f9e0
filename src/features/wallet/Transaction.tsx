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
import { spacing, type Tone } from '@/theme';
import { joinFacts } from '@/domains/formats/join-facts';
import type { CardPayment } from '@core/contract/payments';
import type { RowContentProps } from '@/components/lists/RowContent';
import { useCardText } from '@/domains/payments/use-card-text';

const ICONS = {
  topup: 'arrow-down-circle-outline',
  payment: 'basket-outline',
  refund: 'refresh-circle-outline',
  correction: 'arrow-undo-outline',
  payout: 'card-outline',
} as const;

interface LineProps extends Pick<RowContentProps, 'icon' | 'label'> {
  entry: WalletTxn | CardPayment;
  /** How it was paid, or how that went. */
  how: string | null;
  tone: Tone;
}

/** A line that belongs to an order opens it. */
function Line({ entry: { amount, at, orderId, orderNumber, storeName }, how, tone, ...row }: LineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = joinFacts(storeName, orderNumber && t('orders.number', { number: orderNumber }), how);
  return (
    <Card style={styles.card} testID="wallet-transaction">
      <Row
        {...row}
        detail={`${facts}\n${format.dateTime(at)}`.trim()}
        onPress={orderId ? () => router.push(`/order/${orderId}`) : undefined}
        trailing={
          <Text weight="heavy" tone={tone}>
            {format.money(amount)}
          </Text>
        }
      />
    </Card>
  );
}

export function WalletTransaction({ entry }: { entry: WalletTxn }): ReactElement {
  const { t } = useTranslation();
  const { type, source, amount } = entry;
  return (
    <Line
      entry={entry}
      icon={ICONS[type]}
      label={t(`wallet.transaction.${type}`)}
      how={source && t(`wallet.source.${source}`)}
      tone={toCents(amount) > 0 ? 'good' : 'text'}
    />
  );
}

export function CardTransaction({ entry }: { entry: CardPayment }): ReactElement {
  const { t } = useTranslation();
  const cardText = useCardText();
  const { purpose, outcome, card } = entry;
  const label = joinFacts(
    t(`wallet.transaction.${purpose === 'topup' ? 'topup' : 'payment'}`),
    outcome !== 'done' && t(`wallet.cardOutcome.${outcome}`),
  );
  return (
    <Line
      entry={entry}
      icon={outcome === 'declined' ? 'close-circle-outline' : 'card-outline'}
      label={label}
      how={card && cardText.name(card)}
      tone={outcome === 'done' ? 'text' : 'muted'}
    />
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
