import type { Quote } from '@core/contract/orders';
import type { Money } from '@core/rules/money';
import type { PromisedTime } from '@core/rules/slots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Notice } from '@/components/feedback/Notice';
import { Row } from '@/components/lists/Row';
import { useFormat } from '@/domains/formats/use-format';
import { useStoreClock } from '@/domains/formats/use-store-clock';

interface ChangesProps {
  quote: Quote;
  oldFee: Money | undefined;
  oldTime: PromisedTime | undefined;
  timeZone: string;
  onAccept: () => void;
}

export function Changes({ quote, oldFee, oldTime, timeZone, onAccept }: ChangesProps): ReactElement {
  const { t } = useTranslation();
  const { money, number } = useFormat();
  const clock = useStoreClock(timeZone);
  const repriced = (was: Money, now: Money): string =>
    t('checkout.changes.price', { was: money(was), now: money(now) });

  function describe({ type, was, now }: Quote['changes'][number]): string {
    if (type === 'price') return repriced(was, now);
    return now === 0 ? t('checkout.changes.gone') : t('checkout.changes.stock', { was: number(was), now: number(now) });
  }

  return (
    <Card testID="checkout-changes">
      <Notice tone="caution" title={t('checkout.changes.title')} message={t('checkout.changes.lead')} />
      {quote.changes.map((change) => (
        <Row
          key={change.productId + change.type}
          icon={change.type === 'price' ? 'pricetag-outline' : 'basket-outline'}
          label={change.name}
          detail={describe(change)}
        />
      ))}
      {oldFee && (
        <Row icon="bicycle-outline" label={t('orders.deliveryFee')} detail={repriced(oldFee, quote.deliveryFee)} />
      )}
      {oldTime && (
        <Row
          icon="time-outline"
          label={t('checkout.changes.timeGone')}
          detail={t('checkout.changes.time', { was: clock.promised(oldTime), now: clock.promised(quote) })}
        />
      )}
      <Button size="medium" label={t('checkout.changes.accept')} onPress={onAccept} testID="checkout-accept" />
    </Card>
  );
}
