import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { CodeScreen } from '@/features/auth/CodeScreen';
import { finishSignUp, signInInstead } from '@/features/auth/sign-up';

export default function VerifyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CodeScreen purpose="signUp" verify={finishSignUp} hint={t('auth.code.noMailOrRegistered')}>
      <Button variant="text" label={t('auth.welcome.signIn')} onPress={signInInstead} testID="verify-sign-in" />
    </CodeScreen>
  );
}
