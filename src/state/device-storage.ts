import AsyncStorage from '@react-native-async-storage/async-storage';
import { eraseExport } from '@/platform/export-file';
import { erasePictures } from '@/platform/picture-cache';
import { eraseSecret } from '@/platform/secure-store';

/** Language and theme belong to the device. The flag is how a sign-out made offline is remembered. */
export const SIGN_OUT_OWED = 'sign-out-owed';
const KEPT_KEYS = ['preferences', SIGN_OUT_OWED];

const listeners = new Set<() => void>();

/** Registers something held in memory that must go when the shopper does. */
export function onWipe(listener: () => void): void {
  listeners.add(listener);
}

export async function eraseSecrets(): Promise<void> {
  await Promise.all([eraseSecret('refresh-token'), eraseSecret('pin'), eraseSecret('biometric-secret')]);
}

/** Erases by exclusion, so that a store added later, or not loaded yet, is covered too. */
export async function wipeDevice(): Promise<void> {
  listeners.forEach((listener) => listener());
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all([
    AsyncStorage.multiRemove(keys.filter((key) => !KEPT_KEYS.includes(key))),
    eraseSecrets(),
    eraseExport(),
    erasePictures(),
  ]);
}
