import { QueueCard } from './queue-card';
import { ReportedContent } from './reported-content';
import { UndoButton } from './undo-button';
import { useRestoreContent } from '../../hooks/use-moderation';
import { useTranslation } from '../../hooks/use-translation';

export const HiddenContentCard = ({ item: reportCase }) => {
  const { t } = useTranslation();
  const restoration = useRestoreContent({ targetType: reportCase.targetType, targetId: reportCase.targetId });
  return (
    <QueueCard place={reportCase.place}>
      <ReportedContent reportCase={reportCase} />
      <UndoButton icon="eye-outline" label={t('moderation.action.restore')} mutation={restoration} />
    </QueueCard>
  );
};
