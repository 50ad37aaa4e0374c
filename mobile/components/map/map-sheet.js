import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLLAPSED_INDEX, EXPANDED_INDEX, SheetHandle } from './sheet-handle';
import { RADIUS, SHADOW, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

/** A sideways drag scrolls a row of cards instead of moving the sheet. */
const GESTURE_THRESHOLD = [-8, 8];

/** The sheet that stays on the Map tab, collapsed to its title or expanded. Its content scrolls. */
export const MapSheet = ({
  snapPoints: [collapsedHeight, expandedHeight],
  isExpanded,
  onToggle,
  children,
}) => {
  const { colors } = useTheme();
  const snapPoints = useMemo(() => [collapsedHeight, expandedHeight], [collapsedHeight, expandedHeight]);
  const sheetRef = useRef(null);
  // A changing `index` prop makes the library write to a shared value during render.
  useEffect(() => {
    sheetRef.current.snapToIndex(isExpanded ? EXPANDED_INDEX : COLLAPSED_INDEX);
  }, [isExpanded]);
  // The library's own background and handle have English accessibility labels.
  const renderBackground = useCallback(
    ({ style }) => (
      <View
        style={[style, styles.background, { backgroundColor: colors.surface, borderColor: colors.border }]}
      />
    ),
    [colors],
  );

  return (
    <BottomSheet
      ref={sheetRef}
      index={EXPANDED_INDEX}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      activeOffsetY={GESTURE_THRESHOLD}
      failOffsetX={GESTURE_THRESHOLD}
      backgroundComponent={renderBackground}
      handleComponent={SheetHandle}
      onChange={(index) => onToggle(index === EXPANDED_INDEX)}
    >
      <BottomSheetScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  background: {
    ...SHADOW,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    pointerEvents: 'none',
  },
  content: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
