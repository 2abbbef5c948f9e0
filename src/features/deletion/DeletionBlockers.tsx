import type { DeletionPreview } from '@core/contract/deletion';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';

export function DeletionBlockers({
  preview,
  isRequested,
}: {
  preview: DeletionPreview;
  isRequested: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  if (preview.activeOrders.length === 0) {
    return preview.paymentInFlight ? (
      <Notice tone="caution" icon="time" message={t('errors.refusal.payment_in_flight')} testID="deletion-blocked" />
    ) : null;
  }
  return (
    <>
      {!isRequested && <Notice tone="caution" message={t('errors.refusal.active_orders')} testID="deletion-blocked" />}
      <RowGroup>
        {preview.activeOrders.map(({ id, number, status }) => (
          <Row
            key={id}
            icon="receipt-outline"
            label={t('orders.number', { number })}
            value={t(`orders.status.${status}`)}
            onPress={() => router.push(`/order/${id}`)}
            testID="deletion-order"
          />
        ))}
      </RowGroup>
    </>
  );
}
