import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { ToneIcon } from '../ui/tone-icon';

/** The guide's emblem beside what it says. */
export const GuideTurn = ({ children }) => (
  <View style={styles.turn}>
    <ToneIcon icon="sparkles" />
    <View style={styles.content}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  turn: { flexDirection: 'row', gap: SPACING.md },
  content: { flex: 1, gap: SPACING.sm, paddingTop: SPACING.sm },
});
