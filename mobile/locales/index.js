import { I18n } from 'i18n-js';

import am from './am';
import en from './en';
import { formatNumber } from '../utils/format-number';

export const CATALOGS = { am, en };

const i18n = new I18n(CATALOGS);

// `count` selects the plural form, and `%{number}` prints it with separators.
const createTranslator =
  (locale) =>
  (key, values = {}) =>
    i18n.t(key, { ...values, ...('count' in values && { number: formatNumber(values.count) }), locale });

/** One `t(key, values)` function for each language. */
export const TRANSLATORS = { am: createTranslator('am'), en: createTranslator('en') };
