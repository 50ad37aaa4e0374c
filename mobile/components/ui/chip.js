import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

export const Chip = ({ label, icon, trailingIcon, isSelected = false, isVerbatim, ...props }) => {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable aria-selected={isSelected} style={styles.target} {...props}>
      <View
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? colors.primary : colors.surface,
            borderColor: isSelected ? colors.primary : colors.border,
          },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text
          variant="detailStrong"
          color={foreground}
          numberOfLines={1}
          isVerbatim={isVerbatim}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: 280, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
