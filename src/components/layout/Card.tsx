import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from './use-theme';
import { radius, spacing } from '@/theme';
import { SectionHeading } from '@/components/content/SectionHeading';
import { Touchable } from '@/components/controls/Touchable';

interface CardProps {
  heading?: string;
  /** Makes the whole card a button. It must then hold no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({ heading, style, children, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const Surface = rest.onPress ? Touchable : View;
  return (
    <Surface style={[styles.card, style]} {...rest}>
      {heading ? <SectionHeading title={heading} /> : null}
      {children}
    </Surface>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.soft,
  },
}));
