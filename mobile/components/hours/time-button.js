import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatTime } from '../../utils/format-date';
import { formatOtherClock } from '../../utils/hours-editing';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** An opening or closing time on both clocks. It shows and hides the TimePicker. */
export const TimeButton = ({ label, minutes, isExpanded, onPress }) => {
  const { colors } = useTheme();
  const { language } = useTranslation();
  return (
    <Touchable
      aria-expanded={isExpanded}
      style={[
        styles.button,
        {
          borderColor: isExpanded ? colors.primary : colors.border,
          backgroundColor: isExpanded ? colors.primaryTint : colors.surface,
        },
      ]}
      onPress={onPress}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodyStrong">{formatTime(minutes, language)}</Text>
      <Text variant="caption" color="textSecondary" isVerbatim>
        {formatOtherClock(minutes, language)}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
