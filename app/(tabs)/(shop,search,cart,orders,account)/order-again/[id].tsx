import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { Loaded } from '@/components/feedback/Loaded';
import { Screen } from '@/components/layout/Screen';
import { GoToCartButton } from '@/domains/catalogue/GoToCartButton';
import { SignInFirst } from '@/domains/identity/SignInFirst';
import { OrderChanges } from '@/features/order-again/OrderChanges';
import { useOrder } from '@/queries/orders';

export default function OrderAgainScreen(): ReactElement {
  const { t } = useTranslation();
  const order = useOrder(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      title={t('shop.again.action')}
      subtitle={order.data?.store.name}
      footer={<GoToCartButton />}
      testID="order-again-screen"
    >
      <SignInFirst reason={t('orders.signInReason')}>
        <Loaded query={order} skeleton={<CardsSkeleton heights={[132, 132]} />}>
          {(loaded) => <OrderChanges order={loaded} />}
        </Loaded>
      </SignInFirst>
    </Screen>
  );
}
