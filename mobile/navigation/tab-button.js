import { StyleSheet, View } from 'react-native';

import { CountBadge } from '../components/ui/count-badge';
import { Icon } from '../components/ui/icon';
import { Text } from '../components/ui/text';
import { Touchable } from '../components/ui/touchable';
import { SPACING } from '../constants/theme';
import { useTheme } from '../hooks/use-theme';
import { useTranslation } from '../hooks/use-translation';

const useNoBadge = () => 0;

export const TabButton = ({
  tab: { name, icon, selectedIcon, useBadgeCount = useNoBadge },
  isSelected,
  onPress,
}) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const badgeCount = useBadgeCount();
  const color = isSelected ? 'primaryText' : 'textSecondary';

  return (
    <Touchable role="tab" aria-selected={isSelected} style={styles.button} onPress={onPress}>
      {isSelected && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
      <View>
        <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.sm, gap: 2 },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 40,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  badge: { position: 'absolute', top: -4, left: 14 },
});
