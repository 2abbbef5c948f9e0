import { router } from 'expo-router';
import type { ReactElement } from 'react';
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

export function BalanceCard({ wallet, canTopUp }: { wallet: Wallet; canTopUp: boolean }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const online = useOnline();
  return (
    <Card>
      <View style={styles.top}>
        <View>
          <SectionHeading title={t('wallet.balance')} />
          <Text variant="display" testID="wallet-balance">
            {money(wallet.balance)}
          </Text>
        </View>
        {canTopUp && (
          <Button
            size="medium"
            icon="add"
            label={t('wallet.topUp.action')}
            disabled={!online}
            onPress={() => router.push('/top-up')}
            testID="wallet-top-up"
          />
        )}
      </View>
      {canTopUp && !online && (
        <Text variant="secondary" tone="muted">
          {t('wallet.topUp.offline')}
        </Text>
      )}
      {wallet.pendingTopUps.map(({ id, amount }) => (
        <Notice
          key={id}
          icon="time"
          message={t('wallet.topUp.pending', { amount: money(amount) })}
          testID="wallet-pending"
        />
      ))}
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
