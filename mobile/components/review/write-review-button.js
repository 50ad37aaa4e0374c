import { useNavigation } from '@react-navigation/native';

import { useOutboxItems } from '../../hooks/use-outbox';
import { useRequireAccount } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { Button } from '../ui/button';

/** Opens the composer, for a new review or for the user's posted or unsent one. */
export const WriteReviewButton = ({ place }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  const [unsentItem] = useOutboxItems(place.id);

  const newLabel = unsentItem ? t('review.continue') : t('review.write');
  return (
    <Button
      icon="create-outline"
      label={place.viewer?.review ? t('review.edit') : newLabel}
      requiresConnection
      onPress={() => requireAccount(() => navigation.navigate('ReviewComposer', { placeId: place.id }))}
    />
  );
};
