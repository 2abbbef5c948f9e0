import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useHasSystemFont } from './use-font';
import { useLanguage } from '@/i18n/use-language';
import { Text } from './Text';

/** The small capitals over a card's content. */
export function SectionHeading({ title }: { title: string }): ReactElement {
  const language = useLanguage();
  // Scripts without capitals need a larger size instead, and spacing would break the joins of their letters.
  const capitals = !useHasSystemFont();
  return (
    <Text
      heading={2}
      variant={capitals ? 'caption' : 'secondary'}
      weight="heavy"
      tone="muted"
      aria-label={title}
      style={capitals && styles.spaced}
    >
      {title.toLocaleUpperCase(language)}
    </Text>
  );
}

const styles = StyleSheet.create({ spaced: { letterSpacing: 0.7 } });
