import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

/** A muted box that sets someone's words, or a piece of evidence, apart from the card around it. */
export const Quote = ({ children }) => {
  const { colors } = useTheme();
  return <View style={[styles.quote, { backgroundColor: colors.surfaceMuted }]}>{children}</View>;
};

const styles = StyleSheet.create({
  quote: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.control },
});
