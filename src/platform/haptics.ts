import * as Haptics from 'expo-haptics';

type Haptic = 'good' | 'info' | 'caution' | 'danger';

const PATTERNS: Record<Haptic, () => Promise<void>> = {
  good: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  info: () => Haptics.selectionAsync(),
  caution: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  danger: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(haptic: Haptic): void {
  void PATTERNS[haptic]();
}
