import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { Skeleton } from './skeleton';
import { SkeletonBlock } from './skeleton-block';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';

/** The loading state of a list of cards that each have an author and a text. */
export const SkeletonPosts = ({ postCount = 5 }) => (
  <Skeleton style={styles.list}>
    {Array.from({ length: postCount }, (_, index) => (
      <Card key={index}>
        <View style={styles.heading}>
          <SkeletonBlock width={40} height={40} radius={RADIUS.pill} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 ? '45%' : '60%'} />
            <SkeletonBlock width="30%" height={12} />
          </View>
        </View>
        <SkeletonBlock />
        <SkeletonBlock width={index % 2 ? '80%' : '55%'} />
      </Card>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden', gap: SPACING.md, padding: SCREEN_MARGIN },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  lines: { flex: 1, gap: SPACING.sm },
});
