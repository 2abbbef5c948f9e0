import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/state/session';
import { EmptyState } from '@/components/feedback/EmptyState';

/** Shows its children to a signed-in shopper. A guest is asked to sign in, and comes back to the same screen. */
export function SignInFirst({ reason, children }: { reason: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (useProfile()) return children;
  return (
    <EmptyState
      icon="person-outline"
      title={t('errors.signInFirst')}
      message={reason}
      action={{ label: t('errors.signIn'), onPress: () => router.push('/welcome'), testID: 'sign-in-first' }}
    />
  );
}
