import type { Order } from '@core/contract/orders';
import { toCents } from '@core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/content/Text';
import { Button } from '@/components/controls/Button';
import { useFormat } from '@/domains/formats/use-format';
import { useServerConfig } from '@/queries/config';
import { useWallet } from '@/queries/wallet';

/** Offers QR pay where a card or the wallet could pay. Otherwise it says what is due at handover. */
export function PayByQrButton({ order: { id, mode, total, finalTotal = total } }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { cardsEnabled } = useServerConfig();
  const balance = useWallet().data?.balance ?? '0';
  if (!cardsEnabled && toCents(balance) < toCents(finalTotal)) {
    return (
      <Text weight="bold" align="center" testID="order-due">
        {t(`orders.due.${mode}`, { amount: money(finalTotal) })}
      </Text>
    );
  }
  return (
    <Button
      icon="qr-code-outline"
      label={t('orders.payByQr')}
      onPress={() => router.push({ pathname: '/qr-pay', params: { order: id } })}
      testID="order-pay-by-qr"
    />
  );
}
