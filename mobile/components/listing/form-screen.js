import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useRequireAccount } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { getErrorMessage } from '../../services/api-error';
import { Button } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';

/**
 * A screen with one react-hook-form `form` that `mutation` sends. It shows a failed attempt above the button,
 * asks before it discards edits, and calls `onSaved` (by default it goes back) after a success.
 */
export const FormScreen = ({ title, trailing, form, mutation, submitLabel, onSubmit, onSaved, children }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState(null);
  const { isSuccess, isPending, error } = mutation;

  usePreventRemove(isDirty && !isSuccess, ({ data }) => setBlockedAction(data.action));
  const finish = onSaved ?? navigation.goBack;
  useEffect(() => {
    if (isSuccess) finish();
  }, [isSuccess, finish]);

  const errorMessage =
    Object.keys(errors).length > 0 ? t('owner.form.invalid') : error && getErrorMessage(error, t);
  const footer = (
    <>
      {Boolean(errorMessage) && <Notice tone="error" message={errorMessage} />}
      <Button
        requiresConnection
        label={submitLabel}
        isLoading={isPending}
        onPress={form.handleSubmit((values) => requireAccount(() => onSubmit(values)))}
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
