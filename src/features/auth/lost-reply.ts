import type { SignedIn } from '@core/contract/accounts';
import { signIn } from '@/queries/auth';
import { isRefusal } from '@/api/errors';

export interface Credentials {
  email: string;
  password: string;
}

/** A code works once, so a step whose reply was lost is refused when repeated. The password that it set then works. */
export async function orSignInIfDone(step: Promise<SignedIn>, credentials: Credentials | undefined): Promise<SignedIn> {
  try {
    return await step;
  } catch (refusal) {
    if (!credentials || !isRefusal(refusal, 'code_expired')) throw refusal;
    return signIn(credentials).catch((error: unknown) => {
      throw isRefusal(error) ? refusal : error;
    });
  }
}
