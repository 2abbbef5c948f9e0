import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} testID="not-found-screen">
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.replace('/shop') }}
      />
    </Screen>
  );
}
