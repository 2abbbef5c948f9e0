import { normaliseDigits } from '@core/rules/digits';
import { CODE_LENGTH } from '@core/rules/limits';

const WHOLE_CODE = new RegExp(`(?:^|\\D)(\\d{${CODE_LENGTH}})(?!\\d)`);

/** The digits to show after an edit. A whole code that is pasted, even within a sentence, replaces what was there. */
export function codeAfterEdit(before: string, text: string): string {
  const added = text.startsWith(before) ? text.slice(before.length) : text;
  const pasted = WHOLE_CODE.exec(normaliseDigits(added))?.[1];
  return pasted ?? normaliseDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
