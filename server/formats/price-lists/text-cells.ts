// A leading apostrophe keeps a spreadsheet from running a cell as a formula, or turning it into a number or a date.

/** Starts as a formula or an error does, or has no letters. Apostrophes before it count, so that marking can be undone. */
const NOT_PLAIN_TEXT = /^'*(?:[=+\-@#＝＋－＠]|\d[^\p{L}]*$)/u;
const LOOKS_LIKE_DATE = /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[ /-]?\d+$/i;

export function markText(text: string): string {
  return NOT_PLAIN_TEXT.test(text) ? `'${text}` : text;
}

export function unmarkText(text: string): string {
  return text.startsWith("'") && NOT_PLAIN_TEXT.test(text) ? text.slice(1) : text;
}

/** `readProductCode` takes one apostrophe off each end, so a code that ends in one gets a second. */
export function markCode(code: string): string {
  if (/['’`]$/.test(code)) return `'${code}'`;
  return /^\P{L}/u.test(code) || LOOKS_LIKE_DATE.test(code) ? `'${code}` : code;
}
