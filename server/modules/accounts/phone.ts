import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { normaliseDigits } from '../../../core/rules/digits';
import { invalid } from '../../refusal';

/** A number with its country code, as "+31 6…" or "0031 6…", in E.164. Nothing typed gives null. */
export function readPhone(text: string | null): string | null {
  const typed = normaliseDigits(text ?? '').replace(/^(00|\uff0b)/, '+');
  if (typed === '') return null;
  const phone = parsePhoneNumberFromString(typed.replace(/^\(\+/, '+('), { extract: false });
  if (!phone?.isValid()) throw invalid({ phone: 'phone_invalid' }, 'Give the phone number with its country code');
  return phone.number;
}
