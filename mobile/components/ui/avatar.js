import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { getAvatarColors } from '../../utils/avatar-colors';

const getTextVariant = (size) => {
  if (size >= 56) return 'title';
  return size >= 36 ? 'bodyStrong' : 'captionStrong';
};

/** The first letter of `name` in a colour of its own, or a neutral figure without a name. */
export const Avatar = ({ name, size = 40 }) => {
  const { color, backgroundColor } = getAvatarColors(name, useTheme());
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {name ? (
        <Text variant={getTextVariant(size)} allowFontScaling={false} isVerbatim style={{ color }}>
          {Array.from(name)[0].toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={color} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
