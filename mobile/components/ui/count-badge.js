import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const MAX_COUNT = 99;

/** The number of unread or waiting items. It draws nothing for 0. */
export const CountBadge = ({ count, style }) => {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.selection }, style]}>
      <Text variant="captionStrong" color="onSelection" allowFontScaling={false} numberOfLines={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
