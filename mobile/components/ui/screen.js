import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScroll } from './form-scroll';
import { OfflineBanner } from './offline-banner';
import { ScreenFooter } from './screen-footer';
import { ScreenHeader } from './screen-header';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

/**
 * The frame of a screen: safe areas, the offline banner, the header, and room for the keyboard.
 * With `isScrollable` the children scroll, with margins and gaps. Without it they fill the screen.
 */
export const Screen = ({
  title,
  trailing,
  footer,
  isTab = false,
  isScrollable = false,
  onBack,
  children,
}) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab || footer ? 0 : insets.bottom;
  // The keyboard covers the home bar, so the padding that clears the bar can go behind it.
  const coveredInset = isTab ? 0 : Math.max(insets.bottom - SPACING.md, 0);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-coveredInset}
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <OfflineBanner />
      {title !== undefined && (
        <ScreenHeader title={title} trailing={trailing} isTab={isTab} onBack={onBack} />
      )}
      <View style={[styles.fill, { paddingBottom: bottomInset }]}>
        {isScrollable ? (
          <FormScroll contentContainerStyle={styles.scrollContent}>{children}</FormScroll>
        ) : (
          children
        )}
      </View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.lg, padding: SCREEN_MARGIN },
});
