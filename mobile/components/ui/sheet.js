import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Text } from './text';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';

/**
 * A modal bottom sheet whose children scroll and have no side padding. `header` and `footer` stay fixed.
 * `isTall` gives it its full height, for content that changes as the user types.
 */
export const Sheet = ({ isVisible, title, header, footer, isTall = false, onClose, children }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  if (!isVisible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.xxxl }]}
      >
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View
          style={[
            styles.sheet,
            isTall && styles.tall,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.md },
          ]}
        >
          <View style={styles.titleRow}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} color="textSecondary" onPress={onClose} />
          </View>
          {header && <View style={styles.fixed}>{header}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" style={!isTall && styles.fitted}>
            {children}
          </ScrollView>
          {footer && <View style={styles.fixed}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  tall: { flexGrow: 1 },
  fitted: { flexGrow: 0 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    padding: SPACING.sm,
    paddingTop: SPACING.md,
  },
  title: { flex: 1 },
  fixed: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
