import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/components/feedback/use-announcement';
import { playHaptic } from '@/platform/haptics';
import { requestDeviceSecret, savePin, type DeviceSecret } from '@/queries/device-proof';
import { DigitBoxes } from './DigitBoxes';
import { PasswordForm } from './PasswordForm';
import { Text } from '@/components/content/Text';

/** Sets or replaces the PIN: the password, then the PIN twice. */
export function PinSetup({ onSet }: { onSet: (proof: { deviceSecret: string }) => void }): ReactElement {
  const { t } = useTranslation();
  const [secret, setSecret] = useState<DeviceSecret>();
  const [chosen, setChosen] = useState<string>();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const instruction = chosen ? t('auth.proof.repeatPin') : t('auth.proof.choosePin');
  useAnnouncement(secret && instruction);

  if (!secret) {
    return (
      <>
        <Text tone="muted">{t('auth.proof.setPinLead')}</Text>
        <PasswordForm
          submitLabel={t('auth.proof.continue')}
          onSubmit={(password) => requestDeviceSecret('pin', password).then(setSecret)}
        />
      </>
    );
  }

  function startAgain(reason: string): void {
    playHaptic('danger');
    setError(reason);
    setChosen(undefined);
    setTyped('');
  }

  const take = (pin: string): void => {
    if (!chosen) {
      setChosen(pin);
      setTyped('');
      setError(undefined);
    } else if (pin !== chosen) startAgain(t('auth.proof.pinsDiffer'));
    else {
      savePin(pin, secret).then(
        () => onSet({ deviceSecret: secret.deviceSecret }),
        () => startAgain(t('common.crash.title')),
      );
    }
  };

  return (
    <>
      <Text weight="bold">{instruction}</Text>
      <DigitBoxes
        secret
        label={instruction}
        value={typed}
        onChange={setTyped}
        onComplete={take}
        error={error}
        testID="pin-new"
      />
    </>
  );
}
