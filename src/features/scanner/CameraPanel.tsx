import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { openSystemSettings } from '@/platform/system-settings';
import { Viewfinder } from './Viewfinder';

/** Explains why the camera is needed. The system asks for permission only once the shopper has pressed the button. */
export function CameraPanel({ onScan }: { onScan: (text: string) => void }): ReactElement | null {
  const { t } = useTranslation();
  const [permission, request, recheck] = useCameraPermissions();
  const [asked, setAsked] = useState(false);

  useEffect(() => {
    // The shopper may have changed the permission in the phone's settings.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void recheck());
    return () => subscription.remove();
  }, [recheck]);

  if (!permission) return null;
  if (permission.granted) return <Viewfinder onScan={onScan} />;

  const allow = {
    label: t('shop.scanner.allow'),
    onPress: () => void request().then(() => setAsked(true)),
    testID: 'scanner-allow',
  };
  if (permission.status === 'undetermined' && !asked) {
    return (
      <EmptyState
        icon="barcode-outline"
        title={t('shop.scanner.reasonTitle')}
        message={t('shop.scanner.reason')}
        action={allow}
      />
    );
  }
  const settings = openSystemSettings && { label: t('shop.openSettings'), onPress: openSystemSettings };
  return (
    <Notice
      announced
      icon="camera-outline"
      message={t('shop.scanner.declined')}
      action={permission.canAskAgain ? allow : settings}
      testID="scanner-declined"
    />
  );
}
