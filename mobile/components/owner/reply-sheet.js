import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import INPUT_LIMITS from '../../constants/input-limits.json';
import { useDraft } from '../../hooks/use-draft';
import { useSetOwnerReply } from '../../hooks/use-owner';
import { useTranslation } from '../../hooks/use-translation';
import { Quote } from '../moderation/quote';
import { SheetForm } from '../moderation/sheet-form';
import { FormField } from '../ui/form-field';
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

  return (
    <Sheet
      isVisible
      title={t(review.ownerReply ? 'owner.reply.edit' : 'owner.reply.write')}
      onClose={onClose}
    >
      <SheetForm
        error={mutation.error}
        submit={{
          label: t('owner.reply.send'),
          isLoading: mutation.isPending,
          onPress: handleSubmit(sendReply),
        }}
      >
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
        />
      </SheetForm>
    </Sheet>
  );
};
