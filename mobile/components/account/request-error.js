import { useTranslation } from '../../hooks/use-translation';
import { getErrorMessage } from '../../services/api-error';
import { Notice } from '../ui/notice';

/** Shows a failed request, unless the error belongs to a field, which shows it itself. */
export const RequestError = ({ error }) => {
  const { t } = useTranslation();
  if (!error || Object.keys(error.fields ?? {}).length > 0) return null;
  return <Notice tone="error" message={getErrorMessage(error, t)} />;
};
