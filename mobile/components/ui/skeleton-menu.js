import { StyleSheet, View } from 'react-native';

import { RowCard } from './row-card';
import { Skeleton } from './skeleton';
import { SkeletonBlock } from './skeleton-block';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';

const LABEL_WIDTHS = ['40%', '60%', '50%', '35%', '55%'];

/** The loading state of a banner above a card of menu rows. */
export const SkeletonMenu = () => (
  <Skeleton style={styles.menu}>
    <SkeletonBlock height={112} radius={RADIUS.card} />
    <RowCard>
      {LABEL_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={38} height={38} radius={RADIUS.control} />
          <SkeletonBlock width={width} />
        </View>
      ))}
    </RowCard>
  </Skeleton>
);

const styles = StyleSheet.create({
  menu: { flexShrink: 1, overflow: 'hidden', gap: SPACING.lg, padding: SCREEN_MARGIN },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});
