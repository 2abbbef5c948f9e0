import Ionicons from '@expo/vector-icons/Ionicons';
import regular from '@expo-google-fonts/nunito/400Regular/Nunito_400Regular.ttf';
import bold from '@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf';
import extraBold from '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf';
import { loadAsync } from 'expo-font';

/** A phone never swaps a font into text that is already drawn, so the first screen waits for these. */
export function loadFonts(): Promise<void> {
  return loadAsync({ 'Nunito-Regular': regular, 'Nunito-Bold': bold, 'Nunito-ExtraBold': extraBold, ...Ionicons.font });
}

export function useHasIconFont(): boolean {
  return true;
}
