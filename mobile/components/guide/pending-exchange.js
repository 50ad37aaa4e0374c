import { StyleSheet, View } from 'react-native';

import { GuideTurn } from './guide-turn';
import { QuestionBubble } from './question-bubble';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { getErrorMessage } from '../../services/api-error';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Skeleton } from '../ui/skeleton';
import { SkeletonBlock } from '../ui/skeleton-block';
import { Text } from '../ui/text';

/** The question that `ask`, a mutation, is sending or failed to send. */
export const PendingExchange = ({ ask }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.exchange}>
      <QuestionBubble text={ask.variables} />
      <GuideTurn>
        {ask.isError ? (
          <>
            <Notice tone="error" message={getErrorMessage(ask.error, t)} />
            <Button
              variant="tint"
              size="small"
              icon="refresh"
              label={t('common.retry')}
              requiresConnection
              onPress={() => ask.mutate(ask.variables)}
            />
          </>
        ) : (
          <>
            <Text color="textSecondary">{t('guide.searching')}</Text>
            <Skeleton style={styles.lines}>
              <SkeletonBlock />
              <SkeletonBlock width="70%" />
            </Skeleton>
          </>
        )}
      </GuideTurn>
    </View>
  );
};

const styles = StyleSheet.create({
  exchange: { gap: SPACING.lg },
  lines: { gap: SPACING.sm },
});
