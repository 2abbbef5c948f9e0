import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { useSession } from '@/state/session';

/** Says why the shopper is looking at Welcome again. */
export function WelcomeNotice(): ReactElement | null {
  const { t } = useTranslation();
  const endedBy = useSession((session) => session.endedBy);
  const needsPassword = useSession((session) => session.needsPassword);
  if (needsPassword) return <Notice tone="caution" message={t('auth.biometrics.changed')} testID="welcome-notice" />;
  if (!endedBy) return null;
  return (
    <Notice
      tone={endedBy === 'refused' ? 'caution' : 'good'}
      message={t(`auth.ended.${endedBy}`)}
      testID="welcome-notice"
    />
  );
}
