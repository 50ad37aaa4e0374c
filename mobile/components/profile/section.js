import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { RowCard } from '../ui/row-card';
import { Text } from '../ui/text';

/** A titled card with a divider between its rows. It draws nothing without rows. */
export const Section = ({ title, children }) => {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={styles.section}>
      {Boolean(title) && (
        <Text variant="subheading" role="heading">
          {title}
        </Text>
      )}
      <RowCard dividerStyle={styles.divider}>{rows}</RowCard>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  divider: { marginLeft: SCREEN_MARGIN },
});
