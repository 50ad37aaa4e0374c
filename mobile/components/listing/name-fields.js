import { useFormState } from 'react-hook-form';

import INPUT_LIMITS from '../../constants/input-limits.json';
import { useTranslation } from '../../hooks/use-translation';
import { hasEthiopic, validateLength } from '../../utils/text';
import { FormField } from '../ui/form-field';

/** Both names of a place. A name is checked only once it is edited, so an imported one never blocks the form. */
export const NameFields = ({ control }) => {
  const { t } = useTranslation();
  const { defaultValues } = useFormState({ control });
  const isEdited = (name, text) => text !== defaultValues[name];
  return (
    <>
      <FormField
        control={control}
        name="nameAm"
        label={t('owner.field.nameAm')}
        validate={(text) =>
          isEdited('nameAm', text)
            ? (validateLength(text, INPUT_LIMITS.PlaceName, t) ??
              (hasEthiopic(text) ? undefined : t('owner.field.nameAmScript')))
            : undefined
        }
      />
      <FormField
        control={control}
        name="nameEn"
        label={t('owner.field.nameEn')}
        autoCapitalize="words"
        validate={(text) =>
          isEdited('nameEn', text)
            ? (validateLength(text, INPUT_LIMITS.PlaceName, t) ??
              (hasEthiopic(text) ? t('owner.field.nameEnScript') : undefined))
            : undefined
        }
      />
    </>
  );
};
