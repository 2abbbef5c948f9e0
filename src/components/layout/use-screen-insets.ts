import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDirection } from '@/i18n/use-language';

interface ScreenInsets {
  paddingTop: number;
  paddingBottom: number;
  paddingStart: number;
  paddingEnd: number;
}

/** The padding that keeps content clear of the notch and the home bar. Inside a tab, the tab bar clears the home bar. */
export function useScreenInsets(): ScreenInsets {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const mirrored = useDirection() === 'rtl';
  return {
    paddingTop: top,
    paddingBottom: aboveTabs ? 0 : bottom,
    paddingStart: mirrored ? right : left,
    paddingEnd: mirrored ? left : right,
  };
}
