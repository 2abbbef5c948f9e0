import { useWindowDimensions } from 'react-native';

const ROOM_FOR_TWO_COLUMNS = 260;

/** True when the shopper's text size leaves no room to set words side by side. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOM_FOR_TWO_COLUMNS;
}
