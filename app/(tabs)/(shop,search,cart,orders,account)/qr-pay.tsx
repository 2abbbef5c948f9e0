import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OrderPayCode } from '@/features/qr-pay/OrderPayCode';
import { StoreRequest } from '@/features/qr-pay/StoreRequest';

export default function QrPayScreen(): ReactElement {
  const { order, request = '' } = useLocalSearchParams<{ order?: string; request?: string }>();
  return order ? <OrderPayCode key={order} orderId={order} /> : <StoreRequest key={request} reference={request} />;
}
