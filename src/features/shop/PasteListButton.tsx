import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';

const ROOM_FOR_WORDS = 375;

/** For a store's header. Where words would crowd the store's name, it is an icon. */
export function PasteListButton({ storeId }: { storeId: string }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const button = {
    label: t('shop.list.title'),
    onPress: () => router.push(`/shopping-list/${storeId}`),
    testID: 'paste-list',
  };
  return width / fontScale < ROOM_FOR_WORDS ? (
    <IconButton icon="clipboard-outline" {...button} />
  ) : (
    <Button variant="outlined" size="small" {...button} />
  );
}
