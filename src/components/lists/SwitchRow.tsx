import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '@/components/layout/use-theme';
import { themes } from '@/theme';
import { RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends Omit<RowContentProps, 'children' | 'value'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

// Light in both themes, like the systems' own switches.
const THUMB = themes.light.colors.card;

export function SwitchRow({ value, onChange, disabled, testID, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  // react-native-web has its own name for the thumb of a switch that is on.
  const thumb = { thumbColor: THUMB, activeThumbColor: THUMB };
  return (
    <RowContent {...content}>
      <Switch
        aria-label={content.label}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ false: colors.outline, true: colors.accentFill }}
        ios_backgroundColor={colors.outline}
        {...{ value, disabled, testID, ...thumb }}
      />
    </RowContent>
  );
}
