import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Pattern } from '../ui/pattern';
import { Text } from '../ui/text';

/** A shortcut at the top of Home. With `hasPattern` it is white on the brand's woven green. */
export const HomeTile = ({ icon, title, subtitle, hasPattern = false, onPress }) => (
  <Card isFlush style={[styles.tile, hasPattern && styles.borderless]} onPress={onPress}>
    {hasPattern && <Pattern tileSize={32} />}
    <View style={styles.content}>
      <Icon name={icon} size={24} color={hasPattern ? 'onCover' : 'star'} style={styles.icon} />
      <Text variant="detailStrong" color={hasPattern ? 'onCover' : 'text'}>
        {title}
      </Text>
      <Text variant="caption" color={hasPattern ? 'onCover' : 'textSecondary'}>
        {subtitle}
      </Text>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  tile: { flex: 1 },
  borderless: { borderWidth: 0 },
  content: { gap: 2, padding: SPACING.md },
  icon: { marginBottom: 2 },
});
