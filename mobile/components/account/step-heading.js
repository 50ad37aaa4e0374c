import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { Icon } from '../ui/icon';
import { Pattern } from '../ui/pattern';
import { Text } from '../ui/text';

/** The top of a sign-in step. `children` go below the message. */
export const StepHeading = ({ icon, title, message, children }) => (
  <View style={styles.heading}>
    <View style={styles.emblem}>
      <Pattern tileSize={28} />
      <View>
        <Icon name={icon} size={28} color="onCover" />
      </View>
    </View>
    <Text variant="title" role="heading">
      {title}
    </Text>
    <Text color="textSecondary">{message}</Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  emblem: {
    width: 56,
    height: 56,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
