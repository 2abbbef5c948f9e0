import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';
import { showToast } from '@/state/toast';
import { useErrorText } from './use-error-text';

interface Action<Input> {
  run: (input: Input) => void;
  busy: boolean;
  /** Why the last run failed, in the shopper's words. */
  failure: string | undefined;
}

/**
 * Runs a write that has no form, such as a button's. Runs of one action go out in order, one at a time.
 * A failure is shown as a toast, unless the action is `quiet`.
 */
export function useAction<Input = void>(
  write: (input: Input) => Promise<unknown>,
  { quiet = false } = {},
): Action<Input> {
  const errorText = useErrorText();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => write(input),
    scope: { id: useId() },
    onError(cause) {
      if (!quiet) showToast(errorText(cause), 'danger');
    },
  });
  return { run: mutate, busy: isPending, failure: error ? errorText(error) : undefined };
}
