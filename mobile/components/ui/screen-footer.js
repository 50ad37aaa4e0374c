import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

/** The bar at the bottom of a pushed screen that holds its main action. */
export const ScreenFooter = ({ children }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, SPACING.md),
        },
      ]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md, borderTopWidth: 1 },
});
