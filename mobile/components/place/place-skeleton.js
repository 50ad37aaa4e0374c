import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COVER_HEIGHT, EMBLEM_SIZE } from './place-heading';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { IconButton } from '../ui/icon-button';
import { Skeleton } from '../ui/skeleton';
import { SkeletonBlock } from '../ui/skeleton-block';

/** The whole screen while a place loads. It has the layout of PlacePage, so nothing moves when that replaces it. */
export const PlaceSkeleton = () => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <IconButton
        icon="chevron-back"
        variant="cover"
        label={t('common.back')}
        style={[styles.backButton, { top: insets.top + SPACING.sm }]}
        onPress={() => navigation.goBack()}
      />
      <Skeleton>
        <SkeletonBlock height={COVER_HEIGHT + insets.top} radius={0} />
        <View style={styles.content}>
          <SkeletonBlock
            width={EMBLEM_SIZE}
            height={EMBLEM_SIZE}
            radius={RADIUS.card}
            style={[styles.emblem, { borderColor: colors.background }]}
          />
          <SkeletonBlock width="70%" height={24} />
          <SkeletonBlock width="40%" />
          <SkeletonBlock width="55%" />
          <SkeletonBlock height={MIN_TOUCH_SIZE} radius={RADIUS.control} />
          {['60%', '85%', '50%'].map((width) => (
            <SkeletonBlock key={width} width={width} style={styles.fact} />
          ))}
          <SkeletonBlock height={150} radius={RADIUS.card} />
        </View>
      </Skeleton>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  backButton: { position: 'absolute', left: SPACING.md, zIndex: 1 },
  content: { gap: 14, paddingHorizontal: SCREEN_MARGIN },
  emblem: { marginTop: -EMBLEM_SIZE / 2, borderWidth: 3 },
  fact: { marginVertical: SPACING.sm },
});
