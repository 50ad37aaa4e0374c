import { StyleSheet, View } from 'react-native';

import { Touchable } from './touchable';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

/** A bordered surface, pressable if it has `onPress`. `isFlush` removes the padding, for rows and photos. */
export const Card = ({ isFlush = false, style, ...props }) => {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        !isFlush && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
});
