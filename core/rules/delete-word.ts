import { NORMALISED_MAX_LENGTH } from './fields';

/** Removes case, accents and the dot that Turkish keeps on a capital I. */
function plain(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .trim()
    .toUpperCase();
}

/** The word that confirms a deletion: DELETE, or its translation. */
export function isDeleteWord(typed: string, translated: string): boolean {
  return typed.length <= NORMALISED_MAX_LENGTH && ['DELETE', plain(translated)].includes(plain(typed));
}
