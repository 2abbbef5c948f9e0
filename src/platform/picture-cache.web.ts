// A page cannot clear the browser's cache.
export async function erasePictures(): Promise<void> {}
