import { create } from 'zustand';
import { playHaptic } from '@/platform/haptics';

export type ToastTone = 'good' | 'info' | 'caution' | 'danger';

export interface Toast {
  id: number;
  text: string;
  tone: ToastTone;
  action?: { label: string; onPress: () => void };
}

/** `headerBottom` is how far down the open screen's header reaches. */
export const useToast = create<{ toast?: Toast; headerBottom?: number }>(() => ({}));

let lastId = 0;

/** Shows a short message at the top, in place of any that is showing. */
export function showToast(text: string, tone: ToastTone = 'good', action?: Toast['action']): void {
  useToast.setState({ toast: { id: ++lastId, text, tone, action } });
  playHaptic(tone);
}

export function hideToast(): void {
  useToast.setState({ toast: undefined });
}
