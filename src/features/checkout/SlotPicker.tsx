import type { OfferedSlot, Slot, Store } from '@core/contract/catalogue';
import type { OrderMode } from '@core/rules/order-status';
import { dayAt } from '@core/rules/wall-clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '@/components/content/SectionHeading';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { useTapGuard } from '@/components/controls/tap-guard';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { useStoreClock } from '@/domains/formats/use-store-clock';
import { useSlots } from '@/queries/stores';
import { spacing } from '@/theme';
import { SlotTimes } from './SlotTimes';

interface SlotPickerProps {
  store: Store;
  mode: OrderMode;
  chosen: Slot;
  onChoose: (slot: Slot) => void;
}

function groupByDay(slots: OfferedSlot[] | undefined, timeZone: string): Map<number, OfferedSlot[]> {
  const days = new Map<number, OfferedSlot[]>();
  for (const slot of slots ?? []) {
    const day = dayAt(Date.parse(slot.start), timeZone);
    days.set(day, [...(days.get(day) ?? []), slot]);
  }
  return days;
}

export function SlotPicker({ store, mode, chosen, onChoose }: SlotPickerProps): ReactElement {
  const { t } = useTranslation();
  const clock = useStoreClock(store.timeZone);
  const query = useSlots(store.id, mode);
  // The second tap of a double tap would choose whichever slot came up under the finger.
  const justOpened = useTapGuard();
  const [wantedDay, setDay] = useState(() => dayAt(Date.parse(chosen.start), store.timeZone));
  const days = [...groupByDay(query.data, store.timeZone)];
  const [shownDay, shownSlots] = days.find(([day]) => day === wantedDay) ?? days[0] ?? [];

  return (
    <Loaded query={query} skeleton={<CardsSkeleton heights={[44, 280]} />}>
      {() =>
        shownSlots ? (
          <>
            <View style={styles.days}>
              <ChipRow label={t('checkout.slots.day')}>
                {days.map(([day, [first]]) => (
                  <Chip
                    key={day}
                    label={clock.day(first!.start)}
                    selected={day === shownDay}
                    onPress={() => setDay(day)}
                    testID="slot-day"
                  />
                ))}
              </ChipRow>
            </View>
            {/* The chosen day's chip may be out of sight. */}
            <SectionHeading title={clock.day(shownSlots[0]!.start)} />
            <SlotTimes
              label={t(`checkout.slots.${mode}`)}
              slots={shownSlots}
              mostSlots={Math.max(...days.map(([, slots]) => slots.length))}
              timeZone={store.timeZone}
              disabled={justOpened}
              {...{ chosen, onChoose }}
            />
          </>
        ) : (
          <Notice tone="caution" message={t('errors.refusal.slot_full')} />
        )
      }
    </Loaded>
  );
}

// The row of chips brings its own gutter.
const styles = StyleSheet.create({ days: { marginHorizontal: -spacing.lg } });
