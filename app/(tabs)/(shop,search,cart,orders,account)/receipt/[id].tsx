import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OrderReceipt } from '@/features/orders/OrderReceipt';

export default function ReceiptScreen(): ReactElement {
  return <OrderReceipt orderId={useLocalSearchParams<{ id: string }>().id} />;
}
