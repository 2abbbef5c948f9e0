import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { locateDevice, locateDeviceQuietly, readLocationPermission, type LocationProblem } from '@/platform/location';
import { setPlace, usePlace } from '@/state/place';

export type LocatorStatus = 'checking' | 'ready' | 'locating' | LocationProblem;

export interface Locator {
  status: LocatorStatus;
  /** Makes the device's position the shopper's place. Resolves to whether it did. */
  locate: () => Promise<boolean>;
}

function hasNamedPlace(): boolean {
  return Boolean(usePlace.getState().place?.name);
}

async function moveToDevice(locate: typeof locateDevice, report: (status: LocatorStatus) => void): Promise<boolean> {
  const before = usePlace.getState().place?.name;
  report('locating');
  const found = await locate();
  if (typeof found === 'string') {
    report(found);
    return false;
  }
  // If the shopper chose a city while the device was being located, keep their choice.
  const name = usePlace.getState().place?.name;
  if (!name || name === before) setPlace({ ...found, name: null });
  report('ready');
  return true;
}

/** Reads the position only if permission is already granted, so that the system never asks unannounced. */
async function followPermission(report: (status: LocatorStatus) => void): Promise<void> {
  const permission = await readLocationPermission();
  if (!usePlace.persist.hasHydrated()) await usePlace.persist.rehydrate();
  if (permission === 'granted' && !hasNamedPlace()) return void moveToDevice(locateDeviceQuietly, report);
  if ((permission === 'declined' || permission === 'lapsed') && !hasNamedPlace()) setPlace(null);
  report(permission === 'declined' ? 'declined' : 'ready');
}

export function useLocator(): Locator {
  const [status, setStatus] = useState<LocatorStatus>('checking');

  useEffect(() => {
    void followPermission(setStatus);
    // The shopper may have changed the permission in the phone's settings.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void followPermission(setStatus);
    });
    return () => subscription.remove();
  }, []);

  return { status, locate: () => moveToDevice(locateDevice, setStatus) };
}
