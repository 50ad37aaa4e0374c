import { QueueCard } from './queue-card';
import { ReportedContent } from './reported-content';
import { VerdictButtons } from './verdict-buttons';
import { REASON_CODES } from '../../constants/moderation';
import { useHideContent, useRestoreContent } from '../../hooks/use-moderation';
import { useTranslation } from '../../hooks/use-translation';
import { Badge } from '../ui/badge';

export const ReportCard = ({ item: reportCase }) => {
  const { t } = useTranslation();
  const { targetType, targetId, isHidden } = reportCase;
  const restoration = useRestoreContent({ targetType, targetId });
  const hiding = useHideContent({ targetType, targetId });

  return (
    <QueueCard place={reportCase.place}>
      <ReportedContent reportCase={reportCase} />
      {isHidden && <Badge tone="warning" icon="eye-off-outline" label={t('moderation.hiddenUntilChecked')} />}
      <VerdictButtons
        approve={{
          label: t(isHidden ? 'moderation.action.restore' : 'moderation.action.keep'),
          mutation: restoration,
        }}
        reject={{
          label: t(isHidden ? 'moderation.action.keepHidden' : 'moderation.action.hide'),
          title: t('moderation.hide.title'),
          message: t('moderation.hide.message'),
          reasonCodes: REASON_CODES.content,
          mutation: hiding,
        }}
      />
    </QueueCard>
  );
};
