import { AccountGate } from '../../components/account/account-gate';
import { BlockedUserList } from '../../components/profile/blocked-user-list';
import { Screen } from '../../components/ui/screen';
import { useTranslation } from '../../hooks/use-translation';

export const BlockedUsersScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.blocks.title')}>
      <AccountGate>
        <BlockedUserList />
      </AccountGate>
    </Screen>
  );
};
