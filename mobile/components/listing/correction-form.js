import { useController } from 'react-hook-form';

import { CategoryField } from './category-field';
import { FormScreen } from './form-screen';
import { NameFields } from './name-fields';
import { PhonesField } from './phones-field';
import { PinField } from './pin-field';
import { CORRECTION_KIND_ICONS } from '../../constants/moderation';
import { useListingForm } from '../../hooks/use-listing-form';
import { useSubmitCorrection } from '../../hooks/use-listings';
import { useTranslation } from '../../hooks/use-translation';
import { HoursField } from '../hours/hours-field';
import { ChoiceList } from '../moderation/choice-list';
import { NoteField } from '../moderation/note-field';
import { PlaceLabel } from '../place/place-label';
import { Notice } from '../ui/notice';

/** A member's report on `place`. The kind `wrong` shows the place's details for correction. */
export const CorrectionForm = ({ place }) => {
  const { t } = useTranslation();
  const { form, getChanges } = useListingForm(place, { kind: 'wrong', note: '' });
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const mutation = useSubmitCorrection(place.id);
  const isWrong = kind.value === 'wrong';

  const options = Object.entries(CORRECTION_KIND_ICONS)
    .filter(([value]) => value !== 'closed' || place.status !== 'closed')
    .map(([value, icon]) => ({ value, icon, title: t(`moderation.correction.kind.${value}`) }));
  const submitCorrection = (values) =>
    mutation.mutate({
      kind: values.kind,
      note: values.note,
      changes: isWrong ? getChanges(values) : undefined,
    });

  return (
    <FormScreen
      title={t('moderation.correction.title')}
      form={form}
      mutation={mutation}
      submitLabel={t('moderation.correction.send')}
      onSubmit={submitCorrection}
    >
      <PlaceLabel place={place} />
      <ChoiceList options={options} value={kind.value} onChange={kind.onChange} />
      {isWrong && (
        <>
          <Notice message={t('moderation.correction.hint')} />
          <PhonesField control={control} />
          <HoursField control={control} />
          <NameFields control={control} />
          <CategoryField control={control} />
          <PinField control={control} />
        </>
      )}
      <NoteField
        control={control}
        name="note"
        label={t('moderation.report.note')}
        placeholder={t(`moderation.correction.placeholder.${kind.value}`)}
      />
    </FormScreen>
  );
};
