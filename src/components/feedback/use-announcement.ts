import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes a phone's screen reader say the text when it appears. On the web, role="alert" does that. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
