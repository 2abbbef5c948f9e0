import type { Slot, Store } from '@core/contract/catalogue';
import type { Quote } from '@core/contract/orders';
import type { OrderMode } from '@core/rules/order-status';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/layout/Sheet';
import { Row } from '@/components/lists/Row';
import { joinFacts } from '@/domains/formats/join-facts';
import { useFormat } from '@/domains/formats/use-format';
import { useStoreClock } from '@/domains/formats/use-store-clock';
import { SlotPicker } from './SlotPicker';

interface TimeRowProps {
  store: Store;
  mode: OrderMode;
  quote: Quote;
  onChooseSlot: (slot: Slot) => void;
  disabled: boolean;
}

/** When the order is handed over, and at what fee. Where the store has slots, a tap offers the others. */
export function TimeRow({ store, mode, quote, onChooseSlot, disabled }: TimeRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const time = useStoreClock(store.timeZone).promised(quote);
  const [picking, setPicking] = useState(false);
  const fee =
    quote.distanceKm === null
      ? undefined
      : joinFacts(t('checkout.fee', { amount: format.money(quote.deliveryFee) }), format.distance(quote.distanceKm));

  function choose(slot: Slot): void {
    setPicking(false);
    onChooseSlot(slot);
  }

  if (!quote.slot) {
    return (
      <Row icon="time-outline" label={t(`orders.estimate.${mode}`, { time })} detail={fee} testID="checkout-estimate" />
    );
  }
  return (
    <>
      <Row
        icon="time-outline"
        label={t(`orders.slot.${mode}`, { time })}
        detail={fee}
        onPress={() => setPicking(true)}
        disabled={disabled}
        testID="checkout-slot"
      />
      <Sheet visible={picking} title={t(`checkout.slots.${mode}`)} onClose={() => setPicking(false)}>
        <SlotPicker store={store} mode={mode} chosen={quote.slot} onChoose={choose} />
      </Sheet>
    </>
  );
}
