import { StyleSheet } from 'react-native';
import { useSystemIsDark } from '@/platform/system-scheme';
import { usePreferences } from '@/state/preferences';
import { themes, type Scheme, type Theme } from '@/theme';

export function useTheme(): Theme {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useSystemIsDark() ? 'dark' : 'light';
  return themes[choice === 'system' ? system : choice];
}

/** Turns a themed style sheet into a hook. Each theme's sheet is built once, when first used. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (theme: Theme): Styles => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles(): Styles {
    'use no memo';
    return sheetFor(useTheme());
  };
}
