import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, SPACING } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { useTheme } from '../../hooks/use-theme';

/** A short status label. */
export const Badge = ({ label, icon, tone = 'neutral', style }) => {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.small,
  },
  label: { flexShrink: 1 },
});
