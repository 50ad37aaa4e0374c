import { useTranslation } from '../../hooks/use-translation';
import { parsePhone } from '../../utils/phone';
import { FormField } from '../ui/form-field';

/** An Ethiopian mobile or landline number, as people type it. */
export const PhoneField = ({ isOptional = false, ...props }) => {
  const { t } = useTranslation();
  return (
    <FormField
      inputMode="tel"
      placeholder={t('owner.field.phoneExample')}
      validate={(text) =>
        parsePhone(text) || (isOptional && !text.trim()) ? undefined : t('owner.field.phoneInvalid')
      }
      {...props}
    />
  );
};
