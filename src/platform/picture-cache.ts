import { Image } from 'expo-image';

/** Cached pictures reveal what the shopper looked at, so they are erased at sign-out. */
export async function erasePictures(): Promise<void> {
  await Image.clearDiskCache();
}
