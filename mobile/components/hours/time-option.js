import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export const TimeOption = ({ text, label = text, isSelected, onPress }) => {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.option, { backgroundColor: isSelected ? colors.primary : colors.surfaceMuted }]}
      onPress={onPress}
    >
      <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
        {text}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
});
