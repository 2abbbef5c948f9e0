import type { Reply, RequestOf } from '@core/contract';
import type { Attempt, SignedIn } from '@core/contract/accounts';
import { callPublic } from '@/api/client';

export function signIn(body: RequestOf<'POST /auth/login'>['body']): Promise<SignedIn> {
  return callPublic('POST /auth/login', { body });
}

export function requestSignUp(body: RequestOf<'POST /auth/signup'>['body']): Promise<Attempt> {
  return callPublic('POST /auth/signup', { body });
}

export async function amendSignUp(body: RequestOf<'PATCH /auth/signup'>['body']): Promise<void> {
  await callPublic('PATCH /auth/signup', { body });
}

export function verifySignUp(body: RequestOf<'POST /auth/verify'>['body']): Promise<SignedIn> {
  return callPublic('POST /auth/verify', { body });
}

export function resendCode(attemptId: string): Promise<Attempt> {
  return callPublic('POST /auth/resend', { body: { attemptId } });
}

export function requestReset(body: RequestOf<'POST /auth/reset'>['body']): Promise<Attempt> {
  return callPublic('POST /auth/reset', { body });
}

export function verifyReset(
  body: RequestOf<'POST /auth/reset/verify'>['body'],
): Promise<Reply<'POST /auth/reset/verify'>> {
  return callPublic('POST /auth/reset/verify', { body });
}

export function completeReset(body: RequestOf<'POST /auth/reset/complete'>['body']): Promise<SignedIn> {
  return callPublic('POST /auth/reset/complete', { body });
}
