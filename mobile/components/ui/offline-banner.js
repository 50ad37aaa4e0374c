import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/use-connection';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';

export const OfflineBanner = () => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.selection }]}
    >
      <Icon name="cloud-offline" size={18} color="onSelection" />
      <Text variant="detailStrong" color="onSelection">
        {t('common.offline.title')}
      </Text>
      <Text variant="detail" color="onSelection">
        {t('common.offline.banner')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
});
