import { StyleSheet, View } from 'react-native';

import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { Skeleton } from '../ui/skeleton';
import { SkeletonBlock } from '../ui/skeleton-block';

const ROW_WIDTHS = ['55%', '40%', '65%'];

export const FeedSkeleton = () => (
  <Skeleton style={styles.skeleton}>
    <SkeletonBlock height={240} radius={RADIUS.card} />
    {ROW_WIDTHS.map((width) => (
      <View key={width} style={styles.row}>
        <SkeletonBlock width={36} height={36} radius={RADIUS.pill} />
        <View style={styles.lines}>
          <SkeletonBlock width={width} />
          <SkeletonBlock height={12} />
        </View>
      </View>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.xl, paddingHorizontal: SCREEN_MARGIN, paddingTop: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
