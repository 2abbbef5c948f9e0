import { authenticateAsync, getEnrolledLevelAsync, isEnrolledAsync, SecurityLevel } from 'expo-local-authentication';
import { Platform } from 'react-native';
import { readSecret, writeSecret } from './secure-store';

type GuardedSecret = { secret: string } | 'cancelled' | 'changed';

/** Only strong biometrics can guard a value in the keychain. */
export async function canUseBiometrics(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;
}

/** False if the shopper did not pass the system's prompt. */
export async function guardSecret(secret: string, promptMessage: string): Promise<boolean> {
  // Android prompts on the write itself. iOS does not, and would first ask for Face ID at the next start.
  if (Platform.OS === 'ios' && !(await authenticateAsync({ promptMessage, disableDeviceFallback: true })).success) {
    return false;
  }
  return writeSecret('biometric-secret', secret, promptMessage).then(
    () => true,
    () => false,
  );
}

/** Shows the system's prompt. The system itself drops the secret when a face or finger is added or removed. */
export async function openGuardedSecret(promptMessage: string): Promise<GuardedSecret> {
  if (!(await isEnrolledAsync())) return 'changed';
  return readSecret('biometric-secret', promptMessage).then(
    (secret) => (secret === null ? 'changed' : { secret }),
    () => 'cancelled' as const,
  );
}
