import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '@/platform/haptics';
import { proveByPin } from '@/queries/device-proof';
import { Button } from '@/components/controls/Button';
import { DigitBoxes } from './DigitBoxes';
import { Notice } from '@/components/feedback/Notice';
import { PinSetup } from './PinSetup';
import { Text } from '@/components/content/Text';

/** Asks for the PIN. One that is forgotten, or was wrong five times, is set again with the password. */
export function PinEntry({ onProof }: { onProof: (proof: { deviceSecret: string }) => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [triesLeft, setTriesLeft] = useState<number>();
  const [forgotten, setForgotten] = useState(false);

  async function check(pin: string): Promise<void> {
    const result = await proveByPin(pin);
    if ('deviceSecret' in result) return onProof(result);
    playHaptic('danger');
    setTriesLeft(result.triesLeft);
    setTyped('');
  }

  if (forgotten || triesLeft === 0) {
    return (
      <>
        {triesLeft === 0 && <Notice tone="danger" icon="lock-closed" message={t('auth.proof.pinLocked')} />}
        <PinSetup onSet={onProof} />
      </>
    );
  }
  return (
    <>
      <Text weight="bold">{t('auth.proof.enterPin')}</Text>
      <DigitBoxes
        secret
        label={t('auth.proof.pin')}
        value={typed}
        onChange={setTyped}
        onComplete={(pin) => void check(pin)}
        error={triesLeft ? t('auth.proof.pinWrong', { count: triesLeft }) : undefined}
        testID="pin-input"
      />
      <Button variant="text" label={t('auth.proof.forgotPin')} onPress={() => setForgotten(true)} testID="pin-forgot" />
    </>
  );
}
