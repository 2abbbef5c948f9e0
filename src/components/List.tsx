import type { ReactElement } from 'react';
import { FlatList, View, type CellRendererProps, type FlatListProps, type ViewProps } from 'react-native';

const SCREENS_MOUNTED = 5;

/** A browser measures a screen beneath the open one as empty. Told so, the list would lose the shopper's place. */
function Cell({ onLayout, onFocusCapture, style, children }: CellRendererProps<unknown>): ReactElement {
  const keepSize: ViewProps['onLayout'] = (event) => event.nativeEvent.layout.width > 0 && onLayout?.(event);
  return (
    <View style={style} onLayout={keepSize} {...{ onFocusCapture }}>
      {children}
    </View>
  );
}

interface ListProps<Item> extends FlatListProps<Item> {
  /** How many rows fill the screen. The first frame draws no more. */
  screenful: number;
}

/** Mounts only the rows near the screen. */
export function List<Item>({ screenful, ...list }: ListProps<Item>): ReactElement {
  return (
    <FlatList
      CellRendererComponent={Cell}
      initialNumToRender={screenful}
      maxToRenderPerBatch={screenful}
      windowSize={SCREENS_MOUNTED}
      keyboardShouldPersistTaps="handled"
      {...list}
    />
  );
}
