import { readCode } from '@core/rules/fields';
import { CODE_LIFETIME_SECONDS, CODE_RESEND_SECONDS } from '@core/rules/limits';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resendCode } from '@/queries/auth';
import { isRefusal, Unanswered } from '@/api/errors';
import { playHaptic } from '@/platform/haptics';
import { amendCodeAttempt, codeWasMailed, forgetCodeAttempt } from '@/state/code-attempts';
import type { CodeAttempt, CodePurpose } from '@/state/code-attempts';
import { showToast } from '@/state/toast';
import { useErrorText } from '@/components/feedback/use-error-text';
import { useSecondsUntil } from '@/components/feedback/use-seconds-until';

export interface CodeEntryOptions {
  purpose: CodePurpose;
  attempt: CodeAttempt;
  /** Sends the code. What it throws is shown. */
  verify: (proof: { attemptId: string; code: string }) => Promise<unknown>;
}

interface CodeEntry {
  code: string;
  setCode: (code: string) => void;
  submit: (code: string) => void;
  resend: () => void;
  busy: 'checking' | 'resending' | undefined;
  error: string | undefined;
  spent: CodeAttempt['spent'];
  secondsToResend: number;
}

export function useCodeEntry({ purpose, attempt, verify }: CodeEntryOptions): CodeEntry {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState<CodeEntry['busy']>();
  const running = useRef(false);
  const secondsToResend = useSecondsUntil(attempt.resendAt);
  const ranOut = useSecondsUntil(attempt.expiresAt) === 0;
  const { attemptId } = attempt;

  useEffect(() => {
    if (ranOut) playHaptic('caution');
  }, [ranOut]);

  function run(activity: CodeEntry['busy'], work: () => Promise<unknown>, onFailure: (failure: unknown) => void): void {
    if (running.current) return;
    running.current = true;
    setBusy(activity);
    setError(undefined);
    void work()
      .catch(onFailure)
      .finally(() => {
        running.current = false;
        setBusy(undefined);
      });
  }

  function showRefusedCode(failure: unknown): void {
    playHaptic(isRefusal(failure, 'code_wrong', 'code_locked') ? 'danger' : 'caution');
    // A code that was never judged stays in the boxes, ready to be sent again.
    if (isRefusal(failure, 'code_wrong', 'code_locked', 'code_expired')) setCode('');
    if (isRefusal(failure, 'code_locked')) amendCodeAttempt(purpose, { spent: 'locked' });
    else if (isRefusal(failure, 'code_expired')) amendCodeAttempt(purpose, { spent: 'expired' });
    else
      setError(
        failure instanceof Unanswered && failure.reason === 'unreachable'
          ? t('auth.code.notChecked')
          : errorText(failure),
      );
  }

  function submit(typed: string): void {
    if (!readCode(typed).ok) return setError(t('errors.field.code_incomplete'));
    run('checking', () => verify({ attemptId, code: typed }), showRefusedCode);
  }

  async function mailAgain(): Promise<void> {
    codeWasMailed(purpose, await resendCode(attemptId), attempt);
    setCode('');
    showToast(t('auth.code.resent'));
  }

  function showRefusedResend(failure: unknown): void {
    if (isRefusal(failure, 'resend_too_soon')) {
      // A code has just gone out, most likely by a resend whose reply was lost, so the boxes open for it.
      const resendInSeconds = failure.details.retryInSeconds ?? 0;
      const expiresInSeconds = CODE_LIFETIME_SECONDS - CODE_RESEND_SECONDS + resendInSeconds;
      codeWasMailed(purpose, { attemptId, resendInSeconds, expiresInSeconds }, attempt);
    } else if (isRefusal(failure, 'code_expired')) {
      forgetCodeAttempt(purpose);
      showToast(t('auth.code.startAgain'), 'caution');
    } else setError(errorText(failure));
  }

  return {
    code,
    setCode,
    submit,
    resend: () => run('resending', mailAgain, showRefusedResend),
    busy,
    error,
    spent: attempt.spent ?? (ranOut ? 'expired' : undefined),
    secondsToResend,
  };
}
