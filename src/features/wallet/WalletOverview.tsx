import { type ReactElement, useState } from 'react';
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
import { useCardPayments, useWallet, useWalletTransactions } from '@/queries/wallet';
import { spacing } from '@/theme';
import { BalanceCard } from './BalanceCard';
import { SavedCards } from './SavedCards';
import { CardTransaction, WalletTransaction } from './Transaction';
import type { CardPayment } from '@core/contract/payments';
import type { WalletTxn } from '@core/contract/wallet';
import { Segments } from '@/components/controls/Segments';

export function WalletOverview(): ReactElement {
  const { t } = useTranslation();
  const { cardsEnabled = false } = useServerConfig();
  const wallet = useWallet();
  const cards = useCards();
  const transactions = useWalletTransactions();
  const cardPayments = useCardPayments(cardsEnabled);
  const [list, setList] = useState<'wallet' | 'cards'>('wallet');

  const header = wallet.data && (
    <View style={styles.header}>
      <BalanceCard wallet={wallet.data} cardPayments={cardPayments.data ?? []} />
      {cardsEnabled && (
        <Loaded query={cards} skeleton={<CardsSkeleton heights={[150]} />}>
          {(saved) => <SavedCards cards={saved} />}
        </Loaded>
      )}
      <View style={styles.heading}>
        <SectionHeading title={t('wallet.transactions')} />
      </View>
      {cardsEnabled && (
        <Segments
          label={t('wallet.transactions')}
          options={[
            { value: 'wallet', label: t('wallet.title') },
            { value: 'cards', label: t('wallet.cards.heading') },
          ]}
          value={list}
          onChange={setList}
          testID="wallet-list"
        />
      )}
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
        <PagedGrid<WalletTxn | CardPayment>
          query={list === 'wallet' ? transactions : cardPayments}
          header={header}
          columnsFor={() => 1}
          renderItem={(entry) =>
            'type' in entry ? <WalletTransaction entry={entry} /> : <CardTransaction entry={entry} />
          }
          rowHeight={98}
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
