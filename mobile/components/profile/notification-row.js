import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { NOTIFICATION_KINDS } from '../../constants/notification-kinds';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatRelativeTime } from '../../utils/format-date';
import { getName, joinDetails } from '../../utils/names';
import { Badge } from '../ui/badge';
import { Text } from '../ui/text';
import { ToneIcon } from '../ui/tone-icon';
import { Touchable } from '../ui/touchable';

/** @param {{ notification: import('../../types/api').components['schemas']['Notification'] }} props */
export const NotificationRow = ({ notification }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t, language } = useTranslation();
  const { kind, place, questionText, isRead, createdAt } = notification;
  const { icon, tone, getRoute } = NOTIFICATION_KINDS[kind];
  return (
    <Touchable
      style={[styles.row, !isRead && { backgroundColor: colors.surface }]}
      onPress={() => navigation.navigate(...getRoute(notification))}
    >
      <ToneIcon icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant={isRead ? 'body' : 'bodyStrong'}>{t(`profile.notifications.kinds.${kind}`)}</Text>
        {Boolean(questionText) && (
          <Text variant="detail" numberOfLines={2} isVerbatim>
            {questionText}
          </Text>
        )}
        <View style={styles.details}>
          {!isRead && <Badge tone="warning" label={t('profile.notifications.unread')} />}
          <Text variant="detail" color="textSecondary">
            {joinDetails(place && getName(place, language), formatRelativeTime(createdAt, language))}
          </Text>
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
