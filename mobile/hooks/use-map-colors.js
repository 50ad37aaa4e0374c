import { DARK_MAP_COLORS, LIGHT_MAP_COLORS } from '../constants/map-colors';
import { useTheme } from './use-theme';

export const useMapColors = () => (useTheme().isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS);
