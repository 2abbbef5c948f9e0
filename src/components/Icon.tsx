import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDirection } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import type { Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

const POINTS_ALONG_THE_TEXT = /back|forward|^log-|^send/;

/** Decoration: the control around it carries the label. */
export function Icon({ name, size = 22, tone = 'text', color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const mirrored = useDirection() === 'rtl' && POINTS_ALONG_THE_TEXT.test(name);
  return (
    <View aria-hidden style={[{ width: size, height: size }, mirrored && { transform: [{ scaleX: -1 }] }]}>
      <Ionicons name={name} size={size} color={color ?? colors[tone]} style={{ lineHeight: size }} />
    </View>
  );
}
