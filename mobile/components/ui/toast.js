import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, SCREEN_MARGIN, SHADOW, SPACING } from '../../constants/theme';
import { useAppStore } from '../../hooks/use-runtime';
import { useTheme } from '../../hooks/use-theme';

const DURATION_MS = 4000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

export const Toast = () => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { toast, hideToast } = useAppStore('toast', (store) => store);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, hideToast]);

  // The overlay stays mounted, because it learns of the keyboard only as the keyboard opens.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.overlay}>
      {toast && (
        <View
          role="status"
          style={[
            styles.toast,
            { backgroundColor: colors.inverse, marginBottom: insets.bottom + BOTTOM_OFFSET },
          ]}
        >
          <Icon name={toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle'} color="onInverse" />
          <Text variant="detailStrong" color="onInverse" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'none' },
  toast: {
    ...SHADOW,
    marginHorizontal: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1 },
});
