import { StyleSheet, View } from 'react-native';

import { CATEGORIES } from '../../constants/categories';
import { useTheme } from '../../hooks/use-theme';
import { addOpacity } from '../../utils/color';
import { Icon } from '../ui/icon';

/** A category's icon on a tint of its colour. */
export const CategoryIcon = ({ category, size = 32, radius = size / 2 }) => {
  const { isDark } = useTheme();
  const { icon, color, lightColor } = CATEGORIES[category];
  const iconColor = isDark ? lightColor : color;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: radius,
          backgroundColor: addOpacity(iconColor, isDark ? 0.16 : 0.11),
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={iconColor} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
