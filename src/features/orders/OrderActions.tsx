import type { Order } from '@core/contract/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { showToast } from '@/state/toast';

/** An order that ended or failed before it was paid has nothing to give a receipt for. */
function hasReceipt({ paidWith, status, current }: Order): boolean {
  return paidWith !== null || status === 'Completed' || (current && status !== 'PaymentFailed');
}

export function OrderActions({ order, phone }: { order: Order; phone: string | null | undefined }): ReactElement {
  const { t } = useTranslation();

  function call(number: string): void {
    Linking.openURL(`tel:${number.replace(/[^+\d]/g, '')}`).catch(() => showToast(t('orders.cannotCall'), 'caution'));
  }

  return (
    <RowGroup>
      {phone ? (
        // The direction marks keep the number's groups in order in Arabic.
        <Row
          icon="call-outline"
          label={t('orders.call')}
          value={`\u2066${phone}\u2069`}
          onPress={() => call(phone)}
          testID="order-call"
        />
      ) : null}
      <Row
        icon="chatbubble-outline"
        label={t('orders.ask')}
        onPress={() => router.push({ pathname: '/new-ticket', params: { order: order.id } })}
        testID="order-ask"
      />
      {hasReceipt(order) && (
        <Row
          icon="receipt-outline"
          label={t('orders.receipt.title')}
          onPress={() => router.push(`/receipt/${order.id}`)}
          testID="order-receipt"
        />
      )}
    </RowGroup>
  );
}
