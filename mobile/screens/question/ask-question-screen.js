import { AccountGate } from '../../components/account/account-gate';
import { AskedPlace } from '../../components/question/asked-place';
import { Button } from '../../components/ui/button';
import { Notice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { TextField } from '../../components/ui/text-field';
import INPUT_LIMITS from '../../constants/input-limits.json';
import { usePostForm } from '../../hooks/use-post-form';
import { useCreateQuestion } from '../../hooks/use-questions';
import { useUser } from '../../hooks/use-session';
import { useToast } from '../../hooks/use-toast';
import { useTranslation } from '../../hooks/use-translation';

const LIMITS = INPUT_LIMITS.QuestionText;

/** Asks about `route.params.placeId`, or in general without it. */
export const AskQuestionScreen = ({ navigation, route }) => {
  const placeId = route.params?.placeId;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const user = useUser();
  const form = usePostForm({
    draftKey: `question:${placeId ?? 'general'}`,
    limits: LIMITS,
    mutation: useCreateQuestion(placeId),
    onPosted: (question) => {
      showToast(t('question.ask.posted'));
      navigation.replace('Question', { questionId: question.id });
    },
  });

  if (!user) {
    return (
      <Screen title={t('question.ask.title')}>
        <AccountGate />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      title={t('question.ask.title')}
      footer={
        <Button
          label={t('question.ask.submit')}
          requiresConnection
          isLoading={form.isSubmitting}
          onPress={form.submitPost}
        />
      }
    >
      {placeId ? (
        <AskedPlace placeId={placeId} />
      ) : (
        <Notice
          tone="success"
          icon="people"
          title={t('question.ask.community')}
          message={t('question.ask.communityMessage')}
        />
      )}
      <TextField
        multiline
        autoFocus
        label={t('question.ask.label')}
        placeholder={t('question.ask.placeholder')}
        value={form.text}
        error={form.error}
        counterLimit={LIMITS.maxLength}
        readOnly={form.isSubmitting}
        onChangeText={form.setText}
      />
      <Notice message={t('question.ask.note')} />
    </Screen>
  );
};
