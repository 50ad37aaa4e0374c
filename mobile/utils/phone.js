import { parsePhoneNumberFromString } from 'libphonenumber-js/core';

import PHONE_METADATA from '../constants/phone-metadata.json';

const parseNumber = (text) =>
  parsePhoneNumberFromString(text.trim(), { defaultCountry: 'ET', extract: false }, PHONE_METADATA);

/** Returns an Ethiopian mobile or landline number in E.164, or undefined for any other text. */
export const parsePhone = (text) => {
  const parsed = parseNumber(text);
  return parsed?.isValid() ? parsed.number : undefined;
};

/** Formats an E.164 number as it is dialled in Ethiopia. */
export const formatPhone = (e164) => parseNumber(e164)?.formatNational() ?? e164;
