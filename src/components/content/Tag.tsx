import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/components/layout/use-theme';
import { radius, spacing, type TagTone } from '@/theme';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: TagTone;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Tag({ label, tone = 'neutral', style, testID }: TagProps): ReactElement {
  const { text, fill } = useTheme().tags[tone];
  return (
    <View style={[styles.tag, { backgroundColor: fill }, style]} testID={testID}>
      <Text variant="caption" weight="heavy" style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tag,
  },
});
