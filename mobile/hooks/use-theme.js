import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '../constants/theme';

const LIGHT_THEME = { colors: LIGHT_COLORS, isDark: false };
const DARK_THEME = { colors: DARK_COLORS, isDark: true };

/** Follows the system's light or dark setting. */
export const useTheme = () => (useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME);
