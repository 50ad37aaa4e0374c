import { VerdictButtons } from './verdict-buttons';
import { useDecision } from '../../hooks/use-moderation';
import { useTranslation } from '../../hooks/use-translation';

/** Approves or rejects `item` of `queue`. */
export const DecisionButtons = ({ queue, item, reasonCodes, approveLabel, rejectMessage }) => {
  const { t } = useTranslation();
  const { approval, rejection } = useDecision(queue, item);
  return (
    <VerdictButtons
      approve={{ label: approveLabel ?? t('moderation.action.approve'), mutation: approval }}
      reject={{
        label: t('moderation.action.reject'),
        title: t('moderation.reason.title'),
        message: rejectMessage,
        reasonCodes,
        mutation: rejection,
      }}
    />
  );
};
