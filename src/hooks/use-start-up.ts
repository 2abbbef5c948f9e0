import Ionicons from '@expo/vector-icons/Ionicons';
import nunitoRegular from '@expo-google-fonts/nunito/400Regular/Nunito_400Regular.ttf';
import nunitoBold from '@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf';
import nunitoExtraBold from '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf';
import { FontDisplay, loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { showLanguage } from '@/i18n';
import { usePreferences } from '@/state/preferences';
import { restoreSession } from '@/state/session';

const display = FontDisplay.SWAP;

async function loadFonts(): Promise<void> {
  const loaded = Promise.allSettled([
    loadAsync({
      'Nunito-Regular': { uri: nunitoRegular, display },
      'Nunito-Bold': { uri: nunitoBold, display },
      'Nunito-ExtraBold': { uri: nunitoExtraBold, display },
    }),
    Ionicons.loadFont(),
  ]);
  // A browser swaps fonts in as they arrive. A phone does not, but reads them from its own disk.
  if (Platform.OS !== 'web') await loaded;
}

async function loadPreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
  await showLanguage(usePreferences.getState().language);
}

/** True once the first screen can be drawn for the right shopper, in their theme and language. */
export function useStartUp(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void Promise.allSettled([loadFonts(), loadPreferences(), restoreSession()]).then(() => setReady(true));
  }, []);
  return ready;
}
