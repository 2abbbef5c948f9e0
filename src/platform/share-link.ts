import { Platform, Share } from 'react-native';

export async function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  // Android's share sheet ignores `url`.
  await Share.share(Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` });
  return 'shared';
}
