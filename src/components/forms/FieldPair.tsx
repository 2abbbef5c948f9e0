import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '@/components/layout/use-large-text';
import { spacing } from '@/theme';

interface FieldPairProps {
  /** How many times wider the second field is than the first. */
  ratio?: number;
  children: [ReactNode, ReactNode];
}

/** Two short fields side by side, or one under the other when the text is large. */
export function FieldPair({ ratio = 1, children: [first, second] }: FieldPairProps): ReactElement {
  const inRow = !useLargeText();
  return (
    <View style={[styles.pair, inRow && styles.row]}>
      <View style={inRow && { flex: 1 }}>{first}</View>
      <View style={inRow && { flex: ratio }}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({ pair: { gap: spacing.md }, row: { flexDirection: 'row' } });
