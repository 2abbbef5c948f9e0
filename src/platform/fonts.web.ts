import Ionicons from '@expo/vector-icons/Ionicons';
import cyrillic from '@fontsource-variable/nunito/files/nunito-cyrillic-wght-normal.woff2';
import latinExtended from '@fontsource-variable/nunito/files/nunito-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/nunito/files/nunito-latin-wght-normal.woff2';
import ranges from '@fontsource-variable/nunito/unicode.json';
import { create } from 'zustand';

const WEIGHTS = { 'Nunito-Regular': '400', 'Nunito-Bold': '700', 'Nunito-ExtraBold': '800' };
const ALPHABETS = [
  [cyrillic, ranges.cyrillic],
  [latinExtended, ranges['latin-ext']],
  [latin, ranges.latin],
] as const;
const RETRY_AFTER_MS = 3000;

/** Whether the icon font has loaded. Before that, a browser would draw each icon as an empty box. */
export const useHasIconFont = create(() => false);

function loadIcons(): void {
  new FontFace('ionicons', `url("${Ionicons.font.ionicons}")`).load().then(
    (font) => {
      document.fonts.add(font);
      useHasIconFont.setState(true);
    },
    () => setTimeout(loadIcons, RETRY_AFTER_MS),
  );
}

/** There is one font file for each alphabet. A browser fetches only those on screen, and swaps them in as they arrive. */
export async function loadFonts(): Promise<void> {
  for (const [family, weight] of Object.entries(WEIGHTS)) {
    for (const [file, unicodeRange] of ALPHABETS) {
      document.fonts.add(new FontFace(family, `url("${file}")`, { weight, unicodeRange, display: 'swap' }));
    }
  }
  // Fetch the most used alphabet now, so that it is there for the first layout.
  for (const family of Object.keys(WEIGHTS)) document.fonts.load(`1em ${family}`).catch(() => {});
  loadIcons();
}
