import { AccountGate } from '../../components/account/account-gate';
import { ClaimList } from '../../components/profile/claim-list';
import { Screen } from '../../components/ui/screen';
import { useTranslation } from '../../hooks/use-translation';

export const MyClaimsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.claims.title')}>
      <AccountGate>
        <ClaimList />
      </AccountGate>
    </Screen>
  );
};
