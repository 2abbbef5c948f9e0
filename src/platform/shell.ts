import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Theme } from '@/theme';

/** Applies the theme to the root background, the keyboard and system dialogs. */
export function applyShellTheme(theme: Theme, followsSystem: boolean): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : theme.scheme);
  void SystemUI.setBackgroundColorAsync(theme.colors.page);
}

/** A phone takes its direction from the root view, and has no page title. */
export function applyShellLanguage(_language: string, _direction: 'ltr' | 'rtl'): void {}
export function applyShellTitle(_title: string): void {}
