export const hasSecureStore: boolean = false;

export function readSecret(): Promise<string | null> {
  return Promise.resolve(null);
}

export function writeSecret(): Promise<void> {
  return Promise.reject(new Error('A browser has nowhere safe to keep a secret'));
}

export function eraseSecret(): Promise<void> {
  return Promise.resolve();
}
