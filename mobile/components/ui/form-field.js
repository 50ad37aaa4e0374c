import { useController } from 'react-hook-form';

import { TextField } from './text-field';
import { useTranslation } from '../../hooks/use-translation';
import { validateLength } from '../../utils/text';

/**
 * A TextField bound to react-hook-form. `limits` is an entry of constants/input-limits.json, and
 * `validate` returns a message for a value that breaks another rule.
 */
export const FormField = ({ control, name, limits = {}, validate, ...props }) => {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name,
    rules: { validate: (text) => validateLength(text, limits, t) ?? validate?.(text) },
  });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      counterLimit={props.multiline ? limits.maxLength : undefined}
      {...props}
    />
  );
};
