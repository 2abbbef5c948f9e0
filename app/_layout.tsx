import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Appearance } from '@/features/frame/Appearance';
import { AppFrame } from '@/features/frame/AppFrame';
import { CrashScreen } from '@/components/feedback/CrashScreen';
import { ScreenStack } from '@/components/layout/ScreenStack';
import { FeaturesRoot } from '@/features-root';
import { FormatProvider } from '@/domains/formats/use-format';
import { reportCrash, startCrashReports } from '@/platform/crash-reports';
import { QueryProvider } from '@/queries/client';
import { useHasStarted } from '@/start-up';

startCrashReports();
void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  if (!useHasStarted()) return null;
  return (
    <Appearance>
      <AppFrame>
        <QueryProvider>
          <FormatProvider>
            <FeaturesRoot />
            <ScreenStack />
          </FormatProvider>
        </QueryProvider>
      </AppFrame>
    </Appearance>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  return (
    <Appearance>
      <CrashScreen onRetry={retry} />
    </Appearance>
  );
}
