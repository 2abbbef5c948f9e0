import type { ReactElement } from 'react';
import { Checkout } from '@/features/checkout/Checkout';
import { useCart } from '@/state/cart';

export default function CheckoutScreen(): ReactElement {
  return <Checkout items={useCart((cart) => cart.items)} />;
}
