import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from './use-announcement';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => unknown;
  title?: string;
  busy?: boolean;
  testID?: string;
}

export function ErrorState({ message, onRetry, title, busy, testID = 'error-state' }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title ?? t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: () => onRetry(), busy, testID: `${testID}-retry` }}
      testID={testID}
    />
  );
}
