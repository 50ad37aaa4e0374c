import { StyleSheet, View } from 'react-native';

import { Skeleton } from './skeleton';
import { SkeletonBlock } from './skeleton-block';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';

/** The loading state of a list. */
export const SkeletonRows = ({ rowCount = 7, hasCovers = true }) => (
  <Skeleton style={styles.list}>
    {Array.from({ length: rowCount }, (_, index) => (
      <View key={index} style={styles.row}>
        {hasCovers && <SkeletonBlock width={64} height={64} radius={RADIUS.control} />}
        <View style={styles.lines}>
          <SkeletonBlock width={index % 2 ? '55%' : '75%'} height={16} />
          <SkeletonBlock width="45%" height={12} />
          {hasCovers && <SkeletonBlock width="60%" height={12} />}
        </View>
      </View>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden', gap: SPACING.xl, padding: SCREEN_MARGIN },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
