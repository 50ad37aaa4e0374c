import { AccountGate } from '../../components/account/account-gate';
import { DeleteAccountForm } from '../../components/account/delete-account-form';
import { Screen } from '../../components/ui/screen';
import { useTranslation } from '../../hooks/use-translation';

export const DeleteAccountScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.delete.title')} isScrollable>
      <AccountGate>
        <DeleteAccountForm />
      </AccountGate>
    </Screen>
  );
};
