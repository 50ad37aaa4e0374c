import { OwnPostCard } from './own-post-card';
import { useTranslation } from '../../hooks/use-translation';
import { getName } from '../../utils/names';
import { Text } from '../ui/text';

export const OwnQuestion = ({ question }) => {
  const { t, language } = useTranslation();
  return (
    <OwnPostCard
      post={question}
      questionId={question.status === 'visible' && question.id}
      detail={t('profile.activity.answerCount', { count: question.answerCount })}
    >
      <Text variant="detailStrong" color="primaryText">
        {question.place ? getName(question.place, language) : t('profile.activity.generalQuestion')}
      </Text>
    </OwnPostCard>
  );
};
