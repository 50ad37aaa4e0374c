import { useDiscardOutboxItem } from '../../hooks/use-outbox';
import { useTranslation } from '../../hooks/use-translation';
import { ConfirmSheet } from '../ui/confirm-sheet';

/** Asks before it deletes an unsent review. */
export const DiscardSheet = ({ itemId, isVisible, onClose, onDiscarded }) => {
  const { t } = useTranslation();
  const discardItem = useDiscardOutboxItem();
  const discard = () => {
    onClose();
    discardItem(itemId);
    onDiscarded?.();
  };
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('review.discard.title')}
      message={t('review.discard.message')}
      confirm={{ variant: 'danger', label: t('review.discard.confirm'), onPress: discard }}
      onClose={onClose}
    />
  );
};
