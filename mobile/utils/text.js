const ETHIOPIC_PATTERN = /[\u1200-\u139F\u2D80-\u2DDF\uAB00-\uAB2F]/;

export const hasEthiopic = (text) => ETHIOPIC_PATTERN.test(text);

/** Counts as the server does: code points, without surrounding white space. */
export const countCharacters = (text) => Array.from(text.trim()).length;

/**
 * Returns the message for a text that breaks `limits`, or undefined for a valid one.
 * @param {{ minLength?: number, maxLength?: number }} limits An entry of constants/input-limits.json.
 */
export const validateLength = (text, { minLength = 0, maxLength = Infinity }, t) => {
  const length = countCharacters(text);
  if (length > maxLength) return t('common.validation.tooLong', { count: maxLength });
  if (length >= minLength) return undefined;
  return minLength === 1
    ? t('common.validation.required')
    : t('common.validation.tooShort', { count: minLength });
};

/** Returns a stable non-negative number for `text`, to choose a colour or a pattern by. */
export const hashText = (text) =>
  Array.from(text).reduce((hash, character) => (hash * 31 + character.codePointAt(0)) % 1_000_003, 7);
