import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { OwnerReply } from './owner-reply';
import { ReviewMenu } from './review-menu';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatRelativeTime } from '../../utils/format-date';
import { getAuthorName, getName, joinDetails } from '../../utils/names';
import { PhotoStrip } from '../photo/photo-strip';
import { PlaceCover } from '../place/place-cover';
import { TranslatableText } from '../translation/translatable-text';
import { Avatar } from '../ui/avatar';
import { Card } from '../ui/card';
import { Notice } from '../ui/notice';
import { Stars } from '../ui/stars';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/**
 * A whole review. Its heading is its author, or its place if it carries one, as in a user's own list.
 * `children` go at its end.
 * @param {{ review: import('../../types/api').components['schemas']['Review'] }} props
 */
export const ReviewCard = ({ review, isViewerOwner, style, children }) => {
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  const { author, place, status } = review;
  const Heading = place ? Touchable : View;
  const openPlace = () => navigation.push('Place', { placeId: place.id });

  return (
    <Card testID="review-card" style={style}>
      <View style={styles.header}>
        <Heading style={styles.heading} onPress={place && openPlace}>
          {place ? (
            <PlaceCover place={place} iconSize={18} style={styles.cover} />
          ) : (
            <Avatar name={author?.displayName} />
          )}
          <View style={styles.titles}>
            <Text variant="bodyStrong" numberOfLines={2} isVerbatim={!place && Boolean(author)}>
              {place ? getName(place, language) : getAuthorName(author, t)}
            </Text>
            <View style={styles.details}>
              <Stars rating={review.rating} />
              <Text variant="caption" color="textSecondary">
                {joinDetails(
                  formatRelativeTime(review.createdAt, language),
                  review.editedAt && t('review.edited'),
                )}
              </Text>
            </View>
          </View>
        </Heading>
        <ReviewMenu review={review} style={styles.menu} />
      </View>
      {status !== 'visible' && (
        <Notice
          tone="warning"
          icon={status === 'hidden' ? 'eye-off-outline' : 'time-outline'}
          title={t(`review.status.${status}`)}
          message={review.statusReason && t(`review.statusReason.${review.statusReason}`)}
        >
          {Boolean(review.moderatorReason) && (
            <Text variant="detailStrong" isVerbatim>
              {review.moderatorReason}
            </Text>
          )}
        </Notice>
      )}
      <TranslatableText sourceType="review" source={review} />
      <PhotoStrip photoKeys={review.photoKeys} isPrivate={status !== 'visible'} />
      {Boolean(review.ownerReply) && <OwnerReply review={review} isOwn={isViewerOwner} />}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  cover: { width: 40, height: 40, borderRadius: RADIUS.small },
  titles: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  menu: { marginRight: -SPACING.md },
});
