import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import { useFont } from './use-font';
import { useTheme } from '@/components/layout/use-theme';
import type { Tone, Weight } from '@/theme';

interface SpanProps {
  weight?: Weight;
  tone?: Tone;
  children?: ReactNode;
}

/** A stressed run of words inside a Text, whose size it keeps. */
export function Span({ weight = 'bold', tone, children }: SpanProps): ReactElement {
  const { colors } = useTheme();
  return <Text style={[useFont(weight), tone && { color: colors[tone] }]}>{children}</Text>;
}
