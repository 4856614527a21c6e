import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { normalizeDigits } from '../../../utils/text';

/**
 * Returns the E.164 form of `text`, or null if it cannot be a phone number.
 * `country` applies unless `text` has its own country code.
 */
const parsePhoneInput = (text, country) => {
  const normalizedText = normalizeDigits(text.normalize('NFKC'));
  // A leading 00 stands for the plus sign, also where `country` has another international prefix.
  const phoneNumber = [normalizedText.replace(/^\D*00/, '+'), normalizedText]
    .map((candidate) => parsePhoneNumberFromString(candidate, country))
    .find((candidate) => candidate?.isPossible());
  return phoneNumber?.number ?? null;
};

export default parsePhoneInput;
