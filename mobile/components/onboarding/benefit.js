import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** One reason to grant a permission. */
export const Benefit = ({ icon, title, message }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.benefit}>
      <View style={[styles.icon, { backgroundColor: colors.primaryTint }]}>
        <Icon name={icon} color="primaryText" />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', gap: SPACING.md },
  icon: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  texts: { flex: 1 },
});
