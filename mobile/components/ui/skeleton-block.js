import { View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

export const SkeletonBlock = ({ width = '100%', height = 14, radius = RADIUS.small, style }) => {
  const { colors } = useTheme();
  return <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style]} />;
};
