import { useAppStore } from './use-runtime';
import { useTranslation } from './use-translation';
import { getErrorMessage } from '../services/api-error';

export const useToast = () => {
  const { t } = useTranslation();
  const showToast = useAppStore('toast', (store) => store.showToast);
  return { showToast, showError: (error) => showToast(getErrorMessage(error, t), 'error') };
};
