import * as SecureStore from 'expo-secure-store';

/** Whether this platform has a keychain. The web has none: there the refresh token stays in an HttpOnly cookie. */
export const hasSecureStore: boolean = true;

type SecretName = 'refresh-token' | 'ended-refresh-token' | 'pin' | 'biometric-secret' | 'reset-token';

const ON_THIS_DEVICE = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

function optionsFor(name: SecretName, authenticationPrompt?: string): SecureStore.SecureStoreOptions {
  // Guarded and unguarded values cannot share a keychain service on Android.
  const guard = { keychainService: 'biometrics', requireAuthentication: true, authenticationPrompt };
  return name === 'biometric-secret' ? { ...ON_THIS_DEVICE, ...guard } : ON_THIS_DEVICE;
}

/** Reading the biometric secret shows the system's prompt, and gives null once the device's biometrics have changed. */
export function readSecret(name: SecretName, prompt?: string): Promise<string | null> {
  return SecureStore.getItemAsync(name, optionsFor(name, prompt));
}

export function writeSecret(name: SecretName, value: string, prompt?: string): Promise<void> {
  return SecureStore.setItemAsync(name, value, optionsFor(name, prompt));
}

export function eraseSecret(name: SecretName): Promise<void> {
  return SecureStore.deleteItemAsync(name, optionsFor(name));
}
