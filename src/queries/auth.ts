import type { RequestOf } from '@core/contract';
import type { Attempt, CodeProof, SignedIn } from '@core/contract/accounts';
import { callPublic } from '@/api/client';
import { isRefusal } from '@/api/errors';
import { deviceName } from '@/platform/device-name';
import { currentRequestKey, keepResetToken } from '@/state/code-attempts';

export interface Credentials {
  email: string;
  password: string;
}

export function signIn(credentials: Credentials): Promise<SignedIn> {
  return callPublic('POST /auth/login', { body: { ...credentials, device: deviceName() } });
}

/** A code works once, so a step whose reply was lost is refused when repeated. The password that it set then works. */
async function orSignInIfDone(step: Promise<SignedIn>, credentials: Credentials | undefined): Promise<SignedIn> {
  try {
    return await step;
  } catch (refusal) {
    if (!credentials || !isRefusal(refusal, 'code_expired')) throw refusal;
    return signIn(credentials).catch((error: unknown) => {
      throw isRefusal(error) ? refusal : error;
    });
  }
}

export function requestSignUp(body: RequestOf<'POST /auth/signup'>['body']): Promise<Attempt> {
  return callPublic('POST /auth/signup', { body });
}

export async function amendSignUp(body: RequestOf<'PATCH /auth/signup'>['body']): Promise<void> {
  await callPublic('PATCH /auth/signup', { body });
}

export function verifySignUp(proof: CodeProof, credentials: Credentials | undefined): Promise<SignedIn> {
  return orSignInIfDone(callPublic('POST /auth/verify', { body: { ...proof, device: deviceName() } }), credentials);
}

export function resendCode(attemptId: string): Promise<Attempt> {
  return callPublic('POST /auth/resend', { body: { attemptId } });
}

export function requestReset(body: RequestOf<'POST /auth/reset'>['body']): Promise<Attempt> {
  return callPublic('POST /auth/reset', { body });
}

export async function verifyReset(proof: CodeProof): Promise<void> {
  const body = { ...proof, requestKey: await currentRequestKey() };
  const { resetToken } = await callPublic('POST /auth/reset/verify', { body });
  await keepResetToken(resetToken);
}

export function completeReset(resetToken: string, credentials: Credentials): Promise<SignedIn> {
  const body = { resetToken, password: credentials.password, device: deviceName() };
  return orSignInIfDone(callPublic('POST /auth/reset/complete', { body }), credentials);
}
