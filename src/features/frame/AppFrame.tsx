import { DefaultTheme, LocaleProvider, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useAppliedPreferences } from './use-applied-preferences';
import { useDirection } from '@/i18n/use-language';
import { useTheme } from '@/components/layout/use-theme';
import { DialogHost } from '@/components/feedback/DialogHost';
import { Directed } from '@/components/layout/Directed';
import { ToastHost } from '@/components/feedback/ToastHost';

/** Gives all screens their theme and direction, and holds toasts and dialogs above them. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { scheme, colors } = useTheme();
  const direction = useDirection();
  const dark = scheme === 'dark';
  useAppliedPreferences();
  useEffect(() => SplashScreen.hide(), []);
  const navigationTheme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
  };
  return (
    <ThemeProvider value={navigationTheme}>
      <LocaleProvider direction={direction}>
        <Directed direction={direction} style={{ flex: 1, backgroundColor: colors.page }}>
          <StatusBar style={dark ? 'light' : 'dark'} />
          {children}
          <ToastHost />
          <DialogHost />
        </Directed>
      </LocaleProvider>
    </ThemeProvider>
  );
}
