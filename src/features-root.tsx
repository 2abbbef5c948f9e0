import { useProfileSync } from '@/features/account/use-profile-sync';
import { useCartSync } from '@/features/cart/use-cart-sync';
import { useOrderUpdates } from '@/features/orders/use-order-updates';
import { usePaymentOutcomes } from '@/features/payments/use-payment-outcomes';

/** Mounted once by the root layout. A feature lists here each hook that must always be running. */
export function FeaturesRoot(): null {
  useCartSync();
  useProfileSync();
  useOrderUpdates();
  usePaymentOutcomes();
  return null;
}
