import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The second button discards something too, so it is also guarded against a stray tap. */
  cancelDestroys?: boolean;
}

type Answer = 'confirmed' | 'declined' | 'dismissed';

interface DialogState {
  question?: Question;
  resolve?: (answer: Answer) => void;
  answer: Answer;
}

export const useDialog = create<DialogState>(() => ({ answer: 'dismissed' }));

/** Asks a question where both buttons do something. Resolves once the dialog has closed, so the caller may navigate. */
export function ask(question: Question): Promise<Answer> {
  useDialog.getState().resolve?.('dismissed');
  return new Promise((resolve) => useDialog.setState({ question, resolve, answer: 'dismissed' }));
}

/** Asks a yes-or-no question. Dismissing it counts as no. */
export async function confirm(question: Question): Promise<boolean> {
  return (await ask(question)) === 'confirmed';
}

export function answerDialog(answer: Answer): void {
  useDialog.setState({ question: undefined, answer });
}

export function reportDialogClosed(): void {
  const { question, resolve, answer } = useDialog.getState();
  if (!question) resolve?.(answer);
}
