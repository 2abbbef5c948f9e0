import { Share } from 'react-native';

export async function shareText(title: string, message: string): Promise<'shared' | 'copied'> {
  await Share.share({ title, message }, { subject: title });
  return 'shared';
}
