import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';

import { FeedSkeleton } from '../../components/feed/feed-skeleton';
import { HomeHeader } from '../../components/feed/home-header';
import { NewPostsButton } from '../../components/feed/new-posts-button';
import { PhotoReviewCard } from '../../components/feed/photo-review-card';
import { TextReviewRow } from '../../components/feed/text-review-row';
import { QuestionRow } from '../../components/question/question-row';
import { PagedList } from '../../components/ui/paged-list';
import { QueryView } from '../../components/ui/query-view';
import { Screen } from '../../components/ui/screen';
import { StateView } from '../../components/ui/state-view';
import { useFeed, useNewPosts } from '../../hooks/use-feed';
import { useToast } from '../../hooks/use-toast';
import { useTranslation } from '../../hooks/use-translation';
import { getPost } from '../../utils/feed-item';
import { memoByValue } from '../../utils/memo-by-value';

const ITEM_COMPONENTS = {
  question: memoByValue(QuestionRow),
  photoReview: memoByValue(PhotoReviewCard),
  textReview: memoByValue(TextReviewRow),
};

const getItemId = (item) => getPost(item).id;

const getItemType = ({ review }) => {
  if (!review) return 'question';
  return review.photoKeys.length > 0 ? 'photoReview' : 'textReview';
};

const renderItem = ({ item }) => {
  const ItemComponent = ITEM_COMPONENTS[getItemType(item)];
  return <ItemComponent {...item} />;
};

export const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { showError } = useToast();
  const feed = useFeed();
  const { newPostCount, loadNewPosts } = useNewPosts(feed);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const showNewPosts = async () => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    const { error } = await loadNewPosts();
    if (error) showError(error);
  };

  const renderEmptyFeed = () => (
    <StateView
      icon="chatbubbles-outline"
      title={t('feed.empty.title')}
      message={t('feed.empty.message')}
      action={{ label: t('feed.empty.action'), icon: 'search', onPress: () => navigation.navigate('Search') }}
    />
  );

  return (
    <Screen isTab>
      <PagedList
        ref={listRef}
        testID="feed"
        query={feed}
        data={feed.data?.items}
        keyExtractor={getItemId}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={HomeHeader}
        ListEmptyComponent={
          <QueryView query={feed} skeleton={<FeedSkeleton />}>
            {renderEmptyFeed}
          </QueryView>
        }
      />
      <NewPostsButton count={newPostCount} isLoading={feed.isRefetching} onPress={showNewPosts} />
    </Screen>
  );
};
