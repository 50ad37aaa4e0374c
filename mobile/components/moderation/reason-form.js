import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ChoiceList } from './choice-list';
import { NoteField } from './note-field';
import { SheetForm } from './sheet-form';
import { useTranslation } from '../../hooks/use-translation';
import { SheetGuard } from '../ui/sheet-guard';

/** Asks a moderator for a standard reason, their own words or both, and sends them with `mutation`. */
export const ReasonForm = ({ message, reasonCodes, submitLabel, mutation, onDone, children }) => {
  const { t } = useTranslation();
  const [reasonCode, setReasonCode] = useState();
  const { control, formState, handleSubmit } = useForm({ defaultValues: { reason: '' } });

  return (
    <SheetForm
      message={message}
      error={mutation.error}
      submit={{
        variant: 'danger',
        label: submitLabel,
        isLoading: mutation.isPending,
        onPress: handleSubmit(({ reason }) => mutation.mutate({ reasonCode, reason }, { onSuccess: onDone })),
      }}
    >
      {children}
      <ChoiceList
        options={reasonCodes.map((value) => ({ value, title: t(`moderation.reasonCode.${value}`) }))}
        value={reasonCode}
        onChange={(value) => setReasonCode(value === reasonCode ? undefined : value)}
      />
      <NoteField
        control={control}
        name="reason"
        label={t('moderation.reason.note')}
        validate={(text) => (reasonCode || text.trim() ? undefined : t('moderation.reason.required'))}
      />
      <SheetGuard hasUnsentText={formState.isDirty} />
    </SheetForm>
  );
};
