import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layout/BackButton';
import { PasswordForm } from '@/domains/identity/PasswordForm';
import { Text } from '@/components/content/Text';
import { hasSecureStore } from '@/platform/secure-store';
import { enableBiometrics } from '@/queries/device-proof';

async function turnOn(password: string): Promise<void> {
  if (await enableBiometrics(password)) goBack('/account');
}

export function BiometricSetup(): ReactElement {
  const { t } = useTranslation();
  if (!hasSecureStore) return <Redirect href="/account" />;
  return (
    <>
      <Text tone="muted">{t('auth.biometrics.lead')}</Text>
      <PasswordForm submitLabel={t('auth.biometrics.turnOn')} onSubmit={turnOn} />
    </>
  );
}
