import { Image } from 'expo-image';

/** The cached pictures show what the shopper looked at. */
export async function erasePictures(): Promise<void> {
  await Image.clearDiskCache();
}
