import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { themes, type Scheme, type Theme } from '@/theme';

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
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
