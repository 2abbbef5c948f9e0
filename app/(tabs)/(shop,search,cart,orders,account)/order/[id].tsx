import { awaitsQrPayment } from '@core/rules/order-status';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { Loaded } from '@/components/feedback/Loaded';
import { Screen } from '@/components/layout/Screen';
import { SignInFirst } from '@/domains/identity/SignInFirst';
import { OrderAgainButton } from '@/domains/orders/OrderAgainButton';
import { OrderDetail } from '@/features/orders/OrderDetail';
import { PayByQrButton } from '@/features/orders/PayByQrButton';
import { useOrder } from '@/queries/orders';

export default function OrderScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrder(id);
  const order = query.data;
  return (
    <Screen
      title={order ? t('orders.number', { number: order.number }) : t('orders.order')}
      subtitle={order?.store.name}
      footer={
        order &&
        (order.current ? awaitsQrPayment(order) && <PayByQrButton order={order} /> : <OrderAgainButton order={order} />)
      }
      onRefresh={query.refetch}
      testID="order-screen"
    >
      <SignInFirst reason={t('orders.signInReason')}>
        <Loaded query={query} skeleton={<CardsSkeleton heights={[290, 220, 96]} />}>
          {(loaded) => <OrderDetail key={id} order={loaded} />}
        </Loaded>
      </SignInFirst>
    </Screen>
  );
}
