import { AuthorLine } from './author-line';
import { QueueCard } from './queue-card';
import { UndoButton } from './undo-button';
import { CORRECTION_KIND_ICONS } from '../../constants/moderation';
import { useRestorePlace } from '../../hooks/use-moderation';
import { useTranslation } from '../../hooks/use-translation';
import { PlaceLabel } from '../place/place-label';
import { Badge } from '../ui/badge';
import { Divider } from '../ui/divider';
import { Text } from '../ui/text';

/**
 * A removed place, which has no page to open, and the correction that removed it.
 * @param {{ item: import('../../types/api').components['schemas']['Correction'] }} props
 */
export const RemovalCard = ({ item: removal }) => {
  const { t } = useTranslation();
  const restoration = useRestorePlace(removal.id);
  return (
    <QueueCard>
      <PlaceLabel place={removal.place} coverSize={44} />
      <Divider />
      <AuthorLine author={removal.author} createdAt={removal.createdAt} />
      <Badge
        icon={CORRECTION_KIND_ICONS[removal.kind]}
        label={t(`moderation.correction.kind.${removal.kind}`)}
      />
      {Boolean(removal.note) && <Text isVerbatim>{removal.note}</Text>}
      <UndoButton icon="eye-outline" label={t('moderation.action.restorePlace')} mutation={restoration} />
    </QueueCard>
  );
};
