import type { Position } from '@core/rules/distance';
import * as Location from 'expo-location';

export type LocationProblem = 'declined' | 'unavailable';

const PATIENCE_MS = 8000;

export async function readLocationPermission(): Promise<'granted' | 'declined' | 'unasked'> {
  const permission = await Location.getForegroundPermissionsAsync().catch(() => null);
  if (permission?.granted) return 'granted';
  return permission?.status === Location.PermissionStatus.DENIED ? 'declined' : 'unasked';
}

/** Has the system ask, if it must. A position that is slow to come counts as unavailable. */
export async function locateDevice(): Promise<Position | LocationProblem> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== Location.PermissionStatus.GRANTED) return 'declined';
    const fix = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
      new Promise<null>((resolve) => (timer = setTimeout(resolve, PATIENCE_MS, null))),
    ]);
    return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
