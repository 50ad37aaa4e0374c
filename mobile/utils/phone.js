import { parsePhoneNumberFromString } from 'libphonenumber-js/core';

import PHONE_METADATA from '../constants/phone-metadata.json';

// It lists the area codes, as the server does. libphonenumber lacks newer exchanges, such as 011 8xx in Addis Ababa.
const FIXED_LINE_PATTERN = /^(11|22|25|33|34|46|47|57|58)[1-9]\d{6}$/;
// A number copied from a contact or a chat carries direction marks.
const INVISIBLE_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

const parseNumber = (text) =>
  parsePhoneNumberFromString(
    text.replace(INVISIBLE_PATTERN, '').trim(),
    { defaultCountry: 'ET', extract: false },
    PHONE_METADATA,
  );

/** Returns an Ethiopian mobile or landline number in E.164, or undefined for any other text. */
export const parsePhone = (text) => {
  const parsed = parseNumber(text);
  const isValid = parsed && (parsed.isValid() || FIXED_LINE_PATTERN.test(parsed.nationalNumber));
  return isValid ? parsed.number : undefined;
};

/** Formats an E.164 number as it is dialled in Ethiopia. */
export const formatPhone = (e164) => parseNumber(e164)?.formatNational() ?? e164;
