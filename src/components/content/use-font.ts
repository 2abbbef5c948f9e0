import type { Language } from '@core/rules/languages';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import type { Weight } from '@/theme';
import { useLanguage } from '@/i18n/use-language';

const SCRIPTS_NUNITO_LACKS: readonly Language[] = ['ar', 'hi', 'zh'];

// A browser paints with the system font until Nunito arrives.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export function useHasSystemFont(): boolean {
  return SCRIPTS_NUNITO_LACKS.includes(useLanguage());
}

export function useFont(weight: Weight): TextStyle {
  return (useHasSystemFont() ? system : nunito)[weight];
}

const nunito = StyleSheet.create({
  regular: { fontFamily: `Nunito-Regular${FALLBACK}` },
  bold: { fontFamily: `Nunito-Bold${FALLBACK}` },
  heavy: { fontFamily: `Nunito-ExtraBold${FALLBACK}` },
});

const system = StyleSheet.create({
  regular: { fontWeight: '400' },
  bold: { fontWeight: '600' },
  heavy: { fontWeight: '700' },
});
