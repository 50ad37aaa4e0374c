import { useTheme } from './use-theme';
import { DARK_MAP_COLORS, LIGHT_MAP_COLORS } from '../constants/map-colors';

export const useMapColors = () => (useTheme().isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS);
