import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useRequireAccount } from '../../hooks/use-session';
import { useToast } from '../../hooks/use-toast';
import { useTranslation } from '../../hooks/use-translation';
import { getErrorMessage } from '../../services/api-error';
import { Button } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';

// The only field array is that of the phone numbers.
const isTextInputError = (error) => Array.isArray(error) || Boolean(error.ref?.focus);

/**
 * A screen with one react-hook-form `form` that `mutation` sends. It shows a failed attempt above the button,
 * asks before it discards edits, and calls `onSaved` (by default it goes back) after a success.
 */
export const FormScreen = ({ title, trailing, form, mutation, submitLabel, onSubmit, onSaved, children }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { showToast } = useToast();
  const requireAccount = useRequireAccount();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState(null);
  const { isSuccess, isPending, error } = mutation;

  usePreventRemove(isDirty && !isSuccess, ({ data }) => setBlockedAction(data.action));
  const finish = onSaved ?? navigation.goBack;
  useEffect(() => {
    if (isSuccess) finish();
  }, [isSuccess, finish]);

  // An invalid text input gets the focus. Another field cannot, and may have scrolled out of view.
  const reportErrors = (errors) => {
    const fieldErrors = Object.values(errors);
    if (fieldErrors.some(isTextInputError)) return;
    Keyboard.dismiss();
    showToast(fieldErrors[0].message, 'error');
  };

  const footer = (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error, t)} />}
      <Button
        requiresConnection
        label={submitLabel}
        isLoading={isPending}
        onPress={form.handleSubmit((values) => requireAccount(() => onSubmit(values)), reportErrors)}
      />
    </>
  );
  return (
    <Screen isScrollable title={title} trailing={trailing} footer={footer}>
      {children}
      <ConfirmSheet
        isVisible={blockedAction !== null}
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        cancelLabel={t('common.discard.cancel')}
        confirm={{
          variant: 'danger',
          label: t('common.discard.confirm'),
          onPress: () => navigation.dispatch(blockedAction),
        }}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
};
