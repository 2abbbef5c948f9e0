/** A phone runs one copy of the app. */
export function restartWhenStored(_key: string, _isOutOfStep: (stored: string | null) => boolean): void {}
