import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/content/Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from '@/components/controls/Touchable';

interface RowProps extends Omit<RowContentProps, 'children'> {
  onPress?: () => void;
  /** Takes the chevron's place. A control goes here only when the row has no onPress. */
  trailing?: ReactNode;
  disabled?: boolean;
  testID?: string;
}

export function Row({ onPress, trailing, disabled, testID, ...content }: RowProps): ReactElement {
  if (!onPress) {
    return (
      <View testID={testID}>
        <RowContent {...content}>{trailing}</RowContent>
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} disabled={disabled} testID={testID}>
      <RowContent {...content}>{trailing ?? <Icon name="chevron-forward" size={18} tone="muted" />}</RowContent>
    </Touchable>
  );
}
