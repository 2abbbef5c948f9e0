import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { Loaded } from '@/components/feedback/Loaded';
import { PagedGrid } from '@/components/lists/PagedGrid';
import { SectionHeading } from '@/components/content/SectionHeading';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Text } from '@/components/content/Text';
import { useCards } from '@/queries/cards';
import { useServerConfig } from '@/queries/config';
import { useWallet, useWalletTransactions } from '@/queries/wallet';
import { spacing } from '@/theme';
import { BalanceCard } from './BalanceCard';
import { SavedCards } from './SavedCards';
import { Transaction } from './Transaction';

export function WalletOverview(): ReactElement {
  const { t } = useTranslation();
  const { cardsEnabled = false } = useServerConfig();
  const wallet = useWallet();
  const cards = useCards();
  const transactions = useWalletTransactions();

  const header = wallet.data && (
    <View style={styles.header}>
      <BalanceCard wallet={wallet.data} canTopUp={cardsEnabled} />
      {cardsEnabled && (
        <Loaded query={cards} skeleton={<CardsSkeleton heights={[150]} />}>
          {(saved) => <SavedCards cards={saved} />}
        </Loaded>
      )}
      <View style={styles.heading}>
        <SectionHeading title={t('wallet.transactions')} />
      </View>
    </View>
  );

  const skeleton = (
    <View style={styles.header}>
      <CardsSkeleton heights={[88, 150, 66, 66]} />
    </View>
  );
  return (
    <Loaded query={wallet} skeleton={skeleton}>
      {() => (
        <PagedGrid
          query={transactions}
          header={header}
          columnsFor={() => 1}
          renderItem={(entry) => <Transaction entry={entry} />}
          rowHeight={78}
          skeleton={<Skeleton height={66} corner="card" />}
          empty={
            <Text tone="muted" style={styles.empty}>
              {t('wallet.noTransactions')}
            </Text>
          }
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  heading: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: 2 },
  empty: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xxl },
});
