import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { PhotoMosaic } from './photo-mosaic';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useByline } from '../../hooks/use-byline';
import { useTranslation } from '../../hooks/use-translation';
import { describePlace, getName, joinDetails } from '../../utils/names';
import { ReviewMenu } from '../review/review-menu';
import { TranslatableText } from '../translation/translatable-text';
import { Avatar } from '../ui/avatar';
import { Card } from '../ui/card';
import { Stars } from '../ui/stars';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/**
 * A review with photos in the feed.
 * @param {{ review: import('../../types/api').components['schemas']['Review'] }} props
 */
export const PhotoReviewCard = ({ review }) => {
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  const { authorName, age } = useByline(review);
  const { place } = review;
  const openPlace = () => navigation.navigate('Place', { placeId: place.id });

  return (
    <Card isFlush testID="feed-photo-card" style={styles.card}>
      <Touchable onPress={openPlace}>
        <PhotoMosaic photoKeys={review.photoKeys} />
        <View style={styles.heading}>
          <View style={styles.titleRow}>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.fill}>
              {getName(place, language)}
            </Text>
            <Stars rating={review.rating} size={15} />
          </View>
          <Text variant="detail" color="textSecondary" numberOfLines={1}>
            {describePlace(place, t, language)}
          </Text>
        </View>
      </Touchable>
      <View style={styles.body}>
        <TranslatableText
          sourceType="review"
          source={review}
          variant="detail"
          numberOfLines={4}
          suppressHighlighting
          onPress={openPlace}
        />
      </View>
      <View style={styles.footer}>
        <Avatar name={review.author?.displayName} size={24} />
        <Text variant="detail" color="textSecondary" numberOfLines={1} isVerbatim style={styles.fill}>
          {joinDetails(authorName, age)}
        </Text>
        <ReviewMenu key={review.id} review={review} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, marginVertical: 6 },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  body: { paddingHorizontal: SPACING.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  fill: { flex: 1 },
});
