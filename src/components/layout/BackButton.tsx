import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';

/** Goes back, or to the fallback when a link opened the app on this very screen. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function BackButton({ onPress = goBack }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={() => onPress()} testID="header-back" />;
}
