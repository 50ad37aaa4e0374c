import { useNavigation } from '@react-navigation/native';

import { useUser } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { StateView } from '../ui/state-view';

/** Renders `children` during a session. A link or an expired session gets a sign-in prompt instead. */
export const AccountGate = ({ children }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  if (useUser()) return children;
  return (
    <StateView
      icon="lock-closed-outline"
      title={t('account.gate.title')}
      message={t('account.gate.message')}
      action={{ label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
};
