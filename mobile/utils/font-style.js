import { TEXT_VARIANTS } from '../constants/theme';

const LATIN_LINE_HEIGHT = 1.35;
const ETHIOPIC_LINE_HEIGHT = 1.5;

/** Returns the font of a text variant. A text node takes one family, and the Ethiopic one also has Latin letters. */
export const getFontStyle = (variant, isEthiopic) => {
  const { size, weight } = TEXT_VARIANTS[variant];
  return {
    fontFamily: `${isEthiopic ? 'Ethiopic' : 'Inter'}-${weight}`,
    fontSize: size,
    lineHeight: Math.round(size * (isEthiopic ? ETHIOPIC_LINE_HEIGHT : LATIN_LINE_HEIGHT)),
  };
};
