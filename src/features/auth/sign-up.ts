import { router } from 'expo-router';
import { amendSignUp, type Credentials, requestSignUp, verifySignUp } from '@/queries/auth';
import { i18n } from '@/i18n';
import { canUseBiometrics } from '@/platform/biometrics';
import { amendCodeAttempt, askForCode, useCodeAttempts } from '@/state/code-attempts';
import { enableBiometrics } from '@/queries/device-proof';
import { confirm } from '@/state/dialog';
import { usePreferences } from '@/state/preferences';
import { beginSession } from '@/state/session';
import { showToast } from '@/state/toast';
import { useTypedEmail } from './typed-email';

/** What the waiting code was asked for with. In memory only, since it holds the password. */
let sent: Credentials | undefined;

export function forgetSignUpDetails(): void {
  sent = undefined;
}

export async function startSignUp({ name, email, password }: Credentials & { name: string }): Promise<void> {
  const details = { name, password, language: usePreferences.getState().language };
  await askForCode(
    'signUp',
    email,
    (requestKey) => requestSignUp({ ...details, email, requestKey }),
    (attemptId) => amendSignUp({ ...details, attemptId }),
  );
  amendCodeAttempt('signUp', { name });
  sent = { email, password };
}

/** For a shopper whose mail says that they already have an account. */
export function signInInstead(): void {
  useTypedEmail.setState({ email: useCodeAttempts.getState().signUp?.email ?? '' });
  router.dismissTo('/welcome');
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
  const { name } = await beginSession(() => verifySignUp(proof, sent), {
    isNewAccount: true,
  });
  showToast(i18n.t('auth.signUp.done', { name }));
  void offerBiometrics(password);
}
