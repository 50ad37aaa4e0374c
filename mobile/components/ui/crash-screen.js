import { Screen } from './screen';
import { StateView } from './state-view';
import { useTranslation } from '../../hooks/use-translation';

export const CrashScreen = ({ onRetry }) => {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView
        tone="error"
        icon="alert-circle-outline"
        title={t('common.error.title')}
        message={t('common.error.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
};
