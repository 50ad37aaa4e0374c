import { NotificationRow } from './notification-row';
import { useNotifications } from '../../hooks/use-notifications';
import { useTranslation } from '../../hooks/use-translation';
import { Divider } from '../ui/divider';
import { QueryList } from '../ui/query-list';

export const NotificationList = () => {
  const { t } = useTranslation();
  const query = useNotifications();
  return (
    <QueryList
      query={query}
      renderItem={({ item }) => <NotificationRow notification={item} />}
      ItemSeparatorComponent={Divider}
      empty={{
        icon: 'notifications-outline',
        title: t('profile.notifications.emptyTitle'),
        message: t('profile.notifications.emptyMessage'),
      }}
    />
  );
};
