import { useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiscardPrompt } from './discard-prompt';
import { FormScroll } from './form-scroll';
import { IconButton } from './icon-button';
import { SheetGuardContext } from './sheet-guard';
import { Text } from './text';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useSheetEntrance } from '../../hooks/use-sheet-entrance';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';

/** An open Sheet. */
export const SheetModal = ({ title, header, footer, isTall = false, onClose, children }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { scrimStyle, sheetStyle } = useSheetEntrance();
  const [isGuarded, setIsGuarded] = useState(false);
  const [isPrompting, setIsPrompting] = useState(false);
  const requestClose = () => (isGuarded ? setIsPrompting(true) : onClose());

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={requestClose}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.overlay, { paddingTop: insets.top + SPACING.xxxl }]}
        onAccessibilityEscape={requestClose}
      >
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={requestClose} />
        <Animated.View
          style={[
            styles.sheet,
            isTall && styles.tall,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.md },
            sheetStyle,
          ]}
        >
          <View style={styles.titleRow}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} color="textSecondary" onPress={requestClose} />
          </View>
          {header && <View style={styles.fixed}>{header}</View>}
          <FormScroll style={!isTall && styles.fitted}>
            <SheetGuardContext value={setIsGuarded}>{children}</SheetGuardContext>
          </FormScroll>
          {footer && <View style={styles.fixed}>{footer}</View>}
          {isGuarded && isPrompting && (
            <DiscardPrompt onDiscard={onClose} onCancel={() => setIsPrompting(false)} />
          )}
        </Animated.View>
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
