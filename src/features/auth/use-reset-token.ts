import { useEffect, useState } from 'react';
import { callPublic } from '@/api/client';
import type { CodeEntryOptions } from '@/hooks/use-code-entry';
import { forgetCodeAttempt } from '@/state/code-attempts';

/** Trades the mailed code for the token that sets a new password. The token stays in memory. */
export function useResetToken(): { resetToken: string | undefined; verify: CodeEntryOptions['verify'] } {
  const [resetToken, setResetToken] = useState<string>();
  useEffect(() => {
    if (resetToken) forgetCodeAttempt('reset');
  }, [resetToken]);
  return {
    resetToken,
    verify: async (body) => setResetToken((await callPublic('POST /auth/reset/verify', { body })).resetToken),
  };
}
