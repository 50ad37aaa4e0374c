import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { NOTIFICATION_KINDS } from '../../constants/notification-kinds';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatRelativeTime } from '../../utils/format-date';
import { getName, joinDetails } from '../../utils/names';
import { ToneIcon } from '../ui/tone-icon';
import { Badge } from '../ui/badge';
import { ListRow } from '../ui/list-row';

/** @param {{ notification: import('../../types/api').components['schemas']['Notification'] }} props */
export const NotificationRow = ({ notification }) => {
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  const { kind, place, isRead, createdAt } = notification;
  const { icon, tone, getRoute } = NOTIFICATION_KINDS[kind];
  return (
    <ListRow
      leading={<ToneIcon icon={icon} tone={tone} />}
      title={t(`profile.notifications.kinds.${kind}`)}
      subtitle={joinDetails(place && getName(place, language), formatRelativeTime(createdAt, language))}
      trailing={
        isRead ? undefined : (
          <Badge tone="warning" label={t('profile.notifications.unread')} style={styles.badge} />
        )
      }
      style={styles.row}
      onPress={() => navigation.navigate(...getRoute(notification))}
    />
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  badge: { alignSelf: 'center' },
});
