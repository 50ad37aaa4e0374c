import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AcceptanceNote } from './acceptance-note';
import { DiscardSheet } from './discard-sheet';
import { RatingField } from './rating-field';
import INPUT_LIMITS from '../../constants/input-limits.json';
import { SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/use-connection';
import { useOutboxItemState } from '../../hooks/use-outbox';
import { useReviewDraft } from '../../hooks/use-review-draft';
import { useRequireAccount } from '../../hooks/use-session';
import { useToast } from '../../hooks/use-toast';
import { useTranslation } from '../../hooks/use-translation';
import { PhotoField } from '../photo/photo-field';
import { PlaceLabel } from '../place/place-label';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Divider } from '../ui/divider';
import { FormField } from '../ui/form-field';
import { IconButton } from '../ui/icon-button';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';

/** The composer's form. It stores every change as a draft, and hands the finished review to the outbox. */
export const ReviewForm = ({ place, onClose }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const requireAccount = useRequireAccount();
  const { draft, isStored, isEdit, changeDraft, addPhoto, removePhoto, queueDraft } = useReviewDraft(place);
  const { state, progressById } = useOutboxItemState(draft);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const [hasQueued, setHasQueued] = useState(false);
  const { control, handleSubmit, subscribe } = useForm({
    defaultValues: { rating: draft.rating, text: draft.text },
  });
  const isSending = state === 'sending';

  const saveValues = useEffectEvent(({ values }) => {
    if (values.rating === draft.rating && values.text === draft.text) return;
    changeDraft({ rating: values.rating, text: values.text });
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (change) => saveValues(change) }),
    [subscribe],
  );

  // A review that has to wait is the outbox's from here on, and its place shows its state.
  const isWaiting = hasQueued && (state === 'offline' || state === 'retrying');
  const leaveToOutbox = useEffectEvent(() => {
    showToast(t('review.outbox.queued'));
    onClose();
  });
  useEffect(() => {
    if (isWaiting) leaveToOutbox();
  }, [isWaiting]);

  const queueReview = (values) => {
    Keyboard.dismiss();
    requireAccount(() => {
      queueDraft(values);
      setHasQueued(true);
    });
  };
  // An invalid text gets the focus. The stars cannot, and may have scrolled out of view.
  const reportErrors = (errors) => {
    if (!errors.rating || errors.text) return;
    Keyboard.dismiss();
    showToast(t('review.rating.missing'), 'error');
  };
  const onlineLabel = isEdit ? t('review.saveChanges') : t('review.post');
  const idleLabel = isOffline ? t('review.postLater') : onlineLabel;

  const footer = (
    <>
      {state === 'refused' && <Notice tone="error" message={draft.refusalMessage} />}
      <Button
        label={isSending ? t('review.outbox.title.sending') : idleLabel}
        isLoading={isSending}
        onPress={handleSubmit(queueReview, reportErrors)}
      />
    </>
  );
  const discardButton = isStored && !isSending && (
    <IconButton
      icon="trash-outline"
      color="textSecondary"
      label={t('review.discard.open')}
      onPress={() => setIsDiscarding(true)}
    />
  );

  return (
    <Screen
      isScrollable
      title={isEdit ? t('review.edit') : t('review.write')}
      trailing={discardButton}
      footer={footer}
    >
      <Card style={styles.card}>
        <PlaceLabel place={place} coverSize={48} />
        <Divider />
        <RatingField control={control} isDisabled={isSending} />
      </Card>
      <FormField
        multiline
        control={control}
        name="text"
        label={t('review.text.label')}
        placeholder={t('review.text.placeholder')}
        hint={t('review.text.hint', { count: INPUT_LIMITS.ReviewText.minLength })}
        limits={INPUT_LIMITS.ReviewText}
        readOnly={isSending}
      />
      <View>
        <PhotoField
          label={t('review.photo.label')}
          photos={draft.photos}
          maxCount={INPUT_LIMITS.ReviewPhotoKeys.maxItems}
          progressById={progressById}
          isDisabled={isSending}
          onAdd={(uri) => addPhoto(uri).catch(() => showToast(t('review.photo.notStored'), 'error'))}
          onRemove={removePhoto}
        />
        <Button
          variant="text"
          size="small"
          icon="play-circle-outline"
          label={t('review.photo.walkthrough')}
          onPress={() => navigation.navigate('ClipPlayer', { clipId: 'add-photo' })}
        />
      </View>
      <AcceptanceNote />
      <DiscardSheet
        itemId={draft.id}
        isVisible={isDiscarding}
        onClose={() => setIsDiscarding(false)}
        onDiscarded={onClose}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
});
