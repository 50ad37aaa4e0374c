import { StyleSheet } from 'react-native';

import { GuideTurn } from './guide-turn';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { Skeleton } from '../ui/skeleton';
import { SkeletonBlock } from '../ui/skeleton-block';

export const GuideSkeleton = () => (
  <Skeleton style={styles.exchange}>
    <SkeletonBlock width="55%" height={44} radius={RADIUS.card} style={styles.question} />
    <GuideTurn>
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
    </GuideTurn>
    <SkeletonBlock height={88} radius={RADIUS.card} />
    <SkeletonBlock height={88} radius={RADIUS.card} />
  </Skeleton>
);

const styles = StyleSheet.create({
  exchange: { gap: SPACING.lg, padding: SCREEN_MARGIN },
  question: { alignSelf: 'flex-end' },
});
