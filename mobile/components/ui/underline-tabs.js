import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';
import { CONTROL_HEIGHT, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

/** @param {{ options: { value: string, label: string }[] }} props */
export const UnderlineTabs = ({ options, value, onChange }) => {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.bar, { borderColor: colors.border }]}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          style={[styles.tab, { borderColor: option.value === value ? colors.primary : colors.transparent }]}
          onPress={() => onChange(option.value)}
        >
          <Text
            variant="detailStrong"
            color={option.value === value ? 'primaryText' : 'textSecondary'}
            align="center"
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: 1 },
  tab: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 3,
  },
});
