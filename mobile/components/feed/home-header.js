import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { HomeGreeting } from './home-greeting';
import { HomeTile } from './home-tile';
import { CONTROL_HEIGHT, RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/use-connection';
import { useRequireAccount } from '../../hooks/use-session';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { Icon } from '../ui/icon';
import { SectionHeader } from '../ui/section-header';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** Everything on Home above the posts. */
export const HomeHeader = () => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const requireAccount = useRequireAccount();
  return (
    <View>
      <View style={styles.top}>
        <HomeGreeting />
        <Touchable
          style={[styles.search, { backgroundColor: colors.surface, borderColor: colors.border }]}
          onPress={() => navigation.navigate('Search', { shouldFocus: true })}
        >
          <Icon name="search" color="textSecondary" />
          <Text color="textSecondary" numberOfLines={1} style={styles.searchLabel}>
            {t('feed.search')}
          </Text>
        </Touchable>
        <View style={styles.tiles}>
          <HomeTile
            hasPattern
            icon="sparkles"
            title={t('feed.guide.title')}
            subtitle={t('feed.guide.example')}
            onPress={() => navigation.navigate('Guide')}
          />
          <HomeTile
            icon="play-circle"
            title={t('feed.help.title')}
            subtitle={t('feed.help.example')}
            onPress={() => navigation.navigate('Help')}
          />
        </View>
      </View>
      <SectionHeader
        title={t('feed.title')}
        action={{
          label: t('feed.ask'),
          isDisabled: isOffline,
          onPress: () => requireAccount(() => navigation.navigate('AskQuestion')),
        }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  top: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  searchLabel: { flex: 1 },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
});
