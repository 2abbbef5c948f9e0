import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connectivity';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Notice } from '@/components/feedback/Notice';
import { SectionHeading } from '@/components/content/SectionHeading';
import { Text } from '@/components/content/Text';
import { useFormat } from '@/domains/formats/use-format';
import type { Wallet } from '@/queries/wallet';
import { spacing } from '@/theme';
import { joinFacts } from '@/domains/formats/join-facts';
import type { CardPayment } from '@core/contract/payments';
import { PendingPayment } from '@/domains/payments/PendingPayment';

const FAILURE_SHOWN_MS = 86_400_000;

export function BalanceCard({ wallet, cardPayments }: { wallet: Wallet; cardPayments: CardPayment[] }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const online = useOnline();
  const [openedAt] = useState(Date.now);
  const [latest] = cardPayments;
  const topUpJustFailed =
    latest?.purpose === 'topup' && latest.outcome === 'declined' && openedAt - Date.parse(latest.at) < FAILURE_SHOWN_MS;
  return (
    <Card>
      <View style={styles.top}>
        <View>
          <SectionHeading title={t('wallet.balance')} />
          <Text variant="display" testID="wallet-balance">
            {money(wallet.balance)}
          </Text>
        </View>
        <Button
          size="medium"
          icon="add"
          label={t('wallet.topUp.action')}
          disabled={!online}
          onPress={() => router.push('/top-up')}
          testID="wallet-top-up"
        />
      </View>
      {!online && (
        <Text variant="secondary" tone="muted">
          {t('wallet.topUp.offline')}
        </Text>
      )}
      {cardPayments
        .filter(({ outcome }) => outcome === 'pending')
        .map(({ id, purpose, amount, storeName, paymentAction }) => (
          <PendingPayment
            key={id}
            title={joinFacts(purpose === 'topup' ? t('wallet.transaction.topup') : storeName, money(amount))}
            paymentAction={paymentAction}
            testID="wallet-pending"
          />
        ))}
      {topUpJustFailed && (
        <Notice
          tone="danger"
          message={t('wallet.topUp.failed', { amount: money(latest.amount) })}
          testID="wallet-failed"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
