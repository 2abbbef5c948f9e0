import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/content/Text';
import { Button } from '@/components/controls/Button';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { Loaded } from '@/components/feedback/Loaded';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { Separator } from '@/components/layout/Separator';
import { AmountRow } from '@/components/lists/AmountRow';
import { SignInFirst } from '@/domains/identity/SignInFirst';
import { shareText } from '@/platform/share-text';
import { useOrder, useReceipt } from '@/queries/orders';
import { useStore } from '@/queries/stores';
import { showToast } from '@/state/toast';
import { type ReceiptRow, useReceiptSections } from './use-receipt-sections';

function asText(rows: ReceiptRow[]): string {
  return rows
    .flatMap(({ label, value, notes = [] }) => [
      value ? `${label}: ${value}` : label,
      ...notes.map((note) => `  ${note}`),
    ])
    .join('\n');
}

function Section({ rows }: { rows: ReceiptRow[] }): ReactElement[] {
  return rows.map(({ value = '', notes = [], ...row }, index) => (
    <View key={index}>
      <AmountRow value={value} {...row} />
      {notes.map((note) => (
        <Text key={note} variant="secondary" tone="muted">
          {note}
        </Text>
      ))}
    </View>
  ));
}

export function OrderReceipt({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useReceipt(orderId);
  const store = useStore(useOrder(orderId).data?.storeId).data;
  const sectionsOf = useReceiptSections(store?.timeZone);
  const sections = query.data ? sectionsOf(query.data) : [];
  const title = t('orders.receipt.title');

  function share(): void {
    shareText(title, [title, ...sections.map(asText)].join('\n\n')).then(
      (how) => how === 'copied' && showToast(t('orders.receipt.copied')),
      () => showToast(t('orders.receipt.shareFailed'), 'danger'),
    );
  }

  return (
    <Screen
      title={title}
      footer={
        query.data && (
          <Button icon="share-outline" label={t('orders.receipt.share')} onPress={share} testID="receipt-share" />
        )
      }
      testID="receipt-screen"
    >
      <SignInFirst reason={t('orders.signInReason')}>
        <Loaded query={query} skeleton={<CardsSkeleton heights={[420]} />}>
          {() => (
            <Card testID="receipt">
              {sections.map((rows, index) => (
                <Fragment key={index}>
                  {index > 0 && <Separator />}
                  <Section rows={rows} />
                </Fragment>
              ))}
            </Card>
          )}
        </Loaded>
      </SignInFirst>
    </Screen>
  );
}
