import { useUnblockUser } from '../../hooks/use-blocks';
import { useToast } from '../../hooks/use-toast';
import { useTranslation } from '../../hooks/use-translation';
import { Avatar } from '../ui/avatar';
import { Button } from '../ui/button';
import { ListRow } from '../ui/list-row';

export const BlockedUserRow = ({ user }) => {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const unblockUser = useUnblockUser();
  const unblock = () =>
    unblockUser.mutate(user.id, {
      onSuccess: () => showToast(t('profile.blocks.unblocked')),
      onError: showError,
    });
  return (
    <ListRow
      leading={<Avatar name={user.displayName} />}
      title={user.displayName}
      isVerbatim
      trailing={
        <Button
          variant="tint"
          size="small"
          label={t('profile.blocks.unblock')}
          isLoading={unblockUser.isPending}
          requiresConnection
          onPress={unblock}
        />
      }
    />
  );
};
