import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { OwnAnswer } from './own-answer';
import { OwnQuestion } from './own-question';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useOwnPosts } from '../../hooks/use-profile';
import { useTranslation } from '../../hooks/use-translation';
import { ReviewCard } from '../review/review-card';
import { QueryList } from '../ui/query-list';
import { SkeletonPosts } from '../ui/skeleton-posts';

/** `emptyRoute` is the arguments of `navigate` for the empty state's button. */
const POST_TYPES = {
  reviews: {
    icon: 'star-outline',
    emptyRoute: ['Tabs', { screen: 'Search' }, { pop: true }],
    renderPost: (post) => <ReviewCard review={post} />,
  },
  questions: {
    icon: 'help-circle-outline',
    emptyRoute: ['AskQuestion', {}],
    renderPost: (post) => <OwnQuestion question={post} />,
  },
  answers: {
    icon: 'chatbubbles-outline',
    emptyRoute: ['Tabs', { screen: 'Home' }, { pop: true }],
    renderPost: (post) => <OwnAnswer answer={post} />,
  },
};

export const OwnPostList = ({ postType }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const query = useOwnPosts(postType);
  const { icon, emptyRoute, renderPost } = POST_TYPES[postType];

  return (
    <QueryList
      skeleton={<SkeletonPosts />}
      query={query}
      renderItem={({ item }) => (
        <View key={item.id} style={styles.item}>
          {renderPost(item)}
        </View>
      )}
      empty={{
        icon,
        title: t(`profile.activity.${postType}.emptyTitle`),
        message: t(`profile.activity.${postType}.emptyMessage`),
        action: {
          label: t(`profile.activity.${postType}.emptyAction`),
          onPress: () => navigation.navigate(...emptyRoute),
        },
      }}
    />
  );
};

const styles = StyleSheet.create({
  item: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
});
