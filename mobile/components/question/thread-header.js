import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { PostHeading } from './post-heading';
import { QuestionSubject } from './question-subject';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useDeleteQuestion } from '../../hooks/use-questions';
import { useToast } from '../../hooks/use-toast';
import { useTranslation } from '../../hooks/use-translation';
import { TranslatableText } from '../translation/translatable-text';
import { Badge } from '../ui/badge';
import { Divider } from '../ui/divider';
import { Text } from '../ui/text';

/** The question above its answers. */
export const ThreadHeader = ({ question }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { showToast } = useToast();
  const deletion = useDeleteQuestion(question);
  const { place, answerCount } = question;

  const deleteQuestion = async () => {
    await deletion.mutateAsync();
    showToast(t('question.deleted'));
    navigation.goBack();
  };

  return (
    <View style={styles.header}>
      <PostHeading targetType="question" post={question} onDelete={deleteQuestion} />
      <TranslatableText sourceType="question" source={question} variant="subheading" selectable />
      {place ? (
        <QuestionSubject place={place} onPress={() => navigation.push('Place', { placeId: place.id })} />
      ) : (
        <Badge tone="success" icon="people" label={t('question.general')} />
      )}
      {answerCount > 0 ? (
        <Text variant="bodyStrong" role="heading" style={styles.section}>
          {t('question.answerCount', { count: answerCount })}
        </Text>
      ) : (
        <Divider style={styles.section} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  section: { marginTop: SPACING.sm },
});
