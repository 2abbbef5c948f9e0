import { lineOfText, mayBeEmpty } from './fields';
import { ADDRESS_TEXT_MAX_LENGTH } from './limits';

const text = lineOfText(ADDRESS_TEXT_MAX_LENGTH);

/** The typed fields of a delivery address. `line2` is the flat or floor, and `note` is for the driver at the door. */
export const ADDRESS_RULES = {
  line1: text,
  line2: mayBeEmpty(text),
  postcode: mayBeEmpty(text),
  city: text,
  note: mayBeEmpty(text),
  label: text,
};
