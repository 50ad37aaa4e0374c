import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

const STAR_VALUES = [5, 4, 3, 2, 1];

/**
 * A place's average rating beside the histogram of its ratings. The place has at least one review.
 * @param {{ place: import('../../types/api').components['schemas']['PlaceDetail'] }} props
 */
export const RatingSummary = ({ place: { avgRating, reviewCount, ratingCounts } }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <Card testID="rating-summary" style={styles.card}>
      <View accessible style={styles.average}>
        <Text variant="display" style={styles.number}>
          {avgRating.toFixed(1)}
        </Text>
        <Text variant="detail" color="textSecondary" align="center">
          {t('review.count', { count: reviewCount })}
        </Text>
      </View>
      <View style={styles.histogram}>
        {STAR_VALUES.map((rating) => {
          const count = ratingCounts[rating - 1];
          const label = `${t('common.starRating', { rating })}: ${t('review.count', { count })}`;
          const bar = { width: `${(100 * count) / reviewCount}%`, backgroundColor: colors.star };
          return (
            <View key={rating} accessible role="img" aria-label={label} style={styles.row}>
              <Text variant="caption" color="textSecondary" style={styles.rating}>
                {rating}
              </Text>
              <View style={[styles.track, { backgroundColor: colors.border }]}>
                <View style={[styles.bar, bar]} />
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  average: { alignItems: 'center', maxWidth: '45%' },
  number: { fontSize: 40, lineHeight: 48 },
  histogram: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rating: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: RADIUS.pill },
});
