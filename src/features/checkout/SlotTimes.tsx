import type { OfferedSlot, Slot } from '@core/contract/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/content/Text';
import { Touchable } from '@/components/controls/Touchable';
import { makeStyles } from '@/components/layout/use-theme';
import { useStoreClock } from '@/domains/formats/use-store-clock';
import { radius, sizes, spacing } from '@/theme';

const TILE_WIDTH = 112;

interface SlotTimesProps {
  label: string;
  slots: OfferedSlot[];
  /** How many the longest day has. Room is kept for them, so that the days do not move under the finger. */
  mostSlots: number;
  timeZone: string;
  chosen: Slot;
  disabled: boolean;
  onChoose: (slot: Slot) => void;
}

/** One day's slots as a grid, so that morning and evening are in sight together. */
export function SlotTimes(props: SlotTimesProps): ReactElement {
  const { label, slots, mostSlots, timeZone, chosen, disabled, onChoose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const clock = useStoreClock(timeZone);
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, sizes.readable) - 2 * spacing.lg;
  const columns = Math.max(1, Math.floor(room / (TILE_WIDTH * fontScale)));
  const minHeight = Math.ceil(mostSlots / columns) * (sizes.touch + 2 * spacing.xs);

  return (
    <View role="radiogroup" aria-label={label} style={[styles.grid, { minHeight }]}>
      {slots.map(({ left, ...slot }) => {
        const selected = slot.start === chosen.start;
        const words = { tone: selected ? 'onAccent' : 'text', align: 'center' } as const;
        return (
          <View key={slot.start} style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>
            <Touchable
              role="radio"
              aria-checked={selected}
              disabled={disabled || left === 0}
              onPress={() => onChoose(slot)}
              style={[styles.tile, selected && styles.selected]}
              testID="slot-time"
            >
              <Text variant="secondary" weight="bold" {...words}>
                {clock.hours(slot)}
              </Text>
              {left === 0 && (
                <Text variant="caption" {...words}>
                  {t('checkout.slots.full')}
                </Text>
              )}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
