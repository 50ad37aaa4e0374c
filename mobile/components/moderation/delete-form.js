import { useMutation } from '@tanstack/react-query';

import { SheetForm } from './sheet-form';
import { useTranslation } from '../../hooks/use-translation';

export const DeleteForm = ({ onDelete, onDone }) => {
  const { t } = useTranslation();
  const deletion = useMutation({ mutationFn: async () => onDelete(), onSuccess: onDone });
  return (
    <SheetForm
      message={t('moderation.delete.message')}
      error={deletion.error}
      onCancel={onDone}
      submit={{
        variant: 'danger',
        label: t('moderation.menu.delete'),
        isLoading: deletion.isPending,
        onPress: () => deletion.mutate(),
      }}
    />
  );
};
