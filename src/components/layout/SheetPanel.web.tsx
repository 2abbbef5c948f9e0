import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SheetPanelProps } from './SheetPanel';

/** A browser's sheet is not dragged, which keeps two large libraries out of the page. */
export function SheetPanel({ top, style, testID, children }: SheetPanelProps): ReactElement {
  return (
    <View style={style} testID={testID}>
      {top}
      {children}
    </View>
  );
}
