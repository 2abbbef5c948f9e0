import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

/** Opens this app's page in the phone's settings. A browser has no such page. */
export const openSystemSettings = Platform.OS === 'web' ? undefined : (): void => void Linking.openSettings();
