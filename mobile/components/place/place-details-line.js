import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useTranslation } from '../../hooks/use-translation';
import { formatDistance, getDistanceMeters } from '../../utils/distance';
import { formatNumber } from '../../utils/format-number';
import { getLocality, joinDetails } from '../../utils/names';
import { getOpeningStatus } from '../../utils/opening-hours';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** A place's rating or category, its locality or its distance from `origin`, and whether it is open. */
export const PlaceDetailsLine = ({ place, origin }) => {
  const { t, language } = useTranslation();
  const hasReviews = place.reviewCount > 0;
  const status = getOpeningStatus(place.hours, useCurrentTime());
  const details = joinDetails(
    hasReviews ? `(${formatNumber(place.reviewCount)})` : t(`common.category.${place.category}`),
    origin ? formatDistance(getDistanceMeters(origin, place), t) : getLocality(place, language),
  );

  return (
    <View style={styles.line}>
      <View style={styles.summary}>
        {hasReviews && <Icon name="star" size={13} color="star" />}
        {hasReviews && (
          <Text variant="detailStrong" aria-label={t('common.starRating', { rating: place.avgRating })}>
            {place.avgRating.toFixed(1)}
          </Text>
        )}
        <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.details}>
          {details}
        </Text>
      </View>
      {status && (
        <Text variant="detailStrong" color={status.isOpen ? 'primaryText' : 'errorText'}>
          {t(status.isOpen ? 'place.open' : 'place.closed')}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  details: { flexShrink: 1 },
});
