import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/content/Icon';
import { Text } from '@/components/content/Text';
import { spacing, type Tone } from '@/theme';

interface FactProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Empty lines are left out. */
  lines: string[];
  testID: string;
}

export function Fact({ icon, tone, title, lines, testID }: FactProps): ReactElement {
  return (
    <View style={styles.fact} testID={testID}>
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        <Text heading={2} weight="heavy">
          {title}
        </Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="secondary" tone="muted">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  words: { flex: 1 },
});
