import { Screen } from '../../components/ui/screen';
import { useTranslation } from '../../hooks/use-translation';

export const SavedScreen = () => {
  const { t } = useTranslation();
  return <Screen isTab title={t('common.tabs.Saved')} />;
};
