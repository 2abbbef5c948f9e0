import type { Position } from '@core/rules/distance';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

export type LocationProblem = 'declined' | 'unavailable';

const PATIENCE_MS = 8000;

/** "Lapsed" is Android after "Only this time" or a first refusal: not allowed now, but the system will ask again. */
export async function readLocationPermission(): Promise<'granted' | 'declined' | 'lapsed' | 'unasked'> {
  const permission = await Location.getForegroundPermissionsAsync().catch(() => null);
  if (permission?.granted) return 'granted';
  if (permission?.status !== Location.PermissionStatus.DENIED) return 'unasked';
  return Platform.OS === 'android' && permission.canAskAgain ? 'lapsed' : 'declined';
}

/** A position that is slow to come counts as unavailable. */
async function readPosition(mayShowUserSettingsDialog: boolean): Promise<Position | 'unavailable'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const fix = await Promise.race([
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog }),
    new Promise<null>((resolve) => (timer = setTimeout(resolve, PATIENCE_MS, null))),
  ]).catch(() => null);
  clearTimeout(timer);
  return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : 'unavailable';
}

/** Asks for the location permission first, if it has not been granted. */
export async function locateDevice(): Promise<Position | LocationProblem> {
  const permission = await Location.requestForegroundPermissionsAsync().catch(() => null);
  if (!permission) return 'unavailable';
  return permission.status === Location.PermissionStatus.GRANTED ? readPosition(true) : 'declined';
}

/** Opens no system dialog. On Android each one pauses the app, so asking on every return to it would never end. */
export function locateDeviceQuietly(): Promise<Position | LocationProblem> {
  return readPosition(false);
}
