import { useSaveToggle } from '../../hooks/use-saved-places';
import { useTranslation } from '../../hooks/use-translation';
import { getName } from '../../utils/names';
import { IconButton } from '../ui/icon-button';

export const SaveButton = ({ place, variant = 'plain' }) => {
  const { t, language } = useTranslation();
  const { isSaved, toggleSaved } = useSaveToggle(place);
  const plainColor = isSaved ? 'primary' : 'textSecondary';
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t(isSaved ? 'saved.unsave' : 'saved.save', { name: getName(place, language) })}
      variant={variant}
      color={variant === 'plain' ? plainColor : undefined}
      onPress={toggleSaved}
    />
  );
};
