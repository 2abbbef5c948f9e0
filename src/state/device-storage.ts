import AsyncStorage from '@react-native-async-storage/async-storage';
import { eraseExport } from '@/platform/export-file';
import { erasePictures } from '@/platform/picture-cache';
import { eraseSecret } from '@/platform/secure-store';

/** The key of a flag that says the server has yet to be told of a sign-out. Like language and theme, it survives a wipe. */
export const SIGN_OUT_OWED = 'sign-out-owed';
const KEPT_KEYS = ['preferences', SIGN_OUT_OWED];

const listeners = new Set<() => void>();

/** Registers a function that clears a shopper's data from memory at sign-out. */
export function onWipe(listener: () => void): void {
  listeners.add(listener);
}

export async function eraseSecrets(): Promise<void> {
  await Promise.all([eraseSecret('refresh-token'), eraseSecret('pin'), eraseSecret('biometric-secret')]);
}

/** Erases every key but the kept ones, so that storage added later, or not loaded yet, is covered too. */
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
