import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatRelativeTime } from '../../utils/format-date';
import { joinDetails } from '../../utils/names';
import { ContentMenu } from '../moderation/content-menu';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export const OwnerReply = ({ review, isOwn }) => {
  const { colors } = useTheme();
  const { t, language } = useTranslation();
  return (
    <View style={[styles.reply, { backgroundColor: colors.surfaceMuted }]}>
      <View style={styles.header}>
        <Icon name="storefront" size={15} color="primaryText" />
        <Text variant="captionStrong" color="primaryText" style={styles.title}>
          {joinDetails(t('review.ownerReply'), formatRelativeTime(review.ownerRepliedAt, language))}
        </Text>
        {!isOwn && <ContentMenu targetType="owner_reply" targetId={review.id} />}
      </View>
      <Text variant="detail" isVerbatim style={styles.text}>
        {review.ownerReply}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  reply: { paddingLeft: SPACING.md, paddingBottom: SPACING.md, borderRadius: RADIUS.control },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
  text: { marginTop: -SPACING.xs, paddingRight: SPACING.md },
});
