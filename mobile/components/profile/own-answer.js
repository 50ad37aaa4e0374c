import { OwnPostCard } from './own-post-card';
import { useTranslation } from '../../hooks/use-translation';
import { Text } from '../ui/text';

/** @param {{ answer: import('../../types/api').components['schemas']['OwnAnswer'] }} props */
export const OwnAnswer = ({ answer }) => {
  const { t } = useTranslation();
  const isQuestionVisible = answer.questionText !== undefined;
  return (
    <OwnPostCard post={answer} questionId={isQuestionVisible && answer.questionId}>
      <Text variant="detailStrong" color="textSecondary" numberOfLines={2} isVerbatim={isQuestionVisible}>
        {answer.questionText ?? t('profile.activity.hiddenQuestion')}
      </Text>
    </OwnPostCard>
  );
};
