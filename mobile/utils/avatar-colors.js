import { addOpacity, mixColors } from './color';
import { hashText } from './text';
import { CATEGORIES } from '../constants/categories';

const PALETTE = Object.values(CATEGORIES);

export const AVATAR_OPACITY = 0.14;
// On its own tint, a category's colour alone has too little contrast in the light theme.
const DARKENING = 0.15;

const getPaletteColor = (name, { colors, isDark }) => {
  const { color, lightColor } = PALETTE[hashText(name) % PALETTE.length];
  return isDark ? lightColor : mixColors(color, colors.black, DARKENING);
};

/** Returns the colours of the avatar of `name`, which are neutral without a name. */
export const getAvatarColors = (name, theme) => {
  const color = name ? getPaletteColor(name, theme) : theme.colors.textSecondary;
  return { color, backgroundColor: addOpacity(color, AVATAR_OPACITY) };
};
