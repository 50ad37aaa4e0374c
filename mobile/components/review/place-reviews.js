import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { RatingSummary } from './rating-summary';
import { ReviewCard } from './review-card';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { memoByValue } from '../../utils/memo-by-value';
import { canReviewPlace } from '../../utils/review-content';
import { Button } from '../ui/button';
import { StateView } from '../ui/state-view';
import { Text } from '../ui/text';

const MemoizedReviewCard = memoByValue(ReviewCard);

/**
 * The Reviews tab of a place: the rating, the user's own review, and the newest of the others.
 * @param {{ place: import('../../types/api').components['schemas']['PlaceDetail'] }} props
 */
export const PlaceReviews = ({ place }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const ownReview = place.viewer?.review;
  const otherReviews = place.reviews.items.filter(({ id }) => id !== ownReview?.id);

  if (place.reviewCount === 0 && !ownReview) {
    return (
      <StateView
        icon="star-outline"
        tone="warning"
        title={t('review.empty.title')}
        message={canReviewPlace(place) && t('review.empty.message')}
      />
    );
  }
  return (
    <View style={styles.tab}>
      {place.reviewCount > 0 && <RatingSummary place={place} />}
      {ownReview && (
        <>
          <Text variant="subheading" role="heading">
            {t('review.own')}
          </Text>
          <MemoizedReviewCard review={{ ...ownReview, place: undefined }} />
        </>
      )}
      {ownReview && otherReviews.length > 0 && (
        <Text variant="subheading" role="heading">
          {t('review.others')}
        </Text>
      )}
      {otherReviews.map((review) => (
        <MemoizedReviewCard key={review.id} review={review} isViewerOwner={place.viewer?.isOwner} />
      ))}
      {Boolean(place.reviews.nextCursor) && (
        <Button
          variant="outline"
          label={t('review.seeAll', { count: place.reviewCount })}
          onPress={() => navigation.push('PlaceReviews', { placeId: place.id })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tab: { gap: SPACING.md, padding: SCREEN_MARGIN },
});
