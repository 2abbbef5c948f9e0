import type { ReactElement } from 'react';
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native';
import { useFont, useHasSystemFont } from '@/hooks/use-font';
import { useDirection } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { typeScale, type Tone, type Weight } from '@/theme';

export interface TextProps extends NativeTextProps {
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
  const { colors } = useTheme();
  const { fontSize, lineHeight, weight: usualWeight } = typeScale[variant];
  const font = useFont(weight ?? usualWeight);
  const leading = useHasSystemFont() ? TALL_SCRIPT_LEADING : 1;
  // Phones swap left and right in a mirrored layout by themselves; browsers do not.
  const swap = useDirection() === 'rtl' && Platform.OS === 'web';
  const side = (align === 'start') === swap ? 'right' : 'left';
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={Math.min(2, LARGEST_SIZE / fontSize)}
      style={[
        font,
        {
          fontSize,
          lineHeight: Math.round(lineHeight * leading),
          color: colors[tone],
          textAlign: align === 'center' ? 'center' : side,
        },
        style,
      ]}
      {...rest}
    />
  );
}
