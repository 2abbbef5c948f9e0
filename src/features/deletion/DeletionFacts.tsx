import type { DeletionPreview } from '@core/contract/deletion';
import { toCents } from '@core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/Card';
import { useFormat } from '@/domains/formats/use-format';
import { joinFacts } from '@/domains/formats/join-facts';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/content/Icon';
import { Text } from '@/components/content/Text';
import { spacing, type Tone } from '@/theme';

const ERASED = ['addresses', 'cards', 'cartLines', 'tickets'] as const;
const KEPT = ['orders', 'walletEntries'] as const;

interface FactProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Empty lines are left out. */
  lines: string[];
  testID: string;
}

function Fact({ icon, tone, title, lines, testID }: FactProps): ReactElement {
  return (
    <View style={styles.fact} testID={testID}>
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        <Text heading={2} weight="heavy">
          {title}
        </Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="secondary" tone="muted">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  words: { flex: 1 },
});

/** What goes, what stays and where the money goes, in this shopper's own numbers. */
export function DeletionFacts({
  preview: { erased, kept, balance, payouts, bankPayouts, tillPayout },
}: {
  preview: DeletionPreview;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const erasedCounts = ERASED.filter((kind) => erased[kind] > 0).map((kind) =>
    t(`deletion.erased.${kind}`, { count: erased[kind] }),
  );
  const keptCounts = KEPT.filter((kind) => kept[kind] > 0).map((kind) =>
    t(`deletion.kept.${kind}`, { count: kept[kind] }),
  );
  const keepsRecords = keptCounts.length > 0 || kept.cardCharges > 0;
  const hasBalance = toCents(balance) > 0;
  const payoutLines = [
    ...payouts.map(({ amount, ...card }) =>
      t('deletion.balance.toCard', { amount: format.money(amount), card: t('wallet.cards.name', card) }),
    ),
    ...bankPayouts.map(({ amount, last4 }) => t('deletion.balance.toAccount', { amount: format.money(amount), last4 })),
    ...(tillPayout ? [t('deletion.balance.atTill', { amount: format.money(tillPayout) })] : []),
  ];
  return (
    <Card>
      <Fact
        icon="trash-outline"
        tone="danger"
        title={t('deletion.erased.title')}
        lines={[t('deletion.erased.always'), joinFacts(...erasedCounts)]}
        testID="deletion-erased"
      />
      <Fact
        icon="receipt-outline"
        tone="accent"
        title={keepsRecords ? t('deletion.kept.title', { count: kept.years }) : t('deletion.kept.noneTitle')}
        lines={keepsRecords ? [t('deletion.kept.what'), joinFacts(...keptCounts)] : [t('deletion.kept.none')]}
        testID="deletion-kept"
      />
      <Fact
        icon="wallet-outline"
        tone="good"
        title={
          hasBalance ? t('deletion.balance.title', { amount: format.money(balance) }) : t('deletion.balance.emptyTitle')
        }
        lines={hasBalance ? payoutLines : [t('deletion.balance.empty')]}
        testID="deletion-balance"
      />
    </Card>
  );
}
