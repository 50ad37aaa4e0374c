import { AccountGate } from '../../components/account/account-gate';
import { NotificationList } from '../../components/profile/notification-list';
import { Screen } from '../../components/ui/screen';
import { useTranslation } from '../../hooks/use-translation';

export const NotificationsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.notifications.title')}>
      <AccountGate>
        <NotificationList />
      </AccountGate>
    </Screen>
  );
};
