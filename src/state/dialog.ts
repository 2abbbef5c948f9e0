import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface DialogState {
  question?: Question;
  resolve?: (confirmed: boolean) => void;
  confirmed: boolean;
}

export const useDialog = create<DialogState>(() => ({ confirmed: false }));

/** Asks a yes-or-no question. Resolves once the dialog has closed, so the caller may navigate. */
export function confirm(question: Question): Promise<boolean> {
  useDialog.getState().resolve?.(false);
  return new Promise((resolve) => useDialog.setState({ question, resolve, confirmed: false }));
}

export function answerDialog(confirmed: boolean): void {
  useDialog.setState({ question: undefined, confirmed });
}

export function reportDialogClosed(): void {
  const { question, resolve, confirmed } = useDialog.getState();
  if (!question) resolve?.(confirmed);
}
