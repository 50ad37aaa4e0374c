import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useByline } from '../../hooks/use-byline';
import { ContentMenu } from '../moderation/content-menu';
import { Avatar } from '../ui/avatar';
import { Text } from '../ui/text';

/** The author, age and menu of a question or an answer. `badge` precedes the age. */
export const PostHeading = ({ targetType, post, badge, onDelete }) => {
  const { authorName, age } = useByline(post);
  return (
    <View style={styles.heading}>
      <Avatar name={post.author?.displayName} size={36} />
      <View style={styles.texts}>
        <Text variant="detailStrong" numberOfLines={1} isVerbatim>
          {authorName}
        </Text>
        <View style={styles.details}>
          {badge}
          <Text variant="caption" color="textSecondary">
            {age}
          </Text>
        </View>
      </View>
      <ContentMenu
        key={post.id}
        targetType={targetType}
        targetId={post.id}
        author={post.author}
        onDelete={onDelete}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginRight: -SPACING.md },
  texts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
