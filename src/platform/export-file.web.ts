const TIME_TO_DOWNLOAD_MS = 60_000;

export async function shareExport(json: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: 'store-delivery-data.json' }).click();
  setTimeout(() => URL.revokeObjectURL(href), TIME_TO_DOWNLOAD_MS);
}

export function eraseExport(): Promise<void> {
  return Promise.resolve();
}
