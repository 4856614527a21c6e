import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { normalizeDigits } from '../../../utils/text';

/**
 * Returns the E.164 form of `text`, or null if it cannot be a phone number.
 * `country` applies unless `text` has its own country code.
 */
const parsePhoneInput = (text, country) => {
  const phoneNumber = parsePhoneNumberFromString(normalizeDigits(text.normalize('NFKC')), country);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
};

export default parsePhoneInput;
