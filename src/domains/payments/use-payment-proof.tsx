import type { PaymentProof } from '@core/contract/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordForm } from '@/domains/identity/PasswordForm';
import { PinEntry } from '@/domains/identity/PinEntry';
import { PinSetup } from '@/domains/identity/PinSetup';
import { Sheet } from '@/components/layout/Sheet';
import { hasSecureStore } from '@/platform/secure-store';
import { hasPin, proveByBiometrics } from '@/queries/device-proof';

interface Question {
  way: 'password' | 'pin' | 'newPin';
  resolve: (proof: PaymentProof | null) => void;
}

interface PaymentProofPrompt {
  /** Null if the shopper backs out. */
  askProof: () => Promise<PaymentProof | null>;
  /** Render it anywhere on the screen. */
  proofSheet: ReactElement;
}

/** Confirms a payment by biometrics, or else the PIN, which can be set on the spot. A browser asks for the password. */
export function usePaymentProof(): PaymentProofPrompt {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<Question>();

  async function askProof(): Promise<PaymentProof | null> {
    const proof = await proveByBiometrics();
    if (proof) return proof;
    const pinWay = (await hasPin()) ? 'pin' : 'newPin';
    return new Promise((resolve) => setQuestion({ way: hasSecureStore ? pinWay : 'password', resolve }));
  }

  function answer(proof: PaymentProof | null): void {
    setQuestion(undefined);
    question?.resolve(proof);
  }

  const proofSheet = (
    <Sheet
      visible={question !== undefined}
      title={t('auth.proof.title')}
      onClose={() => answer(null)}
      testID="proof-sheet"
    >
      {question?.way === 'pin' && <PinEntry onProof={answer} />}
      {question?.way === 'newPin' && <PinSetup onSet={answer} />}
      {question?.way === 'password' && (
        <PasswordForm submitLabel={t('auth.proof.confirm')} onSubmit={async (password) => answer({ password })} />
      )}
    </Sheet>
  );
  return { askProof, proofSheet };
}
