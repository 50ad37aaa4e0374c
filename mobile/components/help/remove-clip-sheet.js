import { useRemoveClip } from '../../hooks/use-clips';
import { useTranslation } from '../../hooks/use-translation';
import { ConfirmSheet } from '../ui/confirm-sheet';

export const RemoveClipSheet = ({ clip, onClose }) => {
  const { t } = useTranslation();
  const remove = useRemoveClip(clip);
  return (
    <ConfirmSheet
      isVisible
      title={t('help.remove.title')}
      message={t('help.remove.message')}
      error={remove.error}
      confirm={{
        variant: 'danger',
        label: t('help.remove.action'),
        isLoading: remove.isPending,
        requiresConnection: true,
        onPress: () => remove.mutate(undefined, { onSuccess: onClose }),
      }}
      onClose={onClose}
    />
  );
};
