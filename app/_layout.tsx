import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AppFrame } from '@/components/AppFrame';
import { CrashScreen } from '@/components/CrashScreen';
import { ScreenStack } from '@/components/ScreenStack';
import { FeaturesRoot } from '@/features-root';
import { useStartUp } from '@/hooks/use-start-up';
import { reportCrash, startCrashReports } from '@/platform/crash-reports';
import { QueryProvider } from '@/queries/client';

startCrashReports();
void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  if (!useStartUp()) return null;
  return (
    <AppFrame>
      <QueryProvider>
        <FeaturesRoot />
        <ScreenStack />
      </QueryProvider>
    </AppFrame>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  return <CrashScreen onRetry={retry} />;
}
