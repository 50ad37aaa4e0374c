import { useForm } from 'react-hook-form';

import INPUT_LIMITS from '../../constants/input-limits.json';
import { useSaveClip } from '../../hooks/use-clips';
import { useTranslation } from '../../hooks/use-translation';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { FormField } from '../ui/form-field';
import { SheetGuard } from '../ui/sheet-guard';

/** Titles a stored clip, or a picked video, which it then uploads. */
export const ClipTitleSheet = ({ clip, onClose }) => {
  const { t } = useTranslation();
  const save = useSaveClip(clip);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { titleAm: clip.titleAm ?? '', titleEn: clip.titleEn ?? '' },
  });
  const saveTitles = ({ titleAm, titleEn }) =>
    save.mutate({ titleAm: titleAm.trim(), titleEn: titleEn.trim() }, { onSuccess: onClose });

  return (
    <ConfirmSheet
      isVisible
      title={clip.id ? t('help.retitle') : t('help.add')}
      error={save.error}
      confirm={{
        label: t('help.save'),
        isLoading: save.isPending,
        requiresConnection: true,
        onPress: handleSubmit(saveTitles),
      }}
      onClose={onClose}
    >
      <FormField control={control} name="titleAm" limits={INPUT_LIMITS.ClipTitle} label={t('help.titleAm')} />
      <FormField control={control} name="titleEn" limits={INPUT_LIMITS.ClipTitle} label={t('help.titleEn')} />
      <SheetGuard hasUnsentText={formState.isDirty} />
    </ConfirmSheet>
  );
};
