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
import { useHasBeenShown } from '@/components/layout/use-has-been-shown';

const SCREENS_MOUNTED = 5;
/** A covered list goes on filling its screens. Tall blanks fill them at once, and cost the screen on top nothing. */
const BLANK_ROW = <View style={{ height: 300 }} />;

/** A browser reports a covered screen's size as zero. Passing that on would reset the list's scroll position. */
function Cell({ onLayout, onFocusCapture, style, children }: CellRendererProps<unknown>): ReactElement {
  const shown = useHasBeenShown();
  const keepSize: ViewProps['onLayout'] = (event) => event.nativeEvent.layout.width > 0 && onLayout?.(event);
  return (
    <View style={style} onLayout={keepSize} {...{ onFocusCapture }}>
      {shown ? children : BLANK_ROW}
    </View>
  );
}

/** A browser sends its last scroll event late. If another screen covers the list by then, it wrongly reports the top. */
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
