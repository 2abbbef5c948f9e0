import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Directed } from '@/components/layout/Directed';
import { makeStyles } from '@/components/layout/use-theme';
import { spacing } from '@/theme';
import type { PriceSteps } from './price-steps';

const HEIGHT = 64;
const FLOOR = 14;
const STROKE = 2.5;
const DOT = 10;

const percent = (share: number): `${number}%` => `${share * 100}%`;

/** Steps are only boxes, so plain views draw them and the page needs no drawing library. Time runs left to right. */
export function StepChart({ steps, label }: { steps: PriceSteps['steps']; label: string }): ReactElement {
  const styles = useStyles();
  const heights = steps.map(({ level }) => Math.round(FLOOR + level * (HEIGHT - FLOOR)));
  return (
    <Directed direction="ltr" accessible role="img" aria-label={label} style={styles.chart} testID="product-chart">
      {steps.map(({ from, to }, index) => {
        const height = heights[index] ?? 0;
        const before = heights[index - 1] ?? height;
        const riser = { bottom: Math.min(height, before) - STROKE, height: Math.abs(height - before) + STROKE };
        return (
          <View key={index} style={[styles.step, { start: percent(from), width: percent(to - from), height }]}>
            <View style={styles.tread} />
            <View style={[styles.riser, riser]} />
          </View>
        );
      })}
      <View style={[styles.dot, { bottom: (heights.at(-1) ?? 0) - (DOT + STROKE) / 2 }]} />
    </Directed>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: {
    height: HEIGHT,
    marginTop: spacing.sm,
    marginHorizontal: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  step: { position: 'absolute', bottom: 0, backgroundColor: colors.well },
  tread: { height: STROKE, backgroundColor: colors.accentFill },
  riser: { position: 'absolute', start: 0, width: STROKE, backgroundColor: colors.accentFill },
  dot: {
    position: 'absolute',
    end: -DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT,
    backgroundColor: colors.accentFill,
  },
}));
