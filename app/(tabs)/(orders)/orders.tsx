import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { SignInFirst } from '@/domains/identity/SignInFirst';
import { OrderList } from '@/features/orders/OrderList';
import { useProfile } from '@/state/session';

export default function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const isGuest = useProfile() === null;
  return (
    <Screen header="root" title={t('common.tabs.orders')} scroll={isGuest} testID="orders-screen">
      <SignInFirst reason={t('orders.signInReason')}>
        <OrderList />
      </SignInFirst>
    </Screen>
  );
}
