/** react-native-maps has no web version, so the web build leaves maps out. */
export const hasMap = false;

export function MapView(): null {
  return null;
}
