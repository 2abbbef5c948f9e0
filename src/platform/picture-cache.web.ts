// A page has no way into the browser's cache.
export async function erasePictures(): Promise<void> {}
