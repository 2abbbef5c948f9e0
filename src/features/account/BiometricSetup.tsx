import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/BackButton';
import { PasswordForm } from '@/components/PasswordForm';
import { Text } from '@/components/Text';
import { hasSecureStore } from '@/platform/secure-store';
import { enableBiometrics } from '@/state/device-proof';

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
