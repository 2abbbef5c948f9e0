import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useDirection } from '@/i18n/use-language';
import { useTheme } from '@/components/layout/use-theme';
import { useHasIconFont } from '@/platform/fonts';
import type { Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

const POINTS_ALONG_THE_TEXT = /back|forward|^log-|^send/;

/** Decoration: the control around it carries the label. One text node, where the library's component mounts four. */
export function Icon({ name, size = 22, tone = 'text', color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const mirrored = useDirection() === 'rtl' && POINTS_ALONG_THE_TEXT.test(name);
  const box = { width: size, height: size, fontSize: size, lineHeight: size, color: color ?? colors[tone] };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, box, mirrored && styles.mirrored]}>
      {useHasIconFont() && String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'ionicons', userSelect: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
