import { normaliseDigits } from '../../core/rules/digits';

// Letters that Unicode does not split into a base and an accent, and forms of one letter that people mix up.
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i', ς: 'σ', ґ: 'г',
  ٱ: 'ا', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك', '\u0901': '\u0902', ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ',
};
const SPECIAL_LETTERS = new RegExp(Object.keys(PLAIN_LETTERS).join('|'), 'g');
// Accents, Arabic and Hebrew vowel points, the tatweel and the nukta. Hindi's vowel signs are spelling, so they stay.
const OPTIONAL_MARKS = /\p{Script=Inherited}|\p{Cf}|[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7]|\u0640|\u093c/gu;

/** Text as it is compared: without case or accents. Done here because the database's answer depends on its locale. */
export function foldText(text: string): string {
  const tidy = text.replace(/[’‘ʼ`´׳]/g, "'");
  if (/^[ -~]*$/.test(tidy)) return tidy.toLowerCase();
  return tidy
    .replace(/[™®©℠]/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\P{Nd}0-9]/gu, normaliseDigits);
}

/** A place name or postcode without spaces and punctuation either: "1012 AB" is "1012ab". */
export function placeKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}
