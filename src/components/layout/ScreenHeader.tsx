import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { BackButton } from './BackButton';
import { Text } from '@/components/content/Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** "root" is a tab's large title, "bare" shows only the buttons, and "floating" lays the buttons over the content. */
  header?: 'titled' | 'root' | 'bare' | 'floating' | 'none';
  trailing?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  header = 'titled',
  trailing,
  onBack,
}: ScreenHeaderProps): ReactElement | null {
  if (header === 'none') return null;
  const isRoot = header === 'root';
  return (
    <View style={[styles.header, isRoot && styles.root, header === 'floating' && styles.floating]}>
      {!isRoot && <BackButton onPress={onBack} />}
      {(isRoot || header === 'titled') && (
        <View style={styles.words}>
          <Text heading={1} variant={isRoot ? 'display' : 'heading'} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" tone="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: 64,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  // Keeps the title at one height on every tab, with or without a subtitle.
  root: { minHeight: 0, paddingVertical: spacing.md },
  floating: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'box-none' },
  words: { flex: 1 },
});
