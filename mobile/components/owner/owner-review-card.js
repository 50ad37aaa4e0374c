import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useDeleteOwnerReply } from '../../hooks/use-owner';
import { useTranslation } from '../../hooks/use-translation';
import { Quote } from '../moderation/quote';
import { ReviewCard } from '../review/review-card';
import { Button } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

/** A review on the owner's dashboard, with the actions on its reply. */
export const OwnerReviewCard = ({ review, onReply }) => {
  const { t } = useTranslation();
  const [isRemoving, setIsRemoving] = useState(false);
  const removal = useDeleteOwnerReply(review.id);
  // The reply is drawn here, with the owner's own label and actions.
  const { ownerReply, ...reviewWithoutReply } = review;

  return (
    <ReviewCard review={reviewWithoutReply} style={styles.card}>
      {ownerReply ? (
        <>
          <Quote>
            <Text variant="captionStrong" color="primaryText">
              {t('owner.reply.label')}
            </Text>
            <Text variant="detail" isVerbatim>
              {ownerReply}
            </Text>
          </Quote>
          {review.isReplyHidden && (
            <Notice tone="warning" icon="eye-off-outline" message={t('owner.reply.hidden')} />
          )}
          <View style={styles.actions}>
            <Button
              variant="outline"
              size="small"
              icon="trash-outline"
              label={t('owner.reply.remove')}
              style={styles.action}
              onPress={() => setIsRemoving(true)}
            />
            <Button
              variant="tint"
              size="small"
              icon="create-outline"
              label={t('moderation.menu.edit')}
              style={styles.action}
              onPress={onReply}
            />
          </View>
        </>
      ) : (
        <Button
          variant="tint"
          size="small"
          icon="arrow-undo-outline"
          label={t('owner.reply.write')}
          requiresConnection
          onPress={onReply}
        />
      )}
      <ConfirmSheet
        isVisible={isRemoving && !removal.isSuccess}
        title={t('owner.reply.removeTitle')}
        message={t('moderation.delete.message')}
        error={removal.error}
        confirm={{
          variant: 'danger',
          label: t('owner.reply.remove'),
          requiresConnection: true,
          isLoading: removal.isPending,
          onPress: () => removal.mutate(),
        }}
        onClose={() => setIsRemoving(false)}
      />
    </ReviewCard>
  );
};

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.md },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
