import type { ReactElement } from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useFont, useHasSystemFont } from './use-font';
import { useDirection } from '@/i18n/use-language';
import { makeStyles } from '@/components/layout/use-theme';
import { TEXT_TONES, typeScale, type Tone, type Weight } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  weight?: Weight;
  align?: 'start' | 'center' | 'end';
  /** Makes this a heading of that level for screen readers. */
  heading?: 1 | 2 | 3;
}

// Arabic and Devanagari letters reach further above and below the line than Latin ones.
const TALL_SCRIPT_LEADING = 1.1;
// Big headings grow less than body text, as the systems' own do, so that a long word still fits a line.
const LARGEST_SIZE = 40;

export function Text({
  variant = 'body',
  tone = 'text',
  weight,
  align = 'start',
  heading,
  style,
  ...rest
}: TextProps): ReactElement {
  const tones = useTones();
  const { fontSize, weight: usualWeight } = typeScale[variant];
  const font = useFont(weight ?? usualWeight);
  const sizes = useHasSystemFont() ? tallSizes : usualSizes;
  // Phones swap left and right in a mirrored layout by themselves; browsers do not.
  const swap = useDirection() === 'rtl' && Platform.OS === 'web';
  const side = (align === 'start') === swap ? 'right' : 'left';
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={Math.min(2, LARGEST_SIZE / fontSize)}
      style={[font, sizes[variant], tones[tone], alignments[align === 'center' ? 'center' : side], style]}
      {...rest}
    />
  );
}

function sizesWith(leading: number): Record<string, TextStyle> {
  const sizes = Object.entries(typeScale).map(([variant, { fontSize, lineHeight }]) => [
    variant,
    { fontSize, lineHeight: Math.round(lineHeight * leading) },
  ]);
  return StyleSheet.create(Object.fromEntries(sizes));
}

// Style sheets are compiled once, whereas an inline style would be worked out again for every text on screen.
const usualSizes = sizesWith(1);
const tallSizes = sizesWith(TALL_SCRIPT_LEADING);
const alignments = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useTones = makeStyles(({ colors }) =>
  Object.fromEntries([...TEXT_TONES, 'onAccent' as const].map((tone) => [tone, { color: colors[tone] }])),
);
