import { useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import INPUT_LIMITS from '../../constants/input-limits.json';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/use-connection';
import { usePostForm } from '../../hooks/use-post-form';
import { useCreateAnswer } from '../../hooks/use-questions';
import { useRequireAccount, useUser } from '../../hooks/use-session';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Input } from '../ui/input';
import { Text } from '../ui/text';

const LIMITS = INPUT_LIMITS.AnswerText;

/** The footer of a thread: a button that opens into the answer form. A stored draft opens it at once. */
export const AnswerComposer = ({ question, onPosted }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isOffline = useIsOffline();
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
  // One row, so that the question stays in view above the keyboard of a small phone.
  const problem = isOffline ? t('common.offline.title') : form.error;
  return (
    <>
      {Boolean(problem) && (
        <Text variant="detail" color="errorText" role="alert">
          {problem}
        </Text>
      )}
      <View style={styles.row}>
        <Input
          multiline
          autoFocus={isOpened}
          aria-label={t('question.answer.label')}
          placeholder={t('question.answer.label')}
          value={form.text}
          hasError={Boolean(form.error)}
          readOnly={form.isSubmitting}
          style={styles.box}
          inputStyle={styles.input}
          onFocus={() => setIsOpened(true)}
          onChangeText={form.setText}
        />
        <View style={styles.submit}>
          {form.isSubmitting ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          ) : (
            <IconButton
              icon="arrow-up"
              variant="primary"
              label={t('question.answer.submit')}
              isDisabled={isOffline}
              onPress={form.submitPost}
            />
          )}
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  box: { flex: 1, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.sheet },
  input: { minHeight: CONTROL_HEIGHT, maxHeight: 112 },
  submit: { width: MIN_TOUCH_SIZE, height: CONTROL_HEIGHT, justifyContent: 'center' },
});
