import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { Text } from '../ui/text';

/** The part of a MapSheet that stays visible when it is collapsed. `children` sit beside the title. */
export const SheetHeading = ({ title, subtitle, children }) => (
  <View style={styles.heading}>
    <View aria-live="polite" style={styles.texts}>
      <Text variant="heading" role="heading" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="detail" color="textSecondary" numberOfLines={2}>
        {subtitle}
      </Text>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 54,
    paddingHorizontal: SCREEN_MARGIN,
  },
  texts: { flex: 1 },
});
