import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ChoiceList } from './choice-list';
import { NoteField } from './note-field';
import { SheetForm } from './sheet-form';
import { REPORT_REASONS } from '../../constants/moderation';
import { useReport } from '../../hooks/use-moderation';
import { useTranslation } from '../../hooks/use-translation';
import { ListRow } from '../ui/list-row';
import { RowCard } from '../ui/row-card';
import { SheetGuard } from '../ui/sheet-guard';
import { Text } from '../ui/text';

/** Reports one item of content, from inside a Sheet. */
export const ReportForm = ({ target, onDone }) => {
  const { t } = useTranslation();
  const report = useReport(target);
  const [reason, setReason] = useState();
  const { control, formState, handleSubmit } = useForm({ defaultValues: { note: '' } });
  const options = REPORT_REASONS.filter(
    (value) => value !== 'not_visited' || target.targetType === 'review',
  ).map((value) => ({ value, title: t(`moderation.report.reason.${value}`) }));

  return (
    <SheetForm
      message={t('moderation.report.message')}
      error={report.error}
      submit={{
        label: t('moderation.report.send'),
        isDisabled: !reason,
        isLoading: report.isPending,
        onPress: handleSubmit(({ note }) => report.mutate({ reason, note }, { onSuccess: onDone })),
      }}
    >
      {reason ? (
        // Only the chosen reason stays, so that the note and the button fit on a small phone.
        <RowCard>
          <ListRow
            icon="flag-outline"
            title={t(`moderation.report.reason.${reason}`)}
            trailing={
              <Text variant="detailStrong" color="primaryText">
                {t('moderation.report.changeReason')}
              </Text>
            }
            onPress={() => setReason(undefined)}
          />
        </RowCard>
      ) : (
        <ChoiceList options={options} onChange={setReason} />
      )}
      {reason && <NoteField control={control} name="note" label={t('moderation.report.note')} />}
      <SheetGuard hasUnsentText={formState.isDirty} />
    </SheetForm>
  );
};
