import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import INPUT_LIMITS from '../../constants/input-limits.json';
import { CONTROL_HEIGHT, SPACING } from '../../constants/theme';
import { usePostForm } from '../../hooks/use-post-form';
import { useCreateAnswer } from '../../hooks/use-questions';
import { useRequireAccount, useUser } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { Button } from '../ui/button';
import { TextField } from '../ui/text-field';

const LIMITS = INPUT_LIMITS.AnswerText;

/** The footer of a thread: a button that opens into the answer form. A stored draft opens it at once. */
export const AnswerComposer = ({ question, onPosted }) => {
  const { t } = useTranslation();
  const isSignedIn = Boolean(useUser()?.hasAcceptedRules);
  const requireAccount = useRequireAccount();
  const [isOpened, setIsOpened] = useState(false);
  const form = usePostForm({
    draftKey: `answer:${question.id}`,
    limits: LIMITS,
    mutation: useCreateAnswer(question),
    onPosted: () => {
      Keyboard.dismiss();
      setIsOpened(false);
      onPosted();
    },
  });

  if (!isSignedIn || (!isOpened && form.text === '')) {
    return (
      <Button
        icon="create-outline"
        label={isSignedIn ? t('question.answer.write') : t('question.answer.signIn')}
        requiresConnection
        onPress={() => requireAccount(() => setIsOpened(true))}
      />
    );
  }
  return (
    <View style={styles.form}>
      <TextField
        multiline
        autoFocus={isOpened}
        label={t('question.answer.label')}
        value={form.text}
        error={form.error}
        counterLimit={LIMITS.maxLength}
        readOnly={form.isSubmitting}
        inputStyle={styles.input}
        onFocus={() => setIsOpened(true)}
        onChangeText={form.setText}
      />
      <Button
        label={t('question.answer.submit')}
        requiresConnection
        isLoading={form.isSubmitting}
        onPress={form.submitPost}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
  input: { minHeight: CONTROL_HEIGHT, maxHeight: 112 },
});
