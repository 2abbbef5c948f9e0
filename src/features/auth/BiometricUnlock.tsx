import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Text } from '@/components/content/Text';
import { unlockWithBiometrics } from '@/queries/device-proof';

/** Asks once by itself, and again at a tap. */
export function BiometricUnlock(): ReactElement {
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
