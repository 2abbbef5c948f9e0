import type { Store } from '@core/contract/catalogue';
import type { Order } from '@core/contract/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/content/Text';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { useOpening } from '@/domains/catalogue/use-opening';
import { joinFacts } from '@/domains/formats/join-facts';
import { useFormat } from '@/domains/formats/use-format';
import { OrderAgainButton } from '@/domains/orders/OrderAgainButton';
import { useDueText } from '@/domains/orders/use-due-text';
import { useLatestOrders, useOrders } from '@/queries/orders';

const ORDERS_SHOWN = 3;

function UnderWay({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const dueText = useDueText(order);
  return (
    <Row
      icon="receipt-outline"
      label={t('orders.update', { number: order.number, status: t(`orders.status.${order.status}`) })}
      detail={joinFacts(dueText ?? t(`orders.mode.${order.mode}`), order.store.name)}
      onPress={() => router.push(`/order/${order.id}`)}
    />
  );
}

function LastOrder({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const count = order.lines.reduce((sum, { qty }) => sum + qty, 0);
  return (
    <Card heading={t('shop.home.lastOrder')} testID="shop-last-order">
      <View>
        <Text weight="bold">
          {joinFacts(format.dayMonth(order.createdAt), t('orders.items', { count }), format.money(order.finalTotal))}
        </Text>
        <Text variant="secondary" tone="muted" numberOfLines={2}>
          {joinFacts(order.store.name, ...order.lines.map(({ name }) => name))}
        </Text>
      </View>
      <OrderAgainButton order={order} />
    </Card>
  );
}

/** What a returning shopper sees above the store finder. */
export function ShopperHome({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  const opening = useOpening(store);
  const underWay = useOrders('current').data ?? [];
  const latest = useLatestOrders().data ?? [];
  const lastOrder = latest.find(({ status }) => status === 'Completed') ?? latest[0];

  return (
    <>
      <RowGroup heading={t('shop.home.yourStore')}>
        <Row
          icon="storefront"
          label={store.name}
          detail={opening.text}
          onPress={() => router.push(`/store/${store.id}`)}
          testID="shop-my-store"
        />
        <Row
          icon="clipboard-outline"
          label={t('shop.list.title')}
          onPress={() => router.push(`/shopping-list/${store.id}`)}
          testID="paste-list"
        />
      </RowGroup>
      {underWay.length > 0 && (
        <RowGroup heading={t('shop.home.underWay')} testID="shop-under-way">
          {underWay.slice(0, ORDERS_SHOWN).map((order) => (
            <UnderWay key={order.id} order={order} />
          ))}
        </RowGroup>
      )}
      {lastOrder && <LastOrder order={lastOrder} />}
    </>
  );
}
