export function canUseBiometrics(): Promise<boolean> {
  return Promise.resolve(false);
}

export const guardSecret = canUseBiometrics;

export function openGuardedSecret(): Promise<'cancelled'> {
  return Promise.resolve('cancelled');
}
