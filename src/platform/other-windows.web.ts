/** Reloads the page when another tab stores something that this one must not miss. Tabs share storage and cookies. */
export function restartWhenStored(key: string, isOutOfStep: (stored: string | null) => boolean): void {
  addEventListener('storage', (event) => {
    if (event.key === key && isOutOfStep(event.newValue)) location.reload();
  });
}
