import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { ToneIcon } from './tone-icon';
import { SPACING } from '../../constants/theme';

/** An icon beside a short title and its explanation. */
export const FeatureRow = ({ icon, tone, title, message }) => (
  <View style={styles.row}>
    <ToneIcon icon={icon} tone={tone} />
    <View style={styles.texts}>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="detail" color="textSecondary">
        {message}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.xs },
  texts: { flex: 1 },
});
