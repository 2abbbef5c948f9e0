import { create } from 'zustand';
import { playHaptic } from '@/platform/haptics';

export type ToastTone = 'good' | 'info' | 'caution' | 'danger';

export interface Toast {
  id: number;
  text: string;
  tone: ToastTone;
}

export const useToast = create<{ toast?: Toast }>(() => ({}));

let lastId = 0;

/** Shows a short message at the top, in place of any that is showing. */
export function showToast(text: string, tone: ToastTone = 'good'): void {
  useToast.setState({ toast: { id: ++lastId, text, tone } });
  playHaptic(tone);
}

export function hideToast(): void {
  useToast.setState({ toast: undefined });
}
