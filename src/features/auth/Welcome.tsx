import { useNavigation } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { AuthScreen } from './AuthScreen';
import { leaveAuth } from './auth-boundary';
import { SignInForm } from './SignInForm';
import { WelcomeHero } from './WelcomeHero';
import { useSession } from '@/state/session';
import { Notice } from '@/components/feedback/Notice';
import { Text } from '@/components/content/Text';
import { unlockWithBiometrics } from '@/queries/device-proof';
import { useServerConfig } from '@/queries/config';
import { DeliveryCheck } from './DeliveryCheck';

/** Says why the shopper is looking at Welcome again. */
function WelcomeNotice(): ReactElement | null {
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

/** Asks once by itself, and again at a tap. */
function BiometricUnlock(): ReactElement {
  const { t } = useTranslation();
  useEffect(() => void unlockWithBiometrics(), []);
  return (
    <>
      <Button
        icon="finger-print"
        label={t('auth.welcome.unlock')}
        onPress={() => void unlockWithBiometrics()}
        testID="welcome-unlock"
      />
      <Text variant="secondary" tone="muted" align="center">
        {t('auth.welcome.orPassword')}
      </Text>
    </>
  );
}

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const rootStack = useNavigation().getParent();
  const locked = useSession((session) => session.status === 'locked');
  const canUnlock = useSession((session) => session.biometricSecretId !== null);
  const { operatorName = t('common.appName') } = useServerConfig();
  const leave = (): void => leaveAuth(rootStack);
  return (
    <AuthScreen
      title={t('auth.welcome.title')}
      hero={<WelcomeHero title={locked ? t('auth.welcome.titleAgain') : operatorName} />}
      onBack={rootStack?.canGoBack() ? leave : null}
      testID="welcome-screen"
    >
      <WelcomeNotice />
      {locked && canUnlock && <BiometricUnlock />}
      <SignInForm />
      <Button variant="text" label={t('auth.welcome.browse')} onPress={leave} testID="welcome-browse" />
      <DeliveryCheck />
    </AuthScreen>
  );
}
