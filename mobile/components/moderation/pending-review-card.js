import { AuthorLine } from './author-line';
import { DecisionButtons } from './decision-buttons';
import { QueueCard } from './queue-card';
import { Quote } from './quote';
import { REASON_CODES } from '../../constants/moderation';
import { useTranslation } from '../../hooks/use-translation';
import { PhotoStrip } from '../photo/photo-strip';
import { Badge } from '../ui/badge';
import { Stars } from '../ui/stars';
import { Text } from '../ui/text';

/** @param {{ item: import('../../types/api').components['schemas']['Review'] }} props */
export const PendingReviewCard = ({ item: review }) => {
  const { t } = useTranslation();
  return (
    <QueueCard place={review.place}>
      <AuthorLine author={review.author} createdAt={review.createdAt} />
      <Quote>
        <Stars rating={review.rating} />
        <Text isVerbatim>{review.text}</Text>
      </Quote>
      <PhotoStrip isPrivate photoKeys={review.photoKeys} />
      <Badge
        tone="warning"
        icon="alert-circle-outline"
        label={t(`moderation.pendingReason.${review.statusReason}`)}
      />
      <DecisionButtons
        queue="reviews"
        item={review}
        reasonCodes={REASON_CODES.content}
        approveLabel={t('moderation.action.publish')}
        rejectMessage={t('moderation.hide.message')}
      />
    </QueueCard>
  );
};
