import type { ReactElement } from 'react';
import { Icon } from '@/components/content/Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from '@/components/controls/Touchable';

interface ChoiceRowProps extends Omit<RowContentProps, 'children'> {
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
  testID?: string;
}

export function ChoiceRow({ selected, onPress, disabled, testID, ...content }: ChoiceRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={selected} {...{ onPress, disabled, testID }}>
      <RowContent {...content}>
        <Icon name={selected ? 'checkmark-circle' : 'ellipse-outline'} size={24} tone={selected ? 'accent' : 'muted'} />
      </RowContent>
    </Touchable>
  );
}
