import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useByline } from '../../hooks/use-byline';
import { useTranslation } from '../../hooks/use-translation';
import { getName } from '../../utils/names';
import { Avatar } from '../ui/avatar';
import { Stars } from '../ui/stars';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/**
 * A review without photos in the feed, as one compact row.
 * @param {{ review: import('../../types/api').components['schemas']['Review'] }} props
 */
export const TextReviewRow = ({ review }) => {
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  const { authorName, age } = useByline(review);
  return (
    <Touchable
      testID="feed-text-row"
      style={styles.row}
      onPress={() => navigation.navigate('Place', { placeId: review.placeId })}
    >
      <Avatar name={review.author?.displayName} size={36} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="detailStrong" numberOfLines={1} style={styles.name}>
            {getName(review.place, language)}
          </Text>
          <Stars rating={review.rating} size={12} />
          <Text variant="caption" color="textSecondary" style={styles.age}>
            {age}
          </Text>
        </View>
        <Text variant="detail" color="textSecondary" numberOfLines={1} isVerbatim>
          {t('feed.excerpt', { name: authorName, text: review.text })}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  age: { flexShrink: 0, marginLeft: 'auto' },
});
