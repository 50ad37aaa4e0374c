import { StyleSheet } from 'react-native';

import { RatingSummary } from '../../components/review/rating-summary';
import { ReviewCard } from '../../components/review/review-card';
import { PagedList } from '../../components/ui/paged-list';
import { QueryView } from '../../components/ui/query-view';
import { Screen } from '../../components/ui/screen';
import { StateView } from '../../components/ui/state-view';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { usePlace } from '../../hooks/use-places';
import { usePlaceReviews } from '../../hooks/use-reviews';
import { useTranslation } from '../../hooks/use-translation';
import { getName } from '../../utils/names';

// The key keeps a recycled cell from showing the scroll position or the translation of another review.
const renderReview = ({ item }) => <ReviewCard key={item.id} review={item} style={styles.review} />;

/** All reviews of a place, a page at a time. */
export const PlaceReviewsScreen = ({ route }) => {
  const { placeId } = route.params;
  const { t, language } = useTranslation();
  const place = usePlace(placeId).data;
  const reviewsQuery = usePlaceReviews(placeId);
  return (
    <Screen title={place ? getName(place, language) : t('review.listTitle')}>
      <QueryView query={reviewsQuery}>
        {() => (
          <PagedList
            query={reviewsQuery}
            contentContainerStyle={styles.list}
            ListHeaderComponent={place?.reviewCount > 0 ? <RatingSummary place={place} /> : null}
            ListEmptyComponent={
              <StateView icon="star-outline" tone="warning" title={t('review.empty.title')} />
            }
            renderItem={renderReview}
          />
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { padding: SCREEN_MARGIN },
  review: { marginTop: SPACING.md },
});
