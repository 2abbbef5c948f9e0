import type { Address } from '@core/contract/addresses';
import type { Store } from '@core/contract/catalogue';
import type { Quote } from '@core/contract/orders';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/api/errors';
import { Notice } from '@/components/feedback/Notice';
import { useErrorText } from '@/components/feedback/use-error-text';
import { useOpening } from '@/domains/catalogue/use-opening';
import { useStoreClock } from '@/domains/formats/use-store-clock';
import { OtherStores } from './OtherStores';

interface QuoteNoticeProps {
  query: UseQueryResult<Quote>;
  store: Store;
  address: Address | undefined;
}

/** Why there is no quote, or that the order must wait for the store to open. */
export function QuoteNotice({ query, store, address }: QuoteNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const clock = useStoreClock(store.timeZone);
  const { open } = useOpening(store);
  const error: unknown = query.error;

  if (address && isRefusal(error, 'outside_delivery_area')) {
    const message = store.pickupEnabled ? errorText(error) : t('checkout.outsideWithoutPickup');
    return (
      <>
        <Notice tone="danger" message={message} testID="checkout-outside" />
        <OtherStores address={address} exceptId={store.id} />
      </>
    );
  }
  if (isRefusal(error) || (error && !query.data)) {
    const retry = { label: t('common.retry'), onPress: () => void query.refetch(), busy: query.isFetching };
    return <Notice tone="danger" message={errorText(error)} action={retry} />;
  }
  const opensAt = query.data?.opensAt;
  if (!opensAt) return null;
  return (
    <Notice
      tone="caution"
      icon="moon"
      message={t(open ? 'checkout.closing' : 'checkout.closed', {
        time: clock.promised({ estimatedAt: opensAt, slot: null }),
      })}
      testID="checkout-closed"
    />
  );
}
