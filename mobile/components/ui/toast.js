import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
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

  if (!toast) return null;
  return (
    <View
      role="status"
      style={[styles.toast, { backgroundColor: colors.inverse, bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Icon name={toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle'} color="onInverse" />
      <Text variant="detailStrong" color="onInverse" style={styles.message}>
        {toast.message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    ...SHADOW,
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.control,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
