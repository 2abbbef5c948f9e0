import { router } from 'expo-router';
import { callPublic } from '@/api/client';
import { isRefusal } from '@/api/errors';
import { i18n } from '@/i18n';
import { canUseBiometrics } from '@/platform/biometrics';
import { codeWasMailed, useCodeAttempts } from '@/state/code-attempts';
import { enableBiometrics } from '@/state/device-proof';
import { confirm } from '@/state/dialog';
import { usePreferences } from '@/state/preferences';
import { beginSession } from '@/state/session';
import { showToast } from '@/state/toast';

interface SignUpDetails {
  name: string;
  email: string;
  password: string;
}

/** What the waiting code was asked for with. In memory only, since it holds the password. */
let sent: SignUpDetails | undefined;

export function forgetSignUpDetails(): void {
  sent = undefined;
}

export async function startSignUp(details: SignUpDetails): Promise<void> {
  const { language } = usePreferences.getState();
  try {
    codeWasMailed('signUp', await callPublic('POST /auth/signup', { body: { ...details, language } }), details);
    sent = details;
  } catch (error) {
    // The code that was just mailed still serves, unless it would make an account with other details.
    const unchanged = useCodeAttempts.getState().signUp && JSON.stringify(sent) === JSON.stringify(details);
    if (!unchanged || !isRefusal(error, 'resend_too_soon')) throw error;
  }
}

async function offerBiometrics(password: string | undefined): Promise<void> {
  if (!(await canUseBiometrics())) return;
  const wanted = await confirm({
    title: i18n.t('auth.biometrics.offerTitle'),
    message: i18n.t('auth.biometrics.lead'),
    confirmLabel: i18n.t('auth.biometrics.turnOn'),
    cancelLabel: i18n.t('auth.biometrics.notNow'),
  });
  if (!wanted) return;
  const askForPassword = (): void => router.push('/biometric-unlock');
  if (password) await enableBiometrics(password).catch(askForPassword);
  else askForPassword();
}

export async function finishSignUp(proof: { attemptId: string; code: string }): Promise<void> {
  const password = sent?.password;
  const { name } = await beginSession(() => callPublic('POST /auth/verify', { body: proof }), { isNewAccount: true });
  showToast(i18n.t('auth.signUp.done', { name }));
  void offerBiometrics(password);
}
