import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import INPUT_LIMITS from '../../constants/input-limits.json';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useDraft } from '../../hooks/use-draft';
import { useSetOwnerReply } from '../../hooks/use-owner';
import { useTranslation } from '../../hooks/use-translation';
import { getErrorMessage } from '../../services/api-error';
import { Quote } from '../moderation/quote';
import { Button } from '../ui/button';
import { FormField } from '../ui/form-field';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { Stars } from '../ui/stars';
import { Text } from '../ui/text';

/** Writes or edits the reply to `review`. The text is a draft until the server has stored it. */
export const ReplySheet = ({ review, onClose }) => {
  const { t } = useTranslation();
  const [draft, setDraft] = useDraft(`reply:${review.id}`);
  const { control, handleSubmit, subscribe } = useForm({
    defaultValues: { text: draft ?? review.ownerReply ?? '' },
  });
  const mutation = useSetOwnerReply(review.id);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          setDraft(values.text === (review.ownerReply ?? '') ? undefined : values.text),
      }),
    [review.ownerReply, setDraft, subscribe],
  );

  const finishReply = () => {
    setDraft(undefined);
    onClose();
  };
  const sendReply = ({ text }) => mutation.mutate(text, { onSuccess: finishReply });

  const footer = (
    <>
      {mutation.error && <Notice tone="error" message={getErrorMessage(mutation.error, t)} />}
      <Button
        requiresConnection
        label={t('owner.reply.send')}
        isLoading={mutation.isPending}
        onPress={handleSubmit(sendReply)}
      />
    </>
  );
  return (
    <Sheet
      isVisible
      title={t(review.ownerReply ? 'owner.reply.edit' : 'owner.reply.write')}
      footer={footer}
      onClose={onClose}
    >
      <View style={styles.form}>
        <Quote>
          <Stars rating={review.rating} />
          <Text variant="detail" numberOfLines={3} isVerbatim>
            {review.text}
          </Text>
        </Quote>
        <FormField
          multiline
          autoFocus
          control={control}
          name="text"
          limits={INPUT_LIMITS.ReplyText}
          label={t('owner.reply.label')}
          hint={t('owner.reply.hint')}
          inputStyle={styles.input}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  form: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  input: { minHeight: 96 },
});
