import INPUT_LIMITS from '../../constants/input-limits.json';
import { useTranslation } from '../../hooks/use-translation';
import { FormField } from '../ui/form-field';

/** The `displayName` field of a react-hook-form `control`. */
export const DisplayNameField = (props) => {
  const { t } = useTranslation();
  return (
    <FormField
      name="displayName"
      label={t('account.name.label')}
      hint={t('account.name.hint')}
      limits={INPUT_LIMITS.DisplayName}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
};
