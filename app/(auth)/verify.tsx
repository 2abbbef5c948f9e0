import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { useCodeFlow } from '@/domains/identity/code-flow';
import { CodeScreen } from '@/features/auth/CodeScreen';
import { finishSignUp, signInInstead } from '@/features/auth/sign-up';

export default function VerifyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CodeScreen purpose="signUp" verify={finishSignUp} attempt={useCodeFlow('signUp')}>
      <Button variant="text" label={t('auth.welcome.signIn')} onPress={signInInstead} testID="verify-sign-in" />
    </CodeScreen>
  );
}
