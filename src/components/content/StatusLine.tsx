import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A coloured dot, and the words that say the same. */
export function StatusLine({ text, tone, testID }: { text: string; tone: Tone; testID?: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name="ellipse" size={10} tone={tone} />
      <Text variant="secondary" weight="bold" tone={tone} style={styles.text} testID={testID}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  text: { flexShrink: 1 },
});
