import { StyleSheet } from 'react-native';

import { RatingSummary } from '../../components/review/rating-summary';
import { ReviewCard } from '../../components/review/review-card';
import { WriteReviewButton } from '../../components/review/write-review-button';
import { QueryList } from '../../components/ui/query-list';
import { Screen } from '../../components/ui/screen';
import { SkeletonPosts } from '../../components/ui/skeleton-posts';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { usePlace } from '../../hooks/use-places';
import { usePlaceReviews } from '../../hooks/use-reviews';
import { useTranslation } from '../../hooks/use-translation';
import { getName } from '../../utils/names';
import { canReviewPlace } from '../../utils/review-content';

/** All reviews of a place, a page at a time. */
export const PlaceReviewsScreen = ({ route }) => {
  const { placeId } = route.params;
  const { t, language } = useTranslation();
  const place = usePlace(placeId).data;
  const reviewsQuery = usePlaceReviews(placeId);
  const canReview = Boolean(place) && canReviewPlace(place);

  // The key keeps a recycled cell from showing the scroll position or the translation of another review.
  const renderReview = ({ item }) => (
    <ReviewCard key={item.id} review={item} isViewerOwner={place?.viewer?.isOwner} style={styles.review} />
  );
  return (
    <Screen
      title={place ? getName(place, language) : t('review.listTitle')}
      footer={canReview && <WriteReviewButton place={place} />}
    >
      <QueryList
        skeleton={<SkeletonPosts />}
        query={reviewsQuery}
        contentContainerStyle={styles.list}
        ListHeaderComponent={place?.reviewCount > 0 ? <RatingSummary place={place} /> : null}
        renderItem={renderReview}
        empty={{
          icon: 'star-outline',
          tone: 'warning',
          title: t('review.empty.title'),
          message: canReview && t('review.empty.message'),
        }}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { padding: SCREEN_MARGIN },
  review: { marginTop: SPACING.md },
});
