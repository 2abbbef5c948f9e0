/** Control and text-direction characters, with which a shopper's text could take over a terminal. */
export const UNSAFE = /[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/gu;

/** Other people's text on one line, safe to print. */
export function safe(text: string): string {
  // Nearly all text is clean, and a search is several times quicker than a replacement.
  if (text.search(UNSAFE) < 0) return text;
  return text.replace(UNSAFE, (character) => (/\s/.test(character) ? ' ' : '\ufffd'));
}
