import { useState } from 'react';

import { useDraftCount } from '../../hooks/use-draft';
import { useOutboxItems } from '../../hooks/use-outbox';
import { useUnsentSaveCount } from '../../hooks/use-saved-places';
import { useSignOut } from '../../hooks/use-sign-out';
import { useTranslation } from '../../hooks/use-translation';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { ListRow } from '../ui/list-row';
import { Notice } from '../ui/notice';

export const SignOutRow = () => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCounts = {
    reviews: useOutboxItems().length,
    drafts: useDraftCount(),
    saves: useUnsentSaveCount(),
  };
  const signOut = useSignOut();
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
        {Object.entries(unsentCounts)
          .filter(([, count]) => count > 0)
          .map(([kind, count]) => (
            <Notice key={kind} tone="warning" message={t(`profile.signOut.unsent.${kind}`, { count })} />
          ))}
      </ConfirmSheet>
    </>
  );
};
