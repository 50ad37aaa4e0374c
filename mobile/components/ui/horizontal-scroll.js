import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../constants/theme';

/** A full-width row of chips or cards that scrolls sideways, inset by the screen margin. */
export const HorizontalScroll = ({ gap = SPACING.sm, style, ...props }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.scroll, style]}
    contentContainerStyle={[styles.content, { gap }]}
    {...props}
  />
);

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SCREEN_MARGIN },
});
