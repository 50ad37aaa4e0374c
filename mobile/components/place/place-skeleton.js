import { StyleSheet } from 'react-native';

import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { Skeleton } from '../ui/skeleton';
import { SkeletonBlock } from '../ui/skeleton-block';

export const PlaceSkeleton = () => (
  <Skeleton style={styles.skeleton}>
    <SkeletonBlock height={130} radius={RADIUS.card} />
    <SkeletonBlock width="70%" height={26} />
    <SkeletonBlock width="45%" />
    <SkeletonBlock height={44} radius={RADIUS.control} />
    <SkeletonBlock width="80%" />
    <SkeletonBlock width="60%" />
    <SkeletonBlock height={140} radius={RADIUS.card} />
  </Skeleton>
);

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', gap: SPACING.lg, padding: SCREEN_MARGIN },
});
