import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScreen } from '@/features/auth/CodeScreen';
import { finishSignUp } from '@/features/auth/sign-up';

export default function VerifyScreen(): ReactElement {
  const { t } = useTranslation();
  return <CodeScreen purpose="signUp" verify={finishSignUp} hint={t('auth.code.noMailOrRegistered')} />;
}
