import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '@/theme';
import { Text } from '@/components/content/Text';

interface AmountRowProps {
  label: string;
  value: string;
  /** For a total. */
  strong?: boolean;
  tone?: Tone;
  /** Goes on the value. */
  testID?: string;
}

export function AmountRow({ label, value, strong, tone, testID }: AmountRowProps): ReactElement {
  const weight = strong ? 'heavy' : 'regular';
  return (
    <View accessible style={styles.row}>
      <Text weight={weight} style={styles.label}>
        {label}
      </Text>
      <Text weight={weight} tone={tone} align="end" style={styles.value} testID={testID}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '60%', marginStart: 'auto' },
});
