import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthScreen } from '@/features/auth/AuthScreen';
import { SignUpForm } from '@/features/auth/SignUpForm';

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthScreen title={t('auth.signUp.title')} lead={t('auth.signUp.lead')} testID="sign-up-screen">
      <SignUpForm />
    </AuthScreen>
  );
}
