import { StyleSheet } from 'react-native';

import { PostHeading } from './post-heading';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useDeleteAnswer } from '../../hooks/use-questions';
import { useTheme } from '../../hooks/use-theme';
import { useToast } from '../../hooks/use-toast';
import { useTranslation } from '../../hooks/use-translation';
import { TranslatableText } from '../translation/translatable-text';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';

/** @param {{ question: object, answer: import('../../types/api').components['schemas']['Answer'] }} props */
export const AnswerCard = ({ question, answer }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { showToast } = useToast();
  const deletion = useDeleteAnswer(question);

  const deleteAnswer = async () => {
    await deletion.mutateAsync(answer.id);
    showToast(t('question.answer.deleted'));
  };

  return (
    <Card testID="answer" style={[styles.card, answer.isFromOwner && { borderColor: colors.primary }]}>
      <PostHeading
        targetType="answer"
        post={answer}
        badge={answer.isFromOwner && <Badge tone="success" icon="storefront" label={t('question.owner')} />}
        onDelete={deleteAnswer}
      />
      <TranslatableText sourceType="answer" source={answer} selectable />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md, paddingTop: SPACING.md },
});
