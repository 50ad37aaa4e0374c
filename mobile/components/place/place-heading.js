import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlaceCover } from './place-cover';
import { CATEGORIES } from '../../constants/categories';
import { RADIUS, SCREEN_MARGIN, SHADOW, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatNumber } from '../../utils/format-number';
import { getName, getSecondaryName, joinDetails } from '../../utils/names';
import { Badge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { Stars } from '../ui/stars';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export const COVER_HEIGHT = 168;
export const EMBLEM_SIZE = 68;

/** The cover, both names, the rating and the category. */
export const PlaceHeading = ({ place }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { colors, isDark } = useTheme();
  const { t, language } = useTranslation();
  const { icon, color, lightColor } = CATEGORIES[place.category];
  const hasReviews = place.reviewCount > 0;
  const categoryName = t(`common.category.${place.category}`);
  const cover = (
    <PlaceCover
      place={place}
      iconSize={0}
      tileSize={60}
      photoSize="full"
      style={{ height: COVER_HEIGHT + insets.top }}
    />
  );
  const openPhotos = () =>
    navigation.navigate('PhotoViewer', {
      photoKeys: [...new Set([place.coverKey, ...place.photoKeys])],
      initialIndex: 0,
    });

  return (
    <View>
      {place.coverKey ? (
        <Touchable aria-label={t('place.viewPhotos')} onPress={openPhotos}>
          {cover}
        </Touchable>
      ) : (
        cover
      )}
      <View style={styles.texts}>
        <View style={styles.emblemRow}>
          <View style={[styles.emblem, { backgroundColor: colors.surface }]}>
            <Icon name={icon} size={32} color={isDark ? lightColor : color} />
          </View>
          {place.isClaimed && (
            <View>
              <Badge tone="success" icon="shield-checkmark" label={t('place.claimed')} />
            </View>
          )}
        </View>
        <Text variant="title" role="heading">
          {getName(place, language)}
        </Text>
        <Text color="textSecondary" isVerbatim>
          {getSecondaryName(place, language)}
        </Text>
        <View style={styles.rating}>
          {hasReviews && <Text variant="detailStrong">{place.avgRating.toFixed(1)}</Text>}
          {hasReviews && <Stars rating={place.avgRating} size={15} />}
          <Text variant="detail" color="textSecondary">
            {hasReviews
              ? joinDetails(`(${formatNumber(place.reviewCount)})`, categoryName)
              : joinDetails(categoryName, t('place.noReviews'))}
          </Text>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  texts: { gap: 2, paddingHorizontal: SCREEN_MARGIN },
  emblemRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginTop: -EMBLEM_SIZE / 2,
    marginBottom: SPACING.sm,
  },
  emblem: {
    ...SHADOW,
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    borderRadius: RADIUS.card + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: SPACING.xs },
});
