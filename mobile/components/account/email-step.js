import { useForm } from 'react-hook-form';

import { RequestError } from './request-error';
import { StepHeading } from './step-heading';
import INPUT_LIMITS from '../../constants/input-limits.json';
import { useRequestCode } from '../../hooks/use-sign-in';
import { useTranslation } from '../../hooks/use-translation';
import { Button } from '../ui/button';
import { FormField } from '../ui/form-field';
import { Screen } from '../ui/screen';

// It catches slips before a request. The server parses the address.
const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

/** `onContinue` receives the address, and the time of sending if this step sent a code. */
export const EmailStep = ({ initialEmail, onContinue }) => {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: initialEmail } });

  const sendCode = handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: () => onContinue({ email: email.trim(), sentAt: Date.now() }),
      onError: ({ fields }) => fields?.email && setError('email', { message: fields.email }),
    }),
  );
  // The system can end the app while the user reads the email.
  const skipSending = handleSubmit(({ email }) => onContinue({ email: email.trim() }));

  return (
    <Screen
      title={t('account.signIn')}
      isScrollable
      footer={
        <Button
          label={t('account.email.send')}
          isLoading={requestCode.isPending}
          requiresConnection
          onPress={sendCode}
        />
      }
    >
      <StepHeading icon="person" title={t('account.email.title')} message={t('account.email.message')} />
      <FormField
        control={control}
        name="email"
        label={t('account.email.label')}
        hint={t('account.email.hint')}
        limits={{ maxLength: INPUT_LIMITS.Email.maxLength }}
        validate={(text) => (EMAIL_PATTERN.test(text) ? undefined : t('account.email.invalid'))}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      <RequestError error={requestCode.error} />
      <Button variant="text" size="small" label={t('account.email.haveCode')} onPress={skipSending} />
    </Screen>
  );
};
