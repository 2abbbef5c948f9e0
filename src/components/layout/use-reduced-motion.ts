import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** True when the shopper has asked the system for less motion. */
export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', set);
  return false;
});
