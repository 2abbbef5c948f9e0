import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useHasSystemFont } from '@/hooks/use-font';
import { useLanguage } from '@/hooks/use-language';
import { Text } from './Text';

/** The small capitals over a card's content. */
export function SectionHeading({ title }: { title: string }): ReactElement {
  const language = useLanguage();
  // Spacing would break the joins of Arabic and Devanagari letters.
  const spaced = !useHasSystemFont();
  return (
    <Text heading={2} variant="caption" weight="heavy" tone="muted" aria-label={title} style={spaced && styles.spaced}>
      {title.toLocaleUpperCase(language)}
    </Text>
  );
}

const styles = StyleSheet.create({ spaced: { letterSpacing: 0.7 } });
