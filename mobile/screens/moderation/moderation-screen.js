import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MenuCard } from '../../components/moderation/menu-card';
import { ModeratorGate } from '../../components/moderation/moderator-gate';
import { QueueSummary } from '../../components/moderation/queue-summary';
import { QueryView } from '../../components/ui/query-view';
import { Screen } from '../../components/ui/screen';
import { SkeletonMenu } from '../../components/ui/skeleton-menu';
import { MODERATION_LISTS } from '../../constants/moderation';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useQueueCounts } from '../../hooks/use-moderation';
import { useIsModerator } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';

export const ModerationScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useQueueCounts();
  const { refetch } = query;
  const isModerator = useIsModerator();
  useFocusEffect(
    useCallback(() => {
      if (isModerator) refetch();
    }, [isModerator, refetch]),
  );

  const listRows = (isQueue) =>
    Object.keys(MODERATION_LISTS)
      .filter((list) => MODERATION_LISTS[list].isQueue === isQueue)
      .map((list) => ({
        icon: MODERATION_LISTS[list].icon,
        tone: isQueue ? 'success' : 'neutral',
        title: t(`moderation.list.${list}.title`),
        count: query.data[list],
        onPress: () => navigation.push('ModerationList', { list }),
      }));

  const clipsRow = {
    icon: 'play-circle-outline',
    tone: 'neutral',
    title: t('help.manage'),
    onPress: () => navigation.push('Help'),
  };

  return (
    <Screen title={t('moderation.title')}>
      <ModeratorGate>
        <QueryView query={query} skeleton={<SkeletonMenu />}>
          {({ total }) => (
            <ScrollView contentContainerStyle={styles.content}>
              <QueueSummary total={total} />
              <MenuCard rows={listRows(true)} />
              <MenuCard rows={[...listRows(false), clipsRow]} />
            </ScrollView>
          )}
        </QueryView>
      </ModeratorGate>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SCREEN_MARGIN },
});
