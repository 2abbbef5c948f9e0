/** react-native-maps has no web version. Screens that would show a map stand without it. */
export const hasMap = false;

export function MapView(): null {
  return null;
}
