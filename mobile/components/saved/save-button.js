import { useState } from 'react';

import { useIsOffline } from '../../hooks/use-connection';
import { useSaveToggle } from '../../hooks/use-saved-places';
import { useTranslation } from '../../hooks/use-translation';
import { getName } from '../../utils/names';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { IconButton } from '../ui/icon-button';

/** Offline it asks before removing a place, since the user could not find that place again. */
export const SaveButton = ({ place, variant = 'plain' }) => {
  const { t, language } = useTranslation();
  const { isSaved, toggleSaved } = useSaveToggle(place);
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getName(place, language);
  const plainColor = isSaved ? 'primary' : 'textSecondary';

  const confirmRemoval = () => {
    setIsConfirming(false);
    toggleSaved();
  };

  return (
    <>
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(isSaved ? 'saved.unsave' : 'saved.save', { name })}
        variant={variant}
        color={variant === 'plain' ? plainColor : undefined}
        onPress={isSaved && isOffline ? () => setIsConfirming(true) : toggleSaved}
      />
      {isConfirming && (
        <ConfirmSheet
          isVisible
          title={t('saved.remove.title')}
          message={t('saved.remove.message', { name })}
          confirm={{ label: t('saved.remove.confirm'), variant: 'danger', onPress: confirmRemoval }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
