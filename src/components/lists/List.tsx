import type { ReactElement } from 'react';
import {
  FlatList,
  ScrollView,
  View,
  type CellRendererProps,
  type FlatListProps,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';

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

/** The last report of a scroll comes late. If a tap has covered the list by then, it says that the list is at the top. */
function renderScroller({ onScroll, ...props }: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <ScrollView {...props} onScroll={(event) => event.nativeEvent.layoutMeasurement.width > 0 && onScroll?.(event)} />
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
      renderScrollComponent={renderScroller}
      initialNumToRender={screenful}
      maxToRenderPerBatch={screenful}
      windowSize={SCREENS_MOUNTED}
      keyboardShouldPersistTaps="handled"
      {...list}
    />
  );
}
