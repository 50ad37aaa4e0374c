import { useState } from 'react';

import { useUnsentCount } from '../../hooks/use-outbox';
import { useRevokeAndSignOut } from '../../hooks/use-profile';
import { useUnsentSaveCount } from '../../hooks/use-saved-places';
import { useTranslation } from '../../hooks/use-translation';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { ListRow } from '../ui/list-row';
import { Notice } from '../ui/notice';

export const SignOutRow = () => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = useUnsentCount();
  const unsentSaveCount = useUnsentSaveCount();
  const signOut = useRevokeAndSignOut();
  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('profile.signOut.action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirm={{ variant: 'danger', label: t('profile.signOut.action'), onPress: signOut }}
        onClose={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Notice tone="warning" message={t('profile.signOut.unsent', { count: unsentCount })} />
        )}
        {unsentSaveCount > 0 && (
          <Notice tone="warning" message={t('profile.signOut.unsentSaves', { count: unsentSaveCount })} />
        )}
      </ConfirmSheet>
    </>
  );
};
