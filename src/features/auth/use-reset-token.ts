import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { verifyReset } from '@/queries/auth';
import type { CodeEntryOptions } from '@/domains/identity/use-code-entry';
import { forgetCodeAttempt, useCodeAttempts } from '@/state/code-attempts';

export interface VerifiedReset {
  email: string;
  resetToken: string;
}

/** Trades the mailed code for the token that sets a new password. The token stays in memory. */
export function useResetToken(): { reset: VerifiedReset | undefined; verify: CodeEntryOptions['verify'] } {
  const email = useCodeAttempts((attempts) => attempts.reset?.email ?? '');
  const [reset, setReset] = useState<VerifiedReset>();
  const [requestKey] = useState(() => randomUUID());
  useEffect(() => {
    if (reset) forgetCodeAttempt('reset');
  }, [reset]);
  return {
    reset,
    verify: async (proof) => setReset({ email, ...(await verifyReset({ ...proof, requestKey })) }),
  };
}
