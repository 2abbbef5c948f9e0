import type { OfferedSlot, Slot, Store } from '@core/contract/catalogue';
import type { OrderMode } from '@core/rules/order-status';
import { dayAt } from '@core/rules/wall-clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { ChoiceRow } from '@/components/lists/ChoiceRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { useStoreClock } from '@/domains/formats/use-store-clock';
import { useSlots } from '@/queries/stores';
import { spacing } from '@/theme';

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
            <RowGroup choiceLabel={t(`checkout.slots.${mode}`)}>
              {shownSlots.map(({ left, ...slot }) => (
                <ChoiceRow
                  key={slot.start}
                  label={clock.hours(slot)}
                  value={left === 0 ? t('checkout.slots.full') : undefined}
                  selected={slot.start === chosen.start}
                  disabled={left === 0}
                  onPress={() => onChoose(slot)}
                  testID="slot-time"
                />
              ))}
            </RowGroup>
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
