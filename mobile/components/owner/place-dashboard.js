import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListingCard } from './listing-card';
import { OwnerReviewCard } from './owner-review-card';
import { ReplySheet } from './reply-sheet';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useDashboardRefresh, useOwnerReviews } from '../../hooks/use-owner';
import { usePlaceActions } from '../../hooks/use-place-actions';
import { useTranslation } from '../../hooks/use-translation';
import { RatingSummary } from '../review/rating-summary';
import { PagedList } from '../ui/paged-list';
import { QueryView } from '../ui/query-view';
import { SkeletonPosts } from '../ui/skeleton-posts';
import { StateView } from '../ui/state-view';
import { UnderlineTabs } from '../ui/underline-tabs';

/** One owned place: its listing, its rating, and its reviews with the unanswered ones first. */
export const PlaceDashboard = ({ place, unansweredCount }) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState('unanswered');
  const [answeredReview, setAnsweredReview] = useState(null);
  const query = useOwnerReviews(place.id, tab === 'answered');
  const refetch = useDashboardRefresh(place.id);
  const { sharePlace } = usePlaceActions(place);
  const hasReviews = place.reviewCount > 0;
  const emptyState = hasReviews ? tab : 'noReviews';

  const tabs = [
    { value: 'unanswered', label: t('owner.tab.unanswered', { count: unansweredCount }) },
    { value: 'answered', label: t('owner.tab.answered') },
  ];
  const header = (
    <>
      <View style={styles.summary}>
        <ListingCard place={place} />
        {hasReviews && <RatingSummary place={place} />}
      </View>
      {hasReviews && <UnderlineTabs options={tabs} value={tab} onChange={setTab} />}
    </>
  );
  const emptyList = (
    <QueryView query={query} skeleton={<SkeletonPosts postCount={2} />}>
      {() => (
        <StateView
          icon="chatbubbles-outline"
          title={t(`owner.empty.${emptyState}.title`)}
          message={t(`owner.empty.${emptyState}.message`)}
          action={!hasReviews && { icon: 'share-outline', label: t('place.share'), onPress: sharePlace }}
        />
      )}
    </QueryView>
  );
  return (
    <>
      <PagedList
        query={{ ...query, refetch }}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyList}
        renderItem={({ item }) => (
          <OwnerReviewCard key={item.id} review={item} onReply={() => setAnsweredReview(item)} />
        )}
      />
      {answeredReview && <ReplySheet review={answeredReview} onClose={() => setAnsweredReview(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
