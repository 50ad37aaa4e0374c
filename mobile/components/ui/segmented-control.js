import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

/** @param {{ options: { value: string, label: string, isVerbatim?: boolean }[] }} props */
export const SegmentedControl = ({ options, value, onChange, style }) => {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="detailStrong"
              color={isSelected ? 'onPrimary' : 'text'}
              align="center"
              isVerbatim={option.isVerbatim}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderWidth: 1, borderRadius: RADIUS.pill },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
