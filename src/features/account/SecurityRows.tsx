import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { canUseBiometrics } from '@/platform/biometrics';
import { hasSecureStore } from '@/platform/secure-store';
import { disableBiometrics, hasPin } from '@/queries/device-proof';
import { useSession } from '@/state/session';
import { showToast } from '@/state/toast';

export function SecurityRows(): ReactElement {
  const { t } = useTranslation();
  const biometricsOn = useSession((session) => session.biometricSecretId !== null);
  const [pinIsSet, setPinIsSet] = useState(false);
  useFocusEffect(useCallback(() => void hasPin().then(setPinIsSet), []));

  async function switchBiometrics(on: boolean): Promise<void> {
    if (!on) {
      await disableBiometrics();
      showToast(t('auth.biometrics.off'), 'info');
    } else if (await canUseBiometrics()) router.push('/biometric-unlock');
    else showToast(t('auth.biometrics.unavailable'), 'caution');
  }

  return (
    <RowGroup heading={t('account.groups.security')}>
      <Row
        icon="mail-outline"
        label={t('account.email.title')}
        onPress={() => router.push('/change-email')}
        testID="account-change-email"
      />
      <Row
        icon="key-outline"
        label={t('account.password.title')}
        onPress={() => router.push('/change-password')}
        testID="account-change-password"
      />
      <Row
        icon="phone-portrait-outline"
        label={t('account.devices.title')}
        onPress={() => router.push('/devices')}
        testID="account-devices"
      />
      {hasSecureStore && (
        <SwitchRow
          icon="finger-print"
          label={t('auth.biometrics.title')}
          value={biometricsOn}
          onChange={(on) => void switchBiometrics(on)}
          testID="account-biometrics"
        />
      )}
      {hasSecureStore && (
        <Row
          icon="keypad-outline"
          label={t('account.pin.title')}
          value={pinIsSet ? t('account.pin.set') : t('account.pin.notSet')}
          onPress={() => router.push('/pin')}
          testID="account-pin"
        />
      )}
    </RowGroup>
  );
}
