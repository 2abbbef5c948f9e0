/** A browser's tabs share their storage and cookie, so what one stores can leave another out of step. */
export function restartWhenStored(key: string, isOutOfStep: (stored: string | null) => boolean): void {
  addEventListener('storage', (event) => {
    if (event.key === key && isOutOfStep(event.newValue)) location.reload();
  });
}
