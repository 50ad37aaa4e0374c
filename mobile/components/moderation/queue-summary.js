import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { Pattern } from '../ui/pattern';
import { Text } from '../ui/text';

/** The number of items that wait in all queues, on the woven pattern. */
export const QueueSummary = ({ total }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <Pattern tileSize={40} />
      <View accessible style={styles.texts}>
        <Text variant="title" color="onCover">
          {total > 0 ? t('moderation.waiting', { count: total }) : t('moderation.allDone')}
        </Text>
        <Text variant="detail" color="onCover">
          {t('moderation.summaryHint')}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { borderRadius: RADIUS.card, overflow: 'hidden' },
  texts: { gap: SPACING.xs, padding: SPACING.xl },
});
