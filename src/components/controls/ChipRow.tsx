import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';

interface ChipRowProps {
  label: string;
  /** Wraps onto more lines. Otherwise the row scrolls sideways and brings its own gutter. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, wrap = false, children }: ChipRowProps): ReactElement {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, wrap ? styles.wrapped : styles.gutter]}>
      {children}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  gutter: { paddingHorizontal: spacing.lg },
});
