import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** One pressable line of a place's facts. `children` is its text. */
export const FactRow = ({ icon, trailingIcon = 'chevron-forward', children, ...props }) => (
  <Touchable style={styles.row} {...props}>
    <Icon name={icon} color="textSecondary" />
    <View style={styles.text}>
      <Text variant="detail">{children}</Text>
    </View>
    {!props.disabled && <Icon name={trailingIcon} size={18} color="textSecondary" />}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
