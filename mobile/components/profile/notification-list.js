import { NotificationRow } from './notification-row';
import { useNotifications } from '../../hooks/use-notifications';
import { useTranslation } from '../../hooks/use-translation';
import { Divider } from '../ui/divider';
import { PagedList } from '../ui/paged-list';
import { QueryView } from '../ui/query-view';
import { StateView } from '../ui/state-view';

export const NotificationList = () => {
  const { t } = useTranslation();
  const query = useNotifications();
  return (
    <QueryView query={query}>
      {(notifications) =>
        notifications.length > 0 ? (
          <PagedList
            query={query}
            renderItem={({ item }) => <NotificationRow notification={item} />}
            ItemSeparatorComponent={Divider}
          />
        ) : (
          <StateView
            icon="notifications-outline"
            title={t('profile.notifications.emptyTitle')}
            message={t('profile.notifications.emptyMessage')}
          />
        )
      }
    </QueryView>
  );
};
