import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { AuthScreen } from '@/features/auth/AuthScreen';
import { BiometricUnlock } from '@/features/auth/BiometricUnlock';
import { leaveAuth } from '@/features/auth/leave-auth';
import { SignInForm } from '@/features/auth/SignInForm';
import { WelcomeHero } from '@/features/auth/WelcomeHero';
import { WelcomeNotice } from '@/features/auth/WelcomeNotice';
import { useSession } from '@/state/session';

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const rootStack = useNavigation().getParent();
  const locked = useSession((session) => session.status === 'locked');
  const canUnlock = useSession((session) => session.biometricSecretId !== null);
  const leave = (): void => leaveAuth(rootStack);
  return (
    <AuthScreen
      title={t('auth.welcome.title')}
      hero={<WelcomeHero title={locked ? t('auth.welcome.titleAgain') : t('common.appName')} />}
      onBack={rootStack?.canGoBack() ? leave : null}
      testID="welcome-screen"
    >
      <WelcomeNotice />
      {locked && canUnlock && <BiometricUnlock />}
      <SignInForm />
      <Button variant="text" label={t('auth.welcome.browse')} onPress={leave} testID="welcome-browse" />
    </AuthScreen>
  );
}
