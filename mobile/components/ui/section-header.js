import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Text } from './text';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../constants/theme';

/** A section's title, inset by the screen margin. `action` is the props of a text Button at its end. */
export const SectionHeader = ({ title, subtitle, action, trailing, style }) => (
  <View style={[styles.header, style]}>
    <View style={styles.texts}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="detail" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </View>
    {action ? <Button variant="text" size="small" style={styles.action} {...action} /> : trailing}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SCREEN_MARGIN,
  },
  texts: { flex: 1 },
  action: { marginRight: -SPACING.md, maxWidth: '50%' },
});
