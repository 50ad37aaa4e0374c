import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { Skeleton } from '../ui/skeleton';
import { SkeletonBlock } from '../ui/skeleton-block';

const FIELDS = [
  { labelWidth: '30%', height: CONTROL_HEIGHT },
  { labelWidth: '45%', height: 120 },
  { labelWidth: '35%', height: CONTROL_HEIGHT },
];

/** The loading state of a form about a place. */
export const FormSkeleton = () => (
  <Skeleton style={styles.form}>
    <View style={styles.place}>
      <SkeletonBlock width={56} height={56} radius={RADIUS.control} />
      <View style={styles.names}>
        <SkeletonBlock width="70%" height={16} />
        <SkeletonBlock width="45%" height={12} />
      </View>
    </View>
    {FIELDS.map(({ labelWidth, height }) => (
      <View key={labelWidth} style={styles.field}>
        <SkeletonBlock width={labelWidth} />
        <SkeletonBlock height={height} radius={RADIUS.control} />
      </View>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  form: { flexShrink: 1, overflow: 'hidden', gap: SPACING.xl, padding: SCREEN_MARGIN },
  place: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1, gap: SPACING.sm },
  field: { gap: SPACING.sm },
});
