import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';

export function PayByQrButton({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      icon="qr-code-outline"
      label={t('orders.payByQr')}
      onPress={() => router.push({ pathname: '/qr-pay', params: { order: orderId } })}
      testID="order-pay-by-qr"
    />
  );
}
